import {
  COLLECTION_NAMES,
  REMEMBERED_WRITES,
  type Changes,
  type CollectionName,
  type RecordOf,
} from '@/domain/api/changes';
import type { Role } from '@/domain/teams/roles';

export type Records = { [Name in CollectionName]: ReadonlyMap<string, RecordOf<Name>> };

/** The team as the server last described it. Immutable: whatever didn't change keeps its identity. */
export interface TeamCopy {
  records: Records;
  cursor: string;
  /** The server's time when it last vouched for this copy. */
  asOf: number;
  role: Role;
  includedWrites: readonly string[];
  /** The robots whose parts and links have yet to be fetched. */
  pendingRobots: readonly string[];
  /** The server's clock minus this device's. */
  clockOffsetMs: number;
  /** When this device made its recent marks, by its own clock, for timing an undo. */
  ownMarks: Readonly<Record<string, number>>;
}

export function applyChanges(copy: TeamCopy | null, changes: Changes, deviceNow: number): TeamCopy {
  const base = changes.reset ? null : copy;
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => [
      name,
      merge(base?.records[name], changes[name], changes.removed?.[name]),
    ]),
  ) as Records;

  return {
    records,
    cursor: changes.cursor,
    asOf: Date.parse(changes.serverTime),
    role: changes.role,
    includedWrites: [...new Set([...(base?.includedWrites ?? []), ...changes.includedWrites])].slice(
      -REMEMBERED_WRITES,
    ),
    pendingRobots: changes.pendingRobots ?? base?.pendingRobots ?? [],
    clockOffsetMs: steadyOffset(copy, Date.parse(changes.serverTime) - deviceNow),
    ownMarks: copy?.ownMarks ?? {},
  };
}

/** Each reply's delay shifts the measured offset a little. Following that would redraw every countdown. */
function steadyOffset(copy: TeamCopy | null, measuredMs: number): number {
  return copy && Math.abs(measuredMs - copy.clockOffsetMs) < 1000 ? copy.clockOffsetMs : measuredMs;
}

type AnyRecords = ReadonlyMap<string, { id: string }>;

function merge(
  held: AnyRecords | undefined,
  changed: { id: string }[] = [],
  removed: string[] = [],
): AnyRecords {
  if (held && changed.length + removed.length === 0) return held;
  const merged = new Map(held);
  for (const record of changed) merged.set(record.id, record);
  for (const id of removed) merged.delete(id);
  return merged;
}

/** Adds the records that the copy lacks, other than those removed from it, and changes nothing that it holds. */
export function withMissing(copy: TeamCopy, changes: Changes, removedKeys: ReadonlySet<string>): TeamCopy {
  const records = Object.fromEntries(
    COLLECTION_NAMES.map((name) => {
      const held = copy.records[name];
      const missing = changes[name]?.filter(
        ({ id }) => !held.has(id) && !removedKeys.has(recordKey(name, id)),
      );
      return [name, merge(held, missing)];
    }),
  ) as Records;
  return { ...copy, records };
}

export const recordKey = (collection: string, id: string): string => `${collection} ${id}`;

/** The changes that turn `base` into `copy`, and how many records they hold. */
export function changesBetween(base: TeamCopy | null, copy: TeamCopy): { changes: Changes; size: number } {
  const removed: Changes['removed'] = {};
  const changes: Changes = {
    cursor: copy.cursor,
    reset: base === null,
    role: copy.role,
    serverTime: new Date(copy.asOf).toISOString(),
    includedWrites: [...copy.includedWrites],
    pendingRobots: [...copy.pendingRobots],
    removed,
  };
  let size = 0;
  for (const name of COLLECTION_NAMES) {
    const before: AnyRecords | undefined = base?.records[name];
    const after: AnyRecords = copy.records[name];
    if (before === after) continue;
    const changed = [...after.values()].filter((record) => before?.get(record.id) !== record);
    Object.assign(changes, { [name]: changed });
    removed[name] = [...(before?.keys() ?? [])].filter((id) => !after.has(id));
    size += changed.length;
  }
  return { changes, size };
}
