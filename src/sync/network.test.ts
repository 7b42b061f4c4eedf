import { once } from 'node:events';
import { createServer } from 'node:http';
import { teamCalls } from '@/domain/api/teams';
import { setDatabaseFull } from '../../server/testing/fullDatabase';
import { adjust } from '../../server/testing/shop';
import { createApi } from '../lib/api/client';
import { markTap } from './testing/device';
import { htmlPage, onWrites } from './testing/network';
import { follow, setScene, statuses } from './testing/scene';

let server, clock, shop, part, item, openDevice, savedSteps, savedDeltas;
beforeEach(async () => {
  ({ server, clock, shop, part, item, openDevice, savedSteps, savedDeltas } = await setScene());
});
afterEach(() => server.stop());

const emptied = (device) => clock.until(() => device.state.waiting.length === 0);

describe('requests repeat', () => {
  test('one take delivered four times, three at once, is one adjustment with one answer', async () => {
    const take = adjust(item, -2);
    const deliver = () => shop.send(shop.mentor, take);
    const answers = [...(await Promise.all([deliver(), deliver(), deliver()])), await deliver()];
    expect(answers).toEqual(Array(4).fill([{ clientId: take.clientId, status: 200 }]));
    expect(await savedDeltas()).toEqual([-2]);
  });

  test('a refusal is repeated too, even once the write could succeed', async () => {
    const take = adjust(item, -12);
    const first = await shop.send(shop.mentor, take);
    await shop.send(shop.mentor, adjust(item, 5));
    expect(statuses(first)).toEqual([422]);
    expect(await shop.send(shop.mentor, take)).toEqual(first);
  });

  test('a resend after a lost reply is a success, with no notice', async () => {
    const device = await openDevice(shop.member, { network: onWrites({ lose: 'reply' }, 1) });
    const write = await device.mark(part);
    await emptied(device);
    expect(device.batches.map(({ body }) => body.writes)).toEqual([[write], [write]]);
    expect(device.state.notices).toEqual([]);
    expect((await savedSteps())[0].completionId).toBe(write.clientId);
  });

  test('a take whose reply is lost shows once when a poll brings it', async () => {
    const device = await openDevice(shop.mentor, { network: onWrites({ lose: 'reply' }) });
    const shownItem = () => device.state.view?.inventoryItems.get(item.id);
    const counts = follow(device, () => shownItem()?.onHand);
    await device.adjust(item, -2);
    await clock.until(() => !shownItem().queued);
    expect(device.state.waiting).toHaveLength(1);

    device.online = false;
    await device.open();
    await device.drain();
    expect(counts).toEqual([10, 8]);
  });
});

