import { everythingStored } from '@/server/testing/everythingStored';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';

let server, shop;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => (shop = await openShop(server)));
afterAll(() => server.stop());

const edit = (part, body) => shop.mentor.call('PATCH', `/parts/${part.id}`, body);
const reload = (part) => shop.member.get(`/parts/${part.id}`);
const subsystemNames = async () =>
  (await shop.member.get(`/teams/${shop.team.id}/changes`)).subsystems.map(({ name }) => name).sort();

async function importGusset() {
  const robotPath = `/robots/${shop.robot.id}`;
  await shop.mentor.post(
    `${robotPath}/cad-links`,
    fileForm('Frame.csv', 'Name,Part Number,Quantity\nGusset,G-1,2\n'),
  );
  const { parts, cadLinks } = await shop.mentor.get(`/teams/${shop.team.id}/changes`);
  const gusset = parts.find(({ name }) => name === 'Gusset');
  return { gusset, unlink: () => shop.mentor.delete(`/cad-links/${cadLinks[0].id}`) };
}

describe('an edit that says what its author saw', () => {
  test('is shown the other mentor’s value, changes nothing, and can then overwrite it', async () => {
    const part = await shop.addPart([], { material: '6061' });
    const expected = { material: '6061', quantity: 1 };
    const { body: first } = await edit(part, { material: 'Delrin', expected });
    const { status, body } = await edit(part, { material: 'Steel', quantity: 2, expected });
    expect([status, body.field, body.message]).toEqual([
      409,
      'material',
      expect.stringMatching(/Delrin.*Steel/),
    ]);
    expect(body.details.conflicts).toMatchObject([{ field: 'material', theirs: 'Delrin', yours: 'Steel' }]);
    expect(await reload(part)).toEqual(first);

    await edit(part, { material: 'Steel', expected: body.details.conflicts[0].expected });
    expect((await reload(part)).material).toBe('Steel');
  });

  test('of two sent at once, one lands', async () => {
    const part = await shop.addPart();
    const replies = await Promise.all(
      ['Delrin', 'Steel'].map((material) => edit(part, { material, expected: { material: null } })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  test('lists every field in conflict, and names people', async () => {
    const part = await shop.addPart([], { fabricatorId: shop.member.id, blocked: true });
    const { body } = await edit(part, {
      fabricatorId: shop.teammate.id,
      expected: { fabricatorId: null, blocked: false },
    });
    expect(body.details.conflicts.map(({ field }) => field).sort()).toEqual(['blocked', 'fabricatorId']);
    const named = await edit(part, { fabricatorId: shop.teammate.id, expected: { fabricatorId: null } });
    expect(named.body.message).toMatch(/Fabricator.*Sam Student.*Tia Teammate/);
  });

  test('has no conflict with the same choice, and takes a blank for no value', async () => {
    const part = await shop.addPart();
    const body = { material: 'Delrin', blocked: true, expected: { material: '', blocked: false } };
    expect([(await edit(part, body)).status, (await edit(part, body)).status]).toEqual([200, 200]);
  });

  test('can’t name a field that doesn’t exist', async () => {
    expect((await edit(await shop.addPart(), { expected: { materail: '6061' } })).status).toBe(422);
  });
});

describe('a part added by hand', () => {
  test('moves to a subsystem by name, and one left empty goes', async () => {
    const [first, second] = [await shop.addPart(), await shop.addPart()];
    const { body: moved } = await edit(first, { subsystem: 'Climber' });
    expect(moved.steps).toEqual(first.steps);
    expect(await subsystemNames()).toEqual(['Climber', 'Intake']);
    expect((await edit(second, { subsystem: 'climber' })).body.subsystemIds).toEqual([moved.subsystemId]);
    expect(await subsystemNames()).toEqual(['Climber']);

    const { status, body } = await edit(first, { subsystem: 'Arm', expected: { subsystem: 'Intake' } });
    expect([status, body.message]).toEqual([409, expect.stringMatching(/Climber.*Arm/)]);
  });

  test('is deleted with its steps, marks, files and notifications, which frees its number', async () => {
    const part = await shop.addPart(['Cut', 'Tap'], { fabricatorId: shop.member.id });
    await shop.send(shop.member, mark(part.steps[0]));
    const file = fileForm('plate.step', 'ISO-10303-21;');
    const { cadFileKey } = await shop.mentor.post(`/parts/${part.id}/media/cadFile`, file);

    await shop.mentor.delete(`/parts/${part.id}`);
    const stored = await everythingStored(server, { except: ['commits'] });
    for (const id of [part.id, part.steps[0].id, part.subsystemId, cadFileKey])
      expect(stored).not.toContain(id);
    expect(await shop.send(shop.member, mark(part.steps[1]))).toMatchObject([{ status: 404 }]);
    expect((await edit(await shop.addPart(), { partNumber: part.partNumber })).status).toBe(200);
  });
});

describe('a part from CAD', () => {
  test('can’t be moved or deleted, even once CAD has dropped it', async () => {
    const { gusset, unlink } = await importGusset();
    expect(await edit(gusset, { subsystem: 'Arm' })).toMatchObject({
      status: 422,
      body: { field: 'subsystem' },
    });
    await expect(shop.admin.delete(`/parts/${gusset.id}`)).rejects.toThrow('422');
    await unlink();
    await expect(shop.admin.delete(`/parts/${gusset.id}`)).rejects.toThrow('422');
  });

  test.each(['added', 'renumbered'])('once removed, gives its number to a part that is %s', async (how) => {
    const { gusset, unlink } = await importGusset();
    await unlink();
    const fields = { name: 'Brace', quantity: 1, classification: 'custom', subsystem: 'Frame' };
    const live = await (how === 'added'
      ? shop.mentor.post(`/robots/${shop.robot.id}/parts`, { ...fields, partNumber: 'g-1' })
      : shop.addPart([], { partNumber: 'g-1' }));
    expect([live.partNumber, (await reload(gusset)).partNumber]).toEqual(['g-1', 'G-1 (removed)']);
    expect((await edit(gusset, { partNumber: 'G-1' })).status).toBe(422);
  });

  test('once removed, is left out of a bulk plan', async () => {
    const { gusset, unlink } = await importGusset();
    const live = await shop.addPart();
    await unlink();
    const body = { partIds: [gusset.id, live.id], edit: { priority: 1 } };
    expect(await shop.mentor.patch(`/robots/${shop.robot.id}/parts`, body)).toEqual({ edited: 1 });
    expect([(await reload(gusset)).priority, (await reload(live)).priority]).toEqual([3, 1]);
  });
});
