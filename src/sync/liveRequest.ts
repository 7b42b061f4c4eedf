/** A request that has been silent for this long when the network changes is taken to be on a dead connection. */
const HUNG_MS = 3000;

/** A request under way, which can tell a slow reply from a dead connection. */
export class LiveRequest {
  private readonly controller = new AbortController();
  readonly signal = this.controller.signal;
  private lastSignOfLife: number;
  private replyHasBegun = false;

  constructor(private readonly now: () => number) {
    this.lastSignOfLife = now();
  }

  readonly onProgress = (): void => {
    this.replyHasBegun = true;
    this.lastSignOfLife = this.now();
  };

  get isHung(): boolean {
    return this.now() - this.lastSignOfLife > HUNG_MS;
  }

  get isArriving(): boolean {
    return this.replyHasBegun && !this.isHung;
  }

  abort(): void {
    this.controller.abort();
  }
}
