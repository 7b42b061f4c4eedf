import type { SyncPorts } from '@/src/sync/ports';

export interface Errand {
  id: string;
  /** Resolves to false when there is no point in going on down the list. */
  run: () => Promise<boolean>;
}

const PAUSE_AFTER_FAILURE_MS = 1000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Works down a list, one errand at a time. One that fails is tried again later, and holds up none of the rest. */
export class Errands {
  private list: readonly Errand[] = [];
  private position = 0;
  private readonly failures = new Map<string, { count: number; retryAt: number }>();
  private nextRetryAt = Infinity;
  private isWorking = false;
  private cancelWait?: () => void;

  constructor(private readonly ports: Pick<SyncPorts, 'now' | 'schedule' | 'logFault'>) {}

  /** Starts from the top of this list once the errand under way has ended. An empty list stops the work. */
  replace(list: readonly Errand[]): void {
    this.list = list;
    this.rewind();
    void this.work();
  }

  private rewind(): void {
    this.position = 0;
    this.nextRetryAt = Infinity;
  }

  private async work(): Promise<void> {
    if (this.isWorking) return;
    this.isWorking = true;
    this.cancelWait?.();
    let errand = this.takeNext();
    while (errand && (await this.attempt(errand))) errand = this.takeNext();
    this.isWorking = false;

    const waitMs = errand ? PAUSE_AFTER_FAILURE_MS : this.nextRetryAt - this.ports.now();
    if (waitMs < Infinity && this.list.length > 0)
      this.cancelWait = this.ports.schedule(() => void this.work(), waitMs);
  }

  private takeNext(): Errand | undefined {
    const now = this.ports.now();
    if (now >= this.nextRetryAt) this.rewind();
    for (let errand; (errand = this.list[this.position++]);) {
      const retryAt = this.failures.get(errand.id)?.retryAt ?? now;
      if (retryAt <= now) return errand;
      this.nextRetryAt = Math.min(this.nextRetryAt, retryAt);
    }
    return undefined;
  }

  private async attempt({ id, run }: Errand): Promise<boolean> {
    const { list } = this;
    try {
      if (!(await run()) && list === this.list) this.position = list.length;
      this.failures.delete(id);
      return true;
    } catch (error) {
      this.ports.logFault('Fetching a file ahead', error);
      const count = this.failures.get(id)?.count ?? 0;
      const retryAt = this.ports.now() + Math.min(FIRST_RETRY_MS * 2 ** count, LONGEST_RETRY_MS);
      this.failures.set(id, { count: count + 1, retryAt });
      this.nextRetryAt = Math.min(this.nextRetryAt, retryAt);
      return false;
    }
  }
}
