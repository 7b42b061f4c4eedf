import { analyticsQuerySchema, analyticsSchema } from '@/domain/analytics';
import { analyse } from '@/domain/analyticsFigures';
import { idParams } from '@/domain/fields';
import { inSnapshot } from '../changes/readChanges';
import type { Context } from '../context';
import type { App } from '../http/types';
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
