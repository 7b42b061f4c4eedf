import type { FastifyRequest } from 'fastify';
import { accountCalls } from '@/domain/api/accounts';
import type { User } from '@/domain/teams/accounts';
import type { Background } from '@/server/core/background';
import type { Context } from '@/server/core/context';
import { bearerToken } from '@/server/core/http/access';
import { limitGuesses } from '@/server/core/http/rateLimits';
import { forbidden, invalid, signedOut } from '@/server/core/http/refusal';
import type { Routes } from '@/server/core/http/routes';
import { hashToken } from '@/server/core/http/sessions';
import { clearTraces, deleteAccount, loadSoleTeams, renameAccount, replacePassword } from './accounts';
import { passwordMatches } from './passwords';

/** How long after a sign-in link its session may act without the password that was forgotten. */
const LINK_VOUCHES_MS = 60 * 60_000;

type SignedInRequest = Pick<FastifyRequest, 'headers'>;

export function accountRoutes(routes: Routes, context: Context, upkeep: Background): void {
  routes.add(accountCalls.read, 'signedIn', async (request) => {
    const { user, passwordHash, vouchedFor } = await loadCaller(context, request);
    const soleTeams = await loadSoleTeams(context.db, user.id);
    return { user, needsCurrentPassword: passwordHash !== null && !vouchedFor, soleTeams };
  });

  routes.add(accountCalls.rename, 'signedIn', ({ userId, body }) =>
    renameAccount(context, userId, body.displayName),
  );

  routes.add(accountCalls.changePassword, 'signedIn', async (request) => {
    const { userId, keyedWrite, body } = request;
    await confirmOwner(context, request, body.currentPassword);
    await replacePassword(context, { userId, keyedWrite, tokenHash: tokenHashOf(request) }, body.password);
  });

  routes.add(accountCalls.remove, 'signedIn', async (request) => {
    await confirmOwner(context, request, request.body?.currentPassword);
    await deleteAccount(context, request.userId, request.body?.teamIds ?? []);
    await upkeep.run(() => clearTraces(context, upkeep));
  });
}

const tokenHashOf = (request: SignedInRequest): string => hashToken(bearerToken(request) ?? '');

async function loadCaller(
  { db, now }: Context,
  request: SignedInRequest,
): Promise<{ user: User; passwordHash: string | null; vouchedFor: boolean }> {
  const { linkUsedAt, passwordHash, ...user } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'displayName', 'createdAt', 'passwordHash', 'linkUsedAt'])
    .where('tokenHash', '=', tokenHashOf(request))
    .executeTakeFirstOrThrow(signedOut);
  const vouchedFor =
    linkUsedAt !== null && Math.abs(now().getTime() - Date.parse(linkUsedAt)) < LINK_VOUCHES_MS;
  return { user, passwordHash, vouchedFor };
}

/** A shop's tablet is often left signed in, so a session alone can't take an account over or delete it. */
async function confirmOwner(
  context: Context,
  request: SignedInRequest,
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
