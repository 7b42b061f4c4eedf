import { asShown, completeStep } from '@/domain/writes/completeStep';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadPastMarks, loadStep, saveProgress } from './steps';

export const completeStepHandler = handleWrite(completeStep, {
  async load(tx, { stepId, undoCount = Infinity }) {
    const found = await loadStep(tx, stepId);
    if ('code' in found) return found;
    const marks = undoCount < found.step.undoCount ? await loadPastMarks(tx, found.step) : [];
    return { subject: { ...found, endedSince: marks.filter(({ round }) => round >= undoCount) } };
  },

  save: (tx, step, { subject, author }) => saveProgress(tx, subject, step, author),

  // Where the author had already marked the step from another device, this one can undo that mark.
  completionIdOf: (subject, write) => asShown(subject, write).completionId ?? write.clientId,
});
