import { writeTeam } from '@/server/core/changes/teamTransaction';
import { fileForm } from '@/server/testing/people';
import { seedRobot } from '@/server/testing/seed';
import { auditCopies } from './testing/auditDevices';
import { Device } from './testing/device';
import { htmlPage, onWrites } from './testing/network';
import { follow, setScene, statuses } from './testing/scene';

let server, world, clock, shop, part, openDevice, savedSteps;
beforeEach(async () => {
  ({ server, world, clock, shop, part, openDevice, savedSteps } = await setScene());
});
afterEach(() => server.stop());

const slowReads = ({ method }) => (method === 'GET' ? { arrivingSeconds: 60 } : {});
const slowRobots = ({ params }) => (params?.robotId ? { arrivingSeconds: 60 } : {});
const pastRobot = (season) => seedRobot(server, shop, { parts: 3, season, active: false });
const change = (query) => writeTeam(server.context, shop.team.id, ({ db }) => query(db).execute());
const promote = ({ id }) =>
  change((db) => db.updateTable('memberships').set({ role: 'mentor' }).where('userId', '=', id));

async function expectWholeTeam(device) {
  const run = { world, team: shop.team, people: [device.person], devices: [device], problems: [] };
  await auditCopies(run, 'on screen');
  expect([...run.problems, ...device.state.view.pendingRobots]).toEqual([]);
}

test('a copy that is still arriving outlasts the deadline and the network’s events', async () => {
  const device = new Device(world, shop.member, shop.team.id, { network: slowReads }).launch();
  await clock.run(30_000);
  device.sync.nudge();
  await clock.run(31_000);
  expect(device.step(part).status).toBe('todo');
  expect(device.faults).toEqual([]);
});

test('a copy that stops arriving is asked for again', async () => {
  const network = jest
    .fn()
    .mockReturnValueOnce({ arrivingSeconds: 5, lose: 'reply', silently: true })
    .mockReturnValue({});
  const device = new Device(world, shop.member, shop.team.id, { network }).launch();
  await clock.run(20_000);
  expect(device.state.view).toBeNull();
  await clock.run(7000);
  await expectWholeTeam(device);
});

test('a new device marks before past seasons have come, and fetches the rest after a relaunch', async () => {
  const [older, newer] = [await pastRobot(2025), await pastRobot(2026)];
  const bom = 'Name,Part number,Qty,Vendor\nNEO motor,REV-21-1653,2,REV';
  await shop.admin.post(`/robots/${older.robot.id}/cad-links`, fileForm('bom.csv', bom));
  const device = await openDevice(shop.mentor, { network: slowRobots });
  const linkCounts = () => [device.state.view.cadLinks.size, device.state.view.catalogLinks.size];
  await device.mark(part);
  await clock.run(500);
  expect(device.state.waiting).toEqual([]);
  expect(device.state.view.pendingRobots).toEqual([newer.robot.id, older.robot.id]);
  expect(linkCounts()).toEqual([0, 0]);

  await clock.run(61_000);
  device.online = false;
  await device.open();
  expect(device.state.view.pendingRobots).toEqual([older.robot.id]);
  expect(device.state.view.parts.has(newer.parts[0].id)).toBe(true);

  device.online = true;
  await clock.until(() => device.state.view.pendingRobots.length === 0);
  expect(linkCounts()).toEqual([1, 1]);
  await expectWholeTeam(device);
});

test('a past robot that arrives late brings back nothing changed or removed meanwhile', async () => {
  const [renamed, removed] = (await pastRobot(2026)).parts;
  const device = await openDevice(shop.member, { network: slowRobots });
  await shop.admin.patch(`/parts/${renamed.id}`, { name: 'Gusset' });
  await change((db) => db.deleteFrom('parts').where('id', '=', removed.id));
  await device.mark(part);
  await clock.run(61_000);

  await expectWholeTeam(device);
  expect(device.requests.filter(({ params }) => params?.robotId)).toHaveLength(1);
});

test('a past robot asked for before the copy started over is asked for again', async () => {
  const [renamed] = (await pastRobot(2026)).parts;
  const device = await openDevice(shop.member, {
    network: ({ params }) => (params?.robotId ? { backMs: 5000 } : {}),
  });
  await shop.admin.patch(`/parts/${renamed.id}`, { name: 'Gusset' });
  await promote(shop.member);
  await clock.finish(device.team.refresh());
  await clock.run(11_000);
  await expectWholeTeam(device);
});

test('after a role change, marks reach the server and stay shown while the new copy trickles in', async () => {
  const device = Object.assign(await openDevice(), { network: slowReads });
  device.sync.nudge();
  await promote(shop.member);
  const shown = follow(device, () => device.step(part).status);
  for (const index of [0, 1]) {
    await device.mark(part, index);
    await clock.run(500);
  }
  expect(statuses(await savedSteps())).toEqual(['done', 'done', 'todo']);
  expect(device.state).toMatchObject({ offline: false, view: { viewer: { role: 'member' } } });

  await clock.run(60_000);
  expect(device.state).toMatchObject({ waiting: [], notices: [], view: { viewer: { role: 'mentor' } } });
  expect(shown).toEqual(['todo', 'done']);
});

test('a team that isn’t on screen fetches the copy that its writes wait for, and then goes quiet', async () => {
  const device = await openDevice();
  device.sync.watch(null);
  await promote(shop.member);
  await device.mark(part);
  await clock.run(1000);
  expect(device.state.waiting).toEqual([]);

  const { length } = device.requests;
  await clock.run(60_000);
  expect(device.requests).toHaveLength(length);
});

test('after a proxy’s error, every waiting mark still reaches the server ahead of a new copy', async () => {
  const device = Object.assign(await openDevice(), { online: false });
  for (const index of [0, 1, 2]) await device.mark(part, index);
  await promote(shop.member);

  const failing = onWrites({ answer: htmlPage(502) }, 1);
  const network = (request) => ({ ...slowReads(request), ...failing(request) });
  await Object.assign(device, { online: true, network }).open();
  await clock.run(5000);
  expect(statuses(await savedSteps())).toEqual(['done', 'done', 'done']);

  const { length } = device.batches;
  await clock.run(30_000);
  expect(device.batches).toHaveLength(length);
});

test('a save shows without waiting for a past robot to arrive', async () => {
  await pastRobot(2026);
  const device = await openDevice(shop.mentor, { network: slowRobots });
  await shop.mentor.patch(`/parts/${part.id}`, { name: 'Gusset' });
  await clock.finish(device.team.refresh());
  expect(device.state.view.parts.get(part.id).name).toBe('Gusset');
  expect(device.state.view.pendingRobots).toHaveLength(1);

  await clock.run(61_000);
  await expectWholeTeam(device);
});

test('a team that isn’t on screen fetches no copy when none of its writes wait', async () => {
  const other = await shop.member.post('/teams', { name: 'Second Team', number: 9998 });
  const device = await openDevice();
  await device.mark(part);
  await device.drain();
  await clock.finish(device.sync.signOut());

  const { length } = device.requests;
  await Object.assign(device, { teamId: other.id }).open();
  await clock.run(5000);
  const offScreen = device.requests.slice(length).filter(({ url }) => url.includes(shop.team.id));
  expect(offScreen.map(({ method }) => method)).toEqual(['POST']);
});
