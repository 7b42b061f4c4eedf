import { randomUUID } from 'node:crypto';
import { accountCalls } from '@/domain/api/accounts';
import type { Context } from '@/server/core/context';
import { bearerToken } from '@/server/core/http/access';
import { countAttempt, limitGuesses, refuseIfSpent } from '@/server/core/http/rateLimits';
import { conflict, Refusal } from '@/server/core/http/refusal';
import { pruneFirstReplies } from '@/server/core/http/repeats';
import type { Routes } from '@/server/core/http/routes';
import { endSession, pruneSessions, startSession } from '@/server/core/http/sessions';
import { startUpkeep } from '@/server/core/upkeep';
import { accountRoutes } from './accountRoutes';
import { linkRoutes } from './linkRoutes';
import { hashPassword, passwordMatches } from './passwords';
import { guesserOf, rememberDevice } from './wrongPasswords';

const wrongCredentials = (): Refusal => new Refusal(401, 'wrong_credentials', 'Wrong email or password.');

export function authRoutes(routes: Routes, context: Context): void {
  const { db, settings } = context;
  const upkeep = startUpkeep(routes.app, async () => {
    await pruneSessions(context);
    await pruneFirstReplies(context);
  });

  routes.add(
    accountCalls.register,
    'anyone',
    async ({ body: { email, displayName, password, deviceId }, ip }) => {
      const passwordHash = await hashPassword(password, settings.passwordCost);
      const network = { takenEmailsPerNetwork: ip };
      // Fresh emails are refused too, or the difference would still tell which have accounts.
      await refuseIfSpent(context, network);
      const user = await db
        .insertInto('users')
        .values({
          id: randomUUID(),
          email,
          displayName,
          passwordHash,
          createdAt: context.now().toISOString(),
        })
        .onConflict((clash) => clash.column('email').doNothing())
        .returningAll()
        .executeTakeFirst();
      if (!user) {
        await countAttempt(context, network);
        throw conflict('That email already has an account. Sign in instead.', 'email');
      }
      await rememberDevice(context, user, deviceId);
      return { token: await startSession(context, user.id), user };
    },
  );

  routes.add(accountCalls.signIn, 'anyone', async ({ body: { email, password, deviceId }, ip }) => {
    const user = await limitGuesses(
      context,
      { ...(await guesserOf(db, email, deviceId)), passwordsPerNetwork: ip },
      async () => {
        const found = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
        return (await passwordMatches(password, found?.passwordHash, settings.passwordCost))
          ? found
          : undefined;
      },
    );
    if (!user) throw wrongCredentials();

    return db.transaction().execute(async (locked) => {
      // The password may have been replaced while it was checked. Rewriting it holds that off until commit.
      await locked
        .updateTable('users')
        .set({ passwordHash: user.passwordHash })
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .returning('id')
        .executeTakeFirstOrThrow(wrongCredentials);
      await rememberDevice({ ...context, db: locked }, user, deviceId);
      return { token: await startSession({ ...context, db: locked }, user.id), user };
    });
  });

  routes.add(accountCalls.signOut, 'signedIn', (request) => endSession(context, bearerToken(request) ?? ''));

  linkRoutes(routes, context);
  accountRoutes(routes, context, upkeep);
}
