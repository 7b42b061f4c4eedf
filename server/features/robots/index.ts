import type { Feature } from '@/server/core/features';
import { loadRobots, loadSubsystems } from './load';
import { robotRoutes } from './routes';

declare module '@/server/core/features' {
  interface TeamEvents {
    /** Whatever is tied to the robot, other than through its parts, has to let go. It is said more than once. */
    robotDeleting: { robotId: string };
    /** The next of a deleted robot's parts to clear away. */
    partsAbandoned: { partIds: string[] };
  }
}

export const robotsFeature: Feature = {
  routes: robotRoutes,
  collections: {
    robots: { load: loadRobots, madeFrom: [{ table: 'robots', recordId: 'id' }] },
    subsystems: { load: loadSubsystems, madeFrom: [{ table: 'subsystems', recordId: 'id' }] },
  },
};
