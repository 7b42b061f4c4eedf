import type { FastifyReply, FastifyRequest } from 'fastify';
import { readChanges, sendWrites } from '@/domain/api/sync';
import { LIMITS } from '@/domain/common/limits';
import type { Context } from '../context';
import { signedInUser } from '../http/access';
import type { Routes } from '../http/routes';
import { startUpkeep } from '../upkeep';
import { applyWrites } from './applyWrites';
import { ChangeFeed } from './changeFeed';
import { pruneOutcomes } from './pruneOutcomes';
import { sendChanges } from './sendChanges';
import { WaitingPolls } from './waitingPolls';

const ON_TEAM = { role: 'member', of: 'teams' } as const;

const LEAN_REPLY = {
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
export function syncRoutes(routes: Routes, context: Context): void {
  const feed = new ChangeFeed(context);
  const polls = new WaitingPolls(context.commits);
  routes.app.addHook('preClose', async () => polls.close());
  startUpkeep(routes.app, (stopping) => pruneOutcomes(context, stopping));

  routes.add(
    readChanges,
    ON_TEAM,
    async (request, reply) => {
      const { actor, query } = request;
      if (query.wait === 0 || query.robotId) return sendChanges(reply, await feed.read(actor, query));

      const changes = await polls.during(
        actor.teamId,
        Math.min(query.wait, LIMITS.pollSeconds) * 1000,
        (wait) => {
          // A phone that hangs up frees its place.
          reply.raw.once('close', () => wait.end());
          return feed.poll(actor, query, wait);
        },
      );
      // The session may have been ended during the wait.
      await signedInUser(context, request);
      return sendChanges(reply, changes);
    },
    LEAN_REPLY,
  );

  routes.add(
    sendWrites,
    ON_TEAM,
    async ({ actor, body }) => {
      const { version, ...answers } = await applyWrites(context, actor, body);
      const changes = await (actor.keyedWrite && !body.brief
        ? feed.readToKeep(actor, body.since)
        : feed.readIfShort(actor, body.since, version));
      return { ...answers, changes, writeTypes: [...context.features.writeHandlers.keys()] };
    },
    {
      ...LEAN_REPLY,
      async finish(answered, { actor, body }, reply) {
        if (answered.changes || body.brief) return answered;
        return sendChanges(reply, { ...answered, changes: await feed.read(actor, { since: body.since }) });
      },
    },
  );
}
