import { idField, idParams } from '@/domain/common/fields';
import { isManager, rolesManagedBy } from '@/domain/teams/roles';
import {
  decisionSchema,
  inviteSchema,
  JOIN_CODE_LENGTH,
  memberSchema,
  newInviteSchema,
  roleChangeSchema,
  rosterSchema,
} from '@/domain/teams/teams';
import { inSnapshot } from '@/server/core/changes/readChanges';
import { writeTeamAs } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import { forbidden } from '@/server/core/http/refusal';
import type { App } from '@/server/core/http/types';
import { randomCode } from './codes';
import { createInvite, revokeInvite } from './invites';
import { decideRequest } from './joining';
import { loadRoster } from './load';
import { changeRole, removeMember, requireMember } from './members';

const memberParams = idParams.extend({ userId: idField });

/** Who is on a team, and the ways in. */
export function rosterRoutes(app: App, context: Context): void {
  app.get(
    '/teams/:id/members',
    {
      config: { access: { role: 'mentor', of: 'teams' } },
      schema: { params: idParams, response: { 200: rosterSchema } },
    },
    ({ actor }) => inSnapshot(context.db, (db) => loadRoster(db, actor, context.now())),
  );

  app.patch(
    '/teams/:id/members/:userId',
    {
      config: { access: { role: 'admin', of: 'teams' } },
      schema: { params: memberParams, body: roleChangeSchema, response: { 200: memberSchema } },
    },
    ({ actor, params, body: { role } }) =>
      writeTeamAs(context, actor, async (tx) => {
        const member = await requireMember(tx, params.userId);
        await changeRole(tx, member, role);
        return { ...member, role };
      }),
  );

  // Open to members because removing yourself is how you leave.
  app.delete(
    '/teams/:id/members/:userId',
    { config: { access: { role: 'member', of: 'teams' } }, schema: { params: memberParams } },
    ({ actor, params }) =>
      writeTeamAs(context, actor, async (tx, { userId, role }) => {
        const member = await requireMember(tx, params.userId);
        if (member.id !== userId && !rolesManagedBy(role).includes(member.role)) {
          throw forbidden(
            isManager(role)
              ? 'Only admins can remove a mentor or admin.'
              : 'Only mentors and admins can remove someone.',
          );
        }
        await removeMember(tx, member);
        return {};
      }),
  );

  app.post(
    '/teams/:id/join-code',
    {
      config: { access: { role: 'admin', of: 'teams' } },
      schema: { params: idParams, response: { 200: rosterSchema.pick({ joinCode: true }) } },
    },
    ({ actor }) =>
      writeTeamAs(context, actor, async ({ db, teamId }) => {
        const joinCode = randomCode(JOIN_CODE_LENGTH);
        await db.updateTable('teams').set({ joinCode }).where('id', '=', teamId).execute();
        return { joinCode };
      }),
  );

  app.patch(
    '/join-requests/:id',
    {
      config: { access: { role: 'mentor', of: 'joinRequests' } },
      schema: { params: idParams, body: decisionSchema, response: { 200: decisionSchema } },
    },
    async ({ actor, params, body }) => {
      await writeTeamAs(context, actor, (tx) => decideRequest(tx, params.id, body.status));
      return body;
    },
  );

  app.post(
    '/teams/:id/invites',
    {
      config: { access: { role: 'mentor', of: 'teams' } },
      schema: { params: idParams, body: newInviteSchema, response: { 200: inviteSchema } },
    },
    ({ actor, body }) => writeTeamAs(context, actor, (tx, inviter) => createInvite(tx, inviter, body)),
  );

  app.delete(
    '/invites/:id',
    { config: { access: { role: 'mentor', of: 'invites' } }, schema: { params: idParams } },
    async ({ actor, params }) => {
      await writeTeamAs(context, actor, (tx, revoker) => revokeInvite(tx, revoker, params.id));
      return {};
    },
  );
}
