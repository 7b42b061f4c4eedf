import { setTimeout as sleep } from 'node:timers/promises';

const HOLD_SECONDS = 15;
/** Short of the hold, because a poll that ends by itself would hide one that was never woken. */
const WOKEN_WITHIN_MS = 10_000;

/** A poll that the server is holding. `reply()` fails unless something woke it. */
export async function holdPoll(client, teamId) {
  const { cursor } = await client.get(`/teams/${teamId}/changes`);
  const held = client.call('GET', `/teams/${teamId}/changes?since=${cursor}&wait=${HOLD_SECONDS}`);
  const unanswered = (ms) => sleep(ms, 'waiting', { ref: false });
  expect(await Promise.race([held, unanswered(200)])).toBe('waiting');
  return {
    cursor,
    async reply() {
      const reply = await Promise.race([held, unanswered(WOKEN_WITHIN_MS)]);
      expect(reply).not.toBe('waiting');
      return reply;
    },
  };
}
