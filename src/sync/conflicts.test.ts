import { writeTeam } from '@/server/core/changes/teamTransaction';
import { editParts } from '@/server/features/parts/editParts';
import { mark, undo } from '../../server/testing/shop';
import { WriteRefused } from './composeWrite';
import { markTap } from './testing/device';
import { onWrites } from './testing/network';
import { follow, setScene, statuses } from './testing/scene';

let server, clock, shop, part, rows, openDevice, savedSteps;
beforeEach(async () => {
  ({ server, clock, shop, part, rows, openDevice, savedSteps } = await setScene());
});
afterEach(() => server.stop());

const MINUTE_MS = 60_000;

async function offlineDevice(person?, options?) {
  return Object.assign(await openDevice(person, options), { online: false });
}

describe('someone else got there first', () => {
  test('a refused first write gives one notice, which survives a restart, and the rest land', async () => {
    const device = await offlineDevice();
    for (const index of [0, 1, 2]) await device.mark(part, index);
    await shop.send(shop.teammate, mark(part.steps[0]));
    await device.drain();
    expect((await savedSteps()).map(({ doneBy }) => doneBy)).toEqual([
      shop.teammate.id,
      shop.member.id,
      shop.member.id,
    ]);

    await device.open();
    expect(device.state.notices).toMatchObject([
      {
        refusal: expect.stringMatching(
          /^Cut on 27-INT-001 was already done by Tia Teammate at \d+:\d\d [ap]m/,
        ),
      },
    ]);
    await clock.finish(device.team.discard(device.state.notices[0].key));
    expect((await device.open()).state.notices).toEqual([]);
  });

  test.each(['robot', 'part'])('a mark whose %s was deleted meanwhile becomes a notice', async (what) => {
    const device = await offlineDevice();
    await device.mark(part);
    await shop.admin.delete(what === 'robot' ? `/robots/${shop.robot.id}` : `/parts/${part.id}`);
    await device.drain();
    expect(device.state.notices).toMatchObject([
      { label: expect.stringContaining('Cut on 27-INT-001'), refusal: 'That step no longer exists.' },
    ]);
  });

  test.each([
    [
      'reassigned',
      (step) => [{ id: step.id, name: step.name, assigneeId: shop.teammate.id }],
      'is assigned to Tia Teammate',
    ],
    ['deleted', () => [{ name: 'Waterjet' }], 'was taken off the part'],
  ])('a step %s meanwhile gives a notice naming part and step', async (_, edit, reason) => {
    const device = await offlineDevice();
    await device.mark(part);
    await shop.admin.patch(`/parts/${part.id}`, { steps: edit(part.steps[0]) });
    await device.drain();
    expect(device.state.notices).toMatchObject([
      { refusal: expect.stringContaining(`Cut on 27-INT-001 ${reason}`) },
    ]);
    expect(device.step(part).status).toBe('todo');
    expect(await rows('completions').execute()).toEqual([]);
  });

  test('B’s mark stands over A’s offline mark and undo, which A needs no notice of', async () => {
    const device = await offlineDevice();
    await device.mark(part);
    await device.undo(part);
    await shop.send(shop.teammate, mark(part.steps[0]));
    await device.drain();
    expect(device.state.notices).toEqual([]);
    expect((await savedSteps())[0].doneBy).toBe(shop.teammate.id);
    expect(device.step(part).doneBy).toBe(shop.teammate.id);
  });

  test('a late mark leaves open a step that was done and sent back meanwhile', async () => {
    const device = await offlineDevice();
    await device.mark(part);
    const elsewhere = mark(part.steps[0]);
    await shop.send(shop.teammate, elsewhere);
    await shop.send(shop.mentor, undo(elsewhere));
    await device.drain();
    expect(device.state.notices).toMatchObject([
      { refusal: expect.stringContaining('sent back by Mel Mentor') },
    ]);
    expect([(await savedSteps())[0].status, device.step(part).status]).toEqual(['todo', 'todo']);

    await device.mark(part);
    await device.drain();
    expect((await savedSteps())[0].doneBy).toBe(shop.member.id);
  });

  test('a tap on a step that a teammate finished an instant before says so', async () => {
    const device = await openDevice();
    await shop.send(shop.teammate, mark(part.steps[0]));
    await clock.run(200);
    await expect(device.mark(part)).rejects.toEqual(
      new WriteRefused('Cut has just been marked done by Tia Teammate.'),
    );
  });

  test('one person’s marks from two devices join, and either device can undo', async () => {
    const [phone, tablet] = [await offlineDevice(), await offlineDevice()];
    await phone.mark(part);
    await tablet.mark(part);
    await tablet.undo(part);
    await phone.drain();
    await tablet.drain();
    expect([...phone.state.notices, ...tablet.state.notices]).toEqual([]);
    expect(phone.step(part)).toMatchObject({ status: 'todo', undoCount: 1 });
  });
});

