import type { Generated, Kysely } from 'kysely';
import type { Role } from '@/domain/teams/roles';

/**
 * Core's tables; each feature adds its own in its `tables.ts`. Only types that SQLite and PostgreSQL read
 * back alike are used: times are ISO 8601 text in UTC, flags are 0 or 1, and lists are JSON text.
 */
export interface Tables {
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
  /** Counts towards rate limits. Kept here so that every server process sees them. */
  attempts: { key: string; count: number; resetsAt: string };
  /** What each write with an `Idempotency-Key` was answered. */
  firstReplies: { id: string; userId: string; sealed: string; createdAt: string };
  teams: {
    id: string;
    name: string;
    number: number;
    joinCode: string;
    version: number;
    createdAt: string;
    /** Set while a deleted team's rows are being cleared away. */
    deletedAt: string | null;
    /** The outcomes of writes answered up to this time have been forgotten. */
    outcomesPrunedTo: string | null;
  };
  memberships: { teamId: string; userId: string; role: Role; joinedAt: string };
  /** What each value of a team's counter changed. `touched` is a `Touched` as JSON. */
  commits: { teamId: string; version: number; tag: string; touched: string };
  writeOutcomes: {
    userId: string;
    clientId: string;
    teamId: string;
    version: number;
    status: number;
    /** A refusal's `Cause`, as JSON. */
    cause: string | null;
    /** The completion that a mark made, or was merged with when its author had already marked the step elsewhere. */
    completionId: string | null;
    answeredAt: string;
  };
  /** Resent writes that are waiting for another, each as JSON in `held`. */
  earlyWrites: { teamId: string; userId: string; clientId: string; at: string; held: string };
}

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

export type Flag = 0 | 1;
export const toFlag = (value: boolean): Flag => (value ? 1 : 0);
