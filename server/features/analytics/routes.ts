import { analyse } from '@/domain/analytics/figures';
import { analyticsCalls } from '@/domain/api/analytics';
import type { Context } from '@/server/core/context';
import { inSnapshot } from '@/server/core/db/transactions';
import type { Routes } from '@/server/core/http/routes';
import { loadRobotHistory } from './history';

export function analyticsRoutes(routes: Routes, context: Context): void {
  routes.add(analyticsCalls.read, { role: 'mentor', of: 'robots' }, async ({ actor, params, query }) => {
    const history = await inSnapshot(context.db, (db) => loadRobotHistory(db, actor.teamId, params.id));
    return analyse(history, query, context.now().getTime());
  });
}
