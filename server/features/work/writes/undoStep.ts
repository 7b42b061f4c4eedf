import { ALREADY_SO } from '@/domain/writes/kind';
import { countUndone, undoStep } from '@/domain/writes/undoStep';
import { loadOutcomes } from '@/server/core/changes/outcomes';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { saveStep } from '../saveStep';
import { namePart, notifyMembers } from '../tellPeople';
import { resolveRequestsToUndo } from './notes';
import { loadPastMarks, loadStep } from './steps';

export const undoStepHandler = handleWrite(undoStep, {
  async load(tx, { stepId, completionId }, { author }) {
    const ownMark = (await loadOutcomes(tx.db, author.userId, [completionId])).get(completionId);
    // The mark's own refusal has told them already.
    if (ownMark?.refusal) return ALREADY_SO;

    const found = await loadStep(tx, stepId);
    if ('code' in found) return found;
    const markId = ownMark?.completionId ?? completionId;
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
      id === count.userId ? { kind: 'sentBack', partId: part.id, message } : null,
    );
  },
});
