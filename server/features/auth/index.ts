import type { Feature } from '@/server/core/features';
import { authRoutes } from './routes';

export const authFeature: Feature = {
  routes: authRoutes,
};
