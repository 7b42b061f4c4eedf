import { setTimeout as sleep } from 'node:timers/promises';

/** Asks until the answer is truthy, and returns it. The test's own timeout ends the wait. */
export async function eventually(ask) {
  for (;;) {
    const answer = await ask();
    if (answer) return answer;
    await sleep(25);
  }
}
