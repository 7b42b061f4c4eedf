import type { Feature } from '@/server/core/features';
import { notificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
};
