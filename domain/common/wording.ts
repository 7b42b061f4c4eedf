/** "1 part", "1,175 parts" */
export const counted = (count: number, noun: string, plural = `${noun}s`): string =>
  `${count.toLocaleString('en-US')} ${count === 1 ? noun : plural}`;

/** "5 minutes", "3 hours", rounded up. */
export function describeWait(ms: number): string {
  const minutes = Math.ceil(ms / 60_000);
  return minutes > 90 ? counted(Math.ceil(minutes / 60), 'hour') : counted(minutes, 'minute');
}

/** "4:12 pm", in the given zone or the device's own. */
export const clockTime = (time: string | number, timeZone?: string): string =>
  new Date(time)
    .toLocaleTimeString('en-US', { hour: 'numeric', minute: '2-digit', timeZone })
    .replace(/\s/, ' ')
    .toLowerCase();

/** "Jan 6" */
export const calendarDay = (time: string | number, timeZone?: string): string =>
  new Date(time).toLocaleDateString('en-US', { month: 'short', day: 'numeric', timeZone });

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** "WCP · WCP-0940", skipping whatever is missing. */
export const joinDetails = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

/** "at 4:12 pm on Jan 6", in UTC where the zone is unknown. The day is always given: a notice can wait for days. */
export function describeMoment(time: string, timeZone: string | undefined): string {
  const zone = timeZone && isTimeZone(timeZone) ? timeZone : undefined;
  return `at ${clockTime(time, zone ?? 'UTC')}${zone ? '' : ' UTC'} on ${calendarDay(time, zone ?? 'UTC')}`;
}
