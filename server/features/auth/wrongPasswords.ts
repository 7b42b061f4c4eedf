import type { Context } from '@/server/core/context';
import type { Db } from '@/server/core/db/tables';
import { forgetAttempts, type Subjects } from '@/server/core/http/rateLimits';
import { hashToken } from '@/server/core/http/sessions';

/** Each has its own count of wrong passwords, so this also bounds the guesses at one account. */
const KNOWN_DEVICES = 10;

// With the email, so that the table doesn't show who shares a device.
const hashDevice = (email: string, deviceId: string): string => hashToken(`${email} ${deviceId}`);

export async function rememberDevice(
  { db, now }: Context,
  { id: userId, email }: { id: string; email: string },
  deviceId: string | undefined,
): Promise<void> {
  if (!deviceId) return;
  const signedInAt = now().toISOString();
  await db
    .insertInto('knownDevices')
    .values({ userId, deviceHash: hashDevice(email, deviceId), signedInAt })
    .onConflict((clash) => clash.columns(['userId', 'deviceHash']).doUpdateSet({ signedInAt }))
    .execute();
  const latest = selectDevices(db, userId).orderBy('signedInAt', 'desc').limit(KNOWN_DEVICES);
  await db
    .deleteFrom('knownDevices')
    .where('userId', '=', userId)
    .where('deviceHash', 'not in', latest)
    .execute();
}

/** What a wrong password counts against: the device where this account has signed in on it, or else the account. */
export async function guesserOf(db: Db, email: string, deviceId: string | undefined): Promise<Subjects> {
  const known =
    deviceId &&
    (await db
      .selectFrom('knownDevices')
      .innerJoin('users', 'users.id', 'knownDevices.userId')
      .select('deviceHash')
      .where('email', '=', email)
      .where('deviceHash', '=', hashDevice(email, deviceId))
      .executeTakeFirst());
  return known ? { passwordsPerKnownDevice: known.deviceHash } : { passwordsPerAccount: email };
}

/** For a new password, of which the wrong tries so far were no guesses. */
export async function forgetWrongPasswords(
  db: Db,
  { id, email }: { id: string; email: string },
): Promise<void> {
  for (const account of [id, email]) await forgetAttempts(db, { passwordsPerAccount: account });
  for (const { deviceHash } of await selectDevices(db, id).execute())
    await forgetAttempts(db, { passwordsPerKnownDevice: deviceHash });
}

const selectDevices = (db: Db, userId: string) =>
  db.selectFrom('knownDevices').select('deviceHash').where('userId', '=', userId);
