import { readChanges } from '@/domain/api/sync';
import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { createApi } from './api/client';
import { SharedPolls } from './sharedPolls';
import { deviceTiming } from './timing';

let server, shop, since, windows, waiting, expiries;

beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  since = (await shop.member.get(`/teams/${shop.team.id}/changes`)).cursor;
  [windows, waiting, expiries] = [[], new Set(), []];
});

afterEach(async () => {
  for (const window of windows) window.close();
  await server.stop();
});

/** A window that has begun to wait for changes. It is in `waiting` while it holds a connection for that. */
function openWindow() {
  const api = createApi(server.url, shop.member.token);
  const leaving = new AbortController();
  const watched = (call, input, signal) => {
    if (input.query.wait) waiting.add(leaving);
    return api(call, input, signal).finally(() => waiting.delete(leaving));
  };
  const schedule = (task) => (expiries.push(task), () => {});
  const polls = new SharedPolls(watched as any, shop.member.id, { ...deviceTiming, schedule });
  windows.push(polls);
  const poll = () =>
    polls.api(readChanges, { params: { id: shop.team.id }, query: { since, wait: 15 } }, leaving.signal);
  return { polls, poll, leaving };
}

async function until(condition) {
  while (!condition()) await new Promise((resolve) => setTimeout(resolve, 5));
}

test('six windows that poll at once settle on one connection, and all hear of a change', async () => {
  const heard = Array.from({ length: 6 }, openWindow).map(async ({ poll }) => {
    let changes = await poll();
    while (changes.cursor === since) changes = await poll();
    return changes.robots;
  });
  await until(() => waiting.size === 1);
  const robot = await shop.admin.patch(`/robots/${shop.robot.id}`, { name: 'Renamed' });
  expect(await Promise.all(heard)).toEqual(Array(6).fill([robot]));
});

test('when the window that polls is put away, another is answered and takes over', async () => {
  const [first, second] = [openWindow(), openWindow()];
  const leading = first.poll().catch(({ kind }) => kind);
  await until(() => expiries.length === 1);
  const following = second.poll();
  expect([...waiting]).toEqual([first.leaving]);

  first.leaving.abort();
  expect([await leading, (await following).cursor]).toEqual(['unreachable', since]);
  second.poll().catch(() => {});
  expect([...waiting]).toEqual([second.leaving]);
});

test('a window that dies without a word holds the others up for one poll at most', async () => {
  const [first, second] = [openWindow(), openWindow()];
  const leading = first.poll();
  await until(() => expiries.length === 1);
  first.polls.close();
  const following = second.poll();
  const robot = await shop.admin.patch(`/robots/${shop.robot.id}`, { name: 'Renamed' });
  await leading;

  expiries[0]();
  expect((await following).robots).toEqual([robot]);
});
