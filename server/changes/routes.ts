import { z } from 'zod';
import { changesSchema } from '@/domain/changes';
import { idParams } from '@/domain/fields';
import { LIMITS } from '@/domain/limits';
import { writeBatchSchema, writeReplySchema } from '@/domain/writes';
import type { Context } from '../context';
import type { App } from '../http/types';
import { applyWrites } from '../writes/applyWrites';
import { ChangeFeed } from './changeFeed';

const pollSchema = z.object({ since: z.string().optional(), wait: z.coerce.number().min(0).default(0) });

// The loaders build these replies field by field; checking a whole team again would double their cost.
const syncRoute = {
  config: { access: { role: 'member', of: 'teams' } },
  serializerCompiler: () => (reply: unknown) => JSON.stringify(reply),
} as const;

/** The two calls that keep a device in step with its team. */
export function syncRoutes(app: App, context: Context): void {
  const feed = new ChangeFeed(context);
  app.addHook('preClose', async () => feed.close());

  app.get(
    '/teams/:id/changes',
    { ...syncRoute, schema: { params: idParams, querystring: pollSchema, response: { 200: changesSchema } } },
    ({ actor, query }) => feed.poll(actor, query.since, Math.min(query.wait, LIMITS.pollSeconds) * 1000),
  );

  app.post(
    '/teams/:id/writes',
    {
      ...syncRoute,
      schema: { params: idParams, body: writeBatchSchema, response: { 200: writeReplySchema } },
    },
    async ({ actor, body }) => {
      const results = await applyWrites(context, actor, body);
      return { results, changes: await feed.read(actor, body.since) };
    },
  );
}
