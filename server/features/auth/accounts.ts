import { setTimeout as sleep } from 'node:timers/promises';
import type { User } from '@/domain/teams/accounts';
import { describeTeam, type TeamLabel } from '@/domain/teams/teams';
import type { Background } from '@/server/core/background';
import { writeEachTeamIn, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { emptySqliteLog } from '@/server/core/db/sqlite';
import type { Db } from '@/server/core/db/tables';
import { conflict, signedOut } from '@/server/core/http/refusal';
import { commitOnce, type KeyedWrite } from '@/server/core/http/repeats';
import { clearDeletedTeams, closeTeam } from '../teams/deleteTeam';
import { eraseRequestNotifications } from '../teams/joinRequests';
import { loadMembers, loadTeam } from '../teams/load';
import { findMember, removeMember, resendFormerMembers } from '../teams/members';
import { hashPassword } from './passwords';
import { forgetWrongPasswords } from './wrongPasswords';

const LOG_RETRY_MS = 500;

export function loadSoleTeams(db: Db, userId: string): Promise<TeamLabel[]> {
  const ownTeamIds = db.selectFrom('memberships').select('teamId').where('userId', '=', userId);
  return db
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .select(['id', 'name', 'number'])
    .where('id', 'in', ownTeamIds)
    .groupBy(['id', 'name', 'number'])
    .having(({ fn }) => fn.countAll(), '=', 1)
    .orderBy('name')
    .execute();
}

export function renameAccount(context: Context, userId: string, displayName: string): Promise<User> {
  const rename = (db: Db): Promise<User> =>
    db
      .updateTable('users')
      .set({ displayName })
      .where('id', '=', userId)
      .returningAll()
      .executeTakeFirstOrThrow(signedOut);
  // Within each team too, which is what tells that team's devices.
  return writeAcrossTeams(context, userId, {
    async inEachTeam(tx) {
      await rename(tx.db);
      if (!(await findMember(tx, userId))) await resendFormerMembers(tx);
    },
    last: rename,
  });
}

/** Ends every other session and unused link: one of them may be why the password is changing. */
export async function replacePassword(
  context: Context,
  caller: { userId: string; tokenHash: string; keyedWrite?: KeyedWrite },
  password: string,
): Promise<void> {
  const { userId, tokenHash } = caller;
  const passwordHash = await hashPassword(password, context.settings.passwordCost);
  await commitOnce(context, caller, async (db) => {
    const user = await db
      .updateTable('users')
      .set({ passwordHash })
      .where('id', '=', userId)
      .returning(['id', 'email'])
      .executeTakeFirstOrThrow(signedOut);
    await forgetWrongPasswords(db, user);
    // Also rolls back for a session that was ended while the password was being hashed.
    await db
      .updateTable('sessions')
      .set({ linkUsedAt: null })
      .where('tokenHash', '=', tokenHash)
      .returning('userId')
      .executeTakeFirstOrThrow(signedOut);
    await db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', tokenHash)
      .execute();
    await db.deleteFrom('signInLinks').where('userId', '=', userId).execute();
  });
}

/** What is theirs goes with the user's row; completions stay, with no `doneBy`. */
export async function deleteAccount(
  context: Context,
  userId: string,
  agreedTeamIds: string[],
): Promise<void> {
  await writeAcrossTeams(context, userId, {
    async inEachTeam(tx) {
      const { db, teamId } = tx;
      const members = await loadMembers(db, { teamId });
      const member = members.find(({ id }) => id === userId);
      if (member && members.length === 1) {
        if (!agreedTeamIds.includes(teamId)) {
          const team = describeTeam(await loadTeam(db, teamId));
          throw conflict(
            `You are the only person on ${team}, so it would be deleted too. Confirm that first.`,
          );
        }
        return closeTeam(tx);
      }
      await (member ? removeMember(tx, member) : resendFormerMembers(tx));
      await tx.emit('accountDeleting', { userId });
    },
    async last(db) {
      await eraseRequestNotifications(db, userId);
      await db.deleteFrom('users').where('id', '=', userId).execute();
    },
  });
}

/** After a deletion. While a backup is reading SQLite's log it can't be emptied, so that is tried until it has been. */
export async function clearTraces(context: Context, upkeep: Background): Promise<void> {
  const { db, settings } = context;
  await clearDeletedTeams(context, upkeep.stopping);
  if (settings.databaseUrl || (await emptySqliteLog(db))) return;
  const retry = async (): Promise<void> => {
    do await sleep(LOG_RETRY_MS);
    while (!(await emptySqliteLog(db)) && !upkeep.stopping.aborted);
  };
  upkeep.detach(retry());
}

/** One transaction over every team that the user is on or has been on. */
async function writeAcrossTeams<Result>(
  context: Context,
  userId: string,
  work: { inEachTeam: (tx: TeamTransaction) => Promise<void>; last: (db: Db) => Promise<Result> },
): Promise<Result> {
  const { teams, result } = await context.db.transaction().execute(async (db) => {
    const teams = await db
      .selectFrom('memberships')
      .select('teamId')
      .where('userId', '=', userId)
      .union(db.selectFrom('formerMembers').select('teamId').where('userId', '=', userId))
      .execute();
    await writeEachTeamIn(
      { ...context, db },
      teams.map(({ teamId }) => teamId),
      work.inEachTeam,
    );
    return { teams, result: await work.last(db) };
  });
  for (const { teamId } of teams) context.commits.announce(teamId);
  return result;
}
