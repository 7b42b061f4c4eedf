import { collectionsVisibleTo, REMEMBERED_WRITES, type Changes, type Collections } from '@/domain/changes';
import type { Role } from '@/domain/roles';
import { inChunks } from '../db/bulk';
import type { Db } from '../db/tables';
import { refreshActor, type Actor } from '../http/access';
import { formatCursor, type Position } from './cursor';
import { LOADERS } from './loaders';
import type { Touched } from './teamTransaction';

/** The part of a reply that is the same for everyone with one role and cursor. */
export type SharedChanges = Omit<Changes, 'includedWrites' | 'serverTime'>;

export interface Delta {
  changes: SharedChanges;
  commits: Touched[];
}

/** Several queries must see one moment of the database. */
export function inSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

/** What changed after `since`, or null when this database never was at that position. */
export async function readDelta(db: Db, teamId: string, role: Role, since: Position): Promise<Delta | null> {
  const [first, ...later] = await db
    .selectFrom('commits')
    .select(['version', 'tag', 'touched'])
    .where('teamId', '=', teamId)
    .where('version', '>=', since.version)
    .orderBy('version')
    .execute();
  if (first?.version !== since.version || first.tag !== since.tag) return null;

  const commits = later.map((commit) => JSON.parse(commit.touched) as Touched);
  const changes: SharedChanges = { cursor: formatCursor(later.at(-1) ?? first, role), reset: false, role };
  for (const name of collectionsVisibleTo(role)) {
    const missing = new Set(commits.flatMap((commit) => commit.records[name] ?? []));
    const records = await inChunks<{ id: string }>([...missing], (ids) => LOADERS[name](db, { teamId, ids }));
    for (const { id } of records) missing.delete(id);
    if (records.length > 0) Object.assign(changes, { [name]: records });
    if (missing.size > 0) (changes.removed ??= {})[name] = [...missing];
  }
  return { changes, commits };
}

export async function readEverything(db: Db, asking: Actor): Promise<Omit<Changes, 'serverTime'>> {
  const { teamId, userId, role } = await refreshActor(db, asking);
  const head = await db
    .selectFrom('commits')
    .select(['version', 'tag'])
    .where('teamId', '=', teamId)
    .orderBy('version', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  const outcomes = await db
    .selectFrom('writeOutcomes')
    .select('clientId')
    .where('teamId', '=', teamId)
    .where('userId', '=', userId)
    .orderBy('version', 'desc')
    .limit(REMEMBERED_WRITES)
    .execute();

  const collections: Partial<Collections> = {};
  for (const name of collectionsVisibleTo(role)) {
    Object.assign(collections, { [name]: await LOADERS[name](db, { teamId }) });
  }
  const includedWrites = outcomes.map(({ clientId }) => clientId).reverse();
  return { cursor: formatCursor(head, role), reset: true, role, includedWrites, ...collections };
}
