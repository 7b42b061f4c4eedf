import type { Feature } from '@/server/core/features';
import { withdrawNotifications } from './notify';
import { notificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  on: { partsDeleting: withdrawNotifications },
};
