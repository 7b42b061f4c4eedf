import type { CommitSignal } from './commitSignal';

/** One poll's wait for its team to change. It hears commits from the moment that it is made. */
export class Wait {
  /** The latest commit heard of, or null when the signal didn't say which. */
  heard: number | null = null;
  over = false;
  private stirred = false;
  private resume?: () => void;

  /** Returns at once if something was heard since the last call. */
  async next(): Promise<void> {
    if (!this.stirred && !this.over) await new Promise<void>((resolve) => (this.resume = resolve));
    this.stirred = false;
  }

  stir(version: number | undefined): void {
    const unknown = version === undefined || (this.stirred && this.heard === null);
    this.heard = unknown ? null : Math.max(version, this.heard ?? 0);
    this.stirred = true;
    this.resume?.();
  }

  end(): void {
    this.over = true;
    this.resume?.();
  }
}

export class WaitingPolls {
  private readonly byTeam = new Map<string, Set<Wait>>();
  private closed = false;

  constructor(commits: CommitSignal) {
    // A turn later, so that the writer has its answer before the whole team has theirs.
    commits.onCommit((teamId, version) => {
      if (this.byTeam.has(teamId)) setImmediate(() => this.stir(teamId, version));
    });
    commits.onGap(() => {
      for (const teamId of this.byTeam.keys()) this.stir(teamId);
    });
  }

  async during<Result>(
    teamId: string,
    waitMs: number,
    work: (wait: Wait) => Promise<Result>,
  ): Promise<Result> {
    const wait = new Wait();
    if (this.closed) wait.end();
    const timer = setTimeout(() => wait.end(), waitMs);
    const waits = this.byTeam.get(teamId) ?? new Set();
    this.byTeam.set(teamId, waits.add(wait));
    try {
      return await work(wait);
    } finally {
      clearTimeout(timer);
      waits.delete(wait);
      if (waits.size === 0) this.byTeam.delete(teamId);
    }
  }

  /** Ends every wait now, so that the server can stop. */
  close(): void {
    this.closed = true;
    for (const waits of this.byTeam.values()) for (const wait of waits) wait.end();
  }

  private stir(teamId: string, version?: number): void {
    for (const wait of this.byTeam.get(teamId) ?? []) wait.stir(version);
  }
}
