import { groupBy } from '@/domain/common/collections';
import type { InventoryItem } from '@/domain/inventory/inventory';
import { adjustItem } from '@/domain/inventory/stock';
import type { Part, Step } from '@/domain/parts/parts';
import { deriveStatus } from '@/domain/parts/status';
import type { Viewer } from '@/domain/teams/roles';
import { FORMER_MEMBER } from '@/domain/teams/teams';
import type { AdjustStock, CompleteStep, UndoStep, Write } from '@/domain/writes';
import { Overlay, type Lookup } from './overlay';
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
}

type StepWrite = CompleteStep | UndoStep;

export const nameOf = (members: Records['members'], userId: string | null): string =>
  members.get(userId ?? '')?.displayName ?? FORMER_MEMBER;

export const markTimes = (writes: readonly Write[]): Record<string, number> =>
  Object.fromEntries(
    writes
      .filter(({ type }) => type === 'completeStep')
      .map((mark) => [mark.clientId, Date.parse(mark.tappedAt)]),
  );

/** Builds each view from the one before, so that a tap changes the identity of only the part it touched. */
export class ViewBuilder {
  private viewer?: Viewer;
  private readonly partIdsByStep = new Map<string, string>();
  private readonly overlaidParts = new WeakMap<Part, { writeIds: string; part: PartView }>();

  constructor(private readonly userId: string) {}

  build(copy: TeamCopy, queued: readonly Write[]): TeamView {
    if (!this.viewer) this.indexSteps(copy);
    const included = new Set(queued.length > 0 ? copy.includedWrites : []);
    const writes = queued.filter(({ clientId }) => !included.has(clientId));
    if (this.viewer?.role !== copy.role) this.viewer = { userId: this.userId, role: copy.role };
    return {
      ...copy.records,
      parts: this.overlayParts(
        copy,
        writes.filter((write) => write.type !== 'adjustStock'),
      ),
      inventoryItems: overlayItems(
        copy.records,
        writes.filter((write) => write.type === 'adjustStock'),
      ),
      viewer: this.viewer,
      clockOffsetMs: copy.clockOffsetMs,
      ownMarks: { ...copy.ownMarks, ...markTimes(queued) },
    };
  }

  private overlayParts(copy: TeamCopy, writes: StepWrite[]): TeamView['parts'] {
    if (writes.length === 0) return copy.records.parts;
    const writesByStep = groupBy(writes, ({ stepId }) => stepId);
    const changed = new Map<string, PartView>();
    if (writes.some(({ stepId }) => !this.partIdsByStep.has(stepId))) this.indexSteps(copy);
    for (const stepId of writesByStep.keys()) {
      const part = copy.records.parts.get(this.partIdsByStep.get(stepId) ?? '');
      if (part?.steps.some(({ id }) => id === stepId))
        changed.set(part.id, this.overlayPart(part, writesByStep, copy.clockOffsetMs));
    }
    return new Overlay(copy.records.parts, changed);
  }

  /** A step never moves to another part, so nothing here goes stale. */
  private indexSteps({ records }: TeamCopy): void {
    for (const part of records.parts.values())
      for (const { id } of part.steps) this.partIdsByStep.set(id, part.id);
  }

  private overlayPart(base: Part, writesByStep: Map<string, StepWrite[]>, clockOffsetMs: number): PartView {
    const writesTo = (step: Step): StepWrite[] => writesByStep.get(step.id) ?? [];
    const writeIds = base.steps
      .flatMap(writesTo)
      .map(({ clientId }) => clientId)
      .join();
    const earlier = this.overlaidParts.get(base);
    if (earlier?.writeIds === writeIds) return earlier.part;

    const steps = base.steps.map((saved) =>
      writesTo(saved).reduce<StepView>(
        (step, write) => ({ ...applyToStep(step, write, this.userId, clockOffsetMs), queued: true }),
        saved,
      ),
    );
    const part: PartView = { ...base, steps, status: deriveStatus({ ...base, steps }), queued: true };
    this.overlaidParts.set(base, { writeIds, part });
    return part;
  }
}

function applyToStep(step: Step, write: StepWrite, userId: string, clockOffsetMs: number): Step {
  if (write.type === 'completeStep') {
    if (step.status === 'done') return step;
    const doneAt = new Date(Date.parse(write.tappedAt) + clockOffsetMs).toISOString();
    return { ...step, status: 'done', doneBy: userId, doneAt, completionId: write.clientId };
  }
  // This device's mark may have joined the same person's mark from another device.
  const reversesJoinedMark = write.elapsedMs !== undefined && step.doneBy === userId;
  if (step.completionId !== write.completionId && !reversesJoinedMark) return step;
  return { ...step, status: 'todo', doneBy: null, doneAt: null, completionId: null };
}

function overlayItems({ inventoryItems, bins }: Records, writes: AdjustStock[]): TeamView['inventoryItems'] {
  if (writes.length === 0) return inventoryItems;
  const changed = new Map<string, ItemView>();
  const items = new Overlay<ItemView>(inventoryItems, changed);
  for (const write of writes) {
    const item = items.get(write.inventoryItemId);
    if (!item) continue;
    const outcome = adjustItem(item, write, [...bins.values()]);
    changed.set(item.id, { ...('item' in outcome ? outcome.item : item), queued: true });
  }
  return items;
}
