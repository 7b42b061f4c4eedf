import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { isPostgres } from '@/server/core/db/postgres';
import type { Db, Tables } from '@/server/core/db/tables';
import { Turns } from '@/server/core/turns';

/** The tables that grow large, with how many rows go at a time. The rest go with the team's own row. */
const ROWS_PER_SLICE: Partial<Record<keyof Tables, number>> = {
  media: 200,
  completions: 500,
  steps: 500,
  parts: 100,
  inventoryItems: 20,
  catalogItems: 500,
  writeOutcomes: 500,
  commits: 200,
  // Few, but each is looked for in a large table.
  machines: 1,
  bins: 1,
  robots: 1,
};

const clearings = new Turns();

/** Shuts everyone out, which is all that anyone sees of a deletion. `clearDeletedTeams` then removes its rows. */
export async function closeTeam({ db, teamId, now }: TeamTransaction): Promise<void> {
  for (const table of ['memberships', 'formerMembers', 'joinRequests', 'invites', 'notifications'] as const)
    await db.deleteFrom(table).where('teamId', '=', teamId).execute();
  // No typed code can match an id.
  await db.updateTable('teams').set({ deletedAt: now, joinCode: teamId }).where('id', '=', teamId).execute();
}

/** Works in slices, so that other teams' writes get in between. What a stop leaves is cleared at the next start. */
export const clearDeletedTeams = ({ db }: Context, stopping: AbortSignal): Promise<void> =>
  clearings.take('', async () => {
    for (const { id } of await db
      .selectFrom('teams')
      .select('id')
      .where('deletedAt', 'is not', null)
      .execute()) {
      for (const [table, rows] of Object.entries(ROWS_PER_SLICE)) {
        while (await deleteSlice(db, id, table, rows)) {
          await letOthersIn();
          if (stopping.aborted) return;
        }
      }
      await db.deleteFrom('teams').where('id', '=', id).execute();
    }
  });

async function deleteSlice(db: Db, teamId: string, table: string, rows: number): Promise<boolean> {
  const place = sql.ref(isPostgres(db) ? 'ctid' : 'rowid');
  const slice = sql`select ${place} from ${sql.table(table)} where "teamId" = ${teamId} limit ${rows}`;
  const { numAffectedRows } = await sql`delete from ${sql.table(table)} where ${place} in (${slice})`.execute(
    db,
  );
  return Boolean(numAffectedRows);
}
