import { rolesManagedBy, type Role } from '@/domain/teams/roles';
import { describeTeam, type Member } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { invalid, notFound } from '@/server/core/http/refusal';
import { loadMembers, loadTeam } from './load';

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

/** Their assignments are cleared, and their completions stay. */
export async function removeMember(tx: TeamTransaction, member: Member): Promise<void> {
  await keepAnAdmin(tx, member);
  for (const table of ['memberships', 'notifications'] as const) {
    await tx.db.deleteFrom(table).where('teamId', '=', tx.teamId).where('userId', '=', member.id).execute();
  }

  await revokeInvitesBy(tx, member.id, []);
  await tx.emit('memberLeft', { userId: member.id });
}

async function keepAnAdmin({ db, teamId }: TeamTransaction, leaving: Member): Promise<void> {
  if (leaving.role !== 'admin') return;
  const members = await loadMembers(db, { teamId });
  if (members.some(({ id, role }) => role === 'admin' && id !== leaving.id)) return;
  const team = describeTeam(await loadTeam(db, teamId));
  throw invalid(`${team} must keep at least one admin. Make someone else an admin first.`);
}

/** Otherwise someone could get their role back with an invite that they made while they had it. */
async function revokeInvitesBy(
  { db, teamId }: TeamTransaction,
  userId: string,
  keptRoles: readonly Role[],
): Promise<void> {
  await db
    .deleteFrom('invites')
    .where('teamId', '=', teamId)
    .where('createdBy', '=', userId)
    .where('usedAt', 'is', null)
    .$if(keptRoles.length > 0, (invites) => invites.where('role', 'not in', keptRoles))
    .execute();
}
