import { Sender } from './sender';
import { Device, markTap, stockTap } from './testing/device';
import { onWrites } from './testing/network';
import { follow, setScene, statuses } from './testing/scene';

let server, world, clock, shop, part, item, rows, openDevice, savedSteps, savedDeltas;
beforeEach(async () => {
  ({ server, world, clock, shop, part, item, rows, openDevice, savedSteps, savedDeltas } = await setScene());
});
afterEach(() => server.stop());

const waitingIds = (device) => device.state.waiting.map(({ write }) => write.clientId);
const storedIds = (device) =>
  [...device.queueDisk.entries]
    .filter(([key]) => key.startsWith(device.person.id))
    .sort()
    .map(([, text]) => JSON.parse(text).write.clientId);

describe('the app is killed', () => {
  test.each(['request', 'reply'])(
    'while its %s hangs, the write lands once after a relaunch',
    async (lose) => {
      const device = await openDevice(shop.mentor, { network: onWrites({ lose, silently: true }, 1) });
      await device.adjust(item, -2);
      await clock.run(5000);
      expect(device.state.waiting).toHaveLength(1);

      await device.launch().drain();
      expect(await savedDeltas()).toEqual([-2]);
      expect(device.state.notices).toEqual([]);
    },
  );

  test('at any await between tap and answer, a tap that was shown is never lost', async () => {
    const outcomes = new Set();
    for (let awaits = 1, died = true; died; awaits += 1) {
      const target = await shop.addPart();
      const device = await openDevice();
      const shown = follow(device, () => device.step(target)?.status);
      device.killAtAwait(awaits);
      void device.team.enqueue(markTap(target));
      await clock.run(1000);
      died = !device.alive;
      const wasShown = shown.includes('done');

      device.online = false;
      await device.open();
      const afterRelaunch = device.step(target).status;
      if (wasShown) expect(afterRelaunch).toBe('done');
      await device.drain();
      const marks = await rows('completions').where('stepId', '=', target.steps[0].id).execute();
      expect(marks).toHaveLength(afterRelaunch === 'done' ? 1 : 0);
      expect(device.state.notices).toEqual([]);
      outcomes.add(`${wasShown ? 'shown' : 'not shown'}, ${afterRelaunch}`);
      device.kill();
    }
    expect([...outcomes]).toEqual(['not shown, todo', 'not shown, done', 'shown, done']);
  });

  test('a tap made before the saved queue has loaded goes behind it, in memory and on disk', async () => {
    const device = await openDevice();
    device.online = false;
    const old = await device.mark(part, 0);

    device.storageMs = () => 500;
    const fresh = await device.launch().mark(part, 1);
    expect(waitingIds(device)).toEqual([old.clientId, fresh.clientId]);
    expect(storedIds(device)).toEqual([old.clientId, fresh.clientId]);
  });
});

describe('storage fails', () => {
  const damage = (disk) => disk.entries.forEach((text, key) => disk.entries.set(key, text.slice(0, 40)));

  test.each([
    ['is damaged', damage],
    ['throws when read', (disk) => (disk.fails = (call) => call === 'get')],
  ])('a saved copy that %s is fetched again, and the queue is intact', async (_, spoil) => {
    const device = await openDevice();
    device.online = false;
    const write = await device.mark(part);
    spoil(device.copyDisk);
    device.launch();
    await clock.run(1000);
    expect(device.state.view).toBeNull();
    expect(waitingIds(device)).toEqual([write.clientId]);

    await device.drain();
    expect(device.step(part)).toEqual((await savedSteps())[0]);
    expect(device.step(part).completionId).toBe(write.clientId);
  });

  test.each(['keys', 'get'])('a queue that fails on %s is never saved over as empty', async (failing) => {
    const device = await openDevice();
    device.online = false;
    const write = await device.mark(part, 0);
    device.queueDisk.fails = (call) => call === failing;
    device.online = true;
    await device.open();
    await expect(device.mark(part, 1)).rejects.toThrow('Storage failed');
    expect(storedIds(device)).toEqual([write.clientId]);

    device.queueDisk.fails = () => false;
    await clock.run(16_000);
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
  });

  test('a copy that couldn’t be read at launch is read again while there is no signal', async () => {
    const device = await openDevice();
    device.online = false;
    device.copyDisk.fails = () => true;
    device.launch();
    await clock.run(1000);
    expect(device.state.view).toBeNull();

    device.copyDisk.fails = () => false;
    await clock.run(5000);
    expect(device.step(part).status).toBe('todo');
  });

  test('a damaged write becomes a notice, and those behind it land', async () => {
    const device = await openDevice();
    device.online = false;
    await device.mark(part, 0);
    damage(device.queueDisk);
    await device.mark(part, 1);
    await device.launch().drain();
    expect(device.state.notices).toMatchObject([{ refusal: expect.stringContaining('damaged') }]);
    expect(statuses(await savedSteps())).toEqual(['todo', 'done', 'todo']);
  });

  test('with storage full, a tap is an error and never shows as done', async () => {
    const device = await openDevice();
    const shown = follow(device, () => device.step(part).status);
    device.queueDisk.fails = (call) => call === 'set';
    await expect(device.mark(part)).rejects.toThrow('Storage failed');
    await clock.run(20_000);
    expect(shown).toEqual(['todo']);
    expect(device.batches).toEqual([]);

    device.queueDisk.fails = () => false;
    await device.mark(part);
    await device.drain();
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
  });

  test('while the copy can’t be saved, accepted writes stay queued and refusals are still told', async () => {
    const device = await openDevice();
    const teammate = await openDevice(shop.teammate);
    device.online = false;
    await device.mark(part, 0);
    const accepted = await device.mark(part, 1);
    await teammate.mark(part, 0);
    await teammate.drain();

    device.copyDisk.fails = (call) => call === 'set';
    device.online = true;
    await clock.run(20_000);
    expect(device.state.notices).toHaveLength(1);
    expect(waitingIds(device)).toEqual([accepted.clientId]);
    expect(device.state.stuck.message).toContain('storage is full');

    device.online = false;
    await device.open();
    expect(device.step(part, 1).status).toBe('done');
  });

  test('a write stored in format 1 is still read and sent', async () => {
    const device = new Device(world, shop.member, shop.team.id);
    const clientId = '7c9e6679-7425-40de-944b-e07fc1f90ae7';
    const write = `{"clientId":"${clientId}","tappedAt":"2027-01-06T16:12:00.000Z","type":"completeStep","stepId":"${part.steps[0].id}","undoCount":0,"queuedUndoIds":[]}`;
    device.queueDisk.entries.set(
      `${shop.member.id}/${shop.team.id}/001799251920001_${clientId}`,
      `{"format":1,"write":${write},"label":"Mark Cut on 27-INT-001 done"}`,
    );
    await device.launch().drain();
    expect((await savedSteps())[0].completionId).toBe(clientId);
  });
});

