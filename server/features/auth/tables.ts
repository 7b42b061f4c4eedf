import type { Generated } from 'kysely';

export interface AuthTables {
  users: {
    id: string;
    email: string;
    displayName: string;
    passwordHash: string | null;
    /** When a mailed link first showed that the address is theirs. */
    emailProvenAt: string | null;
    /** Numbers this user's notifications, without gaps. */
    notificationCount: Generated<number>;
    /** The number of the last one that they have seen. */
    notificationsRead: Generated<number>;
    createdAt: string;
  };
  sessions: {
    tokenHash: string;
    userId: string;
    /** Set where a sign-in link began the session, which may then replace a forgotten password. */
    linkUsedAt: string | null;
    expiresAt: string;
  };
  signInLinks: { tokenHash: string; userId: string; delivery: 'mailed' | 'printed'; expiresAt: string };
  /** Counts towards rate limits. Kept here so that every server process sees them. */
  attempts: { key: string; count: number; resetsAt: string };
}
