import type { Machine } from '@/domain/machines';
import { inScope, type Scope } from '../db/scope';
import type { Db } from '../db/tables';

export function loadMachines(db: Db, scope: Scope): Promise<Machine[]> {
  return db
    .selectFrom('machines')
    .select(['id', 'teamId', 'name', 'type'])
    .where(inScope(scope))
    .where('removedAt', 'is', null)
    .execute();
}
