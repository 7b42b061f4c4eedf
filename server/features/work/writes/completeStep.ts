import { asShown, completeStep } from '@/domain/writes/completeStep';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadWork, saveProgress } from './steps';

export const completeStepHandler = handleWrite(completeStep, {
  load: loadWork,
  save: saveProgress,

  // Where the author had already marked the step from another device, this one can undo that mark.
  completionIdOf: (subject, write) => asShown(subject, write).completionId ?? write.clientId,
});
