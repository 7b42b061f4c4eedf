import { countPieces } from '@/domain/writes/countPieces';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadStep, saveProgress } from './steps';

export const countPiecesHandler = handleWrite(countPieces, {
  async load(tx, { stepId }) {
    const found = await loadStep(tx, stepId);
    return 'code' in found ? found : { subject: found };
  },

  save: (tx, step, { subject, author }) => saveProgress(tx, subject, step, author),

  completionIdOf: ({ step }, { clientId }) => step.completionId ?? clientId,
});
