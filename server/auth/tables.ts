import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    /** Numbers this user's notifications, without gaps. */
    notificationCount: Generated<number>;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
}
