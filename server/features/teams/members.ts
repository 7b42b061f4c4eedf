import { rolesManagedBy, type Role } from '@/domain/teams/roles';
import { describeTeam, TEAMS_PER_ACCOUNT, type Member } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Db } from '@/server/core/db/tables';
import { invalid, notFound } from '@/server/core/http/refusal';
import { loadMembers, loadMyTeams, loadTeam } from './load';

export async function addMember(tx: TeamTransaction, userId: string, role: Role): Promise<void> {
  await tx.db
    .insertInto('memberships')
    .values({ teamId: tx.teamId, userId, role, joinedAt: tx.now })
    .execute();
  await tx.db
    .updateTable('joinRequests')
    .set({ status: 'approved' })
    .where('teamId', '=', tx.teamId)
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .execute();
  const wasFormer = await tx.db
    .deleteFrom('formerMembers')
    .where('teamId', '=', tx.teamId)
    .where('userId', '=', userId)
    .returning('userId')
    .executeTakeFirst();
  if (wasFormer) await resendFormerMembers(tx);
}

/** Their names reach devices on the admins' records, so rewriting those sends them again. */
export async function resendFormerMembers({ db, teamId }: TeamTransaction): Promise<void> {
  await db
    .updateTable('memberships')
    .set({ role: 'admin' })
    .where('teamId', '=', teamId)
    .where('role', '=', 'admin')
    .execute();
}

export async function requireRoomForTeam(db: Db, userId: string): Promise<void> {
  const { teams, joinRequests } = await loadMyTeams(db, userId);
  if (teams.length + joinRequests.length >= TEAMS_PER_ACCOUNT)
    throw invalid(`An account can be on up to ${TEAMS_PER_ACCOUNT} teams. Leave or delete one first.`);
}

export async function findMember(
  { db, teamId }: TeamTransaction,
  userId: string,
): Promise<Member | undefined> {
  const [member] = await loadMembers(db, { teamId, ids: [userId] });
  return member;
}

export async function requireMember(tx: TeamTransaction, userId: string): Promise<Member> {
  const member = await findMember(tx, userId);
  if (!member) throw notFound('That person is not on this team.');
  return member;
}

export async function changeRole(tx: TeamTransaction, member: Member, role: Role): Promise<void> {
  if (role !== 'admin') await keepAnAdmin(tx, member);
  await tx.db
    .updateTable('memberships')
    .set({ role })
    .where('teamId', '=', tx.teamId)
    .where('userId', '=', member.id)
    .execute();
  await revokeInvitesBy(tx, member.id, rolesManagedBy(role));
}

/** Their assignments are cleared, and their completions stay, under their name. */
export async function removeMember(tx: TeamTransaction, member: Member): Promise<void> {
  await keepAnAdmin(tx, member);
  for (const table of ['memberships', 'notifications'] as const) {
    await tx.db.deleteFrom(table).where('teamId', '=', tx.teamId).where('userId', '=', member.id).execute();
  }
  await tx.db.insertInto('formerMembers').values({ teamId: tx.teamId, userId: member.id }).execute();
  await resendFormerMembers(tx);
  await revokeInvitesBy(tx, member.id, []);
  await tx.emit('memberLeft', { userId: member.id });
}

async function keepAnAdmin({ db, teamId }: TeamTransaction, leaving: Member): Promise<void> {
  if (leaving.role !== 'admin') return;
  const members = await loadMembers(db, { teamId });
  if (members.some(({ id, role }) => role === 'admin' && id !== leaving.id)) return;
  const team = describeTeam(await loadTeam(db, teamId));
  const advice =
    members.length > 1
      ? 'Make someone else an admin first.'
      : 'You are its only person, so you can delete it instead.';
  throw invalid(`${team} must keep at least one admin. ${advice}`);
}

/** Otherwise someone could get their role back with an invite that they made while they had it. */
async function revokeInvitesBy(
  { db, teamId, now }: TeamTransaction,
  userId: string,
  keptRoles: readonly Role[],
): Promise<void> {
  await db
    .updateTable('invites')
    .set({ revokedAt: now })
    .where('teamId', '=', teamId)
    .where('createdBy', '=', userId)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .$if(keptRoles.length > 0, (invites) => invites.where('role', 'not in', keptRoles))
    .execute();
}
