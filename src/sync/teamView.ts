import type { RecordOf } from '@/domain/api/changes';
import { groupBy, type Lookup } from '@/domain/common/collections';
import type { InventoryItem } from '@/domain/inventory/inventory';
import type { Part, Step } from '@/domain/parts/parts';
import type { Viewer } from '@/domain/teams/roles';
import { kindOf, type Write } from '@/domain/writes';
import type { Authorship, HeldRecords, WritableName } from '@/domain/writes/kind';
import { Overlay } from './overlay';
import type { Records, TeamCopy } from './teamCopy';

/** `queued` is set while a write to the record waits to be sent. */
export type StepView = Step & { queued?: true };
export type PartView = Omit<Part, 'steps'> & { steps: StepView[]; queued?: true };
export type ItemView = InventoryItem & { queued?: true };

/** What is on screen: the last server copy with the queued writes applied on top. */
export interface TeamView extends Omit<Records, 'parts' | 'inventoryItems'> {
  parts: Lookup<PartView>;
  inventoryItems: Lookup<ItemView>;
  viewer: Viewer;
  clockOffsetMs: number;
  ownMarks: TeamCopy['ownMarks'];
  pendingRobots: TeamCopy['pendingRobots'];
}

type Standpoint = Pick<TeamView, 'viewer' | 'clockOffsetMs'>;
type Writable = RecordOf<WritableName>;

export const authorshipOf = ({ tappedAt }: Write, { viewer, clockOffsetMs }: Standpoint): Authorship => ({
  author: viewer,
  at: new Date(Date.parse(tappedAt) + clockOffsetMs).toISOString(),
});

export const markTimes = (writes: readonly Write[]): Record<string, number> =>
  Object.fromEntries(
    writes
      .filter((write) => kindOf(write).undoable)
      .map((mark) => [mark.clientId, Date.parse(mark.tappedAt)]),
  );

/** Builds each view from the one before, so that a write changes the identity of only the record it touches. */
export class ViewBuilder {
  private viewer?: Viewer;
  private parts?: Records['parts'];
  private indexedParts?: Records['parts'];
  private readonly partIdsByStep = new Map<string, string>();
  private readonly overlaid = new WeakMap<Writable, { writeIds: string; record: Writable }>();

  constructor(private readonly userId: string) {}

  build(copy: TeamCopy, queued: readonly Write[]): TeamView {
    const { records, clockOffsetMs } = copy;
    this.parts = records.parts;
    if (this.viewer?.role !== copy.role) this.viewer = { userId: this.userId, role: copy.role };
    const standpoint = { viewer: this.viewer, clockOffsetMs };
    const included = new Set(queued.length > 0 ? copy.includedWrites : []);
    const pending = queued.filter(({ clientId }) => !included.has(clientId));

    const overlays = [...groupBy(pending, (write) => kindOf(write).target.collection)].map(
      ([name, writes]) => [name, this.overlay(records, name, writes, standpoint)],
    );
    return {
      ...records,
      ...Object.fromEntries(overlays),
      ...standpoint,
      ownMarks: { ...copy.ownMarks, ...markTimes(queued) },
      pendingRobots: copy.pendingRobots,
    };
  }

  /** A step never moves to another part, so the index needs adding to only when it lacks one. */
  readonly partIdOf = (stepId: string): string | undefined => {
    if (!this.partIdsByStep.has(stepId) && this.indexedParts !== this.parts) {
      this.indexedParts = this.parts;
      for (const part of this.parts?.values() ?? [])
        for (const { id } of part.steps) this.partIdsByStep.set(id, part.id);
    }
    return this.partIdsByStep.get(stepId);
  };

  private overlay(
    records: Records,
    name: WritableName,
    writes: Write[],
    standpoint: Standpoint,
  ): Lookup<Writable> {
    const held = { records, partIdOf: this.partIdOf };
    const changed = new Map<string, Writable>();
    for (const [id, ownWrites] of groupBy(writes, (write) => kindOf(write).target.recordId(write, held))) {
      const saved = records[name].get(id ?? '');
      if (!saved) continue;
      const writeIds = ownWrites.map(({ clientId }) => clientId).join();
      const earlier = this.overlaid.get(saved);
      const record =
        earlier?.writeIds === writeIds ? earlier.record : withWrites(saved, ownWrites, held, standpoint);
      this.overlaid.set(saved, { writeIds, record });
      changed.set(saved.id, record);
    }
    return new Overlay<Writable>(records[name], changed);
  }
}

/** A write that its rule would now refuse shows no effect, but keeps its clock until the server has answered. */
function withWrites(
  saved: Writable,
  writes: Write[],
  held: HeldRecords,
  standpoint: Standpoint,
): PartView | ItemView {
  let record = saved;
  for (const write of writes) {
    const kind = kindOf(write);
    const subject = kind.target.subjectIn(record, write, held);
    const by = authorshipOf(write, standpoint);
    if (subject && !kind.check(subject, write, by))
      record = kind.target.merge(record, kind.apply(subject, write, by));
  }
  if (!('steps' in record)) return { ...record, queued: true };

  const namedIds = new Set(writes.map((write) => kindOf(write).target.namedId(write)));
  const steps = record.steps.map((step): StepView =>
    namedIds.has(step.id) ? { ...step, queued: true } : step,
  );
  return { ...record, steps, queued: true };
}
