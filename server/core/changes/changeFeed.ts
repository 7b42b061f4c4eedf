import type { Changes } from '@/domain/api/changes';
import type { Context } from '../context';
import { inSnapshot } from '../db/transactions';
import { refreshActor, type Actor } from '../http/access';
import { formatCursor, parseCursor, type Position } from './cursor';
import { nothingNew, readDelta, readEverything, readHead, type Delta } from './loadChanges';
import type { Touched } from './teamTransaction';
import type { Wait } from './waitingPolls';

/** Long enough for the polls that one commit wakes, short enough for the `serverTime` that they share. */
const SHARED_MS = 100;

/** Answers "what changed since?". Callers with the same answer get the same object. */
export class ChangeFeed {
  private readonly recentDeltas = new Map<string, Promise<Delta | null>>();

  constructor(private readonly context: Context) {}

  async read(actor: Actor, cursor: string | null | undefined): Promise<Changes> {
    const since = parseCursor(cursor, actor.role);
    if (!since) return this.everything(actor);
    const head = await readHead(this.context.db, actor.teamId);
    if (head.version !== since.version || head.tag !== since.tag)
      return this.since(actor, since, head.version);
    return nothingNew(head, actor.role, this.context.now());
  }

  /** Holds the question open until something has changed or the wait is over. */
  async poll(actor: Actor, cursor: string | undefined, wait: Wait): Promise<Changes> {
    const since = parseCursor(cursor, actor.role);
    let changes = await this.read(actor, cursor);
    while (since && changes.cursor === cursor && !wait.over) {
      await wait.next();
      if (wait.over || wait.heard === null) changes = await this.read(actor, cursor);
      else if (wait.heard > since.version) changes = await this.since(actor, since, wait.heard);
    }
    return changes;
  }

  /** The changes after `since`, up to a version known to be committed or later. */
  private async since(actor: Actor, since: Position, committed: number): Promise<Changes> {
    const delta = await this.sharedDelta(actor, since, committed);
    if (!delta || (await this.roleChanged(actor, delta.commits))) return this.everything(actor);
    const includedWrites = delta.commits.flatMap(({ writes }) => writes[actor.userId] ?? []);
    return includedWrites.length > 0 ? { ...delta.changes, includedWrites } : delta.changes;
  }

  private everything(actor: Actor): Promise<Changes> {
    return inSnapshot(this.context.db, (db) => readEverything({ ...this.context, db }, actor));
  }

  /** Polls with the same cursor share one read, since a query for each would swamp a busy server. */
  private sharedDelta(actor: Actor, since: Position, committed: number): Promise<Delta | null> {
    const key = `${actor.teamId} ${formatCursor(since, actor.role)} ${committed}`;
    let delta = this.recentDeltas.get(key);
    if (!delta) {
      delta = inSnapshot(this.context.db, (db) => readDelta({ ...this.context, db }, actor, since));
      this.recentDeltas.set(key, delta);
      const forget = (): boolean => this.recentDeltas.delete(key);
      delta.then(() => setTimeout(forget, SHARED_MS).unref(), forget);
    }
    return delta;
  }

  /** Throws for someone who was removed while they waited. */
  private async roleChanged(actor: Actor, commits: Touched[]): Promise<boolean> {
    if (!commits.some(({ records }) => records.members?.includes(actor.userId))) return false;
    return (await refreshActor(this.context.db, actor)).role !== actor.role;
  }
}
