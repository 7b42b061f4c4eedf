import { collectionsVisibleTo, type Changes } from '@/domain/api/changes';
import type { LaterRobots } from '@/domain/parts/laterRobots';
import type { Role } from '@/domain/teams/roles';
import type { Context } from '../context';
import { refreshActor, type Actor } from '../http/access';
import { Packed } from '../http/packedJson';
import { formatCursor, parseCursor, type Position } from './cursor';
import {
  nothingNew,
  readAnsweredWrites,
  readDelta,
  readHead,
  type Delta,
  type Envelope,
  type NoDelta,
} from './loadChanges';
import type { LongAnswer } from './longAnswer';
import { SharedBuilds } from './sharedBuilds';
import type { Touched } from './teamTransaction';
import type { Wait } from './waitingPolls';

/** Long enough for the polls that one commit wakes, short enough for the `serverTime` that they share. */
const SHARED_MS = 100;
const MOST_KEPT_BYTES = 1024 * 1024;

interface Question {
  since?: string | null;
  later?: LaterRobots;
  robotId?: string;
}

type PackedCollections = LongAnswer['records'];
type PackedChanges = Envelope & PackedCollections & { removed?: PackedCollections };

/** Answers "what changed since?". Callers with the same answer share its reading and its compression. */
export class ChangeFeed {
  private readonly recentDeltas = new Map<string, Promise<Delta | NoDelta>>();
  private readonly builds: SharedBuilds;

  constructor(private readonly context: Context) {
    this.builds = new SharedBuilds(context);
    // The database may have been restored, and a version may now mean something else.
    context.commits.onGap(() => {
      this.recentDeltas.clear();
      this.builds.clear();
    });
  }

  async read(actor: Actor, question: Question): Promise<Changes | PackedChanges> {
    const short = question.robotId ? 'tooLong' : await this.readShort(actor, question.since);
    return typeof short === 'string' ? this.readLong(actor, question, short) : short;
  }

  /** As plain records, to be stored for a repeat of the request. Undefined where they are too many. */
  async readToKeep(actor: Actor, since: Question['since']): Promise<Changes | undefined> {
    const packed = Packed.object(await this.read(actor, { since }));
    return packed.textBytes <= MOST_KEPT_BYTES ? (packed.unpack() as Changes) : undefined;
  }

  /** `committed` is the version that the caller has just written, which saves asking for the latest. */
  async readIfShort(
    actor: Actor,
    cursor: Question['since'],
    committed?: number,
  ): Promise<Changes | undefined> {
    const short = await this.readShort(actor, cursor, committed);
    return typeof short === 'string' ? undefined : short;
  }

  /** Holds the question open until something has changed or the wait is over. */
  async poll(actor: Actor, question: Question, wait: Wait): Promise<Changes | PackedChanges> {
    const cursor = question.since;
    const since = parseCursor(cursor, actor.role);
    let short = await this.readShort(actor, cursor);
    while (typeof short !== 'string') {
      if (!since || short.cursor !== cursor || wait.over) return short;
      await wait.next();
      if (wait.over || wait.heard === null) short = await this.readShort(actor, cursor);
      else if (wait.heard > since.version) short = await this.since(actor, since, wait.heard);
    }
    return this.readLong(actor, question, short);
  }

  private async readShort(
    actor: Actor,
    cursor: Question['since'],
    committed?: number,
  ): Promise<Changes | NoDelta> {
    const since = parseCursor(cursor, actor.role);
    if (!since) return 'startOver';
    if (committed) return this.since(actor, since, committed);
    const head = await readHead(this.context.db, actor.teamId);
    if (head.version !== since.version || head.tag !== since.tag)
      return this.since(actor, since, head.version);
    return nothingNew(head, actor.role, this.context.now());
  }

  /** The changes after `since`, up to a version known to be committed or later. */
  private async since(actor: Actor, since: Position, committed: number): Promise<Changes | NoDelta> {
    const delta = await this.sharedDelta(actor, since, committed);
    if (typeof delta === 'string') return delta;
    if (await this.roleChanged(actor, delta.commits)) return 'startOver';
    const includedWrites = delta.commits.flatMap(({ writes }) => writes[actor.userId] ?? []);
    return includedWrites.length > 0 ? { ...delta.changes, includedWrites } : delta.changes;
  }

  private async readLong(asking: Actor, question: Question, why: NoDelta): Promise<PackedChanges> {
    const { db, now } = this.context;
    const { later, robotId } = question;
    const since = why === 'tooLong' ? parseCursor(question.since, asking.role) : null;
    const answer = await this.builds.answer(asking.teamId, since ? { since, robotId } : { later });
    // They may have been removed, or given another role, while it was built.
    const actor = await refreshActor(db, asking);
    if (!answer || (since && actor.role !== asking.role)) return this.readLong(actor, question, 'startOver');

    const { position, records, removed, pendingRobots } = answer;
    return {
      ...nothingNew(position, actor.role, now()),
      includedWrites: await readAnsweredWrites(db, actor, since?.version ?? 0, position.version),
      ...(since ? { removed: visibleTo(actor.role, removed) } : { reset: true }),
      ...(pendingRobots.length > 0 && { pendingRobots }),
      ...visibleTo(actor.role, records),
    };
  }

  /** Polls with the same cursor share one read, since a query for each would swamp a busy server. */
  private sharedDelta(actor: Actor, since: Position, committed: number): Promise<Delta | NoDelta> {
    const key = `${actor.teamId} ${formatCursor(since, actor.role)} ${committed}`;
    let delta = this.recentDeltas.get(key);
    if (!delta) {
      delta = readDelta(this.context, actor, since);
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

/** Undefined when the role sees none of them. */
function visibleTo(role: Role, collections: PackedCollections): PackedCollections | undefined {
  const names = collectionsVisibleTo(role).filter((name) => collections[name]);
  return names.length > 0 ? Object.fromEntries(names.map((name) => [name, collections[name]])) : undefined;
}
