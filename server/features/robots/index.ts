import type { Feature } from '@/server/core/features';
import { loadRobots, loadSubsystems } from './load';
import { robotRoutes } from './routes';

export const robotsFeature: Feature = {
  routes: robotRoutes,
  collections: {
    robots: { load: loadRobots, madeFrom: [{ table: 'robots', recordId: 'id' }] },
    subsystems: { load: loadSubsystems, madeFrom: [{ table: 'subsystems', recordId: 'id' }] },
  },
};
