import { isManager, rolesManagedBy } from '@/domain/teams/roles';
import type { Member, MyTeams, Roster, Team } from '@/domain/teams/teams';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';
import type { Actor } from '@/server/core/http/access';

export async function loadMembers(db: Db, scope: Scope): Promise<Member[]> {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'displayName', 'role'])
    .where(inScope(scope, 'userId'))
    .execute();
  const formerMembers = await db
    .selectFrom('formerMembers')
    .innerJoin('users', 'users.id', 'formerMembers.userId')
    .select(['users.id', 'displayName'])
    .where('teamId', '=', scope.teamId)
    .orderBy('users.id')
    .execute();
  if (formerMembers.length === 0) return members;
  return members.map((member) => (member.role === 'admin' ? { ...member, formerMembers } : member));
}

export const loadTeam = (db: Db, teamId: string): Promise<Required<Omit<Team, 'role'>>> =>
  db
    .selectFrom('teams')
    .select(['id', 'name', 'number', 'joinCode', 'createdAt'])
    .where('id', '=', teamId)
    .executeTakeFirstOrThrow();

export const hidingCodeFromMembers = (team: Team): Team =>
  isManager(team.role) ? team : { ...team, joinCode: undefined };

export async function loadMyTeams(db: Db, userId: string): Promise<MyTeams> {
  const teams = await db
    .selectFrom('memberships')
    .innerJoin('teams', 'teams.id', 'memberships.teamId')
    .select(['id', 'name', 'number', 'joinCode', 'createdAt', 'role'])
    .where('userId', '=', userId)
    .orderBy('joinedAt')
    .execute();
  const joinRequests = await db
    .selectFrom('joinRequests')
    .innerJoin('teams', 'teams.id', 'joinRequests.teamId')
    .select(['joinRequests.id', 'teamId', 'status', 'joinRequests.createdAt'])
    .select(['name as teamName', 'number as teamNumber'])
    .where('userId', '=', userId)
    .where('status', '=', 'pending')
    .$narrowType<{ status: 'pending' }>()
    .orderBy('joinRequests.createdAt')
    .execute();
  return { teams: teams.map(hidingCodeFromMembers), joinRequests };
}

export const loadWaitingRequests = (db: Db, teamId: string): Promise<Roster['joinRequests']> =>
  db
    .selectFrom('joinRequests')
    .innerJoin('users', 'users.id', 'joinRequests.userId')
    .select(['joinRequests.id', 'teamId', 'userId', 'displayName', 'email', 'joinRequests.createdAt'])
    .where('teamId', '=', teamId)
    .where('status', '=', 'pending')
    .orderBy('joinRequests.createdAt')
    .execute();

export async function loadRoster(db: Db, { teamId, userId, role }: Actor, now: Date): Promise<Roster> {
  const members = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['id', 'teamId', 'displayName', 'email', 'role', 'joinedAt'])
    .where('teamId', '=', teamId)
    .execute();
  const joinRequests = await loadWaitingRequests(db, teamId);
  const unusedInvites = await db
    .selectFrom('invites')
    .innerJoin('users', 'users.id', 'invites.createdBy')
    .select(['invites.id', 'teamId', 'code', 'role', 'expiresAt', 'createdBy', 'displayName as makerName'])
    .where('teamId', '=', teamId)
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .where('role', 'in', rolesManagedBy(role))
    .orderBy('expiresAt')
    .execute();
  const invites = unusedInvites.map(({ code, createdBy, ...invite }) =>
    createdBy === userId ? { ...invite, code } : invite,
  );
  members.sort((a, b) => a.displayName.localeCompare(b.displayName) || a.id.localeCompare(b.id));
  return { joinCode: (await loadTeam(db, teamId)).joinCode, members, joinRequests, invites };
}
