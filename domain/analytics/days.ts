import { DAY_MS } from '../common/time';

// A day is written "2027-01-09", and belongs to no time zone until one is given.

const QUARTER_HOUR_MS = 15 * 60_000;

export const addDays = (day: string, count: number): string =>
  new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);

/** Counting both ends. */
export const countDays = (from: string, to: string): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;

/** Tells which day a time falls on, in the given zone or the device's own. Throws on an unknown zone. */
export function dayReader(timeZone?: string): (time: number) => string {
  const digits = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  });
  return (time) => digits.format(time).replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2');
}

/** The lowest whole number from `low` for which `isPast` holds, or `high`. It must hold for all above it too. */
export function firstWhere(low: number, high: number, isPast: (index: number) => boolean): number {
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isPast(middle)) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** When each of `count` days begins. */
export function dayStarts(from: string, count: number, dayOf: (time: number) => string): number[] {
  let start = 0;
  return Array.from({ length: count }, (_, index) => {
    const day = addDays(from, index);
    start += DAY_MS;
    // Nearly every day follows the last by 24 hours, and checking that is cheaper than a search.
    if (dayOf(start) !== day || dayOf(start - 1) === day) start = findStart(day, dayOf);
    return start;
  });
}

/** Searched for, since a clock change can skip or repeat midnight. */
function findStart(day: string, dayOf: (time: number) => string): number {
  const fromUtcMidnight = (quarters: number): number => Date.parse(day) + quarters * QUARTER_HOUR_MS;
  // Zones run from 14 hours ahead of UTC to 12 behind.
  return fromUtcMidnight(firstWhere(-14 * 4, 12 * 4, (quarters) => dayOf(fromUtcMidnight(quarters)) >= day));
}
