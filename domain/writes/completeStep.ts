import { z } from 'zod';
import { wholeNumberField } from '../common/fields';
import { LIMITS } from '../common/limits';
import type { Step } from '../parts/parts';
import { countsOf, countTo, withCounts } from '../parts/pieces';
import { ALREADY_SO, ANY_EARLIER_WRITE, type WriteKind } from './kind';
import { refuseIfSentBackUnseen, withStepAsSeen, workSchema, type WorkSubject } from './lateWork';
import {
  namesOf,
  nameStep,
  ON_STEP,
  refuseIfDoneByAnother,
  refuseIfNotTheirs,
  refuseIfRenamed,
  type StepSubject,
} from './steps';

const schema = workSchema.extend({
  type: z.literal('completeStep'),
  /** The part's quantity, as the student saw it. */
  quantity: wholeNumberField('Quantity', 1, LIMITS.partQuantity).optional(),
});
export type CompleteStep = z.infer<typeof schema>;

/** The step as it would stand at the quantity that was shown, where that has since risen. */
export function asShown({ part, step }: StepSubject, { quantity = part.quantity }: CompleteStep): Step {
  return quantity < part.quantity ? withCounts(step, countsOf(step, part.quantity), quantity) : step;
}

export const completeStep: WriteKind<CompleteStep, WorkSubject, Step> = {
  type: 'completeStep',
  schema,
  target: ON_STEP,
  undoable: true,

  withWhatWasSeen: (subject, write, memory) => ({
    ...withStepAsSeen(subject, write, memory),
    quantity: write.quantity ?? subject.part.quantity,
  }),

  check(subject, write, { author }) {
    const step = asShown(subject, write);
    return (
      refuseIfRenamed(subject, write.stepName) ??
      refuseIfDoneByAnother({ ...subject, step }, author) ??
      refuseIfSentBackUnseen(subject, write, author) ??
      (step.status === 'done' ? ALREADY_SO : refuseIfNotTheirs(subject, author))
    );
  },

  apply: ({ part, step }, { clientId, quantity = part.quantity }, { author, at }) =>
    countTo(step, part.quantity, quantity, { id: clientId, userId: author.userId, at }),

  // Its author had seen their earlier mark undone.
  awaits: ({ step }, { undoCount = 0 }, objection) =>
    objection === ALREADY_SO && undoCount > step.undoCount ? ANY_EARLIER_WRITE : undefined,

  // A notice shows neither the quantity nor the design, so its author still hasn't seen a change to them.
  askAgain: ({ stepId, quantity, design }) => ({ stepId, quantity, design }),

  label: (subject) => `Mark ${nameStep(namesOf(subject))} done`,
};
