import { z } from 'zod';
import { idField, optionalTextField } from '../common/fields';
import { defineRefusal } from '../common/refusals';
import type { PieceCount, Step } from '../parts/parts';
import { countsOf, withCounts } from '../parts/pieces';
import { denyUndo } from '../parts/rights';
import { isManager, type Viewer } from '../teams/roles';
import { ALREADY_SO, isNotFound, stampSchema, type AnyWrite, type WriteKind } from './kind';
import {
  byWhomAndWhen,
  namesOf,
  nameStep,
  ON_STEP,
  refuseIfDoneByAnother,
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
  /** For whoever made the mark, when that was someone else. */
  reason: optionalTextField('The reason').optional(),
});
export type UndoStep = z.infer<typeof schema>;

interface Subject extends StepSubject {
  /** Only the server knows the history: the id that the named mark stands under, and its undo if it has had one. */
  history?: { markId: string; undone: PastMark | undefined };
}

const noSuchMark = defineRefusal<StepNames>(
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

/** The count that an undo takes back. */
export function countUndone(
  { part, step, history }: Subject,
  write: UndoStep,
  author: Viewer,
): PieceCount | undefined {
  const countWith = (markId: string | null): PieceCount | undefined =>
    countsOf(step, part.quantity).find(({ id, pieces }) => id === markId && pieces > 0);
  // The server merges one person's marks from two devices, so this device's may stand under the other's id.
  const mayBeMerged = !history && write.elapsedMs !== undefined && step.doneBy === author.userId;
  return (
    countWith(history?.markId ?? write.completionId) ??
    (mayBeMerged ? countWith(step.completionId) : undefined)
  );
}

export const undoStep: WriteKind<UndoStep, Subject, Step> = {
  type: 'undoStep',
  schema,
  target: ON_STEP,
  reverses: ({ completionId }) => completionId,

  withWhatWasSeen({ part, step }, write, { ownMarks }) {
    // A button drawn for a mark that has since gone must not pass for the undo of a merged one.
    const stands = countsOf(step, part.quantity).some(({ id }) => id === write.completionId);
    const markedAt = stands ? ownMarks[write.completionId] : undefined;
    return markedAt === undefined
      ? write
      : { ...write, elapsedMs: Math.max(0, Date.parse(write.tappedAt) - markedAt) };
  },

  check(subject, write, { author, at }) {
    const names = namesOf(subject);
    const count = countUndone(subject, write, author);
    if (count) {
      const denial = denyUndo(
        author,
        { doneBy: count.userId },
        write.elapsedMs ?? Date.parse(at) - Date.parse(count.at),
      );
      return denial && stepDenied({ ...names, denial, personId: count.userId });
    }
    if (!subject.history) return refuseIfDoneByAnother(subject, author) ?? ALREADY_SO;
    const { undone } = subject.history;
    if (!undone?.undoneAt) return noSuchMark(names);
    return undone.undoneBy === author.userId
      ? ALREADY_SO
      : alreadyUndone({ ...names, personId: undone.undoneBy, at: undone.undoneAt });
  },

  apply(subject, write, { author, at }) {
    const { part, step } = subject;
    const count = countUndone(subject, write, author);
    const sentBack =
      count?.userId === author.userId
        ? step.sentBack
        : { by: author.userId, at, reason: write.reason || null };
    // Each person chooses their own ids, so another's count or a remake can have the same one.
    const others = countsOf(step, part.quantity).filter(
      ({ id, userId }) => id !== count?.id || userId !== count.userId,
    );
    return withCounts({ ...step, sentBack }, others, part.quantity);
  },

  // Only a mentor's right to undo is known without the mark.
  awaits: (_subject, { completionId }, objection, { author }) =>
    isManager(author.role) && isNotFound(objection) ? completionId : undefined,

  typed: ({ reason }) => reason,

  label: (subject) => `Undo ${nameStep(namesOf(subject))}`,
};
