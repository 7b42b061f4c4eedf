import { countPieces } from '@/domain/writes/countPieces';
import { handleWrite } from '@/server/core/changes/writeHandler';
import { loadWork, saveProgress } from './steps';

export const countPiecesHandler = handleWrite(countPieces, {
  load: loadWork,
  save: saveProgress,

  completionIdOf: ({ step }, { clientId }) => step.completionId ?? clientId,
});
