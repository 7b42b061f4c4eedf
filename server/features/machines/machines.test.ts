import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const addMill = () => shop.mentor.post(`/teams/${shop.team.id}/machines`, { name: ' Mill ', type: 'mill' });

/** What reaches a member's device because of `work`. */
async function changesFrom(work) {
  const path = `/teams/${shop.team.id}/changes`;
  const { cursor } = await shop.member.get(path);
  await work();
  return shop.member.get(`${path}?since=${encodeURIComponent(cursor)}`);
}

test('a machine is renamed or retyped, one field at a time', async () => {
  const { id } = await addMill();
  expect(await shop.mentor.patch(`/machines/${id}`, { type: 'router' })).toEqual({
    id,
    teamId: shop.team.id,
    name: 'Mill',
    type: 'router',
  });
  const { machines } = await changesFrom(() => shop.mentor.patch(`/machines/${id}`, { name: 'Omio' }));
  expect(machines).toEqual([{ id, teamId: shop.team.id, name: 'Omio', type: 'router' }]);
});

test.each([
  [{ name: ' ' }, 'name'],
  [{ name: 'x'.repeat(201) }, 'name'],
  [{ type: 'laser' }, 'type'],
])('bad input %# is refused beside its field', async (fields, field) => {
  const { id } = await addMill();
  expect(await shop.mentor.call('PATCH', `/machines/${id}`, fields)).toMatchObject({
    status: 422,
    body: { field },
  });
});

test('deleting a machine keeps its steps and their history', async () => {
  const { id } = await addMill();
  const part = await shop.addPart([
    { name: 'Face', machineId: id },
    { name: 'Bore', machineId: id },
  ]);
  await shop.send(shop.member, mark(part.steps[0]));

  const changes = await changesFrom(() => shop.mentor.delete(`/machines/${id}`));
  expect(changes.removed.machines).toEqual([id]);
  expect(changes.parts[0].steps).toMatchObject([
    { id: part.steps[0].id, machineId: null, status: 'done' },
    { id: part.steps[1].id, machineId: null, status: 'todo' },
  ]);
  const history = await server.context.db
    .selectFrom('completions')
    .innerJoin('machines', 'machines.id', 'completions.machineId')
    .select('machines.name')
    .where('stepId', '=', part.steps[0].id)
    .execute();
  expect(history).toEqual([{ name: 'Mill' }]);
});

test('a deleted machine can’t be edited or used, nor come back with a reclassified part’s steps', async () => {
  const { id } = await addMill();
  const path = `/parts/${(await shop.addPart([{ name: 'Face', machineId: id }])).id}`;
  await shop.mentor.patch(path, { classification: 'cots' });
  await shop.mentor.delete(`/machines/${id}`);

  expect((await shop.mentor.patch(path, { classification: 'custom' })).steps).toMatchObject([
    { machineId: null },
  ]);
  expect((await shop.mentor.call('PATCH', path, { steps: [{ name: 'Bore', machineId: id }] })).status).toBe(
    422,
  );
  expect((await shop.mentor.call('PATCH', `/machines/${id}`, { name: 'Back' })).status).toBe(404);
  expect((await shop.mentor.call('DELETE', `/machines/${id}`)).status).toBe(404);
});

test('members can’t change machines, and outsiders can’t find them', async () => {
  const { id } = await addMill();
  const { admin: outsider } = await openShop(server);
  for (const [person, status] of [
    [shop.member, 403],
    [outsider, 404],
  ]) {
    expect(
      (await person.call('POST', `/teams/${shop.team.id}/machines`, { name: 'Saw', type: 'other' })).status,
    ).toBe(status);
    expect((await person.call('PATCH', `/machines/${id}`, { name: 'Mine' })).status).toBe(status);
    expect((await person.call('DELETE', `/machines/${id}`)).status).toBe(status);
  }
});
