import { z } from 'zod';
import { idField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { defineRefusal, type WriteRefusal } from '../common/refusals';
import { designSchema } from '../parts/designChanges';
import type { Viewer } from '../teams/roles';
import { stampSchema, type DeviceMemory } from './kind';
import { byWhomAndWhen, namesOf, nameStep, type PastMark, type StepEvent, type StepSubject } from './steps';
import { isUndoOf } from './undoStep';

// Only ever the grounds for a warning, so one that can't be read refuses nothing.
const shownDesignSchema = designSchema.optional().catch(undefined);

/** What a mark or a count carries, for the server to judge it by when it arrives late. */
export const workSchema = stampSchema.extend({
  stepId: idField,
  /** The step's name and the part's design, as the student saw them. */
  stepName: z.string().max(LIMITS.textLength).optional(),
  design: shownDesignSchema,
  /** The step's `undoCount` when this device last heard from the server. */
  undoCount: z.number().int().min(0).max(1_000_000).optional(),
  /** This device's own undos of the step that `undoCount` doesn't count yet. */
  queuedUndoIds: z.array(idField).optional(),
});
export type Work = z.infer<typeof workSchema>;

export interface WorkSubject extends StepSubject {
  /** The rounds that ended after the write's `undoCount`. Only the server knows of any. */
  endedSince?: readonly Partial<PastMark>[];
}

export const withStepAsSeen = <Write extends Work>(
  { part, step }: StepSubject,
  write: Write,
  { waiting }: DeviceMemory,
): Write => ({
  ...write,
  stepName: write.stepName ?? step.name,
  design: write.design ?? shownDesignSchema.parse(part),
  undoCount: step.undoCount,
  queuedUndoIds: waiting.filter((other) => isUndoOf(step, other)).map(({ clientId }) => clientId),
});

const sentBack = defineRefusal<StepEvent>(
  'stepSentBack',
  409,
  (event, reader) =>
    `${nameStep(event)} was sent back ${byWhomAndWhen(event, reader)}, which this device hadn’t seen when you marked it.`,
);

/** Rework stops everyone's late marks. An undo by the mark's own author is a slip, and stops only theirs. */
export function refuseIfSentBackUnseen(
  subject: WorkSubject,
  { queuedUndoIds = [] }: Work,
  author: Viewer,
): WriteRefusal | null {
  const { endedSince = [] } = subject;
  for (const { doneBy, undoId, undoneBy = null, undoneAt, reopenedBy, reopenedAt } of endedSince) {
    if (reopenedBy && reopenedAt)
      return sentBack({ ...namesOf(subject), personId: reopenedBy, at: reopenedAt });
    const isAnothersSlip = undoneBy === doneBy && undoneBy !== author.userId;
    if (undoId && undoneAt && !isAnothersSlip && !queuedUndoIds.includes(undoId))
      return sentBack({ ...namesOf(subject), personId: undoneBy, at: undoneAt });
  }
  return null;
}
