import { randomBytes } from 'node:crypto';
import type { CollectionName } from '@/domain/api/changes';
import type { Context } from '../context';
import { isPostgres } from '../db/postgres';
import { precompiled } from '../db/precompiled';
import type { Db, Tables } from '../db/tables';
import type { TeamEvents } from '../features';
import { refreshActor, type Actor } from '../http/access';
import { teamNotFound } from '../http/refusal';
import { commitOnce, type KeyedWrite } from '../http/repeats';
import { Turns } from '../turns';
import { ChangeTracker } from './changeTracker';
import { NOTIFY_PEERS } from './peers';
import { GrowthTracker } from './teamLimits';

/** A device further behind than this takes a fresh copy, which is cheaper by then. */
export const KEPT_COMMITS = 5000;
const PRUNE_EVERY = 500;

/** Writers wait here, not at the lock, where each would hold a connection that other teams need. */
const writersByTeam = new Turns();

/** What one commit changed. */
export interface Touched {
  records: Partial<Record<CollectionName, string[]>>;
  /** The `clientId`s answered in this commit, by user. */
  writes: Record<string, string[]>;
}

/**
 * One write to a team, holding that team's lock. Whatever its `db` changes of a synced record reaches devices,
 * as removed if it no longer loads. On SQLite, a query on the context's `db` would wait for ever.
 */
export class TeamTransaction {
  readonly db: Db;
  private readonly tracker: ChangeTracker;
  private readonly growth = new GrowthTracker();
  private readonly answeredWrites: Touched['writes'] = {};

  constructor(
    db: Db,
    private readonly context: Pick<Context, 'features' | 'disk'>,
    readonly teamId: string,
    readonly version: number,
    readonly now: string,
  ) {
    this.tracker = new ChangeTracker(context.features.sourcesByTable);
    this.db = db.withPlugin(this.tracker).withPlugin(this.growth);
  }

  get touched(): Touched {
    return { records: this.tracker.changedIds, writes: this.answeredWrites };
  }

  /** Lets the other features react, within this transaction. */
  emit<Name extends keyof TeamEvents>(name: Name, details: TeamEvents[Name]): Promise<void> {
    return this.context.features.emit(this, name, details);
  }

  /** Refuses a file that would take the room kept for marks. */
  requireRoomFor(fileBytes: number): Promise<void> {
    return this.context.disk.requireRoomFor(this.db, fileBytes);
  }

  requireWithinLimits(): Promise<void> {
    return this.growth.requireWithinLimits(this.db, this.teamId);
  }

  answered(userId: string, clientId: string): void {
    (this.answeredWrites[userId] ??= []).push(clientId);
  }
}

/**
 * Raising the team's counter first takes its row lock. That serialises the team's writers, so a check
 * made inside `work` still holds at commit, and commits become visible in counter order.
 */
export async function writeTeam<Result>(
  context: Context,
  teamId: string,
  work: (tx: TeamTransaction) => Promise<Result>,
  request: { keyedWrite?: KeyedWrite } = {},
): Promise<Result> {
  let version: number | undefined;
  const result = await writersByTeam.take(teamId, () =>
    commitOnce(context, request, (db) =>
      writeTeamIn({ ...context, db }, teamId, (tx) => {
        version = tx.version;
        return work(tx);
      }),
    ),
  );
  context.commits.announce(teamId, version);
  return result;
}

/** `writeTeam` for a request: the actor's role is checked again under the lock. */
export function writeTeamAs<Result>(
  context: Context,
  actor: Actor,
  work: (tx: TeamTransaction, actor: Actor) => Promise<Result>,
): Promise<Result> {
  return writeTeam(context, actor.teamId, async (tx) => work(tx, await refreshActor(tx.db, actor)), actor);
}

const raiseVersion = precompiled((db, { teamId }: { teamId: string }) =>
  db
    .updateTable('teams')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', teamId)
    .where('deletedAt', 'is', null)
    .returning('version'),
);

/** `writeTeam` inside a transaction that the caller opened as `context.db`, and announces once it has committed. */
export async function writeTeamIn<Result>(
  context: Context,
  teamId: string,
  work: (tx: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  const tx = await lockTeam(context, teamId);
  const result = await work(tx);
  await tx.requireWithinLimits();
  await logCommit(tx);
  return result;
}

/** `writeTeamIn` for each of several teams. All are locked first, in id order, so that it can't deadlock. */
export async function writeEachTeamIn(
  context: Context,
  teamIds: readonly string[],
  work: (tx: TeamTransaction) => Promise<void>,
): Promise<void> {
  const transactions = [];
  for (const teamId of [...teamIds].sort()) transactions.push(await lockTeam(context, teamId));
  for (const tx of transactions) {
    await work(tx);
    await logCommit(tx);
  }
}

async function lockTeam({ db, features, disk, now }: Context, teamId: string): Promise<TeamTransaction> {
  const at = now().toISOString();
  const [team] = await raiseVersion(db, { teamId });
  if (!team) throw teamNotFound();
  return new TeamTransaction(db, { features, disk }, teamId, team.version, at);
}

const insertCommit = precompiled((db, { teamId, version, tag, touched }: Tables['commits']) =>
  db
    .insertInto('commits')
    .values({ teamId, version, tag, touched })
    .$if(isPostgres(db), (insert) => insert.returning(NOTIFY_PEERS.as('notified'))),
);

async function logCommit({ db, teamId, version, touched }: TeamTransaction): Promise<void> {
  // The random tag tells this commit from one that reuses its number after a restore.
  const tag = randomBytes(6).toString('base64url');
  await insertCommit(db, { teamId, version, tag, touched: JSON.stringify(touched) });
  if (version % PRUNE_EVERY === 0) {
    await db
      .deleteFrom('commits')
      .where('teamId', '=', teamId)
      .where('version', '<', version - KEPT_COMMITS)
      .execute();
  }
}
