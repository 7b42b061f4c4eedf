import { PASSWORD } from '../../server/testing/people';
import { Device } from './testing/device';
import { onWrites } from './testing/network';
import { setScene, statuses } from './testing/scene';

let server, world, clock, shop, part, rows, openDevice, savedSteps;
beforeEach(async () => {
  ({ server, world, clock, shop, part, rows, openDevice, savedSteps } = await setScene());
});
afterEach(() => server.stop());

test('a session that expires mid-queue drops nothing, and the queue finishes after sign-in', async () => {
  const device = await openDevice();
  await device.mark(part, 0);
  await device.drain();
  device.online = false;
  await device.mark(part, 1);
  await device.mark(part, 2);
  await server.context.db
    .updateTable('sessions')
    .set({ expiresAt: new Date(0).toISOString() })
    .where('userId', '=', shop.member.id)
    .execute();

  device.online = true;
  await clock.until(() => device.signedOut);
  await clock.finish(device.sync.signOut());
  const sent = device.requests.length;
  await clock.run(60_000);
  expect(device.requests).toHaveLength(sent);

  const { token } = await shop.admin.post('/auth/login', { email: shop.member.email, password: PASSWORD });
  device.person = { ...shop.member, token };
  await device.launch().drain();
  expect(statuses(await savedSteps())).toEqual(['done', 'done', 'done']);
  expect(device.state.notices).toEqual([]);
});

test('on a shared tablet, B sees and sends nothing of A’s, and A’s writes wait for A', async () => {
  const tablet = await openDevice();
  tablet.online = false;
  await tablet.mark(part);
  await clock.finish(tablet.sync.signOut());
  expect(tablet.copyDisk.entries.size).toBe(0);
  tablet.requests.length = 0;

  await Object.assign(tablet, { person: shop.teammate, online: true }).open();
  await clock.run(60_000);
  expect(tablet.state).toMatchObject({ waiting: [], notices: [] });
  expect(tablet.step(part).status).toBe('todo');
  expect(tablet.batches).toEqual([]);
  await clock.finish(tablet.sync.signOut());

  await Object.assign(tablet, { person: shop.member }).launch().drain();
  expect((await savedSteps())[0].doneBy).toBe(shop.member.id);
});

test.each([0, 30, 45])('signing out %i ms after launch leaves no copy behind', async (ms) => {
  const device = new Device(world, shop.member, shop.team.id).launch();
  await clock.run(ms);
  await clock.finish(device.sync.signOut());
  await clock.run(60_000);
  expect([...device.copyDisk.entries.keys()]).toEqual([]);
});

test('a team asked for after signing out is not fetched', async () => {
  const device = new Device(world, shop.member, null).launch();
  await clock.finish(device.sync.signOut());
  device.sync.watch(shop.team.id);
  await clock.run(60_000);
  expect(device.requests).toEqual([]);
});

test('a removed member gets a notice naming part and step, and their copy is wiped', async () => {
  const device = await openDevice();
  device.online = false;
  await device.mark(part, 0);
  await device.mark(part, 1);
  await device.undo(part, 1);
  await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.member.id}`);

  device.online = true;
  await clock.run(60_000);
  expect(device.removedFrom).toContain(shop.team.id);
  expect(device.state).toMatchObject({
    view: null,
    waiting: [],
    notices: [{ label: 'Mark Cut on 27-INT-001 done' }],
  });
  expect(device.copyDisk.entries.size).toBe(0);
  expect(await rows('completions').execute()).toEqual([]);
});

test('a first copy that arrives after the removal is not kept', async () => {
  const device = await openDevice();
  device.online = false;
  await device.mark(part);
  device.copyDisk.entries.clear();
  Object.assign(device, {
    online: true,
    network: ({ method }) => (method === 'GET' ? { backMs: 5000 } : { outMs: 1000 }),
  });
  device.launch();
  await clock.run(500);
  await shop.admin.delete(`/teams/${shop.team.id}/members/${shop.member.id}`);
  await clock.run(60_000);
  expect(device.state.view).toBeNull();
  expect(device.copyDisk.entries.size).toBe(0);
});

test('a demoted mentor’s device keeps nothing of the inventory on disk', async () => {
  const device = await openDevice(shop.mentor);
  const onDisk = () => [...device.copyDisk.entries.values()].join();
  await shop.admin.post(`/teams/${shop.team.id}/inventory`, { name: 'Gearbox' });
  await clock.run(1000);
  expect(onDisk()).toMatch(/Bearing.*Gearbox/);

  await shop.admin.patch(`/teams/${shop.team.id}/members/${shop.mentor.id}`, { role: 'member' });
  await clock.run(1000);
  expect(device.state.view.viewer.role).toBe('member');
  expect(onDisk()).not.toMatch(/Bearing|Gearbox/);
});

test.each([false, true])('writes land in their own team after a switch (relaunch: %s)', async (relaunch) => {
  const otherTeam = await shop.member.post('/teams', { name: 'Second Team', number: 42 });
  const device = await openDevice(shop.member, { network: onWrites({ lose: 'request' }) });
  await device.mark(part);
  device.teamId = otherTeam.id;
  if (relaunch) device.launch();
  else device.sync.watch(otherTeam.id);
  await clock.run(5000);
  expect(device.state.waiting).toEqual([]);
  expect(device.states.get(shop.team.id).waiting).toHaveLength(1);

  device.network = () => ({});
  await clock.run(16_000);
  expect(new Set(device.batches.map(({ url }) => url))).toEqual(new Set([`/teams/${shop.team.id}/writes`]));
  expect((await savedSteps())[0].doneBy).toBe(shop.member.id);
});
