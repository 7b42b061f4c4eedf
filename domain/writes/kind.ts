import { z } from 'zod';
import type { CollectionName, RecordOf } from '../api/changes';
import type { Lookup } from '../common/collections';
import { describeIssue, idField, timeField } from '../common/fields';
import { defineRefusal, type WriteRefusal } from '../common/refusals';
import type { Viewer } from '../teams/roles';

/** What every write carries. */
export const stampSchema = z.object({
  clientId: idField,
  tappedAt: timeField,
  /** Set when it is sent again after a restore: the date that the server gave it the first time. */
  firstDatedAt: timeField.optional(),
});
export type Stamp = z.infer<typeof stampSchema>;
export type AnyWrite = Stamp & { type: string };

/** Who made a write, and when by the server's clock. */
export interface Authorship {
  author: Viewer;
  at: string;
}

/** What the write asks for is so already, as after a double tap: it succeeds, and changes nothing. */
export const ALREADY_SO = 'alreadySo';
export type Objection = WriteRefusal | typeof ALREADY_SO;

export const isNotFound = (objection: Objection): boolean =>
  objection !== ALREADY_SO && objection.status === 404;

/** What a resent write awaits when it can't name it: a write to the same target, made before it. */
export const ANY_EARLIER_WRITE = 'anyEarlierWrite';

/** The collections that queued writes change. */
export type WritableName = 'parts' | 'inventoryItems';

/** The records that a device holds. */
export interface HeldRecords {
  records: { [Name in CollectionName]: Lookup<RecordOf<Name>> };
  partIdOf: (stepId: string) => string | undefined;
}

/** What a kind of write acts on, and how a device finds that in its copy. The server loads it instead. */
export interface Target<Write, Subject, Changed, Name extends WritableName = WritableName> {
  collection: Name;
  /** The id that the write names. Writes that name the same one keep their order whatever happens. */
  namedId(write: Write): string;
  recordId(write: Write, held: HeldRecords): string | undefined;
  subjectIn(record: RecordOf<Name>, write: Write, held: HeldRecords): Subject | undefined;
  merge(record: RecordOf<Name>, changed: Changed): RecordOf<Name>;
  gone: WriteRefusal;
}

/** What only the device knows as a write is made. */
export interface DeviceMemory {
  /** The writes still waiting, oldest first. */
  waiting: readonly AnyWrite[];
  /** When this device made its recent undoable writes, by its own clock. */
  ownMarks: Readonly<Record<string, number>>;
}

/** Everything about one kind of offline write. A device runs it to show the write, and the server to make it. */
export interface WriteKind<Write extends AnyWrite, Subject, Changed> {
  type: Write['type'];
  schema: z.ZodType<Write>;
  target: Target<Write, Subject, Changed>;
  /** Null when the write should go ahead. */
  check(subject: Subject, write: Write, by: Authorship): Objection | null;
  apply(subject: Subject, write: Write, by: Authorship): Changed;
  /** What the queue calls it: "Mark Cut on 27-INT-001 done". */
  label(subject: Subject, write: Write): string;
  /** Adds what the device saw as the write was made, for the server to judge it by when it arrives late. */
  withWhatWasSeen?(subject: Subject, write: Write, memory: DeviceMemory): Write;
  /** What its author typed, which its notice shows so that it isn't lost. */
  typed?(write: Write): string | undefined;
  /** What to ask for when its author chooses to do a refused write again, on things as they stand now. */
  askAgain?(write: Write): Omit<Write, keyof Stamp | 'type'>;
  /** The device remembers when it was made, to time its undo. */
  undoable?: true;
  /** The `clientId` of the write that this one takes back. */
  reverses?(write: Write): string;
  /** For a write resent after a restore: the `clientId` of one that it depends on and that hasn't come back yet. */
  awaits?(subject: Subject, write: Write, objection: Objection, by: Authorship): string | undefined;
}

/** The refusal for a write that breaks its schema. */
export function malformed({ issues }: z.ZodError): WriteRefusal {
  const problems = issues.map(({ message, path }) => describeIssue(message, path.join('.')));
  return invalidWrite({ problems: problems.join(' ') });
}

const invalidWrite = defineRefusal<{ problems: string }>('invalidWrite', 422, ({ problems }) => problems);
