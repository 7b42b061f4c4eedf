import type { Feature } from '@/server/core/features';
import { clearAssignments } from './clearAssignments';
import { loadParts } from './load';
import { partRoutes } from './routes';
import { completeStepHandler } from './writes/completeStep';
import { undoStepHandler } from './writes/undoStep';

declare module '@/server/core/features' {
  interface TeamEvents {
    /** Parts were added, renamed, renumbered or reclassified. */
    partsRelabelled: Record<string, never>;
  }
}

export const partsFeature: Feature = {
  routes: partRoutes,
  collections: {
    parts: {
      load: loadParts,
      madeFrom: [
        { table: 'parts', recordId: 'id' },
        { table: 'steps', recordId: 'partId' },
      ],
    },
  },
  writes: [completeStepHandler, undoStepHandler],
  on: { memberLeft: (tx, { userId }) => clearAssignments(tx, userId) },
};
