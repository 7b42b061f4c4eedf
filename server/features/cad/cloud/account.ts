import { cadKeySchema, type CadAccount, type CadKey } from '@/domain/cad/cadLinks';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Context } from '@/server/core/context';
import type { Db } from '@/server/core/db/tables';
import { Refusal } from '@/server/core/http/refusal';
import { seal, unseal } from '@/server/core/sealing';
import { ifRefused } from './failures';

const YEAR_MS = 365 * 24 * 3_600_000;

/**
 * Replaces the team's key, or removes it given null. Fetches that failed under the old one get another try,
 * and another key starts its own count of calls.
 */
export async function saveKey(
  { db, teamId, now }: TeamTransaction,
  secretKey: Buffer,
  key: CadKey | null,
  savedBy: string,
): Promise<void> {
  const old = await loadKey(db, secretKey, teamId).catch(ifRefused(null));
  if (key && key.accessKey !== old?.accessKey)
    await db.deleteFrom('cadCalls').where('teamId', '=', teamId).execute();
  for (const table of ['cadKeys', 'cadThumbnailTries', 'cadExportFailures'] as const) {
    await db.deleteFrom(table).where('teamId', '=', teamId).execute();
  }
  if (!key) return;
  await db
    .insertInto('cadKeys')
    .values({ teamId, sealed: seal(secretKey, teamId, key), savedBy, savedAt: now })
    .execute();
}

/** A key opens its owner's own documents, so it leaves the team with them. */
export async function dropKeySavedBy({ db, teamId }: TeamTransaction, userId: string): Promise<void> {
  await db.deleteFrom('cadKeys').where('teamId', '=', teamId).where('savedBy', '=', userId).execute();
}

const needsKey = (message: string): Refusal => new Refusal(422, 'no_cad_key', message);

export async function loadKey(db: Db, secretKey: Buffer, teamId: string): Promise<CadKey> {
  const row = await db.selectFrom('cadKeys').select('sealed').where('teamId', '=', teamId).executeTakeFirst();
  if (!row) throw needsKey('The team has no Onshape API key. A mentor can enter one under CAD Link.');
  try {
    return cadKeySchema.parse(unseal(secretKey, teamId, row.sealed));
  } catch {
    throw needsKey(
      'The server’s secret has changed since the Onshape API key was saved. Enter the key again under CAD Link.',
    );
  }
}

const dayOf = (time: number): string => new Date(time).toISOString().slice(0, 10);

export async function countCall({ db, now }: Context, teamId: string): Promise<void> {
  await db
    .insertInto('cadCalls')
    .values({ teamId, day: dayOf(now().getTime()), calls: 1 })
    .onConflict((conflict) =>
      conflict.columns(['teamId', 'day']).doUpdateSet((row) => ({ calls: row('cadCalls.calls', '+', 1) })),
    )
    .execute();
}

export async function pauseMedia({ db, now }: Context, teamId: string, seconds: number): Promise<void> {
  const pausedUntil = new Date(now().getTime() + seconds * 1000).toISOString();
  await db.updateTable('cadKeys').set({ pausedUntil }).where('teamId', '=', teamId).execute();
}

/** A sync that succeeds shows that the key and the service work, so nothing need wait any longer. */
export async function liftStops({ db, teamId }: TeamTransaction): Promise<void> {
  const longAgo = new Date(0).toISOString();
  await db.updateTable('cadKeys').set({ pausedUntil: null }).where('teamId', '=', teamId).execute();
  await db.deleteFrom('cadExportFailures').where('teamId', '=', teamId).execute();
  // The rows stay, since they also say which assigned parts have had their one fetch.
  await db.updateTable('cadThumbnailTries').set({ triedAt: longAgo }).where('teamId', '=', teamId).execute();
}

/** The year is the last 365 days, since only Onshape knows when an account's own year turns. */
export async function loadAccount(
  { db, now }: Context,
  teamId: string,
): Promise<CadAccount & { pauseLeftMs: number }> {
  const key = await db
    .selectFrom('cadKeys')
    .select(['savedAt', 'pausedUntil'])
    .where('teamId', '=', teamId)
    .executeTakeFirst();
  const { calls } = await db
    .selectFrom('cadCalls')
    .select((row) => row.fn.sum('calls').as('calls'))
    .where('teamId', '=', teamId)
    .where('day', '>', dayOf(now().getTime() - YEAR_MS))
    .executeTakeFirstOrThrow();
  return {
    keySavedAt: key?.savedAt ?? null,
    callsThisYear: Number(calls),
    pauseLeftMs: key?.pausedUntil ? Math.max(0, Date.parse(key.pausedUntil) - now().getTime()) : 0,
  };
}
