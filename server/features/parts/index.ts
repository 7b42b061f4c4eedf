import { sql } from 'kysely';
import type { Feature } from '@/server/core/features';
import { clearAssignments } from './clearAssignments';
import { deleteParts } from './deleteParts';
import { loadParts, type PartRow } from './load';
import { partRoutes } from './routes';

declare module '@/server/core/features' {
  interface TeamEvents {
    /** Parts were added, renamed, renumbered or reclassified. */
    partsRelabelled: Record<string, never>;
    /** Existing parts' rows were saved, by a CAD sync or by a person. */
    partsRevised: { revisions: { before: PartRow; after: PartRow }[]; bySync: boolean; editorId?: string };
    /** Their rows are about to go. Devices don't hear of what a foreign key takes with them. */
    partsDeleting: { partIds: string[] };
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
      robotId: sql.ref('robotId'),
    },
  },
  on: {
    memberLeft: (tx, { userId }) => clearAssignments(tx, userId),
    partsAbandoned: (tx, { partIds }) => deleteParts(tx, partIds),
  },
};
