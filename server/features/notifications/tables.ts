import type { Generated } from 'kysely';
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
      /** Whose typed words the message holds. It goes when their account does. */
      quotedUserId: string | null;
      /** How many events of a burst it stands for. */
      eventCount: Generated<number>;
      createdAt: string;
    };
  }
}
