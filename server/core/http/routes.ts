import type { FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import {
  BYTES,
  NOTHING,
  type BodyOf,
  type Call,
  type ParamsOf,
  type QueryOf,
  type ReplyOf,
} from '@/domain/api/call';
import { idParams } from '@/domain/common/fields';
import { TeamTransaction, writeTeamAs } from '../changes/teamTransaction';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { inSnapshot } from '../db/transactions';
import type { Access, Actor, TeamAccess } from './access';
import type { App } from './types';

type Given<C extends Call> = { params: ParamsOf<C>; query: QueryOf<C>; body: BodyOf<C> };
export type RequestOf<C extends Call> = Omit<FastifyRequest, keyof Given<C>> & Given<C>;

/** A call with nothing to say answers `{}` by itself. */
type Answer<C extends Call> = C['reply'] extends typeof NOTHING
  ? [keyof C['reply']['shape']] extends [never]
    ? void
    : ReplyOf<C>
  : ReplyOf<C>;

interface RouteOptions<C extends Call> extends RouteShorthandOptions {
  /** Adds what is too large to keep for a repeat of the request. It runs for the repeat too. */
  finish?: (
    answered: ReplyOf<C>,
    request: RequestOf<C>,
    reply: FastifyReply,
  ) => Promise<ReplyOf<C> | FastifyReply>;
}

/** Makes the server's routes from the calls declared in `domain/api`. */
export class Routes {
  constructor(
    readonly app: App,
    private readonly context: Context,
  ) {}

  add<C extends Call>(
    call: C,
    access: Access,
    answer: (request: RequestOf<C>, reply: FastifyReply) => Promise<Answer<C> | FastifyReply> | Answer<C>,
    { finish, ...options }: RouteOptions<C> = {},
  ): void {
    const { method, path, query, body, status = 200 } = call;
    const params = call.params ?? (path.includes(':id') ? idParams : undefined);
    const response = call.reply === BYTES ? undefined : { [status]: call.reply };
    // Fastify warns of a section that is named but undefined.
    const sections = Object.entries({ params, querystring: query, body, response }).filter(
      ([, schema]) => schema,
    );

    this.app.route({
      ...options,
      method,
      url: path,
      config: { access, call },
      schema: Object.fromEntries(sections),
      handler: async (request, reply) => {
        void reply.code(status);
        const route = async (): Promise<unknown> => {
          if (call.uploadBytes) {
            const statedBytes = Number(request.headers['content-length'] ?? 0);
            await this.context.disk.requireRoomFor(this.context.db, Math.min(statedBytes, call.uploadBytes));
          }
          const answered = await answer(request as RequestOf<C>, reply);
          return call.reply === NOTHING ? {} : answered;
        };
        const answered = await (request.keyedWrite ? request.keyedWrite.once(route) : route());
        return finish ? finish(answered as ReplyOf<C>, request as RequestOf<C>, reply) : answered;
      },
    });
  }

  /** A route that reads one moment of the database. */
  read<C extends Call>(
    call: C,
    access: Access,
    read: (db: Db, request: RequestOf<C>) => Promise<Answer<C>>,
  ): void {
    this.add(call, access, (request) => inSnapshot(this.context.db, (db) => read(db, request)));
  }

  /** A route that changes a team. `actor` has the role that they hold under the team's lock. */
  write<C extends Call>(
    call: C,
    access: TeamAccess,
    write: (tx: TeamTransaction, request: Given<C> & { actor: Actor }) => Promise<Answer<C>>,
  ): void {
    this.add(call, access, ({ actor: asking, params, query, body }) =>
      writeTeamAs(this.context, asking, (tx, actor) => write(tx, { actor, params, query, body })),
    );
  }
}
