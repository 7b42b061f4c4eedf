import {
  accountDeletionSchema,
  accountSchema,
  linkRequestSchema,
  linkSessionSchema,
  linkTokenSchema,
  passwordChangeSchema,
  registerSchema,
  renameSchema,
  sessionSchema,
  signInOptionsSchema,
  signInSchema,
  userSchema,
} from '../teams/accounts';
import { linkOriginSchema, scannableLinkSchema } from '../teams/teams';
import { NOTHING, type Call } from './call';
import { readChanges } from './sync';
import { memberParams, teamCalls } from './teams';

const read = { method: 'GET', path: '/account', reply: accountSchema } as const;

export const accountCalls = {
  register: { method: 'POST', path: '/auth/register', body: registerSchema, reply: sessionSchema },
  signIn: { method: 'POST', path: '/auth/login', body: signInSchema, reply: sessionSchema },
  signOut: { method: 'POST', path: '/auth/logout', endsSession: true, reply: NOTHING },
  signInOptions: { method: 'GET', path: '/auth/options', reply: signInOptionsSchema },
  mailLink: {
    method: 'POST',
    path: '/auth/magic-link',
    body: linkRequestSchema,
    status: 202,
    reply: signInOptionsSchema,
  },
  redeemLink: {
    method: 'POST',
    path: '/auth/magic-link/verify',
    body: linkTokenSchema,
    reply: linkSessionSchema,
  },
  linkForMember: {
    method: 'POST',
    path: '/teams/:id/members/:userId/sign-in-link',
    params: memberParams,
    query: linkOriginSchema,
    reply: scannableLinkSchema,
  },
  read,
  rename: {
    method: 'PATCH',
    path: '/account',
    body: renameSchema,
    reply: userSchema,
    refreshes: [read, readChanges, teamCalls.roster],
  },
  changePassword: {
    method: 'PUT',
    path: '/account/password',
    body: passwordChangeSchema,
    reply: NOTHING,
    refreshes: [read],
  },
  remove: {
    method: 'DELETE',
    path: '/account',
    body: accountDeletionSchema.nullish(),
    endsSession: true,
    reply: NOTHING,
  },
} as const satisfies Record<string, Call>;
