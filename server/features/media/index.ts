import type { Feature } from '@/server/core/features';
import { mediaRoutes } from './routes';

export const mediaFeature: Feature = {
  routes: mediaRoutes,
};