describe('the network fails', () => {
  test('50 temporary failures in a row drop nothing', async () => {
    const failures = [
      { lose: 'request' },
      { answer: htmlPage(502) },
      { answer: htmlPage(429) },
      { lose: 'request', silently: true },
    ];
    const device = await openDevice();
    device.network = ({ method }) =>
      method === 'POST' && device.batches.length < 50 ? failures[device.batches.length % 4] : {};
    for (const index of [0, 1, 2]) await device.mark(part, index);
    await clock.until(() => device.batches.length === 50);
    expect(device.state.waiting).toHaveLength(3);

    await emptied(device);
    expect(statuses(await savedSteps())).toEqual(['done', 'done', 'done']);
    expect(device.state.notices).toEqual([]);
  });

  test('after one 503, with no tap or network event, the queue drains by itself', async () => {
    const device = await openDevice(shop.member, { network: onWrites({ answer: htmlPage(503) }, 1) });
    device.sync.watch(null);
    await clock.run(10);
    await device.mark(part);
    await clock.run(100);
    expect(device.state).toMatchObject({ waiting: [{}], stuck: null });

    await clock.run(1500);
    expect(device.batches).toHaveLength(2);
    expect(device.state.waiting).toEqual([]);
    expect((await savedSteps())[0].status).toBe('done');
  });

  test('a reconnect, the foreground and a tap at once keep one request in flight, in tap order', async () => {
    const device = await openDevice();
    device.online = false;
    const writes = [await device.mark(part, 2), await device.mark(part, 0)];
    await clock.run(3000);
    device.requests.length = 0;

    Object.assign(device, { online: true, network: onWrites({ outMs: 400 }) });
    device.sync.nudge();
    device.sync.watch(shop.team.id);
    await clock.run(10);
    writes.push(await device.mark(part, 1));
    device.sync.nudge();
    await emptied(device);
    const [first, second] = device.batches;
    expect(second.startedAt).toBeGreaterThanOrEqual(first.endedAt);
    expect(device.batches.flatMap(({ body }) => body.writes)).toEqual(writes);
  });

  test('with no network event at all, the queue drains within 15 s of the signal’s return', async () => {
    const device = await openDevice();
    device.online = false;
    await device.mark(part);
    await clock.run(5 * 60_000);
    expect(device.state.offline).toBe(true);

    device.online = true;
    await clock.run(15_200);
    expect(device.state).toMatchObject({ waiting: [], offline: false });
    expect((await savedSteps())[0].status).toBe('done');
  });

  test('a reconnect clears "offline" at once, even while a poll hangs', async () => {
    const device = await openDevice();
    device.network = () => ({ lose: 'request', silently: true });
    await clock.until(() => device.state.offline);
    await clock.run(2000);

    device.network = () => ({});
    device.sync.nudge();
    await clock.run(200);
    expect(device.state.offline).toBe(false);
  });

  test.each([200, 302, 401, 403, 404])(
    'a Wi-Fi login page sent as %i keeps the writes, the session and the copy',
    async (status) => {
      const device = await openDevice();
      device.network = () => ({ answer: htmlPage(status) });
      await device.mark(part);
      await clock.run(60_000);
      expect(device).toMatchObject({ signedOut: false, removedFrom: [] });
      expect(device.state).toMatchObject({ offline: true, notices: [], stuck: null });
      expect(device.step(part)).toMatchObject({ status: 'done', queued: true });

      await device.drain();
      expect((await savedSteps())[0].status).toBe('done');
    },
  );

  test('with no answer we abort at 20 s, and the clock icon stays', async () => {
    const device = await openDevice(shop.member, { network: onWrites({ lose: 'request', silently: true }) });
    await device.mark(part);
    await clock.run(20_100);
    const [{ startedAt, endedAt }] = device.batches;
    expect(endedAt - startedAt).toBe(20_000);
    expect(device.step(part)).toMatchObject({ status: 'done', queued: true });
    expect(device.state.notices).toEqual([]);
  });

  test.each(['http', 'fetch'])(
    'a reply that stalls mid-body is aborted at 20 s (%s adapter)',
    async (adapter) => {
      const stalling = createServer().listen(0, '127.0.0.1');
      await once(stalling, 'listening');
      const api = createApi(
        `http://127.0.0.1:${stalling.address().port}`,
        'token',
        { adapter, proxy: false },
        (task, ms) => clock.schedule(task, ms),
      );
      const failure = api(teamCalls.list, {}).catch((error) => error);
      const [, response] = await once(stalling, 'request');
      const hungUp = once(response, 'close');
      await new Promise((sent) =>
        response.writeHead(200, { 'content-type': 'application/json' }).write('{"results":[', sent),
      );

      await clock.run(19_999);
      expect(response.destroyed).toBe(false);
      await clock.run(1);
      expect(await failure).toMatchObject({ kind: 'timeout' });
      await hungUp;
      stalling.close().closeAllConnections();
    },
  );

  test('a write that keeps drawing a 500 lets earlier ones land, shows, and can be discarded', async () => {
    const serverError = {
      status: 500,
      data: '{"code":"server_error","message":"The server ran into a problem."}',
      headers: { 'content-type': 'application/json' },
    };
    const device = await openDevice();
    device.online = false;
    for (const index of [0, 1, 2]) await device.mark(part, index);
    device.online = true;
    device.network = ({ body }) =>
      body?.writes.some(({ stepId }) => stepId === part.steps[1].id) ? { answer: serverError } : {};
    await clock.run(120_000);
    const { waiting, stuck } = device.state;
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
    expect(waiting[0].label).toBe('Mark Deburr on 27-INT-001 done');
    expect(stuck).toEqual({ key: waiting[0].key, message: 'The server ran into a problem.' });

    await clock.finish(device.team.discard(stuck.key));
    await emptied(device);
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'done']);
    expect(device.step(part, 1).status).toBe('todo');
    expect(device.state.stuck).toBeNull();
  });

  test('the server’s full disk is blamed on no write, and they all land once there is room', async () => {
    const device = await openDevice();
    device.online = false;
    for (let count = 0; count < 20; count++)
      await clock.finish(
        device.team.enqueue({ type: 'addNote', partId: part.id, text: 'é'.repeat(500), problem: false }),
      );
    await device.mark(part);
    server.app.log.level = 'silent';
    await setDatabaseFull(server, true);
    device.online = true;
    await clock.run(120_000).finally(() => setDatabaseFull(server, false));
    expect(device.state).toMatchObject({ stuck: null, notices: [], serverFull: true });
    expect(device.step(part)).toMatchObject({ status: 'done', queued: true });

    await emptied(device);
    expect(device.state.serverFull).toBe(false);
    expect((await savedSteps())[0].status).toBe('done');
    expect((await shop.member.get(`/parts/${part.id}`)).notes).toHaveLength(20);
  });

  test('a long queue goes in as few requests as the limit allows', async () => {
    const device = await openDevice(shop.mentor);
    device.online = false;
    for (let count = 0; count < 200; count += 1) await device.adjust(item, 1);
    await device.tap(markTap(part));
    await clock.run(100);
    device.requests.length = 0;
    await device.drain();
    expect(device.batches.map(({ body }) => body.writes.length)).toEqual([200, 1]);
    expect(device.state.view.inventoryItems.get(item.id).onHand).toBe(210);
  });
});

test('a reconnect doesn’t wait for a send that hangs on the connection before it', async () => {
  const device = await openDevice(shop.member, { network: onWrites({ lose: 'request', silently: true }, 1) });
  await device.mark(part);
  await clock.run(4000);
  device.sync.nudge();
  await clock.run(500);
  expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
});

test('writes follow their person when the server moves to another address', async () => {
  const device = await openDevice();
  device.online = false;
  await device.mark(part);
  device.serverUrl = 'http://pit-laptop.test';
  await device.launch().drain();
  expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
});
