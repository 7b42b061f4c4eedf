import { analyticsQuerySchema, analyticsSchema } from '@/domain/analytics/analytics';
import { analyse } from '@/domain/analytics/figures';
import { idParams } from '@/domain/common/fields';
import { inSnapshot } from '@/server/core/changes/readChanges';
import type { Context } from '@/server/core/context';
import type { App } from '@/server/core/http/types';
import { loadRobotHistory } from './history';

export function analyticsRoutes(app: App, context: Context): void {
  app.get(
    '/robots/:id/analytics',
    {
      config: { access: { role: 'mentor', of: 'robots' } },
      schema: { params: idParams, querystring: analyticsQuerySchema, response: { 200: analyticsSchema } },
    },
    async ({ actor, params, query }) => {
      const history = await inSnapshot(context.db, (db) => loadRobotHistory(db, actor.teamId, params.id));
      return analyse(history, query, context.now().getTime());
    },
  );
}
