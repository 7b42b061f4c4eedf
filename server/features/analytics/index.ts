import type { Feature } from '@/server/core/features';
import { analyticsRoutes } from './routes';

export const analyticsFeature: Feature = {
  routes: analyticsRoutes,
};
