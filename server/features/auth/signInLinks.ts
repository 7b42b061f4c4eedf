import { LINK_SPENT, SIGN_IN_LINK_MINUTES, type Session } from '@/domain/teams/accounts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Db, Tables } from '@/server/core/db/tables';
import { forbidden, Refusal } from '@/server/core/http/refusal';
import { hashToken, newToken, startSession } from '@/server/core/http/sessions';
import { loadMyTeams } from '../teams/load';
import { requireMember } from '../teams/members';
import { rememberDevice } from './wrongPasswords';

type Link = Pick<Tables['signInLinks'], 'userId' | 'delivery' | 'teamId' | 'madeBy'>;

interface LinkRequest {
  email: string;
  /** From the operator's settings, never from a request's Host header. */
  serverUrl: string;
  delivery: 'mailed' | 'printed';
}

/** Undefined with no such account. */
export async function createSignInLink(
  { db, now }: Context,
  { email, serverUrl, delivery }: LinkRequest,
): Promise<string | undefined> {
  const user = await db.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
  return user && storeLink(db, now(), { userId: user.id, delivery, teamId: null, madeBy: null }, serverUrl);
}

/** An admin could use the link themselves, so it must open nothing beyond their own team. */
export async function createLinkForMember(
  tx: TeamTransaction,
  { userId, madeBy }: { userId: string; madeBy: string },
  serverUrl: string,
): Promise<string> {
  const { db, teamId, now } = tx;
  const { displayName } = await requireMember(tx, userId);
  if (!(await isOnlyOn(db, userId, teamId))) {
    throw forbidden(
      `${displayName} is on another team too, or has asked to be, so only whoever runs the server can make them a link.`,
    );
  }
  await db
    .deleteFrom('signInLinks')
    .where('userId', '=', userId)
    .where('delivery', '=', 'fromAdmin')
    .execute();
  return `${await storeLink(db, new Date(now), { userId, delivery: 'fromAdmin', teamId, madeBy }, serverUrl)}&for=password`;
}

async function isOnlyOn(db: Db, userId: string, teamId: string | null): Promise<boolean> {
  const { teams, joinRequests } = await loadMyTeams(db, userId);
  return teams.length + joinRequests.length === 1 && teams[0]?.id === teamId;
}

/** Otherwise an admin could get their role back with a link that they made while they had it. */
async function isStillAllowed(db: Db, { userId, teamId, madeBy }: Link): Promise<boolean> {
  if (!madeBy) return false;
  const { teams } = await loadMyTeams(db, madeBy);
  return teams.some(({ id, role }) => id === teamId && role === 'admin') && isOnlyOn(db, userId, teamId);
}

/** The link opens a screen that waits for a press, so a mail scanner can't use it up. */
async function storeLink(db: Db, now: Date, link: Link, serverUrl: string): Promise<string> {
  const token = newToken();
  const expiresAt = new Date(now.getTime() + SIGN_IN_LINK_MINUTES * 60_000).toISOString();
  await db.deleteFrom('signInLinks').where('expiresAt', '<=', now.toISOString()).execute();
  await db
    .insertInto('signInLinks')
    .values({ ...link, tokenHash: hashToken(token), expiresAt })
    .execute();
  return new URL(`/app/sign-in-link?token=${token}`, serverUrl).href;
}

const spentLink = (): Refusal =>
  new Refusal(401, LINK_SPENT, 'This link has expired or was already used. Ask for a new one.');

export function redeemSignInLink(
  context: Context,
  { token, deviceId }: { token: string; deviceId?: string },
): Promise<Session & { hasPassword: boolean }> {
  const now = context.now().toISOString();
  return context.db.transaction().execute(async (db) => {
    const link = await db
      .deleteFrom('signInLinks')
      .where('tokenHash', '=', hashToken(token))
      .where('expiresAt', '>', now)
      .returningAll()
      .executeTakeFirstOrThrow(spentLink);
    const { userId, delivery } = link;
    if (delivery === 'fromAdmin' && !(await isStillAllowed(db, link))) throw spentLink();

    // Being signed out is also how someone learns that an admin has used a link of theirs.
    if (delivery === 'fromAdmin' || (delivery === 'mailed' && (await proveEmail(db, userId, now))))
      await db.deleteFrom('sessions').where('userId', '=', userId).execute();

    const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirstOrThrow();
    await rememberDevice({ ...context, db }, user, deviceId);
    const sessionToken = await startSession({ ...context, db }, userId, now);
    return { token: sessionToken, user, hasPassword: user.passwordHash !== null };
  });
}

/** Anyone can sign up with someone else's address, so its owner's first link clears the password. True if it did. */
async function proveEmail(db: Db, userId: string, now: string): Promise<boolean> {
  const firstProof = await db
    .updateTable('users')
    .set({ emailProvenAt: now, passwordHash: null })
    .where('id', '=', userId)
    .where('emailProvenAt', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return firstProof !== undefined;
}
