import { sql } from 'kysely';
import {
  collectionsVisibleTo,
  REMEMBERED_WRITES,
  type Changes,
  type CollectionName,
} from '@/domain/api/changes';
import { LIMITS } from '@/domain/common/limits';
import type { Role } from '@/domain/teams/roles';
import type { Context } from '../context';
import { precompiled } from '../db/precompiled';
import type { Db } from '../db/tables';
import { inSnapshot } from '../db/transactions';
import type { Actor } from '../http/access';
import { teamNotFound } from '../http/refusal';
import { formatCursor, type Position } from './cursor';
import type { Touched } from './teamTransaction';

export interface Delta {
  /** The answer for anyone with this role and cursor who wrote none of the commits. */
  changes: Changes;
  commits: Touched[];
}

/** The cursor is of no use here, or too much has changed since it to read in one go. */
export type NoDelta = 'startOver' | 'tooLong';

/** The fields of an answer besides its records. */
export type Envelope = Omit<Changes, CollectionName | 'removed'>;

export type IdsByCollection = Map<CollectionName, string[]>;

const selectHead = precompiled((db, { teamId }: { teamId: string }) =>
  db
    .selectFrom('commits')
    .select(['version', 'tag'])
    .where('teamId', '=', teamId)
    .orderBy('version', 'desc')
    .limit(sql.lit(1)),
);

/** The team's latest commit. */
export async function readHead(db: Db, teamId: string): Promise<Position> {
  const [head] = await selectHead(db, { teamId });
  if (!head) throw teamNotFound();
  return head;
}

export const nothingNew = (position: Position, role: Role, now: Date): Envelope => ({
  cursor: formatCursor(position, role),
  reset: false,
  role,
  serverTime: now.toISOString(),
  includedWrites: [],
});

const selectCommits = precompiled((db, { teamId, version }: { teamId: string; version: number }) =>
  db
    .selectFrom('commits')
    .select(['version', 'tag', 'touched'])
    .where('teamId', '=', teamId)
    .where('version', '>=', version)
    .orderBy('version'),
);

/** Which records of these collections changed after `since`. Null when this database never was at that position. */
export async function readTouchedSince(
  db: Db,
  teamId: string,
  since: Position,
  names: readonly CollectionName[],
): Promise<{ position: Position; commits: Touched[]; ids: IdsByCollection; isShort: boolean } | null> {
  const [first, ...later] = await selectCommits(db, { teamId, version: since.version });
  if (first?.version !== since.version || first.tag !== since.tag) return null;

  const commits = later.map((commit) => JSON.parse(commit.touched) as Touched);
  const ids: IdsByCollection = new Map();
  let count = 0;
  for (const name of names) {
    const changed = new Set(commits.flatMap((commit) => commit.records[name] ?? []));
    if (changed.size > 0) ids.set(name, [...changed]);
    count += changed.size;
  }
  const { version, tag } = later.at(-1) ?? first;
  return { position: { version, tag }, commits, ids, isShort: count <= LIMITS.recordsInBriefReply };
}

/** As of one moment. A snapshot costs more than checking afterwards that none was needed. */
export async function readDelta(context: Context, actor: Actor, since: Position): Promise<Delta | NoDelta> {
  const delta = await loadDelta(context, actor, since);
  if (typeof delta === 'string') return delta;
  if (formatCursor(await readHead(context.db, actor.teamId), actor.role) === delta.changes.cursor)
    return delta;
  return inSnapshot(context.db, (db) => loadDelta({ ...context, db }, actor, since));
}

async function loadDelta(
  { db, features, now }: Context,
  { teamId, role }: Actor,
  since: Position,
): Promise<Delta | NoDelta> {
  const touched = await readTouchedSince(db, teamId, since, collectionsVisibleTo(role));
  if (!touched) return 'startOver';
  if (!touched.isShort) return 'tooLong';

  const changes: Changes = nothingNew(touched.position, role, now());
  for (const [name, ids] of touched.ids) {
    const missing = new Set(ids);
    const records = await features.collections[name].load(db, { teamId, ids });
    for (const { id } of records) missing.delete(id);
    if (records.length > 0) Object.assign(changes, { [name]: records });
    if (missing.size > 0) (changes.removed ??= {})[name] = [...missing];
  }
  return { changes, commits: touched.commits };
}

/** The latest of someone's writes that were answered after one version and up to another, oldest first. */
export async function readAnsweredWrites(
  db: Db,
  { teamId, userId }: Actor,
  after: number,
  upTo: number,
): Promise<string[]> {
  const outcomes = await db
    .selectFrom('writeOutcomes')
    .select('clientId')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .where('version', '>', after)
    .where('version', '<=', upTo)
    .orderBy('version', 'desc')
    .limit(REMEMBERED_WRITES)
    .execute();
  return outcomes.map(({ clientId }) => clientId).reverse();
}
