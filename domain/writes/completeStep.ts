import { z } from 'zod';
import { idField, wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { defineRefusal } from '../common/refusals';
import type { Step } from '../parts/parts';
import { countsOf, countTo, withCounts } from '../parts/pieces';
import type { Viewer } from '../teams/roles';
import { ALREADY_SO, ANY_EARLIER_WRITE, stampSchema, type WriteKind } from './kind';
import {
  byWhomAndWhen,
  namesOf,
  nameStep,
  ON_STEP,
  refuseIfDoneByAnother,
  refuseIfNotTheirs,
  refuseIfRenamed,
  type PastMark,
  type StepEvent,
  type StepSubject,
} from './steps';
import { isUndoOf } from './undoStep';

const schema = stampSchema.extend({
  type: z.literal('completeStep'),
  stepId: idField,
  /** The step's name and the part's quantity, as the student saw them. */
  stepName: z.string().max(LIMITS.textLength).optional(),
  quantity: wholeNumberField('Quantity', 1, LIMITS.partQuantity).optional(),
  /** How many times the step had been undone when this device last heard from the server. */
  undoCount: z.number().int().min(0).max(1_000_000).optional(),
  /** This device's own undos of the step that `undoCount` doesn't count yet. */
  queuedUndoIds: z.array(idField).optional(),
});
export type CompleteStep = z.infer<typeof schema>;

interface Subject extends StepSubject {
  /** The marks that ended after the write's `undoCount`, latest first. Only the server knows of any. */
  endedSince?: readonly PastMark[];
}

const sentBack = defineRefusal<StepEvent>(
  'stepSentBack',
  409,
  (event, reader) =>
    `${nameStep(event)} was sent back ${byWhomAndWhen(event, reader)}, which this device hadn’t seen when you marked it.`,
);

/** The step as it would stand at the quantity that was shown, where that has since risen. */
export function asShown({ part, step }: StepSubject, { quantity = part.quantity }: CompleteStep): Step {
  return quantity < part.quantity ? withCounts(step, countsOf(step, part.quantity), quantity) : step;
}

/** Rework stops everyone's late marks. An undo by the mark's own author is a slip, and stops only theirs. */
function unseenSendBack(
  { endedSince = [] }: Subject,
  { queuedUndoIds = [] }: CompleteStep,
  author: Viewer,
): Pick<StepEvent, 'personId' | 'at'> | undefined {
  for (const { doneBy, undoId, undoneBy, undoneAt, reopenedBy, reopenedAt } of endedSince) {
    if (reopenedBy && reopenedAt) return { personId: reopenedBy, at: reopenedAt };
    const isAnothersSlip = undoneBy === doneBy && undoneBy !== author.userId;
    if (undoId && undoneAt && !isAnothersSlip && !queuedUndoIds.includes(undoId))
      return { personId: undoneBy, at: undoneAt };
  }
  return undefined;
}

export const completeStep: WriteKind<CompleteStep, Subject, Step> = {
  type: 'completeStep',
  schema,
  target: ON_STEP,
  undoable: true,

  withWhatWasSeen: ({ part, step }, write, { waiting }) => ({
    ...write,
    stepName: write.stepName ?? step.name,
    quantity: write.quantity ?? part.quantity,
    undoCount: step.undoCount,
    queuedUndoIds: waiting.filter((other) => isUndoOf(step, other)).map(({ clientId }) => clientId),
  }),

  check(subject, write, { author }) {
    const step = asShown(subject, write);
    const unseen = unseenSendBack(subject, write, author);
    return (
      refuseIfRenamed(subject, write.stepName) ??
      refuseIfDoneByAnother({ ...subject, step }, author) ??
      (unseen && sentBack({ ...namesOf(subject), ...unseen })) ??
      (step.status === 'done' ? ALREADY_SO : refuseIfNotTheirs(subject, author))
    );
  },

  apply: ({ part, step }, { clientId, quantity = part.quantity }, { author, at }) =>
    countTo(step, part.quantity, quantity, { id: clientId, userId: author.userId, at }),

  // Its author had seen their earlier mark undone.
  awaits: ({ step }, { undoCount = 0 }, objection) =>
    objection === ALREADY_SO && undoCount > step.undoCount ? ANY_EARLIER_WRITE : undefined,

  askAgain: ({ stepId }) => ({ stepId }),

  label: (subject) => `Mark ${nameStep(namesOf(subject))} done`,
};
