import { z } from 'zod';
import { idField, idParams } from '../common/fields';
import {
  decisionSchema,
  inviteSchema,
  joinResultSchema,
  joinSchema,
  memberSchema,
  myTeamsSchema,
  newInviteSchema,
  newTeamSchema,
  roleChangeSchema,
  rosterSchema,
  teamSchema,
} from '../teams/teams';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

const memberParams = idParams.extend({ userId: idField });

const list = { method: 'GET', path: '/teams', reply: myTeamsSchema } as const;
const roster = { method: 'GET', path: '/teams/:id/members', reply: rosterSchema } as const;

export const teamCalls = {
  list,
  create: { method: 'POST', path: '/teams', body: newTeamSchema, reply: teamSchema, refreshes: [list] },
  join: { method: 'POST', path: '/join', body: joinSchema, reply: joinResultSchema, refreshes: [list] },
  roster,
  changeRole: {
    method: 'PATCH',
    path: '/teams/:id/members/:userId',
    params: memberParams,
    body: roleChangeSchema,
    reply: memberSchema,
    refreshes: [readChanges, roster, list],
  },
  removeMember: {
    method: 'DELETE',
    path: '/teams/:id/members/:userId',
    params: memberParams,
    reply: NOTHING,
    refreshes: [readChanges, roster, list],
  },
  replaceJoinCode: {
    method: 'POST',
    path: '/teams/:id/join-code',
    reply: rosterSchema.pick({ joinCode: true }),
    refreshes: [roster],
  },
  decideRequest: {
    method: 'PATCH',
    path: '/join-requests/:id',
    body: decisionSchema,
    reply: z.object({ status: z.string() }),
    refreshes: [readChanges, roster],
  },
  invite: {
    method: 'POST',
    path: '/teams/:id/invites',
    body: newInviteSchema,
    reply: inviteSchema,
    refreshes: [roster],
  },
  revokeInvite: { method: 'DELETE', path: '/invites/:id', reply: NOTHING, refreshes: [roster] },
} as const satisfies Record<string, Call>;
