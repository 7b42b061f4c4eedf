import type { Notification } from '@/domain/teams/notifications';

declare module '@/server/core/db/tables' {
  interface Tables {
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
}
