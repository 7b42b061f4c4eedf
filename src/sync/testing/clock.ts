import { setImmediate as promisesSettled } from 'node:timers/promises';

const PATIENCE_MS = 30 * 60_000;

/** Time that moves only when asked. Events run one at a time and to their end, so a run repeats exactly. */
export class Clock {
  now = Date.now();
  private events = [];

  schedule(task, delayMs) {
    const event = { at: this.now + Math.round(delayMs), task };
    this.events.splice(this.events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return () => void (this.events = this.events.filter((other) => other !== event));
  }

  async run(ms) {
    const end = this.now + ms;
    await this.runWhile(() => true, end);
    this.now = end;
  }

  async until(condition) {
    await this.runWhile(() => !condition(), this.now + PATIENCE_MS);
    if (!condition()) throw new Error(`Never came true: ${condition}`);
  }

  /** Lets time pass until the promise settles. */
  async finish(promise) {
    let settled = false;
    const settle = () => (settled = true);
    promise.then(settle, settle);
    await this.until(() => settled);
    return promise;
  }

  /** Time passes with everything asleep: what was due meanwhile runs late. */
  sleep(ms) {
    this.now += ms;
  }

  clear() {
    this.events = [];
  }

  private async runWhile(going, end) {
    await promisesSettled();
    while (going() && this.events[0]?.at <= end) {
      const { at, task } = this.events.shift();
      this.now = Math.max(this.now, at);
      await task();
      await promisesSettled();
    }
  }
}
