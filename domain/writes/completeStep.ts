import { z } from 'zod';
import { idField } from '../common/fields';
import { defineRefusal } from '../common/refusals';
import type { Step } from '../parts/parts';
import { denyMark } from '../parts/rights';
import { ALREADY_SO, stampSchema, type WriteKind } from './kind';
import {
  byWhomAndWhen,
  namesOf,
  nameStep,
  ON_STEP,
  stepAlreadyDone,
  stepDenied,
  type PastMark,
  type StepEvent,
  type StepSubject,
} from './steps';
import { isUndoOf } from './undoStep';

const schema = stampSchema.extend({
  type: z.literal('completeStep'),
  stepId: idField,
  /** How many times the step had been undone when this device last heard from the server. */
  undoCount: z.number().int().min(0).max(1_000_000).optional(),
  /** This device's own undos of the step that `undoCount` doesn't count yet. */
  queuedUndoIds: z.array(idField).optional(),
});
export type CompleteStep = z.infer<typeof schema>;

interface Subject extends StepSubject {
  /** Marks undone after the write's `undoCount`, latest first. Only the server knows of any. */
  undoneSince?: readonly PastMark[];
}

const sentBack = defineRefusal<StepEvent>(
  'stepSentBack',
  409,
  (event, reader) =>
    `${nameStep(event)} was sent back ${byWhomAndWhen(event, reader)}, which this device hadn’t seen when you marked it.`,
);

export const completeStep: WriteKind<CompleteStep, Subject, Step> = {
  type: 'completeStep',
  schema,
  target: ON_STEP,
  undoable: true,

  withWhatWasSeen: ({ step }, write, { waiting }) => ({
    ...write,
    undoCount: step.undoCount,
    queuedUndoIds: waiting.filter((other) => isUndoOf(step, other)).map(({ clientId }) => clientId),
  }),

  check(subject, { queuedUndoIds = [] }, { author }) {
    const { step, undoneSince = [] } = subject;
    const names = namesOf(subject);
    if (step.doneAt && step.doneBy !== author.userId)
      return stepAlreadyDone({ ...names, personId: step.doneBy, at: step.doneAt });

    // A late mark must not revive work that was sent back after the device last saw the step.
    const unseen = undoneSince.find(({ undoId }) => undoId && !queuedUndoIds.includes(undoId));
    if (unseen?.undoneAt) return sentBack({ ...names, personId: unseen.undoneBy, at: unseen.undoneAt });
    if (step.status === 'done') return ALREADY_SO;

    const denial = denyMark(author, step);
    return denial && stepDenied({ ...names, denial, personId: step.assigneeId });
  },

  apply: ({ step }, { clientId }, { author, at }) => ({
    ...step,
    status: 'done',
    doneBy: author.userId,
    doneAt: at,
    completionId: clientId,
  }),

  label: (subject) => `Mark ${nameStep(namesOf(subject))} done`,
};
