import { join } from 'node:path';
import { Refusal } from '../http/refusal';
import { workerTask } from './workerTask';

const task = (options = {}) =>
  workerTask({
    file: join(__dirname, 'testing/antics.worker'),
    memoryMb: 64,
    deadlineMs: 50_000,
    overLimit: (limit) => new Error(`over ${limit}`),
    ...options,
  });
const run = task();

test('a task runs off the main thread', async () => {
  expect(await run('answer')).toEqual({ isMainThread: false });
});

test('a refusal arrives as a refusal, and a bug as an error', async () => {
  const refusal = await run('refuse').catch((error) => error);
  expect(refusal).toBeInstanceOf(Refusal);
  expect(refusal).toMatchObject({ status: 422, code: 'invalid', message: 'No such column.', field: 'file' });
  await expect(run('crash')).rejects.toMatchObject({ name: 'TypeError', message: 'A bug' });
});

test.each([
  ['hoard', 'over memory', {}],
  ['spin', 'over time', { deadlineMs: 5000 }],
])(
  'a task that would %s forever is stopped, and the one waiting behind it runs',
  async (antic, message, options) => {
    const limited = task(options);
    expect(await Promise.allSettled([limited(antic), limited('answer')])).toMatchObject([
      { reason: { message } },
      { value: { isMainThread: false } },
    ]);
  },
);

test('its caller can stop a task', async () => {
  await expect(run('spin', AbortSignal.timeout(50))).rejects.toMatchObject({ name: 'AbortError' });
  expect(await run('answer')).toEqual({ isMainThread: false });
});
