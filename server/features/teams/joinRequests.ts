import { randomUUID } from 'node:crypto';
import { counted } from '@/domain/common/wording';
import { isManager } from '@/domain/teams/roles';
import { describeTeam, type Decision, type JoinResult } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inScope, ownRow } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import { conflict } from '@/server/core/http/refusal';
import { notify } from '../notifications/notify';
import { loadMembers, loadMyTeams, loadTeam, loadWaitingRequests } from './load';
import { addMember, requireRoomForTeam } from './members';

export async function requestToJoin(tx: TeamTransaction, userId: string): Promise<JoinResult> {
  const { db, teamId, now } = tx;
  const { joinRequests } = await loadMyTeams(db, userId);
  const waiting = joinRequests.find((request) => request.teamId === teamId);
  if (waiting) return { status: 'pending', joinRequest: waiting };
  await requireRoomForTeam(db, userId);

  const request = { id: randomUUID(), teamId, status: 'pending', createdAt: now } as const;
  await db
    .insertInto('joinRequests')
    .values({ ...request, userId })
    .execute();
  await tellMentors(tx, userId);
  const { name, number } = await loadTeam(db, teamId);
  return { status: 'pending', joinRequest: { ...request, teamName: name, teamNumber: number } };
}

/** Each notification replaces the last, so that a class arriving doesn't push everything else off the bell. */
async function tellMentors(tx: TeamTransaction, askerId: string): Promise<void> {
  const { db, teamId } = tx;
  const waiting = await loadWaitingRequests(db, teamId);
  const asker = waiting.find(({ userId }) => userId === askerId)?.displayName;
  const who = waiting.length > 1 ? `${asker} and ${counted(waiting.length - 1, 'other')}` : asker;
  const message = `${who} asked to join ${describeTeam(await loadTeam(db, teamId))}.`;

  await retractNotifications(tx);
  const mentors = (await loadMembers(db, { teamId })).filter(({ role }) => isManager(role));
  // In a fixed order, since each locks that person's row.
  for (const id of mentors.map(({ id }) => id).sort())
    await notify(tx, id, { kind: 'joinRequested', message, partId: null });
}

async function retractNotifications({ db, teamId }: TeamTransaction): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('userId', 'in', db.selectFrom('memberships').select('userId').where('teamId', '=', teamId))
    .where('teamId', '=', teamId)
    .where('kind', '=', 'joinRequested')
    .execute();
}

/** For an account that is being deleted: these may hold its name. */
export async function eraseRequestNotifications(db: Db, userId: string): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where('teamId', 'in', db.selectFrom('joinRequests').select('teamId').where('userId', '=', userId))
    .where('kind', '=', 'joinRequested')
    .execute();
}

export async function withdrawRequest(tx: TeamTransaction, requestId: string): Promise<void> {
  const [withdrawn] = await settle(tx, [requestId], 'withdrawn');
  if (!withdrawn) throw await noLongerWaiting(tx, requestId);
  if ((await loadWaitingRequests(tx.db, tx.teamId)).length === 0) await retractNotifications(tx);
}

export async function decideRequest(tx: TeamTransaction, requestId: string, status: Decision): Promise<void> {
  const [decided] = await decideRequests(tx, [requestId], status);
  if (!decided) throw await noLongerWaiting(tx, requestId);
}

/** Returns the ids of those that were still waiting. */
export async function decideRequests(
  tx: TeamTransaction,
  ids: string[],
  status: Decision,
): Promise<string[]> {
  const requests = await settle(tx, ids, status);
  const message = `Your request to join ${describeTeam(await loadTeam(tx.db, tx.teamId))} was ${status}.`;
  for (const userId of requests.map(({ userId }) => userId).sort()) {
    if (status === 'approved') await addMember(tx, userId, 'member');
    await notify(tx, userId, {
      kind: status === 'approved' ? 'joinApproved' : 'joinDenied',
      message,
      partId: null,
    });
  }
  return requests.map(({ id }) => id);
}

const settle = (
  { db, teamId }: TeamTransaction,
  ids: string[],
  status: Decision | 'withdrawn',
): Promise<{ id: string; userId: string }[]> =>
  db
    .updateTable('joinRequests')
    .set({ status })
    .where(inScope({ teamId, ids }))
    .where('status', '=', 'pending')
    .returning(['id', 'userId'])
    .execute();

async function noLongerWaiting(tx: TeamTransaction, requestId: string): Promise<Error> {
  const request = await tx.db
    .selectFrom('joinRequests')
    .select('status')
    .where(ownRow(tx, requestId))
    .executeTakeFirst();
  return conflict(`That request has already been ${request?.status ?? 'withdrawn'}.`);
}
