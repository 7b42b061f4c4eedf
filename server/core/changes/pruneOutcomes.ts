import { setImmediate as letOthersIn } from 'node:timers/promises';
import { defineRefusal, type WriteRefusal } from '@/domain/common/refusals';
import { DAY_MS } from '@/domain/common/time';
import type { Context } from '../context';
import type { TeamTransaction } from './teamTransaction';

const KEPT_DAYS = 180;
const ROWS_PER_SLICE = 500;

const daysBefore = (time: string, days: number): string =>
  new Date(Date.parse(time) - days * DAY_MS).toISOString();

/** Outcomes from before this may have been pruned. */
export const outcomesKeptFrom = (now: Date): string => daysBefore(now.toISOString(), KEPT_DAYS);

const tooOld = defineRefusal(
  'writeTooOld',
  409,
  () => 'This waited about six months, and the server no longer knows whether it arrived before. Check that.',
);

/** Forgets old outcomes, in slices. Each team notes how far, so that a late resend can't count twice. */
export async function pruneOutcomes({ db, now }: Context, stopping: AbortSignal): Promise<void> {
  const cutoff = outcomesKeptFrom(now());
  await db.deleteFrom('earlyWrites').where('at', '<', cutoff).execute();
  while (!stopping.aborted) {
    const oldest = await db
      .selectFrom('writeOutcomes')
      .select(['teamId', 'answeredAt'])
      .where('answeredAt', '<', cutoff)
      .orderBy('answeredAt')
      .limit(ROWS_PER_SLICE)
      .execute();
    if (oldest.length === 0) return;
    for (const [teamId, upTo] of new Map(oldest.map(({ teamId, answeredAt }) => [teamId, answeredAt]))) {
      await db.updateTable('teams').set({ outcomesPrunedTo: upTo }).where('id', '=', teamId).execute();
      await db
        .deleteFrom('writeOutcomes')
        .where('teamId', '=', teamId)
        .where('answeredAt', '<=', upTo)
        .execute();
    }
    await letOthersIn();
  }
}

/** For a write with no outcome, dated `at`. A day is allowed for a device's clock drifting while it waited. */
export async function refuseIfMaybePruned(
  { db, teamId, now }: TeamTransaction,
  at: string,
): Promise<WriteRefusal | null> {
  const earliest = daysBefore(at, 1);
  if (earliest >= daysBefore(now, KEPT_DAYS)) return null;
  const team = await db
    .selectFrom('teams')
    .select('id')
    .where('id', '=', teamId)
    .where('outcomesPrunedTo', '>=', earliest)
    .executeTakeFirst();
  return team ? tooOld() : null;
}
