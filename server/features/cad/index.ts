import { sql } from 'kysely';
import type { Feature } from '@/server/core/features';
import { dropKeySavedBy } from './cloud/account';
import { deleteRobotLinks } from './links';
import { loadCadLinks } from './load';
import { cadRoutes } from './routes';

export const cadFeature: Feature = {
  routes: cadRoutes,
  collections: {
    cadLinks: {
      load: loadCadLinks,
      madeFrom: [{ table: 'cadLinks', recordId: 'id' }],
      robotId: sql.ref('robotId'),
      orderBy: 'position',
    },
  },
  on: {
    memberLeft: (tx, { userId }) => dropKeySavedBy(tx, userId),
    robotDeleting: (tx, { robotId }) => deleteRobotLinks(tx, robotId),
  },
};
