import { setImmediate as letOthersIn } from 'node:timers/promises';
import type { CommitSignal } from './commitSignal';

/**
 * How many polls are answered before the event loop gets a turn. A small number lets a new mark in quickly on
 * a busy server; a poll that is woken late just gets several commits in one answer.
 */
const WAKES_PER_TURN = 8;

/** One poll's wait for its team to change. It hears commits from the moment that it is made. */
export class Wait {
  /** The latest commit heard of, or null when the signal didn't say which. */
  heard: number | null = null;
  over = false;
  private hasNews = false;
  private resume?: () => void;

  /** Returns at once if something was heard since the last call. */
  async next(): Promise<void> {
    if (!this.hasNews && !this.over) await new Promise<void>((resolve) => (this.resume = resolve));
    this.hasNews = false;
  }

  hear(version: number | undefined): void {
    const unknown = version === undefined || (this.hasNews && this.heard === null);
    this.heard = unknown ? null : Math.max(version, this.heard ?? 0);
    this.hasNews = true;
  }

  wake(): void {
    if (this.hasNews || this.over) this.resume?.();
  }

  end(): void {
    this.over = true;
    this.wake();
  }
}

export class WaitingPolls {
  private readonly byTeam = new Map<string, Set<Wait>>();
  private readonly toWake = new Set<Wait>();
  private waking = false;
  private closed = false;

  constructor(commits: CommitSignal) {
    commits.onCommit((teamId, version) => this.passOn(teamId, version));
    commits.onGap(() => {
      for (const teamId of this.byTeam.keys()) this.passOn(teamId);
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

  private passOn(teamId: string, version?: number): void {
    for (const wait of this.byTeam.get(teamId) ?? []) {
      wait.hear(version);
      this.toWake.add(wait);
    }
    if (!this.waking) void this.wakeInTurns();
  }

  /** Yields first, so that the writer has its reply before the polls have theirs. */
  private async wakeInTurns(): Promise<void> {
    this.waking = true;
    let woken = 0;
    // Iterating a set also visits what is added to it meanwhile.
    for (const wait of this.toWake) {
      if (woken++ % WAKES_PER_TURN === 0) await letOthersIn();
      this.toWake.delete(wait);
      wait.wake();
    }
    this.waking = false;
  }
}
