import { describeTeam, JOIN_CODE_LENGTH, type JoinResult } from '@/domain/teams/teams';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Db } from '@/server/core/db/tables';
import { conflict, invalid, Refusal } from '@/server/core/http/refusal';
import { requestToJoin } from './joinRequests';
import { hidingCodeFromMembers, loadTeam } from './load';
import { addMember, findMember, requireRoomForTeam } from './members';

export const unknownCode = (): Refusal =>
  new Refusal(404, 'not_found', 'No team has that code. Check it, or ask a mentor for a new one.', 'code');

const isJoinCode = (code: string): boolean => code.length === JOIN_CODE_LENGTH;

export async function findTeamIdByCode(db: Db, code: string): Promise<string | undefined> {
  const holder = isJoinCode(code)
    ? db.selectFrom('teams').select('id as teamId').where('joinCode', '=', code)
    : db.selectFrom('invites').select('teamId').where('code', '=', code);
  return (await holder.executeTakeFirst())?.teamId;
}

export async function joinWithCode(tx: TeamTransaction, userId: string, code: string): Promise<JoinResult> {
  // It may have been replaced while this waited for the team's lock.
  if (!(await findTeamIdByCode(tx.db, code))) throw unknownCode();
  if (await findMember(tx, userId)) {
    throw conflict(`You are already on ${describeTeam(await loadTeam(tx.db, tx.teamId))}.`, 'code');
  }
  return isJoinCode(code) ? requestToJoin(tx, userId) : acceptInvite(tx, userId, code);
}

async function acceptInvite(tx: TeamTransaction, userId: string, code: string): Promise<JoinResult> {
  const { db, teamId, now } = tx;
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('code', '=', code)
    .executeTakeFirstOrThrow();
  if (invite.revokedAt)
    throw new Refusal(404, 'not_found', 'That invite was withdrawn. Ask a mentor for a new one.', 'code');
  if (invite.usedAt) throw invalid('That invite has already been used. Ask a mentor for a new one.', 'code');
  if (invite.expiresAt <= now) throw invalid('That invite has expired. Ask a mentor for a new one.', 'code');
  await requireRoomForTeam(db, userId);

  await db.updateTable('invites').set({ usedBy: userId, usedAt: now }).where('id', '=', invite.id).execute();
  await addMember(tx, userId, invite.role);
  const team = hidingCodeFromMembers({ ...(await loadTeam(db, teamId)), role: invite.role });
  return { status: 'joined', team };
}
