import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@/domain/common/time';
import { rolesManagedBy, type Role, type Viewer } from '@/domain/teams/roles';
import { INVITE_CODE_LENGTH, type Invite } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ownRow } from '@/server/core/db/scope';
import { forbidden, notFound } from '@/server/core/http/refusal';
import { randomCode } from './codes';

export async function createInvite(
  { db, teamId, now }: TeamTransaction,
  inviter: Viewer,
  { role, days }: { role: Role; days: number },
): Promise<Invite> {
  if (!rolesManagedBy(inviter.role).includes(role))
    throw forbidden('Only admins can invite a mentor or admin.');
  const expiresAt = new Date(Date.parse(now) + days * DAY_MS).toISOString();
  const invite = { id: randomUUID(), teamId, code: randomCode(INVITE_CODE_LENGTH), role, expiresAt };
  await db
    .insertInto('invites')
    .values({ ...invite, createdBy: inviter.userId })
    .execute();
  return invite;
}

export async function revokeInvite(
  { db, teamId, now }: TeamTransaction,
  revoker: Viewer,
  inviteId: string,
): Promise<void> {
  const revoked = await db
    .updateTable('invites')
    .set({ revokedAt: now })
    .where(ownRow({ teamId }, inviteId))
    .where('usedAt', 'is', null)
    .where('revokedAt', 'is', null)
    .where('role', 'in', rolesManagedBy(revoker.role))
    .returning('id')
    .executeTakeFirst();
  if (!revoked) throw notFound('That invite has already been used or revoked.');
}
