import { workCalls } from '@/domain/api/work';
import type { Routes } from '@/server/core/http/routes';
import { loadPart } from '../parts/load';
import { remake } from './remake';
import { saveDesignChanges } from './revisions';

const OF_PART = { role: 'mentor', of: 'parts' } as const;

export function workRoutes(routes: Routes): void {
  routes.write(workCalls.keep, OF_PART, async (tx, { params }) => {
    await saveDesignChanges(tx, params.id, []);
    return loadPart(tx.db, tx.teamId, params.id);
  });

  routes.write(workCalls.remake, OF_PART, async (tx, { actor, params, body }) => {
    await remake(tx, await loadPart(tx.db, tx.teamId, params.id), body.pieces, actor.userId);
    return loadPart(tx.db, tx.teamId, params.id);
  });
}
