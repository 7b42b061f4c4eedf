import type { SyncPorts } from './ports';

const FIRST_DELAY_MS = 1000;
// Short, because a pit may have signal for only moments, with no event to say so.
const LONGEST_DELAY_MS = 15_000;

/** Repeats `attempt`, one at a time, until it says it is done. After a throw it logs the error, backs off and tries again. */
export class RetryLoop {
  private running = false;
  private prompted = false;
  private stopped = false;
  private failures = 0;
  private cancelRetry?: () => void;

  constructor(
    private readonly ports: Pick<SyncPorts, 'random' | 'schedule' | 'logFault'>,
    /** What the log calls it. */
    private readonly name: string,
    private readonly attempt: () => Promise<'again' | 'done'>,
  ) {}

  get isFailing(): boolean {
    return this.failures > 0;
  }

  /** Tries now, or straight after the attempt under way. */
  prompt(): void {
    this.prompted = true;
    this.cancelRetry?.();
    if (!this.running) void this.run();
  }

  stop(): void {
    this.stopped = true;
    this.cancelRetry?.();
  }

  private async run(): Promise<void> {
    this.running = true;
    while (this.prompted && !this.stopped) {
      this.prompted = false;
      try {
        if ((await this.attempt()) === 'again') this.prompted = true;
        this.failures = 0;
      } catch (error) {
        this.ports.logFault(this.name, error);
        this.failures += 1;
      }
    }
    this.running = false;
    if (this.isFailing && !this.stopped)
      this.cancelRetry = this.ports.schedule(() => this.prompt(), this.delayMs());
  }

  /** Jitter keeps a whole team from coming back in step. */
  private delayMs(): number {
    const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** (this.failures - 1));
    return ceiling * (0.5 + this.ports.random() / 2);
  }
}