describe('order and time', () => {
  test('a double tap finishes one step, on the part that was touched', async () => {
    const neighbour = await shop.addPart();
    const device = await openDevice();
    await clock.finish(Promise.all([device.team.enqueue(markTap(part)), device.team.enqueue(markTap(part))]));
    await device.drain();
    await device.mark(part);
    expect(device.batches.flatMap(({ body }) => body.writes)).toHaveLength(1);
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
    expect(statuses(await savedSteps(neighbour))).toEqual(['todo', 'todo', 'todo']);
  });

  test('an older poll reply, arriving after a mark and its undo have landed, flips nothing', async () => {
    const device = await openDevice();
    device.network = ({ method }) => (method === 'GET' ? { backMs: 10_000 } : { lose: 'reply' });
    device.sync.watch(shop.team.id);
    await clock.run(10_500);
    const shown = follow(device, () => device.step(part).status);

    // The waiting poll hears of the mark, and its reply is slow.
    await device.mark(part);
    await clock.run(100);
    const slowPoll = device.requests.findLast(({ method }) => method === 'GET');
    await device.undo(part);
    await device.drain();
    expect(slowPoll.endedAt).toBe(Infinity);
    expect((await savedSteps())[0]).toMatchObject({ status: 'todo', undoCount: 1 });

    await clock.run(11_000);
    expect(slowPoll.endedAt).toBeLessThan(clock.now);
    expect(shown).toEqual(['todo', 'done', 'todo']);
  });

  test('when a later transaction tries to commit first around a poll, both changes arrive', async () => {
    const other = await shop.addPart();
    const poll = (since) => shop.member.get(`/teams/${shop.team.id}/changes?since=${since}&wait=15`);
    const rename = (tx, { id }, name) => editParts(tx, shop.admin.id, new Map([[id, { name }]]));
    let { cursor } = await poll('');
    let second, reply;

    await writeTeam(server.context, shop.team.id, async (tx) => {
      await rename(tx, part, 'Began first');
      second = writeTeam(server.context, shop.team.id, (tx) => rename(tx, other, 'Began second'));
      reply = poll(cursor);
      // Long enough for the second to commit and the poll to pass it, were they able to.
      await new Promise((resolve) => setTimeout(resolve, 150));
    });
    await second;

    const names = [];
    for (const ask of [
      () => reply,
      () => shop.member.get(`/teams/${shop.team.id}/changes?since=${cursor}`),
    ]) {
      const changes = await ask();
      names.push(...(changes.parts ?? []).map(({ name }) => name));
      cursor = changes.cursor;
    }
    expect(names.sort()).toEqual(['Began first', 'Began second']);
  });

  describe.each([1, -1])('with a device clock %i day ahead', (days) => {
    const skewMs = days * 24 * 60 * MINUTE_MS;

    test('marks get their true times and order', async () => {
      const device = await offlineDevice(shop.member, { skewMs });
      const tappedAt = [];
      for (const index of [0, 1]) {
        tappedAt.push(clock.now);
        await device.mark(part, index);
        clock.sleep(30 * MINUTE_MS);
      }
      const expectTrueTimes = (steps) =>
        tappedAt.forEach((time, index) =>
          expect(Math.abs(Date.parse(steps[index].doneAt) - time)).toBeLessThan(100),
        );
      expectTrueTimes(device.state.view.parts.get(part.id).steps);
      await device.drain();
      expectTrueTimes(await savedSteps());
    });

    test('an undo passes at 9:59, however late it arrives, and fails at 10:01', async () => {
      const device = await offlineDevice(shop.member, { skewMs });
      await device.mark(part, 0);
      const kept = await device.mark(part, 1);
      clock.sleep(10 * MINUTE_MS - 1000);
      await device.undo(part, 0);
      clock.sleep(2000);
      await expect(device.undo(part, 1)).rejects.toThrow('over 10 minutes ago');

      clock.sleep(60 * MINUTE_MS);
      await device.drain();
      expect(
        statuses(await shop.send(shop.member, undo(kept, { elapsedMs: 10 * MINUTE_MS + 1000 }))),
      ).toEqual([403]);
      expect(statuses(await savedSteps())).toEqual(['todo', 'done', 'todo']);
    });
  });

  test('a clock set back between two taps doesn’t reorder them', async () => {
    const device = await offlineDevice();
    await device.mark(part);
    device.skewMs = -60 * MINUTE_MS;
    await device.undo(part);
    await device.launch().drain();
    expect((await savedSteps())[0]).toMatchObject({ status: 'todo', undoCount: 1 });
  });

  test('a poll reply that waits behind a hanging send doesn’t shift the device’s idea of server time', async () => {
    const device = await openDevice(shop.member, { network: onWrites({ lose: 'request', silently: true }) });
    await device.mark(part, 0);
    await shop.send(shop.teammate, mark(part.steps[1]));
    await clock.until(() => device.step(part, 1).status === 'done');
    expect(Math.abs(device.state.view.clockOffsetMs)).toBeLessThan(100);
  });

  test('Undo doesn’t come back after 10:00 for a mark that was slow to arrive', async () => {
    const device = await openDevice(shop.member, { network: onWrites({ outMs: 15_000 }) });
    await device.mark(part);
    await clock.run(10 * MINUTE_MS + 1000);
    await clock.finish(device.team.refresh());
    await expect(device.undo(part)).rejects.toThrow('over 10 minutes ago');
  });
});
