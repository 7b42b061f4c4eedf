import type { ServerClock } from './client';

const MINUTE_MS = 60_000;

/** One a day, the last of them today. */
export const SESSIONS = 14;

/** What the team did and when, to be played out in order under a clock that is set back. */
export class Diary {
  private readonly entries: { at: Date; happen: () => Promise<unknown> }[] = [];
  private readonly realClock: ServerClock['now'];
  private readonly today: Date;

  /** Sets the clock to the day before the first session. */
  constructor(private readonly clock: ServerClock) {
    this.realClock = clock.now;
    this.today = clock.now();
    this.setClock(this.timeOf(-1));
  }

  /** `session` may have a fraction: 2.5 is halfway through the third. */
  add(session: number, happen: () => Promise<unknown>): void {
    this.entries.push({ at: this.timeOf(session), happen });
  }

  /** Plays every entry, then gives the real time back. */
  async play(): Promise<void> {
    for (const { at, happen } of this.entries.sort((a, b) => a.at.getTime() - b.at.getTime())) {
      this.setClock(at);
      await happen();
    }
    this.clock.now = this.realClock;
  }

  private setClock(at: Date): void {
    this.clock.now = () => at;
  }

  /** Sessions run from 4 to 8 pm, but today's has just ended, so that there is recent work at any hour. */
  private timeOf(session: number): Date {
    const daysAgo = SESSIONS - 1 - Math.floor(session);
    const share = session - Math.floor(session);
    if (daysAgo === 0) return new Date(this.today.getTime() - (135 - 120 * share) * MINUTE_MS);
    const time = new Date(this.today);
    time.setDate(time.getDate() - daysAgo);
    time.setHours(16, 0, 4 * 3600 * share, 0);
    return time;
  }
}
