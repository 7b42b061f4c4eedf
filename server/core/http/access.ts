import type { FastifyRequest } from 'fastify';
import type { OperandExpression } from 'kysely';
import type { Call } from '@/domain/api/call';
import { idField } from '@/domain/common/fields';
import { ranksAtLeast, type Role, type Viewer } from '@/domain/teams/roles';
import type { Context } from '../context';
import { precompiled } from '../db/precompiled';
import type { TeamOwnedTable } from '../db/scope';
import type { Db } from '../db/tables';
import { forbidden, notFound, signedOut, teamNotFound } from './refusal';
import { KeyedWrite } from './repeats';
import { findSessionUser } from './sessions';
import type { App } from './types';

/** `of` is the table that the route's `:id` belongs to, which tells whose team it is. */
export type TeamAccess = { role: Role; of: 'teams' | TeamOwnedTable };
export type Access = 'anyone' | 'signedIn' | TeamAccess;

/** The caller within a team, and the role that the route asked for. */
export interface Actor extends Viewer {
  teamId: string;
  needs: Role;
  /** The request's own, which its transaction stores. */
  keyedWrite?: KeyedWrite;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
    call?: Call;
  }
  interface FastifyRequest {
    /** Set on every route that isn't open to anyone. */
    userId: string;
    /** Set on routes that ask for a role. */
    actor: Actor;
    /** Set on a signed-in write that has an `Idempotency-Key`. */
    keyedWrite?: KeyedWrite;
  }
}

/** Every route declares `config.access`; one that doesn't stops the server from starting. */
export function guardRoutes(app: App, context: Context): void {
  app.decorateRequest('userId', '');
  app.decorateRequest('actor');
  app.decorateRequest('keyedWrite');

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${String(method)} ${url} doesn't declare who may call it.`);
  });

  // Before the body is read, so that outsiders learn nothing from validation and can't upload.
  app.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (request.is404 || !access || access === 'anyone') return;
    // A shared tablet's HTTP cache would outlive signing out.
    void reply.header('cache-control', 'no-store');

    const userId = await signedInUser(context, request);
    request.userId = userId;
    const keyedWrite = KeyedWrite.of(context, request);
    request.keyedWrite = keyedWrite;
    if (access === 'signedIn') return;

    const { id } = request.params as { id: string };
    const membership =
      idField.safeParse(id).success && (await findMembership(context.db, userId, access.of, id));
    if (keyedWrite && !(membership && ranksAtLeast(membership.role, access.role))) {
      const firstReply = await keyedWrite.replyFromBeforeRemoval();
      if (firstReply) return reply.send(firstReply);
    }
    if (!membership) throw access.of === 'teams' ? teamNotFound() : notFound('That no longer exists.');
    request.actor = withRole(
      { userId, teamId: membership.teamId, needs: access.role, keyedWrite },
      membership.role,
    );
  });
}

export const bearerToken = (request: Pick<FastifyRequest, 'headers'>): string | undefined =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

export async function signedInUser(
  context: Context,
  request: Pick<FastifyRequest, 'headers'>,
): Promise<string> {
  const token = bearerToken(request);
  const userId = token && (await findSessionUser(context, token));
  if (!userId) throw signedOut();
  return userId;
}

/** The actor as they stand now: roles change while requests wait. */
export async function refreshActor(db: Db, actor: Actor): Promise<Actor> {
  const membership = await findMembership(db, actor.userId, 'teams', actor.teamId);
  if (!membership) throw teamNotFound();
  return withRole(actor, membership.role);
}

function withRole(actor: Omit<Actor, 'role'>, role: Role): Actor {
  if (ranksAtLeast(role, actor.needs)) return { ...actor, role };
  throw forbidden(`Only ${actor.needs === 'admin' ? 'admins' : 'mentors and admins'} can do that.`);
}

const selectMembership = (db: Db, userId: string, teamId: string | OperandExpression<string | null>) =>
  db
    .selectFrom('memberships')
    .select(['teamId', 'role'])
    .where('teamId', '=', teamId)
    .where('userId', '=', userId);

const selectTeamMembership = precompiled((db, { userId, id }: { userId: string; id: string }) =>
  selectMembership(db, userId, id),
);

async function findMembership(
  db: Db,
  userId: string,
  table: 'teams' | TeamOwnedTable,
  id: string,
): Promise<{ teamId: string; role: Role } | undefined> {
  if (table === 'teams') return (await selectTeamMembership(db, { userId, id }))[0];
  return selectMembership(
    db,
    userId,
    db.selectFrom(table).select('teamId').where('id', '=', id),
  ).executeTakeFirst();
}
