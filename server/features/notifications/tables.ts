import type { Notification } from '@/domain/teams/notifications';

export interface NotificationTables {
  notifications: {
    userId: string;
    sequence: number;
    teamId: string;
    kind: Notification['kind'];
    message: string;
    partId: string | null;
    createdAt: string;
  };
}
