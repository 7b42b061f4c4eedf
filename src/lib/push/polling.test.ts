import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { createApi } from '../api/client';
import { unreachable } from '../api/problem';
import { PollingChannel } from './polling';

let server, shop, channel, events, device, nextPoll, polled;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  events = [];
  device = { online: true, inFront: true };
  const api = createApi(server.url, shop.member.token);
  channel = new PollingChannel({
    api: (...call) => (device.online ? api(...call) : Promise.reject(unreachable())),
    isInFront: () => device.inFront,
    schedule(task) {
      nextPoll = task;
      polled();
      return () => (nextPoll = null);
    },
  });
  channel.onNotification(({ partId, missed }) => events.push({ partId, missed }));
});
afterEach(() => server.stop());

const untilPolled = (start) =>
  new Promise((resolve) => {
    polled = resolve;
    start();
  });
const register = () => untilPolled(() => channel.register());
const poll = () => untilPolled(nextPoll);
const assign = async () => (await shop.addPart(['Cut'], { fabricatorId: shop.member.id })).id;

test('what came before registering is raised once, as missed; the rest once each', async () => {
  await assign();
  const latestMissed = await assign();
  await register();
  const fresh = [await assign(), await assign()];
  await poll();
  await poll();
  expect(events).toEqual([
    { partId: latestMissed, missed: true },
    ...fresh.map((partId) => ({ partId, missed: false })),
  ]);
});

test.each(['online', 'inFront'])('nothing is lost while the device isn’t %s', async (state) => {
  await register();
  device[state] = false;
  const partId = await assign();
  await poll();
  expect(events).toEqual([]);
  device[state] = true;
  await poll();
  expect(events).toEqual([{ partId, missed: false }]);
});

test('what was read on another device isn’t raised', async () => {
  await register();
  await assign();
  await shop.member.post('/notifications/read', { upTo: 1 });
  await poll();
  expect(events).toEqual([]);
});

test('unregistering ends the polling', async () => {
  await register();
  channel.unregister();
  expect(nextPoll).toBeNull();
});
