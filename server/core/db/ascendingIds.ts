import { randomUUID } from 'node:crypto';

const COUNTER_DIGITS = 6;

/** Makes UUIDs that sort side by side, so that thousands of new rows touch a few index pages and not all of them. */
export function ascendingIds(): () => string {
  const prefix = randomUUID().slice(0, -COUNTER_DIGITS);
  let count = 0;
  return () => prefix + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
}
