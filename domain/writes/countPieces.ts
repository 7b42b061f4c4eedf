import { z } from 'zod';
import { wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';
import { defineRefusal } from '../common/refusals';
import { counted } from '../common/wording';
import type { Step } from '../parts/parts';
import { countTo } from '../parts/pieces';
import { ALREADY_SO, ANY_EARLIER_WRITE, type WriteKind } from './kind';
import { refuseIfSentBackUnseen, withStepAsSeen, workSchema, type WorkSubject } from './lateWork';
import {
  namesOf,
  nameStep,
  ON_STEP,
  refuseIfDoneByAnother,
  refuseIfNotTheirs,
  refuseIfRenamed,
  type StepNames,
} from './steps';

const schema = workSchema.extend({
  type: z.literal('countPieces'),
  /** A change and not a total, so that two devices' counts add up. */
  delta: wholeNumberField('The count', -LIMITS.partQuantity, LIMITS.partQuantity).refine(
    (delta) => delta !== 0,
    'The count can’t be 0.',
  ),
});
export type CountPieces = z.infer<typeof schema>;

const finished = defineRefusal<StepNames>(
  'stepFinished',
  409,
  (names, reader) => `${nameStep(names, reader)} is done, so its count can’t go down. Undo it first.`,
);

export const countPieces: WriteKind<CountPieces, WorkSubject, Step> = {
  type: 'countPieces',
  schema,
  target: ON_STEP,
  undoable: true,

  withWhatWasSeen: withStepAsSeen,

  check(subject, write, { author }) {
    const { delta, stepName } = write;
    const { status, made } = subject.step;
    const refusal = refuseIfRenamed(subject, stepName) ?? refuseIfDoneByAnother(subject, author);
    if (refusal) return refusal;
    if (status === 'done') return delta > 0 ? ALREADY_SO : finished(namesOf(subject));
    const isMark = made + delta >= subject.part.quantity;
    return (
      (isMark ? refuseIfSentBackUnseen(subject, write, author) : null) ??
      refuseIfNotTheirs(subject, author) ??
      (delta < 0 && made === 0 ? ALREADY_SO : null)
    );
  },

  apply: ({ part, step }, { clientId, delta }, { author, at }) =>
    countTo(step, part.quantity, step.made + delta, { id: clientId, userId: author.userId, at }),

  awaits: (_subject, _write, objection) => (objection === ALREADY_SO ? ANY_EARLIER_WRITE : undefined),

  askAgain: ({ stepId, delta, design }) => ({ stepId, delta, design }),

  label: (subject, { delta }) =>
    `${delta > 0 ? 'Count' : 'Take back'} ${counted(Math.abs(delta), 'piece')} of ${nameStep(namesOf(subject))}`,
};
