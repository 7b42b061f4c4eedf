import type { FastifyRequest } from 'fastify';
import {
  accountDeletionSchema,
  accountSchema,
  passwordChangeSchema,
  renameSchema,
  userSchema,
  type User,
} from '@/domain/teams/accounts';
import type { Context } from '@/server/core/context';
import { bearerToken } from '@/server/core/http/access';
import { limitGuesses } from '@/server/core/http/rateLimits';
import { forbidden, invalid, signedOut } from '@/server/core/http/refusal';
import { hashToken } from '@/server/core/http/sessions';
import type { App } from '@/server/core/http/types';
import { deleteAccount, loadSoleTeams, renameAccount, replacePassword } from './accounts';
import { passwordMatches } from './passwords';

/** How long after a sign-in link its session may act without the password that was forgotten. */
const LINK_VOUCHES_MS = 60 * 60_000;

const config = { access: 'signedIn' } as const;

export function accountRoutes(app: App, context: Context): void {
  app.get('/account', { config, schema: { response: { 200: accountSchema } } }, async (request) => {
    const { user, passwordHash, vouchedFor } = await loadCaller(context, request);
    const soleTeams = await loadSoleTeams(context.db, user.id);
    return { user, needsCurrentPassword: passwordHash !== null && !vouchedFor, soleTeams };
  });

  app.patch(
    '/account',
    { config, schema: { body: renameSchema, response: { 200: userSchema } } },
    ({ userId, body }) => renameAccount(context, userId, body.displayName),
  );

  app.put('/account/password', { config, schema: { body: passwordChangeSchema } }, async (request) => {
    const { userId, body } = request;
    await confirmOwner(context, request, body.currentPassword);
    await replacePassword(context, { userId, tokenHash: tokenHashOf(request) }, body.password);
    return {};
  });

  app.delete('/account', { config, schema: { body: accountDeletionSchema.nullish() } }, async (request) => {
    await confirmOwner(context, request, request.body?.currentPassword);
    await deleteAccount(context, request.userId, request.body?.teamIds ?? []);
    return {};
  });
}

const tokenHashOf = (request: FastifyRequest): string => hashToken(bearerToken(request) ?? '');

async function loadCaller(
  { db, now }: Context,
  request: FastifyRequest,
): Promise<{ user: User; passwordHash: string | null; vouchedFor: boolean }> {
  const { linkUsedAt, passwordHash, ...user } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'displayName', 'createdAt', 'passwordHash', 'linkUsedAt'])
    .where('tokenHash', '=', tokenHashOf(request))
    .executeTakeFirstOrThrow(signedOut);
  const vouchedFor = linkUsedAt !== null && now().getTime() - Date.parse(linkUsedAt) < LINK_VOUCHES_MS;
  return { user, passwordHash, vouchedFor };
}

/** A shop's tablet is often left signed in, so a session alone can't take an account over or delete it. */
async function confirmOwner(
  context: Context,
  request: FastifyRequest,
  password: string | undefined,
): Promise<void> {
  const { user, passwordHash, vouchedFor } = await loadCaller(context, request);
  if (vouchedFor) return;
  if (!passwordHash) {
    throw forbidden(
      'This account has no password yet. Sign in again with a new link, then do this within an hour.',
    );
  }
  if (!password) throw invalid('Enter your current password.', 'currentPassword');
  const matches = await limitGuesses(context, { passwordsPerAccount: user.id }, () =>
    passwordMatches(password, passwordHash, context.settings.passwordCost),
  );
  if (!matches) throw invalid('That isn’t your current password.', 'currentPassword');
}
