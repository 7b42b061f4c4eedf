import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from './http/refusal';

/** Work that outlives its request. Stopping aborts it and waits, so nothing writes to a closed database. */
export class Background {
  private readonly controller = new AbortController();
  private readonly running = new Set<Promise<unknown>>();
  readonly stopping = this.controller.signal;

  constructor(readonly logFault: (error: unknown) => void) {
    setMaxListeners(0, this.stopping);
  }

  /** For work that a caller waits on. */
  async run<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.stopping.aborted)
      throw new Refusal(503, 'stopping', 'The server is restarting. Try again in a moment.');
    return this.track(work());
  }

  /** For work that nobody waits on. */
  detach(work: Promise<unknown>): void {
    this.track(work).catch(this.logFault);
  }

  /** Does `work` after each pause until the server stops, never two at once. */
  repeat(pauseMs: number, work: () => Promise<void>): void {
    const loop = async (): Promise<void> => {
      while (await sleep(pauseMs, true, { signal: this.stopping, ref: false }).catch(() => false)) {
        await work().catch(this.logFault);
      }
    };
    this.detach(loop());
  }

  async stop(): Promise<void> {
    this.controller.abort();
    while (this.running.size > 0) await Promise.allSettled(this.running);
  }

  private track<Result>(work: Promise<Result>): Promise<Result> {
    const tracked = work.finally(() => this.running.delete(tracked));
    this.running.add(tracked);
    return tracked;
  }
}
