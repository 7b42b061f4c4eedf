import type { Member } from '@/domain/teams';
import { inScope, type Scope } from '../db/scope';
import type { Db } from '../db/tables';

export function loadMembers(db: Db, scope: Scope): Promise<Member[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['users.id', 'displayName', 'role'])
    .where('teamId', '=', scope.teamId)
    .where(inScope(scope, 'userId'))
    .execute();
}
