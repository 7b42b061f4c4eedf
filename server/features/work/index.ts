import type { Part } from '@/domain/parts/parts';
import type { Feature } from '@/server/core/features';
import { forgetPerson } from './forgetPerson';
import { flagReplacedDrawing, followRevisions } from './revisions';
import { workRoutes } from './routes';
import { tellOfLostWrite } from './tellPeople';
import { completeStepHandler } from './writes/completeStep';
import { countPiecesHandler } from './writes/countPieces';
import { addNoteHandler, resolveNoteHandler } from './writes/notes';
import { undoStepHandler } from './writes/undoStep';

declare module '@/server/core/features' {
  interface TeamEvents {
    /** A part's drawing gave way to a different one. */
    drawingReplaced: { before: Part };
  }
}

/** What is done to parts on the shop floor: marks, counts and notes, and what a change to a part means for them. */
export const workFeature: Feature = {
  routes: workRoutes,
  writes: [completeStepHandler, undoStepHandler, countPiecesHandler, addNoteHandler, resolveNoteHandler],
  on: {
    partsRevised: followRevisions,
    drawingReplaced: flagReplacedDrawing,
    accountDeleting: forgetPerson,
    heldWriteRefused: tellOfLostWrite,
  },
};
