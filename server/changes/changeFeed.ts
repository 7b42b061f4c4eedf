import type { Changes } from '@/domain/changes';
import type { Context } from '../context';
import { refreshActor, type Actor } from '../http/access';
import { formatCursor, parseCursor, type Position } from './cursor';
import { inSnapshot, readDelta, readEverything, type Delta } from './readChanges';

/** Answers "what changed since?", holding the question open until something has. */
export class ChangeFeed {
  private readonly waiting = new Map<string, Set<() => void>>();
  /** Reads under way, by team and cursor: the polls that one commit wakes share one. */
  private readonly reads = new Map<string, Map<string, Promise<Delta | null>>>();
  private closed = false;

  constructor(private readonly context: Context) {
    context.commits.onCommit((teamId) => this.wake(teamId));
  }

  async read(actor: Actor, cursor: string | null | undefined): Promise<Changes> {
    const { db, now } = this.context;
    const since = parseCursor(cursor, actor.role);
    const delta = since && (await this.sharedDelta(actor, since));
    if (!delta || (await this.roleChanged(actor, delta))) {
      const everything = await inSnapshot(db, (snapshot) => readEverything(snapshot, actor));
      return { ...everything, serverTime: now().toISOString() };
    }
    const includedWrites = delta.commits.flatMap(({ writes }) => writes[actor.userId] ?? []);
    return { ...delta.changes, includedWrites, serverTime: now().toISOString() };
  }

  async poll(actor: Actor, cursor: string | undefined, waitMs: number): Promise<Changes> {
    // Listen before reading, or a commit between the two would be slept through.
    const { woken, stop } = this.listen(actor.teamId, waitMs);
    try {
      const changes = await this.read(actor, cursor);
      if (changes.cursor !== cursor || waitMs === 0 || this.closed) return changes;
      await woken;
      return await this.read(actor, cursor);
    } finally {
      stop();
    }
  }

  /** Answers every waiting poll now, so that the server can stop. */
  close(): void {
    this.closed = true;
    for (const teamId of this.waiting.keys()) this.wake(teamId);
  }

  private wake(teamId: string): void {
    // A read that began before this commit may not include it.
    this.reads.delete(teamId);
    for (const wake of this.waiting.get(teamId) ?? []) wake();
  }

  private listen(teamId: string, waitMs: number): { woken: Promise<void>; stop: () => void } {
    let wake = (): void => {};
    const woken = new Promise<void>((resolve) => (wake = resolve));
    const timer = setTimeout(wake, waitMs);
    const polls = this.waiting.get(teamId) ?? new Set();
    this.waiting.set(teamId, polls.add(wake));
    const stop = (): void => {
      clearTimeout(timer);
      polls.delete(wake);
      if (polls.size === 0) this.waiting.delete(teamId);
    };
    return { woken, stop };
  }

  private sharedDelta({ teamId, role }: Actor, since: Position): Promise<Delta | null> {
    const key = formatCursor(since, role);
    const reads = this.reads.get(teamId) ?? new Map<string, Promise<Delta | null>>();
    const delta =
      reads.get(key) ??
      inSnapshot(this.context.db, (db) => readDelta(db, teamId, role, since)).finally(() =>
        reads.delete(key),
      );
    this.reads.set(teamId, reads.set(key, delta));
    return delta;
  }

  /** Throws for someone who was removed while they waited. */
  private async roleChanged(actor: Actor, { commits }: Delta): Promise<boolean> {
    if (!commits.some(({ records }) => records.members?.includes(actor.userId))) return false;
    return (await refreshActor(this.context.db, actor)).role !== actor.role;
  }
}
