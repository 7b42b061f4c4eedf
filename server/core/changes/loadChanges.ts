import { sql } from 'kysely';
import {
  collectionsVisibleTo,
  REMEMBERED_WRITES,
  type Changes,
  type Collections,
} from '@/domain/api/changes';
import type { Role } from '@/domain/teams/roles';
import type { Context } from '../context';
import { inChunks } from '../db/bulk';
import { precompiled } from '../db/precompiled';
import type { Db } from '../db/tables';
import { refreshActor, type Actor } from '../http/access';
import { teamNotFound } from '../http/refusal';
import { formatCursor, type Position } from './cursor';
import type { Touched } from './teamTransaction';

export interface Delta {
  /** The answer for anyone with this role and cursor who wrote none of the commits. */
  changes: Changes;
  commits: Touched[];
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
  { db, features, now }: Context,
  { teamId, role }: Actor,
  since: Position,
): Promise<Delta | null> {
  const [first, ...later] = await selectCommits(db, { teamId, version: since.version });
  if (first?.version !== since.version || first.tag !== since.tag) return null;

  const commits = later.map((commit) => JSON.parse(commit.touched) as Touched);
  const changes = nothingNew(later.at(-1) ?? first, role, now());
  for (const name of collectionsVisibleTo(role)) {
    const missing = new Set(commits.flatMap((commit) => commit.records[name] ?? []));
    const records = await inChunks<{ id: string }>([...missing], (ids) =>
      features.collections[name].load(db, { teamId, ids }),
    );
    for (const { id } of records) missing.delete(id);
    if (records.length > 0) Object.assign(changes, { [name]: records });
    if (missing.size > 0) (changes.removed ??= {})[name] = [...missing];
  }
  return { changes, commits };
}

export async function readEverything({ db, features, now }: Context, asking: Actor): Promise<Changes> {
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
    Object.assign(collections, { [name]: await features.collections[name].load(db, { teamId }) });
  }
  const includedWrites = outcomes.map(({ clientId }) => clientId).reverse();
  return { ...nothingNew(head, role, now()), reset: true, includedWrites, ...collections };
}
