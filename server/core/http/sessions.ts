import { hash, randomBytes } from 'node:crypto';
import { DAY_MS } from '@/domain/common/time';
import type { Context } from '../context';
import { precompiled } from '../db/precompiled';
import { isFullDiskError } from '../host/disk';

const SESSION_MS = 90 * DAY_MS;

export const newToken = (): string => randomBytes(32).toString('base64url');

/** Only hashes are stored, so a leaked backup signs nobody in. */
export const hashToken = (token: string): string => hash('sha256', token);

const expiryFrom = (now: Date): string => new Date(now.getTime() + SESSION_MS).toISOString();

export async function startSession(
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
  linkUsedAt: string | null = null,
): Promise<string> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId, linkUsedAt, expiresAt: expiryFrom(now()) })
    .execute();
  return token;
}

const selectSession = precompiled((db, { tokenHash }: { tokenHash: string }) =>
  db.selectFrom('sessions').select(['userId', 'expiresAt']).where('tokenHash', '=', tokenHash),
);

/** A session in use is renewed once it is half spent, so nobody is signed out mid-season. */
export async function findSessionUser({ db, now }: Context, token: string): Promise<string | undefined> {
  const tokenHash = hashToken(token);
  const [session] = await selectSession(db, { tokenHash });
  const remainingMs = session ? Date.parse(session.expiresAt) - now().getTime() : 0;
  if (remainingMs <= 0) return undefined;
  if (remainingMs < SESSION_MS / 2) {
    await db
      .updateTable('sessions')
      .set({ expiresAt: expiryFrom(now()) })
      .where('tokenHash', '=', tokenHash)
      .execute()
      .catch((error: unknown) => {
        // Reading needs no room, and the renewal can wait.
        if (!isFullDiskError(error)) throw error;
      });
  }
  return session?.userId;
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('tokenHash', '=', hashToken(token)).execute();
}

export async function pruneSessions({ db, now }: Context): Promise<void> {
  await db.deleteFrom('sessions').where('expiresAt', '<=', now().toISOString()).execute();
}
