import { z } from 'zod';
import { idField, idParams } from '../common/fields';
import {
  decisionSchema,
  decisionsSchema,
  inviteSchema,
  joinResultSchema,
  joinSchema,
  linkOriginSchema,
  memberSchema,
  myTeamsSchema,
  newInviteSchema,
  newTeamSchema,
  roleChangeSchema,
  rosterSchema,
  scannableLinkSchema,
  teamEditSchema,
  teamSchema,
} from '../teams/teams';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';

export const memberParams = idParams.extend({ userId: idField });

const list = { method: 'GET', path: '/teams', reply: myTeamsSchema } as const;
const roster = { method: 'GET', path: '/teams/:id/members', reply: rosterSchema } as const;
const joinLink = {
  method: 'GET',
  path: '/teams/:id/join-link',
  query: linkOriginSchema,
  reply: scannableLinkSchema,
} as const;

export const teamCalls = {
  list,
  create: { method: 'POST', path: '/teams', body: newTeamSchema, reply: teamSchema, refreshes: [list] },
  edit: { method: 'PATCH', path: '/teams/:id', body: teamEditSchema, reply: teamSchema, refreshes: [list] },
  remove: {
    method: 'DELETE',
    path: '/teams/:id',
    slow: true,
    reply: NOTHING,
    refreshes: [readChanges, list],
  },
  join: { method: 'POST', path: '/join', body: joinSchema, reply: joinResultSchema, refreshes: [list] },
  withdrawRequest: {
    method: 'POST',
    path: '/join/withdraw',
    body: z.object({ requestId: idField }),
    reply: NOTHING,
    refreshes: [list],
  },
  roster,
  joinLink,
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
  decideRequests: {
    method: 'PATCH',
    path: '/teams/:id/join-requests',
    body: decisionsSchema,
    /** Leaves out those that were no longer waiting. */
    reply: z.object({ decidedIds: z.array(z.string()) }),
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
