import { ALREADY_SO } from '@/domain/writes/kind';
import { namesOf } from '@/domain/writes/steps';
import { noSuchMark, undoStep } from '@/domain/writes/undoStep';
import { loadOutcomes } from '@/server/core/changes/outcomes';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadPastMarks, loadStep, saveStep } from './steps';

export const undoStepHandler = handleWrite(undoStep, {
  async load(tx, { stepId, completionId }, { author }) {
    const ownMark = (await loadOutcomes(tx.db, author.userId, [completionId])).get(completionId);
    // The mark's own refusal has told them already.
    if (ownMark?.refusal) return ALREADY_SO;

    const found = await loadStep(tx, stepId);
    if ('code' in found) return found;
    const markId = ownMark?.completionId ?? completionId;
    const mark = (await loadPastMarks(tx, found.step)).find(({ id }) => id === markId);
    return mark ? { subject: { ...found, mark } } : noSuchMark(namesOf(found));
  },

  async save(tx, step, { write, author, at, subject }) {
    const markedAt = subject.step.doneAt ?? at;
    await tx.db
      .updateTable('completions')
      .set({ undoId: write.clientId, undoneBy: author.userId, undoneAt: at > markedAt ? at : markedAt })
      .where('stepId', '=', step.id)
      .where('round', '=', step.undoCount)
      .execute();
    // Counted here, not in the rule: a device reports only the undos that the server has told it of.
    await saveStep(tx, { ...step, undoCount: step.undoCount + 1 });
  },
});
