import { randomUUID } from 'node:crypto';
import { registerSchema, sessionSchema, signInSchema } from '@/domain/accounts';
import type { Context } from '../context';
import { bearerToken } from '../http/access';
import { conflict, Refusal } from '../http/refusal';
import type { App } from '../http/types';
import { hashPassword, passwordMatches } from './passwords';
import { endSession, startSession } from './sessions';

export function authRoutes(app: App, context: Context): void {
  const { db, settings } = context;

  app.post(
    '/auth/register',
    { config: { access: 'anyone' }, schema: { body: registerSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, displayName, password } }) => {
      const passwordHash = await hashPassword(password, settings.passwordCost);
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
      if (!user) throw conflict('That email already has an account. Sign in instead.', 'email');
      return { token: await startSession(context, user.id), user };
    },
  );

  app.post(
    '/auth/login',
    { config: { access: 'anyone' }, schema: { body: signInSchema, response: { 200: sessionSchema } } },
    async ({ body: { email, password } }) => {
      const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
      if (!user?.passwordHash || !(await passwordMatches(password, user.passwordHash))) {
        throw new Refusal(401, 'wrong_credentials', 'Wrong email or password.');
      }
      return { token: await startSession(context, user.id), user };
    },
  );

  app.post('/auth/logout', { config: { access: 'signedIn' } }, async (request) => {
    await endSession(context, bearerToken(request) ?? '');
    return {};
  });
}
