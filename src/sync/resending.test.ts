import { pruneOutcomes } from '@/server/core/changes/pruneOutcomes';
import { copyTeam, putTeamBack } from './testing/backups';
import { onWrites } from './testing/network';
import { setScene, statuses } from './testing/scene';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;

let server, world, clock, shop, part, item, rows, openDevice, savedSteps, savedDeltas, backup;
beforeEach(async () => {
  ({ server, world, clock, shop, part, item, rows, openDevice, savedSteps, savedDeltas } = await setScene());
  backup = await copyTeam(world, shop.team);
});
afterEach(() => server.stop());

/** Restores the backup while these devices are away. */
async function restoreWithout(...devices) {
  for (const device of devices) {
    await device.drain();
    device.kill();
  }
  clock.sleep(HOUR_MS);
  await putTeamBack(world, shop.team, backup);
}

async function comeBack(...devices) {
  for (const device of devices) await (await device.open()).drain();
}

describe('after a restore', () => {
  test('accepted writes land again, once, under their own dates, with no tap to prompt it', async () => {
    const device = await openDevice(shop.mentor, { skewMs: 5 * HOUR_MS });
    await device.mark(part);
    await device.adjust(item, -2);
    await device.drain();
    const before = await savedSteps();
    clock.sleep(HOUR_MS);

    await putTeamBack(world, shop.team, backup);
    expect(await savedDeltas()).toEqual([]);
    await clock.run(20_000);
    expect(await savedSteps()).toEqual(before);
    expect(await savedDeltas()).toEqual([-2]);
  });

  test.each(['student', 'mentor'])(
    'a mark that was sent back stays undone when the %s returns first',
    async (first) => {
      const [student, mentor] = [await openDevice(), await openDevice(shop.mentor)];
      await student.mark(part, 0);
      await student.mark(part, 1);
      await student.drain();
      await mentor.undo(part, 0);
      await mentor.undo(part, 1);
      await mentor.drain();
      const again = await student.mark(part, 1);
      await restoreWithout(student, mentor);

      await comeBack(...(first === 'student' ? [student, mentor] : [mentor, student]));
      expect(await savedSteps()).toMatchObject([{ status: 'todo' }, { completionId: again.clientId }, {}]);
      expect([...student.state.notices, ...mentor.state.notices]).toEqual([]);
    },
  );

  test('a write that no longer fits becomes a notice that names the restore', async () => {
    const device = await openDevice();
    const later = await shop.addPart();
    await clock.run(500);
    await device.mark(later);
    await restoreWithout(device);
    await comeBack(device);
    expect(device.state.notices).toMatchObject([
      { label: expect.stringContaining('Cut'), refusal: expect.stringContaining('restored from a backup') },
    ]);
  });

  test('a write that was held for an earlier one, and then refused, is reported to its author', async () => {
    const spacers = await shop.addPart(['Cut'], { quantity: 4 });
    backup = await copyTeam(world, shop.team);
    const [student, mentor] = [await openDevice(), await openDevice(shop.mentor)];
    for (const [device, delta] of [
      [student, 2],
      [mentor, -2],
    ]) {
      await device.tap({ type: 'countPieces', stepId: spacers.steps[0].id, delta });
      await device.drain();
    }
    await restoreWithout(student, mentor);

    await comeBack(mentor);
    await shop.admin.patch(`/parts/${spacers.id}`, { quantity: 2 });
    await comeBack(student);
    expect((await shop.mentor.get('/notifications')).notifications).toMatchObject([
      { message: expect.stringContaining('couldn’t be put back: Take back 2 pieces of Cut') },
    ]);
  });

  test('more batches than one request asks after all come back, even across a sign-out', async () => {
    const device = await openDevice(shop.mentor);
    for (let batch = 0; batch < 45; batch += 1) {
      await device.adjust(item, 1);
      await device.drain();
    }
    await clock.finish(device.sync.signOut());
    await putTeamBack(world, shop.team, backup);
    await device.open();
    await clock.run(5000);
    expect(await savedDeltas()).toHaveLength(45);
  });

  test('writes to a team that isn’t on screen come back too', async () => {
    const other = await shop.member.post('/teams', { name: 'Second Team', number: 9998 });
    const device = await openDevice();
    await device.mark(part);
    await restoreWithout(device);

    await comeBack(Object.assign(device, { teamId: other.id }));
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
  });

  test('a device has kept its writes for 14 days, and no longer', async () => {
    const device = await openDevice();
    await device.mark(part, 0);
    await device.drain();
    clock.sleep(2 * DAY_MS);
    await device.mark(part, 1);
    await device.drain();
    clock.sleep(13 * DAY_MS);
    await comeBack(device);

    await restoreWithout(device);
    await comeBack(device);
    expect(statuses(await savedSteps())).toEqual(['todo', 'done', 'todo']);
  });
});

async function outlastTheOutcomes() {
  // Used every month, so that the session lives on.
  for (let month = 0; month < 7; month += 1) {
    clock.sleep(28 * DAY_MS);
    await world.call(shop.mentor, 'GET', `/parts/${part.id}`);
  }
  await pruneOutcomes(server.context, new AbortController().signal);
  expect(await rows('writeOutcomes').execute()).toEqual([]);
}

test('a device first opened after the off-season doesn’t take pruned outcomes for a restore', async () => {
  const device = await openDevice(shop.mentor);
  await device.adjust(item, -2);
  await device.drain();
  device.kill();
  await outlastTheOutcomes();

  await comeBack(device);
  expect(device.state.notices).toEqual([]);
  expect(await savedDeltas()).toEqual([-2]);
});

test('a write resent after its outcome was pruned is a notice, and doesn’t count twice', async () => {
  const device = await openDevice(shop.mentor, { network: onWrites({ lose: 'reply' }) });
  await device.adjust(item, -2);
  await clock.run(500);
  device.kill();
  await outlastTheOutcomes();

  await comeBack(device);
  await device.adjust(item, 1);
  await device.drain();
  expect(await savedDeltas()).toEqual([-2, 1]);
  expect(device.state.notices).toMatchObject([{ refusal: expect.stringContaining('six months') }]);
});

describe('a team that someone was taken off', () => {
  let device;
  beforeEach(async () => {
    const other = await shop.member.post('/teams', { name: 'Second Team', number: 9998 });
    device = await openDevice();
    await device.mark(part);
    await device.drain();
    device.kill();
    await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.member.id}`);
    await comeBack(Object.assign(device, { teamId: other.id }));
  });

  test('is asked once at a launch, and not after 14 days', async () => {
    device.sync.nudge();
    await clock.run(1000);
    expect(device.removedFrom).toEqual([shop.team.id]);

    clock.sleep(15 * DAY_MS);
    await comeBack(device);
    expect(device.queueDisk.entries.size).toBe(0);
    await comeBack(device);
    expect(device.removedFrom).toEqual([]);
  });

  test('gets their writes again if a restore puts them back on it', async () => {
    await restoreWithout(device);
    await comeBack(device);
    expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
  });
});
