import { sql } from 'kysely';
import {
  collectionsVisibleTo,
  REMEMBERED_WRITES,
  type Changes,
  type Collections,
} from '@/domain/api/changes';
import type { Role } from '@/domain/teams/roles';
import { inChunks } from '../db/bulk';
import { precompiled } from '../db/precompiled';
import type { Db } from '../db/tables';
import { refreshActor, type Actor } from '../http/access';
import { teamNotFound } from '../http/refusal';
import { formatCursor, type Position } from './cursor';
import { LOADERS } from './loaders';
import type { Touched } from './teamTransaction';

export interface Delta {
  /** The answer for anyone with this role and cursor who wrote none of the commits. */
  changes: Changes;
  commits: Touched[];
}

/** Several queries must see one moment of the database. */
export function inSnapshot<Result>(db: Db, read: (db: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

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

export const nothingNew = (position: Position, role: Role, now: Date): Changes => ({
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

/** What changed after `since`, or null when this database never was at that position. */
export async function readDelta(
  db: Db,
  { teamId, role }: Actor,
  since: Position,
  now: Date,
): Promise<Delta | null> {
  const [first, ...later] = await selectCommits(db, { teamId, version: since.version });
  if (first?.version !== since.version || first.tag !== since.tag) return null;

  const commits = later.map((commit) => JSON.parse(commit.touched) as Touched);
  const changes = nothingNew(later.at(-1) ?? first, role, now);
  for (const name of collectionsVisibleTo(role)) {
    const missing = new Set(commits.flatMap((commit) => commit.records[name] ?? []));
    const records = await inChunks<{ id: string }>([...missing], (ids) => LOADERS[name](db, { teamId, ids }));
    for (const { id } of records) missing.delete(id);
    if (records.length > 0) Object.assign(changes, { [name]: records });
    if (missing.size > 0) (changes.removed ??= {})[name] = [...missing];
  }
  return { changes, commits };
}

export async function readEverything(db: Db, asking: Actor, now: Date): Promise<Changes> {
  const { teamId, userId, role } = await refreshActor(db, asking);
  const head = await readHead(db, teamId);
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
  return { ...nothingNew(head, role, now), reset: true, includedWrites, ...collections };
}
