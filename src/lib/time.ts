import { calendarDay, clockTime } from '@/domain/common/wording';

/** "4:12 pm" for today, "Jan 5, 4:12 pm" for any other day. */
export function formatMoment(time: string | number): string {
  const isToday = new Date(time).toDateString() === new Date().toDateString();
  return isToday ? clockTime(time) : `${calendarDay(time)}, ${clockTime(time)}`;
}

/** "9:41" */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const DEVICE_TIME_ZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;
