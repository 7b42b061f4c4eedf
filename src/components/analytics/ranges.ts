import type { DayRange } from '@/domain/analytics/analytics';
import { addDays, dayReader } from '@/domain/analytics/days';
import { calendarDay } from '@/domain/common/wording';

/** A number is that many days up to today. */
export type RangeChoice = number | DayRange;

export function rangeOf(choice: RangeChoice): DayRange {
  if (typeof choice !== 'number') return choice;
  const today = dayReader()(Date.now());
  return { from: addDays(today, 1 - choice), to: today };
}

/** "Jan 9". A bare day parses as midnight in UTC. */
export const dayLabel = (day: string): string => calendarDay(day, 'UTC');

export const rangeLabel = ({ from, to }: DayRange): string =>
  [from, to].map((day) => `${dayLabel(day)}, ${day.slice(0, 4)}`).join(' to ');
