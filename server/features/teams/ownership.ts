import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks } from '@/server/core/db/bulk';

type Referable = 'robots' | 'subsystems' | 'parts' | 'bins' | 'inventoryItems';

/** Whether every id in a request's body is this team's. Empty values pass. */
export async function belongsToTeam(
  { db, teamId }: TeamTransaction,
  table: Referable,
  maybeIds: readonly (string | null | undefined)[],
): Promise<boolean> {
  const wanted = [...new Set(maybeIds.filter((id) => id !== null && id !== undefined))];
  const rows = await inChunks(wanted, (ids) =>
    db.selectFrom(table).select('teamId').where('id', 'in', ids).execute(),
  );
  return rows.length === wanted.length && rows.every((row) => row.teamId === teamId);
}
