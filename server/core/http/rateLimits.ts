import { hash } from 'node:crypto';
import { describeWait } from '@/domain/common/wording';
import type { Context } from '../context';
import type { Db } from '../db/tables';
import { Refusal } from './refusal';

const MINUTE_MS = 60_000;

/** A whole school shares one network address, so the limits by network are only a backstop. */
export const RATE_LIMITS = {
  passwordsPerAccount: { max: 10, minutes: 5, of: 'wrong passwords' },
  passwordsPerKnownDevice: { max: 10, minutes: 5, of: 'wrong passwords on this device' },
  passwordsPerNetwork: { max: 300, minutes: 5, of: 'wrong passwords from this network' },
  codesPerUser: { max: 10, minutes: 5, of: 'wrong codes' },
  codesPerNetwork: { max: 300, minutes: 5, of: 'wrong codes from this network' },
  takenEmailsPerNetwork: { max: 200, minutes: 15, of: 'sign-ups with a taken email from this network' },
  mailsPerEmail: { max: 3, minutes: 15, of: 'links asked for' },
  mailsPerEmailDaily: { max: 10, minutes: 24 * 60, of: 'links asked for today' },
  mailsPerNetwork: { max: 200, minutes: 60, of: 'links asked for from this network' },
} as const;

type LimitName = keyof typeof RATE_LIMITS;

/** Whose attempts each limit counts, narrowest first: what one limit refuses costs the later ones nothing. */
export type Subjects = Partial<Record<LimitName, string>>;

// Hashed, so that the table holds no emails or network addresses.
const countersOf = (subjects: Subjects): { name: LimitName; key: string }[] =>
  (Object.keys(subjects) as LimitName[]).map((name) => ({
    name,
    key: hash('sha256', `${name} ${subjects[name]}`),
  }));

/** A count that would reset later than this was begun before the clock went back, and is dropped. */
const latestReset = (name: LimitName, now: Date): string =>
  new Date(now.getTime() + (RATE_LIMITS[name].minutes + 1) * MINUTE_MS).toISOString();

/** Counts one attempt, and refuses it if that passes a limit. */
export async function countAttempt({ db, now }: Context, subjects: Subjects): Promise<void> {
  const at = now();
  await db.deleteFrom('attempts').where('resetsAt', '<=', at.toISOString()).execute();
  for (const { name, key } of countersOf(subjects)) {
    const { max, minutes } = RATE_LIMITS[name];
    await db
      .deleteFrom('attempts')
      .where('key', '=', key)
      .where('resetsAt', '>', latestReset(name, at))
      .execute();
    const { count, resetsAt } = await db
      .insertInto('attempts')
      .values({ key, count: 1, resetsAt: new Date(at.getTime() + minutes * MINUTE_MS).toISOString() })
      .onConflict((clash) =>
        clash.column('key').doUpdateSet((row) => ({ count: row('attempts.count', '+', 1) })),
      )
      .returning(['count', 'resetsAt'])
      .executeTakeFirstOrThrow();
    if (count > max) throw tooMany(name, resetsAt, at);
  }
}

/**
 * Runs a check of a secret, counting only the ones that find nothing. The limits are looked at again
 * afterwards, or guesses sent all at once would all be answered.
 */
export async function limitGuesses<Found>(
  context: Context,
  subjects: Subjects,
  check: () => Promise<Found>,
): Promise<Found> {
  await refuseIfSpent(context, subjects);
  const found = await check();
  await (found ? refuseIfSpent(context, subjects) : countAttempt(context, subjects));
  return found;
}

/**
 * A wider limit holds only against someone whom the narrower ones have counted lately, so that one student
 * can't lock a school out.
 */
export async function refuseIfSpent({ db, now }: Context, subjects: Subjects): Promise<void> {
  const at = now();
  for (const { name, key } of countersOf(subjects)) {
    const counter = await db
      .selectFrom('attempts')
      .select(['count', 'resetsAt'])
      .where('key', '=', key)
      .where('resetsAt', '>', at.toISOString())
      .where('resetsAt', '<=', latestReset(name, at))
      .executeTakeFirst();
    if (!counter) return;
    if (counter.count >= RATE_LIMITS[name].max) throw tooMany(name, counter.resetsAt, at);
  }
}

export async function forgetAttempts(db: Db, subjects: Subjects): Promise<void> {
  const keys = countersOf(subjects).map(({ key }) => key);
  await db.deleteFrom('attempts').where('key', 'in', keys).execute();
}

function tooMany(name: LimitName, resetsAt: string, now: Date): Refusal {
  const wait = describeWait(Date.parse(resetsAt) - now.getTime());
  return new Refusal(429, 'rate_limited', `Too many ${RATE_LIMITS[name].of}. Try again in ${wait}.`);
}
