import { cadLinkSchema, type CadLink } from '@/domain/cadLinks';
import { inScope, type Scope } from '../db/scope';
import type { Db } from '../db/tables';

export function loadCadLinks(db: Db, scope: Scope): Promise<CadLink[]> {
  return db.selectFrom('cadLinks').select(cadLinkSchema.keyof().options).where(inScope(scope)).execute();
}
