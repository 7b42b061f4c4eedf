import { completeStep } from '@/domain/writes/completeStep';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadPastMarks, loadStep, saveStep } from './steps';

export const completeStepHandler = handleWrite(completeStep, {
  async load(tx, { stepId, undoCount = Infinity }) {
    const found = await loadStep(tx, stepId);
    if ('code' in found) return found;
    const marks = undoCount < found.step.undoCount ? await loadPastMarks(tx, found.step) : [];
    return {
      subject: { ...found, undoneSince: marks.filter(({ round, undoId }) => undoId && round >= undoCount) },
    };
  },

  async save(tx, step, { write, author, at }) {
    await tx.db
      .insertInto('completions')
      .values({
        id: write.clientId,
        teamId: tx.teamId,
        stepId: step.id,
        round: step.undoCount,
        machineId: step.machineId,
        doneBy: author.userId,
        doneAt: at,
      })
      .execute();
    await saveStep(tx, step);
  },

  // Where the author had already marked the step from another device, this one can undo that mark.
  completionIdOf: ({ step }, { clientId }) => step.completionId ?? clientId,
});
