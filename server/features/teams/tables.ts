import type { Role } from '@/domain/teams/roles';

declare module '@/server/core/db/tables' {
  interface Tables {
    joinRequests: {
      id: string;
      teamId: string;
      userId: string;
      status: 'pending' | 'approved' | 'denied' | 'withdrawn';
      createdAt: string;
    };
    invites: {
      id: string;
      teamId: string;
      code: string;
      role: Role;
      createdBy: string | null;
      expiresAt: string;
      usedBy: string | null;
      /** What marks an invite as spent: `usedBy` is cleared when that account is deleted. */
      usedAt: string | null;
      revokedAt: string | null;
    };
    /** Those who left or were removed, so that their work keeps their name. */
    formerMembers: { teamId: string; userId: string };
  }
}
