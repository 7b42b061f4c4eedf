import { createHmac, hash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { NOTHING, REPEAT_KEY_HEADER, type Call } from '@/domain/api/call';
import { LIMITS } from '@/domain/common/limits';
import { DAY_MS } from '@/domain/common/time';
import type { Context } from '../context';
import type { Db, Tables } from '../db/tables';
import { seal, unseal } from '../sealing';
import { Turns } from '../turns';
import { conflict, invalid, Refusal } from './refusal';

const KEPT_MS = DAY_MS;

interface FirstTry {
  /** The method and address. */
  target: string;
  bodyHash: string;
  /** Missing between the commit and the reply, for a route that works its reply out afterwards. */
  reply?: unknown;
}

const triesByKey = new Turns();

/**
 * A write that was sent with an `Idempotency-Key`. Its reply can hold a code or people's names, so it is sealed
 * under that key, which is never stored: only whoever sent the write can open it.
 */
export class KeyedWrite {
  private readonly sealingKey: Buffer;
  private readonly id: string;
  private committed?: { result: unknown };

  static of(context: Context, request: FastifyRequest): KeyedWrite | undefined {
    const { call } = request.routeOptions.config;
    const key = request.headers[REPEAT_KEY_HEADER];
    if (!key || !call || call.method === 'GET' || call.endsSession) return undefined;
    if (key.length > LIMITS.textLength)
      throw invalid(`An Idempotency-Key can be up to ${LIMITS.textLength} characters.`);
    return new KeyedWrite(context, call, request, String(key));
  }

  private constructor(
    private readonly context: Context,
    private readonly call: Call,
    private readonly request: FastifyRequest,
    key: string,
  ) {
    this.sealingKey = createHmac('sha256', context.settings.secretKey)
      .update(`${request.userId} ${key}`)
      .digest();
    this.id = hash('sha256', this.sealingKey);
  }

  /** Runs the route, unless this is a repeat. A refusal isn't kept, so the same key can be tried again. */
  once(route: () => Promise<unknown>): Promise<unknown> {
    return triesByKey.take(this.id, async () => {
      const first = await this.findFirstTry();
      if (first) return this.replyOf(first);
      try {
        return await this.keep(await route());
      } catch (error) {
        if (this.committed) {
          if (error instanceof Refusal) await this.forget();
          throw error;
        }
        // Another process may have taken the same write meanwhile, which is then why this one failed.
        const other = await this.findFirstTry();
        if (other) return this.replyOf(other);
        throw error;
      }
    });
  }

  /** A transaction that stores the key with its effect. Where a route makes several, the first does. */
  async commit<Result>(work: (db: Db) => Promise<Result>): Promise<Result> {
    const result = await this.context.db.transaction().execute(async (db) => {
      const result = await work(db);
      if (!this.committed) await db.insertInto('firstReplies').values(this.rowFor(result)).execute();
      return result;
    });
    this.committed ??= { result };
    return result;
  }

  /** For a repeat that can't reach its route, because the first try removed the record or gave up a role. */
  async replyFromBeforeRemoval(): Promise<unknown> {
    const first = await this.findFirstTry();
    return first?.target === this.target ? first.reply : undefined;
  }

  private get target(): string {
    return `${this.request.method} ${this.request.url}`;
  }

  /** Keyed, since a body can hold a password. */
  private get bodyHash(): string {
    return createHmac('sha256', this.sealingKey)
      .update(JSON.stringify(this.request.body ?? {}))
      .digest('hex');
  }

  private async keep(answer: unknown): Promise<unknown> {
    if (this.committed && (this.call.reply === NOTHING || this.committed.result === answer)) return answer;
    this.committed = { result: answer };
    const row = this.rowFor(answer);
    await this.context.db
      .insertInto('firstReplies')
      .values(row)
      .onConflict((clash) => clash.column('id').doUpdateSet({ sealed: row.sealed }))
      .execute();
    return answer;
  }

  private rowFor(result: unknown): Tables['firstReplies'] {
    const { userId } = this.request;
    const { data: reply } = this.call.reply.safeParse(this.call.reply === NOTHING ? {} : result);
    const first: FirstTry = { target: this.target, bodyHash: this.bodyHash, reply };
    const sealed = seal(this.sealingKey, userId, first);
    return { id: this.id, userId, sealed, createdAt: this.context.now().toISOString() };
  }

  private async findFirstTry(): Promise<FirstTry | undefined> {
    const row = await this.context.db
      .selectFrom('firstReplies')
      .select('sealed')
      .where('id', '=', this.id)
      .executeTakeFirst();
    return row && (unseal(this.sealingKey, this.request.userId, row.sealed) as FirstTry);
  }

  private replyOf({ target, bodyHash, reply }: FirstTry): unknown {
    if (target !== this.target || bodyHash !== this.bodyHash)
      throw invalid('That Idempotency-Key was used for a different request. Use a new one.');
    if (reply === undefined) throw conflict('That has already been saved.');
    return reply;
  }

  private async forget(): Promise<void> {
    await this.context.db.deleteFrom('firstReplies').where('id', '=', this.id).execute();
  }
}

/** The transaction of a request's effect. */
export const commitOnce = <Result>(
  { db }: Context,
  { keyedWrite }: { keyedWrite?: KeyedWrite },
  work: (db: Db) => Promise<Result>,
): Promise<Result> => (keyedWrite ? keyedWrite.commit(work) : db.transaction().execute(work));

export async function pruneFirstReplies({ db, now }: Context): Promise<void> {
  const oldest = new Date(now().getTime() - KEPT_MS).toISOString();
  await db.deleteFrom('firstReplies').where('createdAt', '<', oldest).execute();
}
