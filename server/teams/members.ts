import type { Role } from '@/domain/roles';
import type { TeamTransaction } from '../changes/teamTransaction';

export async function addMember(tx: TeamTransaction, userId: string, role: Role): Promise<void> {
  await tx.db
    .insertInto('memberships')
    .values({ teamId: tx.teamId, userId, role, joinedAt: tx.now })
    .execute();
  tx.touch('members', [userId]);
}