describe('two tabs share the storage', () => {
  test('each effect lands once, and neither tab erases the other’s writes', async () => {
    const first = await openDevice(shop.mentor);
    const second = await first.newTab().open();
    const tabs = [first, second];
    for (const tab of tabs) tab.online = false;
    await clock.finish(
      Promise.all([first.team.enqueue(stockTap(item, -1)), second.team.enqueue(markTap(part))]),
    );
    await second.adjust(item, -2);
    await first.adjust(item, -3);
    expect(storedIds(first)).toHaveLength(4);
    expect(waitingIds(first)).toEqual(storedIds(first));

    const counts = tabs.map((tab) => follow(tab, () => tab.state.view.inventoryItems.get(item.id).onHand));
    for (const tab of tabs) Object.assign(tab, { online: true }).sync.nudge();
    await clock.run(1000);
    expect(tabs.map((tab) => tab.batches.at(-1).body.writes.length)).toEqual([4, 4]);
    expect(await savedDeltas()).toEqual([-3, -2, -1]);
    expect(counts).toEqual([[4], [7, 4]]);
    expect(tabs.map(waitingIds)).toEqual([[], []]);
    expect(storedIds(first)).toEqual([]);
  });

  describe('with no signal', () => {
    let first, second;
    beforeEach(async () => {
      first = await openDevice();
      second = await first.newTab().open();
      first.online = second.online = false;
    });

    test('a tap goes after the other tab’s writes even with the clock set back', async () => {
      const earlier = await first.mark(part, 0);
      first.kill();
      second.skewMs = -60_000;

      const later = await second.mark(part, 1);
      expect(storedIds(second)).toEqual([earlier.clientId, later.clientId]);
    });

    test('a step that the other tab has marked isn’t marked again', async () => {
      const write = await first.mark(part);
      expect(await second.mark(part)).toBeUndefined();
      expect(storedIds(second)).toEqual([write.clientId]);
    });
  });

  test('with no signal, a tab left in the background takes up what the other has saved', async () => {
    const first = await openDevice();
    const second = await first.newTab().open();
    second.sync.watch(null);
    await clock.run(5000);
    await first.mark(part);
    await first.drain();

    second.online = false;
    second.sync.watch(shop.team.id);
    await clock.run(1000);
    expect(second.step(part).status).toBe('done');
  });

  test('a tab never trades its copy for an older one when the disk reads only in part', async () => {
    const first = await openDevice();
    await first.mark(part, 0);
    await first.drain();
    const second = await first.newTab().open();
    second.sync.watch(null);
    await clock.run(5000);
    await first.mark(part, 1);
    await first.drain();

    // The patch is read once to see that it is newer, and fails when it is loaded.
    let reads = 0;
    second.copyDisk.fails = (call) => call === 'get' && (reads += 1) === 2;
    const shown = follow(second, () => second.step(part, 0).status);
    second.online = false;
    second.sync.watch(shop.team.id);
    await clock.run(5000);
    expect(shown).toEqual(['done']);
    expect(second.step(part, 1).status).toBe('done');
  });

  test('a tab that is behind shows the other’s undo after the mark that it reverses', async () => {
    const first = await openDevice();
    const second = await first.newTab().open();
    second.online = false;
    await second.mark(part, 0);
    await second.mark(part, 1);
    first.sync.nudge();
    await clock.run(1000);

    first.online = false;
    await first.undo(part, 1);
    second.sync.nudge();
    await clock.run(100);
    expect(second.step(part, 1).status).toBe('todo');
  });

  test('a notice dismissed in one tab isn’t brought back by the other’s late reply', async () => {
    const first = await openDevice();
    const second = await first.newTab().open();
    first.network = onWrites({ outMs: 1000, backMs: 5000 });
    await first.mark(part);
    await shop.admin.patch(`/parts/${part.id}`, { steps: [] });
    second.sync.nudge();
    await clock.until(() => second.state.notices.length === 1);
    await clock.finish(second.team.discard(second.state.notices[0].key));

    await first.drain();
    expect(first.state.notices).toEqual([]);
    expect(storedIds(first)).toEqual([]);
  });
});

test('a bug in sending is logged as one, and the write is still retried', async () => {
  const device = await openDevice();
  const bug = new TypeError('Not the network, nor the storage.');
  jest.spyOn(Sender.prototype, 'sendBatch').mockRejectedValueOnce(bug);
  await device.mark(part);
  await device.drain();
  expect(device.faults).toEqual([{ where: 'Sending', error: bug }]);
  expect(device.state.offline).toBe(false);
});
