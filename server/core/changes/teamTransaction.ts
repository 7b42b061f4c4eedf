import { randomBytes } from 'node:crypto';
import type { CollectionName } from '@/domain/api/changes';
import type { Context } from '../context';
import { isPostgres } from '../db/postgres';
import { precompiled } from '../db/precompiled';
import type { Db, Tables } from '../db/tables';
import { refreshActor, type Actor } from '../http/access';
import { teamNotFound } from '../http/refusal';
import { NOTIFY_PEERS } from './peers';

/** A device further behind than this takes a fresh copy, which is cheaper by then. */
export const KEPT_COMMITS = 5000;
const PRUNE_EVERY = 500;

export interface Touched {
  records: Partial<Record<CollectionName, string[]>>;
  /** The `clientId`s answered in this commit, by user. */
  writes: Record<string, string[]>;
}

/** One write to a team, holding that team's lock. Use its `db`: on SQLite, the context's would wait forever. */
export class TeamTransaction {
  readonly touched: Touched = { records: {}, writes: {} };

  constructor(
    readonly db: Db,
    readonly teamId: string,
    readonly version: number,
    readonly now: string,
  ) {}

  /** Sends these records to devices again. One that no longer loads reaches them as removed. */
  touch(collection: CollectionName, ids: Iterable<string>): void {
    const touchedIds = (this.touched.records[collection] ??= []);
    for (const id of ids) touchedIds.push(id);
  }

  answered(userId: string, clientId: string): void {
    (this.touched.writes[userId] ??= []).push(clientId);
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
): Promise<Result> {
  const { result, version } = await context.db
    .transaction()
    .execute((db) =>
      writeTeamIn(db, teamId, context.now(), async (tx) => ({ result: await work(tx), version: tx.version })),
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
  return writeTeam(context, actor.teamId, async (tx) => work(tx, await refreshActor(tx.db, actor)));
}

const raiseVersion = precompiled((db, { teamId }: { teamId: string }) =>
  db
    .updateTable('teams')
    .set((row) => ({ version: row('version', '+', 1) }))
    .where('id', '=', teamId)
    .returning('version'),
);

/** `writeTeam` inside a transaction that the caller opened, and announces once it has committed. */
export async function writeTeamIn<Result>(
  db: Db,
  teamId: string,
  now: Date,
  work: (tx: TeamTransaction) => Promise<Result>,
): Promise<Result> {
  const [team] = await raiseVersion(db, { teamId });
  if (!team) throw teamNotFound();

  const tx = new TeamTransaction(db, teamId, team.version, now.toISOString());
  const result = await work(tx);
  await logCommit(tx);
  return result;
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
