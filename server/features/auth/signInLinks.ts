import { SIGN_IN_LINK_MINUTES, type Session } from '@/domain/teams/accounts';
import type { Context } from '@/server/core/context';
import type { Tables } from '@/server/core/db/tables';
import { Refusal } from '@/server/core/http/refusal';
import { hashToken, newToken, startSession } from '@/server/core/http/sessions';

interface LinkRequest {
  email: string;
  /** From the operator's settings, never from a request's Host header. */
  serverUrl: string;
  delivery: Tables['signInLinks']['delivery'];
}

/** The link opens a screen that waits for a press, so a mail scanner can't use it up. Undefined with no such account. */
export async function createSignInLink(
  { db, now }: Context,
  { email, serverUrl, delivery }: LinkRequest,
): Promise<string | undefined> {
  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  if (!user) return undefined;
  const token = newToken();
  const expiresAt = new Date(now().getTime() + SIGN_IN_LINK_MINUTES * 60_000).toISOString();
  await db.deleteFrom('signInLinks').where('expiresAt', '<=', now().toISOString()).execute();
  await db
    .insertInto('signInLinks')
    .values({ tokenHash: hashToken(token), userId: user.id, delivery, expiresAt })
    .execute();
  return new URL(`/app/sign-in-link?token=${token}`, serverUrl).href;
}

const spentLink = (): Refusal =>
  new Refusal(401, 'link_spent', 'This link has expired or was already used. Ask for a new one.');

export function redeemSignInLink(
  context: Context,
  token: string,
): Promise<Session & { hasPassword: boolean }> {
  const now = context.now().toISOString();
  return context.db.transaction().execute(async (db) => {
    const { userId, delivery } = await db
      .deleteFrom('signInLinks')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now)
      .returningAll()
      .executeTakeFirstOrThrow(spentLink);

    if (delivery === 'mailed') {
      // Anyone can sign up with someone else's address, so its owner's first link shuts them out.
      const firstProof = await db
        .updateTable('users')
        .set({ emailProvenAt: now, passwordHash: null })
        .where('id', '=', userId)
        .where('emailProvenAt', 'is', null)
        .returning('id')
        .executeTakeFirst();
      if (firstProof) await db.deleteFrom('sessions').where('userId', '=', userId).execute();
    }

    const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    const sessionToken = await startSession({ ...context, db }, userId, now);
    return { token: sessionToken, user, hasPassword: user.passwordHash !== null };
  });
}
