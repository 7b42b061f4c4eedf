import { teamCalls } from '@/domain/api/teams';
import { isManager, rolesManagedBy } from '@/domain/teams/roles';
import { JOIN_CODE_LENGTH, joinPath } from '@/domain/teams/teams';
import type { Context } from '@/server/core/context';
import { conflict, forbidden } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { randomCode } from './codes';
import { createInvite, revokeInvite } from './invites';
import { decideRequest, decideRequests } from './joinRequests';
import { loadRoster, loadTeam } from './load';
import { changeRole, removeMember, requireMember } from './members';
import { originFor, scannable } from './scannableLink';

/** Who is on a team, and the ways in. */
export function rosterRoutes(routes: Routes, context: Context): void {
  routes.read(teamCalls.roster, { role: 'mentor', of: 'teams' }, (db, { actor }) =>
    loadRoster(db, actor, context.now()),
  );

  routes.add(teamCalls.joinLink, { role: 'mentor', of: 'teams' }, async (request) => {
    const { joinCode } = await loadTeam(context.db, request.actor.teamId);
    return scannable(new URL(joinPath(joinCode), originFor(context, request)).href);
  });

  routes.write(
    teamCalls.changeRole,
    { role: 'admin', of: 'teams' },
    async (tx, { params, body: { role, expected } }) => {
      const member = await requireMember(tx, params.userId);
      if (expected && member.role !== expected.role && member.role !== role)
        throw conflict(
          `Another admin has just changed ${member.displayName}’s role to ${member.role}. Choose ${role} again to replace it.`,
        );
      await changeRole(tx, member, role);
      return { id: member.id, displayName: member.displayName, role };
    },
  );

  // Open to members because removing yourself is how you leave.
  routes.write(teamCalls.removeMember, { role: 'member', of: 'teams' }, async (tx, { actor, params }) => {
    const member = await requireMember(tx, params.userId);
    if (member.id !== actor.userId && !rolesManagedBy(actor.role).includes(member.role)) {
      throw forbidden(
        isManager(actor.role)
          ? 'Only admins can remove a mentor or admin.'
          : 'Only mentors and admins can remove someone.',
      );
    }
    await removeMember(tx, member);
  });

  routes.write(teamCalls.replaceJoinCode, { role: 'admin', of: 'teams' }, async ({ db, teamId }) => {
    const joinCode = randomCode(JOIN_CODE_LENGTH);
    await db.updateTable('teams').set({ joinCode }).where('id', '=', teamId).execute();
    return { joinCode };
  });

  routes.write(
    teamCalls.decideRequest,
    { role: 'mentor', of: 'joinRequests' },
    async (tx, { params, body }) => {
      await decideRequest(tx, params.id, body.status);
      return body;
    },
  );

  routes.write(teamCalls.decideRequests, { role: 'mentor', of: 'teams' }, async (tx, { body }) => ({
    decidedIds: await decideRequests(tx, body.requestIds, body.status),
  }));

  routes.write(teamCalls.invite, { role: 'mentor', of: 'teams' }, (tx, { actor, body }) =>
    createInvite(tx, actor, body),
  );

  routes.write(teamCalls.revokeInvite, { role: 'mentor', of: 'invites' }, (tx, { actor, params }) =>
    revokeInvite(tx, actor, params.id),
  );
}
