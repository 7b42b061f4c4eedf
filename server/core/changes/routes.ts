import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import { changesSchema } from '@/domain/api/changes';
import { idParams } from '@/domain/common/fields';
import { LIMITS } from '@/domain/common/limits';
import { writeBatchSchema, writeReplySchema } from '@/domain/writes';
import type { Context } from '../context';
import { signedInUser } from '../http/access';
import type { App } from '../http/types';
import { applyWrites } from './applyWrites';
import { ChangeFeed } from './changeFeed';
import { sendChanges } from './sendChanges';
import { WaitingPolls } from './waitingPolls';

const pollSchema = z.object({ since: z.string().optional(), wait: z.coerce.number().min(0).default(0) });

const syncRoute = {
  config: { access: { role: 'member', of: 'teams' } },
  // The loaders build these replies field by field; checking a whole team again would double their cost.
  serializerCompiler: () => (reply: unknown) => JSON.stringify(reply),
  // A page's security headers would be most of each reply, and JSON needs only this one.
  helmet: false,
  onRequest(_request: FastifyRequest, reply: FastifyReply, done: () => void) {
    void reply.header('x-content-type-options', 'nosniff');
    done();
  },
} as const;

/** The two calls that keep a device in step with its team. */
export function syncRoutes(app: App, context: Context): void {
  const feed = new ChangeFeed(context);
  const polls = new WaitingPolls(context.commits);
  app.addHook('preClose', async () => polls.close());

  app.get(
    '/teams/:id/changes',
    { ...syncRoute, schema: { params: idParams, querystring: pollSchema, response: { 200: changesSchema } } },
    async (request, reply) => {
      const { actor, query } = request;
      if (query.wait === 0) return sendChanges(reply, await feed.read(actor, query.since));

      const changes = await polls.during(
        actor.teamId,
        Math.min(query.wait, LIMITS.pollSeconds) * 1000,
        (wait) => {
          // A phone that hangs up frees its place.
          reply.raw.once('close', () => wait.end());
          return feed.poll(actor, query.since, wait);
        },
      );
      // The session may have been ended during the wait.
      await signedInUser(context, request);
      return sendChanges(reply, changes);
    },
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
