import { z } from 'zod';
import { idField, wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { defineRefusal } from '../common/refusals';
import { counted } from '../common/wording';
import type { Step } from '../parts/parts';
import { countTo } from '../parts/pieces';
import { ALREADY_SO, ANY_EARLIER_WRITE, stampSchema, type WriteKind } from './kind';
import {
  namesOf,
  nameStep,
  ON_STEP,
  refuseIfDoneByAnother,
  refuseIfNotTheirs,
  refuseIfRenamed,
  type StepNames,
  type StepSubject,
} from './steps';

const schema = stampSchema.extend({
  type: z.literal('countPieces'),
  stepId: idField,
  /** A change and not a total, so that two devices' counts add up. */
  delta: wholeNumberField('The count', -LIMITS.partQuantity, LIMITS.partQuantity).refine(
    (delta) => delta !== 0,
    'The count can’t be 0.',
  ),
  stepName: z.string().max(LIMITS.textLength).optional(),
});
export type CountPieces = z.infer<typeof schema>;

const finished = defineRefusal<StepNames>(
  'stepFinished',
  409,
  (names, reader) => `${nameStep(names, reader)} is done, so its count can’t go down. Undo it first.`,
);

export const countPieces: WriteKind<CountPieces, StepSubject, Step> = {
  type: 'countPieces',
  schema,
  target: ON_STEP,
  undoable: true,

  withWhatWasSeen: ({ step }, write) => ({ ...write, stepName: write.stepName ?? step.name }),

  check(subject, { delta, stepName }, { author }) {
    const { status, made } = subject.step;
    const refusal = refuseIfRenamed(subject, stepName) ?? refuseIfDoneByAnother(subject, author);
    if (refusal) return refusal;
    if (status === 'done') return delta > 0 ? ALREADY_SO : finished(namesOf(subject));
    return refuseIfNotTheirs(subject, author) ?? (delta < 0 && made === 0 ? ALREADY_SO : null);
  },

  apply: ({ part, step }, { clientId, delta }, { author, at }) =>
    countTo(step, part.quantity, step.made + delta, { id: clientId, userId: author.userId, at }),

  awaits: (_subject, _write, objection) => (objection === ALREADY_SO ? ANY_EARLIER_WRITE : undefined),

  askAgain: ({ stepId, delta }) => ({ stepId, delta }),

  label: (subject, { delta }) =>
    `${delta > 0 ? 'Count' : 'Take back'} ${counted(Math.abs(delta), 'piece')} of ${nameStep(namesOf(subject))}`,
};
