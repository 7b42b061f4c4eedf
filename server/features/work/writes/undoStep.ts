import { ALREADY_SO } from '@/domain/writes/kind';
import { countUndone, undoStep } from '@/domain/writes/undoStep';
import { loadOutcomes, type Outcome } from '@/server/core/changes/outcomes';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { saveStep } from '../saveStep';
import { namePart, notifyMembers } from '../tellPeople';
import { resolveRequestsToUndo } from './notes';
import { loadPastMarks, loadStep } from './steps';

export const undoStepHandler = handleWrite(undoStep, {
  async load(tx, { stepId, completionId }, { author }) {
    const markBy = async (userId: string | null): Promise<Outcome | undefined> =>
      userId ? (await loadOutcomes(tx.db, userId, [completionId])).get(completionId) : undefined;
    const ownMark = await markBy(author.userId);
    // The mark's own refusal has told them already.
    if (ownMark?.refusal) return ALREADY_SO;

    const found = await loadStep(tx, stepId);
    if ('code' in found) return found;
    // One person's marks from two devices stand under the first to arrive, which a restore can change.
    const markId = (ownMark ?? (await markBy(found.step.doneBy)))?.completionId ?? completionId;
    const undone = (await loadPastMarks(tx, found.step)).find(({ id, undoId }) => id === markId && undoId);
    return { subject: { ...found, history: { markId, undone } } };
  },

  async save(tx, after, { write, author, at, subject }) {
    const { part, step } = subject;
    const count = countUndone(subject, write, author);
    if (!count) return;
    await saveStep(tx, step, after, {
      undoId: write.clientId,
      undoneBy: author.userId,
      undoneAt: at > count.at ? at : count.at,
    });
    await resolveRequestsToUndo(tx, part.id, count.id, at);
    if (count.userId === author.userId) return;

    const message = `${step.name} on ${namePart(part)} was sent back${write.reason ? `: ${write.reason}` : '.'}`;
    await notifyMembers(tx, ({ id }) =>
      id === count.userId
        ? { kind: 'sentBack', partId: part.id, message, quotedUserId: author.userId }
        : null,
    );
  },
});
