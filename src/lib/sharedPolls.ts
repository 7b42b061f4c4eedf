import type { Call, InputOf, ReplyOf } from '@/domain/api/call';
import type { Changes } from '@/domain/api/changes';
import { readChanges } from '@/domain/api/sync';
import { LIMITS } from '@/domain/common/limits';
import type { Api } from './api/client';
import { deviceTiming } from './timing';

type Poll = InputOf<typeof readChanges>;

/** A window's word that it has sent a poll, or that the poll is over. Of two claims the greater stands. */
interface Claim {
  poll: string;
  rank: number;
  over: boolean;
}

/** A window that crashes or is frozen never says that its poll is over. */
const LONGEST_CLAIM_MS = (LIMITS.pollSeconds + 1) * 1000;

/**
 * Lets a browser's windows wait on one long poll between them. Identical ones would queue behind its cache's
 * lock until they timed out, and six different ones would take every connection that it allows to a server.
 * Web Locks need HTTPS, so the windows settle this by broadcast.
 */
export class SharedPolls {
  private readonly channel: BroadcastChannel;
  /** Other windows' polls that are under way. */
  private readonly claims = new Map<string, Claim>();
  private readonly listeners = new Set<() => void>();
  private closed = false;

  constructor(
    private readonly server: Api,
    userId: string,
    private readonly timing = deviceTiming,
  ) {
    this.channel = new BroadcastChannel(`polls/${userId}`);
    this.channel.onmessage = ({ data }: MessageEvent<Claim>) => this.hear(data);
  }

  readonly api: Api = <C extends Call>(call: C, input: InputOf<C>, signal?: AbortSignal) =>
    call === (readChanges as Call) && (input as Poll).query?.wait
      ? (this.poll(input as Poll, signal) as Promise<ReplyOf<C>>)
      : this.server(call, input, signal);

  close(): void {
    this.closed = true;
    this.channel.close();
  }

  private async poll(input: Poll, signal?: AbortSignal): Promise<Changes> {
    const poll = JSON.stringify(input);
    const changes = this.claims.has(poll) ? null : await this.lead(poll, input, signal);
    if (changes) return changes;
    await this.follow(poll, signal);
    return this.server(readChanges, { ...input, query: { ...input.query, wait: 0 } }, signal);
  }

  /** Makes the poll for everyone. Null when it gave way to another window's. */
  private async lead(poll: string, input: Poll, signal?: AbortSignal): Promise<Changes | null> {
    const rank = this.timing.now() + this.timing.random();
    const request = new AbortController();
    const stopListening = this.listen(signal, () => {
      if (signal?.aborted || (this.claims.get(poll)?.rank ?? 0) > rank) request.abort();
    });
    const end = (): void => this.say({ poll, rank, over: true });
    // At once, since a window that is closing may not live to see the request fail.
    request.signal.addEventListener('abort', end);
    this.say({ poll, rank, over: false });
    try {
      return await this.server(readChanges, input, request.signal);
    } catch (error) {
      if (request.signal.aborted && !signal?.aborted) return null;
      throw error;
    } finally {
      stopListening();
      if (!request.signal.aborted) end();
    }
  }

  private async follow(poll: string, signal?: AbortSignal): Promise<void> {
    let stopListening = (): void => {};
    await new Promise<void>((resolve) => {
      stopListening = this.listen(signal, () => {
        if (signal?.aborted || !this.claims.has(poll)) resolve();
      });
    });
    stopListening();
  }

  /** Runs `check` now, whenever the claims change, and when `signal` aborts. Returns what stops that. */
  private listen(signal: AbortSignal | undefined, check: () => void): () => void {
    this.listeners.add(check);
    signal?.addEventListener('abort', check);
    check();
    return () => {
      this.listeners.delete(check);
      signal?.removeEventListener('abort', check);
    };
  }

  private hear(claim: Claim): void {
    const standing = this.claims.get(claim.poll)?.rank ?? 0;
    if (claim.over && claim.rank === standing) this.claims.delete(claim.poll);
    if (!claim.over && claim.rank > standing) {
      this.claims.set(claim.poll, claim);
      this.timing.schedule(() => this.hear({ ...claim, over: true }), LONGEST_CLAIM_MS);
    }
    for (const check of this.listeners) check();
  }

  private say(claim: Claim): void {
    if (!this.closed) this.channel.postMessage(claim);
  }
}
