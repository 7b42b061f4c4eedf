import type { Role } from '@/domain/teams/roles';
import type { WriteResult } from '@/domain/writes';

export interface TeamTables {
  teams: { id: string; name: string; number: number; joinCode: string; version: number; createdAt: string };
  memberships: { teamId: string; userId: string; role: Role; joinedAt: string };
  joinRequests: {
    id: string;
    teamId: string;
    userId: string;
    status: 'pending' | 'approved' | 'denied';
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
  };
  /** What each value of a team's counter changed. `touched` is a `Touched` as JSON. */
  commits: { teamId: string; version: number; tag: string; touched: string };
  writeOutcomes: {
    userId: string;
    clientId: string;
    teamId: string;
    version: number;
    status: WriteResult['status'];
    message: string | null;
    /** A refusal that names someone reads `message`, their name, then `afterName`. */
    namedUserId: string | null;
    afterName: string | null;
    /** The completion that a mark made, or joined when its owner had already marked the step elsewhere. */
    completionId: string | null;
  };
}
