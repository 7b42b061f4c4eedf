import { setImmediate as letOthersIn } from 'node:timers/promises';
import { sql } from 'kysely';
import { COLLECTION_NAMES, type CollectionName } from '@/domain/api/changes';
import { chunked } from '@/domain/common/collections';
import { robotsForLater, type LaterRobots } from '@/domain/parts/laterRobots';
import type { Context } from '../context';
import { inSnapshot } from '../db/transactions';
import { Packed } from '../http/packedJson';
import type { Position } from './cursor';
import { readHead, readTouchedSince, type IdsByCollection } from './loadChanges';

const RECORDS_PER_SLICE = 100;

/** The whole team, less any robots left for later; or what changed, with all of one robot. */
export type LongQuestion = { later?: LaterRobots } | { since: Position; robotId?: string };

/** What any role may need of the team at one position. */
export interface LongAnswer {
  position: Position;
  records: Partial<Record<CollectionName, Packed>>;
  removed: Partial<Record<CollectionName, Packed>>;
  pendingRobots: string[];
}

type TeamContext = Context & { teamId: string };

/** Each record's JSON by its id, or null for one that is gone. Buffers, which stay out of the heap. */
type Gathered = Map<CollectionName, Map<string, Buffer | null>>;

/**
 * Reads in slices with no transaction around them, since SQLite's one connection would serve nobody else
 * meanwhile. What changed during that is read again, so that the answer is of one moment all the same.
 * Null when the database isn't where the question supposes, or went back during the reading.
 */
export async function buildLongAnswer(
  context: TeamContext,
  question: LongQuestion,
): Promise<LongAnswer | null> {
  const { position: start, ids, pendingRobots } = await startingPoint(context, question);
  const gathered: Gathered = new Map();
  await gather(context, ids, gathered, letOthersIn);
  const position = await catchUp(context, start, gathered);
  if (!position) return null;

  const answer: LongAnswer = { position, records: {}, removed: {}, pendingRobots };
  for (const [name, byId] of gathered) {
    const goneIds = [...byId.keys()].filter((id) => !byId.get(id));
    answer.records[name] = await Packed.array([...byId.values()].filter((json) => json !== null));
    if (goneIds.length > 0) answer.removed[name] = await Packed.array(goneIds.map(toJson));
  }
  return answer;
}

const toJson = (value: unknown): Buffer => Buffer.from(JSON.stringify(value));

async function startingPoint(
  context: TeamContext,
  question: LongQuestion,
): Promise<{ position: Position; ids: IdsByCollection; pendingRobots: string[] }> {
  const { db, features, teamId } = context;
  if ('since' in question) {
    const { since: position, robotId } = question;
    const ofRobots = COLLECTION_NAMES.filter((name) => features.collections[name].robotId);
    const ids = robotId ? await listIds(context, ofRobots, [robotId]) : new Map();
    return { position, ids, pendingRobots: [] };
  }
  const position = await readHead(db, teamId);
  const robots = await features.collections.robots.load(db, { teamId });
  const pendingRobots = question.later ? robotsForLater(robots, question.later) : [];
  const robotIds = robots.map(({ id }) => id).filter((id) => !pendingRobots.includes(id));
  return { position, ids: await listIds(context, COLLECTION_NAMES, robotIds), pendingRobots };
}

/** Of the records that belong to a robot, only these robots'. */
async function listIds(
  { db, features, teamId }: TeamContext,
  names: readonly CollectionName[],
  robotIds: readonly string[],
): Promise<IdsByCollection> {
  const ids: IdsByCollection = new Map();
  for (const name of names) {
    const { madeFrom, robotId, orderBy } = features.collections[name];
    const [{ table, recordId }] = madeFrom;
    // The null is for an empty list, which PostgreSQL refuses.
    const { rows } = await sql<{ id: string | null }>`
      select ${sql.ref(recordId)} as id from ${sql.table(table)} where "teamId" = ${teamId}
      ${robotId ? sql`and ${robotId} in (${sql.join([null, ...robotIds])})` : sql``}
      ${orderBy ? sql`order by ${sql.ref(orderBy)}` : sql``}`.execute(db);
    ids.set(
      name,
      rows.flatMap(({ id }) => id ?? []),
    );
  }
  return ids;
}

async function gather(
  { db, features, teamId }: TeamContext,
  wanted: IdsByCollection,
  gathered: Gathered,
  betweenSlices?: () => Promise<void>,
): Promise<void> {
  for (const [name, allIds] of wanted) {
    const byId = gathered.get(name) ?? new Map<string, Buffer | null>();
    gathered.set(name, byId);
    for (const ids of chunked(allIds, RECORDS_PER_SLICE)) {
      await betweenSlices?.();
      for (const id of ids) byId.set(id, null);
      for (const record of await features.collections[name].load(db, { teamId, ids }))
        byId.set(record.id, toJson(record));
    }
  }
}

/** Reads again what has changed, until so little has that it can be read at one moment. */
async function catchUp(context: TeamContext, from: Position, gathered: Gathered): Promise<Position | null> {
  const touched = await inSnapshot(context.db, async (db) => {
    const touched = await readTouchedSince(db, context.teamId, from, COLLECTION_NAMES);
    if (touched?.isShort) await gather({ ...context, db }, touched.ids, gathered);
    return touched;
  });
  if (!touched) return null;
  if (touched.isShort) return touched.position;
  await gather(context, touched.ids, gathered, letOthersIn);
  return catchUp(context, touched.position, gathered);
}
