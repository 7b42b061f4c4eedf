import type { User } from '@/domain/teams/accounts';
import { describeTeam, type TeamLabel } from '@/domain/teams/teams';
import { writeTeamIn, type TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { emptySqliteLog } from '@/server/core/db/sqlite';
import type { Db } from '@/server/core/db/tables';
import { conflict, signedOut } from '@/server/core/http/refusal';
import { loadMembers, loadTeam } from '../teams/load';
import { findMember, removeMember } from '../teams/members';
import { hashPassword } from './passwords';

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
  return writeAcrossTeams(context, userId, {
    async inEachTeam(tx) {
      if (await findMember(tx, userId)) tx.touch('members', [userId]);
    },
    last: (db) =>
      db
        .updateTable('users')
        .set({ displayName })
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow(signedOut),
  });
}

/** Ends every other session and unused link: one of them may be why the password is changing. */
export async function replacePassword(
  context: Context,
  { userId, tokenHash }: { userId: string; tokenHash: string },
  password: string,
): Promise<void> {
  const passwordHash = await hashPassword(password, context.settings.passwordCost);
  await context.db.transaction().execute(async (db) => {
    await db.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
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
  const soleTeamIds: string[] = [];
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
        soleTeamIds.push(teamId);
        return;
      }
      if (member) await removeMember(tx, member);
      const marked = await db
        .selectFrom('steps')
        .select('partId')
        .distinct()
        .where('teamId', '=', teamId)
        .where('doneBy', '=', userId)
        .execute();
      tx.touch(
        'parts',
        marked.map(({ partId }) => partId),
      );
    },
    async last(db) {
      for (const teamId of soleTeamIds) await db.deleteFrom('teams').where('id', '=', teamId).execute();
      await db.deleteFrom('users').where('id', '=', userId).execute();
    },
  });
  if (!context.settings.databaseUrl) await emptySqliteLog(context.db);
}

/**
 * One transaction over every team that the user is on or has marked steps for. Teams are locked in id
 * order and the user's row last, as every other writer does, so that none can deadlock with it.
 */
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
      .union(db.selectFrom('steps').select('teamId').where('doneBy', '=', userId))
      .orderBy('teamId')
      .execute();
    for (const { teamId } of teams) await writeTeamIn(db, teamId, context.now(), work.inEachTeam);
    return { teams, result: await work.last(db) };
  });
  for (const { teamId } of teams) context.commits.announce(teamId);
  return result;
}
