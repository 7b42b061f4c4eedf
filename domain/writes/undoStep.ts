import { z } from 'zod';
import { idField } from '../common/fields';
import { defineRefusal } from '../common/refusals';
import type { Step } from '../parts/parts';
import { denyUndo } from '../parts/rights';
import { ALREADY_SO, stampSchema, type AnyWrite, type WriteKind } from './kind';
import {
  byWhomAndWhen,
  namesOf,
  nameStep,
  ON_STEP,
  stepAlreadyDone,
  stepDenied,
  type PastMark,
  type StepEvent,
  type StepNames,
  type StepSubject,
} from './steps';

const schema = stampSchema.extend({
  type: z.literal('undoStep'),
  stepId: idField,
  completionId: idField,
  /** The time between the two taps, when both were made on this device. */
  elapsedMs: z.number().min(0).optional(),
});
export type UndoStep = z.infer<typeof schema>;

interface Subject extends StepSubject {
  /** The mark that the write names, from the step's history. A device knows only the mark that stands. */
  mark?: PastMark;
}

export const noSuchMark = defineRefusal<StepNames>(
  'noSuchMark',
  404,
  (names) => `${nameStep(names)} has no such mark to undo.`,
);

const alreadyUndone = defineRefusal<StepEvent>(
  'stepAlreadyUndone',
  409,
  (event, reader) => `${nameStep(event)} was already undone ${byWhomAndWhen(event, reader)}.`,
);

export const isUndoOf = (step: Step, write: AnyWrite): boolean =>
  write.type === 'undoStep' && (write as UndoStep).stepId === step.id;

export const undoStep: WriteKind<UndoStep, Subject, Step> = {
  type: 'undoStep',
  schema,
  target: ON_STEP,
  reverses: ({ completionId }) => completionId,

  withWhatWasSeen(_subject, write, { ownMarks }) {
    const markedAt = ownMarks[write.completionId];
    return markedAt === undefined
      ? write
      : { ...write, elapsedMs: Math.max(0, Date.parse(write.tappedAt) - markedAt) };
  },

  check(subject, { completionId, elapsedMs }, { author, at }) {
    const { step, mark } = subject;
    const names = namesOf(subject);
    if (mark?.undoneAt && mark.undoneBy !== author.userId)
      return alreadyUndone({ ...names, personId: mark.undoneBy, at: mark.undoneAt });
    if (mark?.undoneAt || !step.doneAt) return ALREADY_SO;

    // The server merges one person's marks from two devices, so this device's may stand under the other's id.
    const isMergedMark = elapsedMs !== undefined && step.doneBy === author.userId;
    if (!mark && step.completionId !== completionId && !isMergedMark)
      return stepAlreadyDone({ ...names, personId: step.doneBy, at: step.doneAt });

    const denial = denyUndo(author, step, elapsedMs ?? Date.parse(at) - Date.parse(step.doneAt));
    return denial && stepDenied({ ...names, denial, personId: step.doneBy });
  },

  apply: ({ step }) => ({ ...step, status: 'todo', doneBy: null, doneAt: null, completionId: null }),

  label: (subject) => `Undo ${nameStep(namesOf(subject))}`,
};
