import { NO_SUCH_CALL, RELEASE_HEADER } from '@/domain/api/errors';
import { mark } from '@/server/testing/shop';
import { setScene, statuses } from './testing/scene';

let server, world, clock, shop, part, item, openDevice, savedSteps, savedDeltas;
beforeEach(async () => {
  ({ server, world, clock, shop, part, item, openDevice, savedSteps, savedDeltas } = await setScene());
});
afterEach(() => server.stop());

/** Passes each of the server's replies through `rewrite`, as from this release. Returns a way to stop. */
function answerAs(release, rewrite) {
  const answer = world.answer.bind(world);
  const spy = jest.spyOn(world, 'answer').mockImplementation(async (request) => {
    const { status, data, headers } = await answer(request);
    const reply = { status, body: JSON.parse(data) };
    rewrite(reply, request);
    return {
      status: reply.status,
      data: JSON.stringify(reply.body),
      headers: { ...headers, [RELEASE_HEADER]: release },
    };
  });
  return () => spy.mockRestore();
}

test('a newer server’s unknown fields, collections and values stop nothing', async () => {
  const machine = await shop.admin.post(`/teams/${shop.team.id}/machines`, { name: 'Laser', type: 'other' });
  answerAs('99.0.0', ({ body }) => {
    const changes = body.changes ?? body;
    Object.assign(changes, { fixtures: [{ id: 'jig' }], removed: { fixtures: ['old jig'] } });
    for (const record of changes.machines ?? []) Object.assign(record, { type: 'laser', watts: 60 });
    for (const record of changes.parts ?? []) Object.assign(record, { classification: 'donated' });
  });
  const device = await openDevice();
  await device.mark(part);
  await device.drain();

  expect(device.state).toMatchObject({ offline: false, outdated: null, notices: [] });
  expect(device.state.view.machines.get(machine.id)).toEqual(machine);
  expect(device.step(part)).toMatchObject({ status: 'done', doneBy: shop.member.id });
});

test('a refusal that this app can’t word shows in the server’s words', async () => {
  const device = await openDevice();
  const cause = { code: 'machineLockedOut', params: { machine: 'Lathe' } };
  answerAs('99.0.0', ({ body }) =>
    body.results?.forEach((result) =>
      Object.assign(result, { status: 423, message: 'The lathe is locked out.', cause }),
    ),
  );
  await device.mark(part);
  await device.drain();
  expect(device.state.notices).toMatchObject([{ refusal: 'The lathe is locked out.' }]);
});

test('a notice names a person as they are called when it is read', async () => {
  const device = Object.assign(await openDevice(), { online: false });
  await device.mark(part);
  await shop.send(shop.teammate, mark(part.steps[0]));
  await device.drain();
  await shop.teammate.patch('/account', { displayName: 'Tiana' });
  await clock.run(200);
  expect(device.state.notices[0].refusal).toContain('already done by Tiana at');
});

test('a write that the server is too old to know waits for its update, and holds up no other step or item', async () => {
  const { writeHandlers } = server.context.features;
  const handler = writeHandlers.get('adjustStock');
  writeHandlers.delete('adjustStock');
  const device = Object.assign(await openDevice(shop.mentor), { online: false });
  await device.adjust(item, -2);
  await device.mark(part);
  device.online = true;
  await clock.run(60_000);

  expect(device.state).toMatchObject({
    outdated: 'serverOutdated',
    offline: false,
    waiting: [{ label: 'Take 2 of Bearing' }],
    notices: [],
    stuck: null,
  });
  expect(device.state.view.inventoryItems.get(item.id)).toMatchObject({ onHand: 8, queued: true });
  expect(statuses(await savedSteps())).toEqual(['done', 'todo', 'todo']);
  expect(device.batches.length).toBeLessThan(8);

  writeHandlers.set('adjustStock', handler);
  device.sync.nudge();
  await device.drain();
  expect(await savedDeltas()).toEqual([-2]);
  expect(device.state).toMatchObject({ outdated: null, notices: [] });
});

test('a write kept back for an old server is not overtaken on its own step', async () => {
  const { writeHandlers } = server.context.features;
  const handler = writeHandlers.get('undoStep');
  writeHandlers.delete('undoStep');
  const device = await openDevice();
  await device.mark(part);
  await device.drain();
  await device.undo(part);
  const again = await device.mark(part);
  await clock.run(60_000);
  expect(device.state.waiting).toHaveLength(2);

  writeHandlers.set('undoStep', handler);
  device.sync.nudge();
  await device.drain();
  expect((await savedSteps())[0]).toMatchObject({ completionId: again.clientId, undoCount: 1 });
});

const unreadable = (reply) => (reply.body = { team: 'in another shape' });
const refusing = (status, message) => (reply) =>
  Object.assign(reply, { status, body: { code: 'not_found', message } });

test.each([
  ['a newer server’s unreadable replies', '99.0.0', unreadable, 'appOutdated'],
  ['a newer server that asks for an upgrade', '99.0.0', refusing(426, 'Upgrade.'), 'appOutdated'],
  ['a newer server that has dropped the call', '99.0.0', refusing(404, NO_SUCH_CALL), 'appOutdated'],
  ['an older server’s unreadable replies', '0.0.1', unreadable, 'serverOutdated'],
  ['the first release’s server lacking the call', undefined, refusing(404, NO_SUCH_CALL), 'serverOutdated'],
])('with %s, the app says which to update and goes on offline', async (_, release, rewrite, outdated) => {
  const device = await openDevice();
  const update = answerAs(release, rewrite);
  await device.mark(part, 0);
  await clock.run(60_000);
  await device.launch().mark(part, 1);
  await clock.run(60_000);

  expect(device.state).toMatchObject({
    outdated,
    offline: false,
    waiting: [{}, {}],
    notices: [],
    stuck: null,
  });
  expect(device.step(part, 1)).toMatchObject({ status: 'done', queued: true });

  update();
  await device.drain();
  await clock.run(20_000);
  expect(device.state.outdated).toBeNull();
  expect(statuses(await savedSteps())).toEqual(['done', 'done', 'todo']);
});

test('a write saved by a newer app is left for it, and not called damaged', async () => {
  const device = await openDevice();
  const entry = JSON.stringify({ format: 1, write: { type: 'weighPart' }, label: 'Weigh 27-INT-001' });
  device.queueDisk.entries.set(`${shop.member.id}/${shop.team.id}/1_newer`, entry);
  await device.open();
  expect(device.state).toMatchObject({ notices: [], waiting: [] });
  expect([...device.queueDisk.entries.values()]).toEqual([entry]);
});
