import type { Feature } from '@/server/core/features';
import { loadMembers } from './load';
import { teamRoutes } from './routes';

declare module '@/server/core/features' {
  interface TeamEvents {
    teamCreated: Record<string, never>;
    memberLeft: { userId: string };
  }
}

export const teamsFeature: Feature = {
  routes: teamRoutes,
  collections: {
    members: {
      load: loadMembers,
      madeFrom: [
        { table: 'memberships', recordId: 'userId' },
        { table: 'users', recordId: 'id', onlySetting: 'displayName' },
      ],
    },
  },
};
