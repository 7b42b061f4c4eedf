import type { Feature } from '@/server/core/features';
import { authRoutes } from './routes';

declare module '@/server/core/features' {
  interface TeamEvents {
    /** In each team that the user is or has been on, before their row goes. */
    accountDeleting: { userId: string };
  }
}

export const authFeature: Feature = {
  routes: authRoutes,
};
