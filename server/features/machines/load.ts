import type { Machine } from '@/domain/parts/machines';
import { inScope, type Scope } from '@/server/core/db/scope';
import type { Db } from '@/server/core/db/tables';

export function loadMachines(db: Db, scope: Scope): Promise<Machine[]> {
  return db
    .selectFrom('machines')
    .select(['id', 'teamId', 'name', 'type'])
    .where(inScope(scope))
    .where('removedAt', 'is', null)
    .execute();
}
