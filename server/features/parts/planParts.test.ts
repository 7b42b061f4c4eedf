import { randomUUID } from 'node:crypto';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { planParts } from './planParts';
import { addManyParts } from './testing/manyParts';

let server, shop;
beforeAll(async () => (server = await startServer()));
beforeEach(async () => (shop = await openShop(server)));
afterAll(() => server.stop());

const plan = (parts, edit, person = shop.mentor) =>
  person.call('PATCH', `/robots/${shop.robot.id}/parts`, { partIds: parts.map(({ id }) => id), edit });
const allParts = async () => (await shop.member.get(`/robots/${shop.robot.id}/parts`)).parts;
const named = (...names) => names.map((name) => ({ name }));

test('the selected parts get the plan, and keep everything else', async () => {
  const parts = [
    await shop.addPart(['Cut'], { material: '6061' }),
    await shop.addPart(),
    await shop.addPart(),
  ];
  const edit = { priority: 1, classification: 'hardware', fabricatorId: shop.member.id };
  expect((await plan([parts[0], parts[1], parts[1]], edit)).body).toEqual({ edited: 2 });
  const updatedAt = expect.any(String);
  expect(await allParts()).toEqual([
    { ...parts[0], ...edit, updatedAt },
    { ...parts[1], ...edit, updatedAt },
    parts[2],
  ]);
});

test('a step of the same name keeps its identity, done state and people', async () => {
  const started = await shop.addPart([{ name: 'Deburr', assigneeId: shop.member.id }, 'Paint', 'Deburr']);
  const fresh = await shop.addPart([]);
  await shop.send(shop.member, mark(started.steps[0]));
  await plan([started, fresh], { steps: named('Cut', 'deburr', 'Deburr') });

  const [first, second] = await allParts();
  expect(first.steps).toMatchObject([
    { name: 'Cut', status: 'todo' },
    { id: started.steps[0].id, status: 'done', doneBy: shop.member.id, assigneeId: shop.member.id },
    { id: started.steps[2].id, status: 'todo' },
  ]);
  expect(first.stepsVersion).toBeGreaterThan(started.stepsVersion);
  expect(second.steps).toMatchObject(named('Cut', 'deburr', 'Deburr'));
});

test('over a thousand parts are planned in one commit, with one notification a person', async () => {
  const parts = await addManyParts(server, shop, 1200);
  const { cursor } = await shop.member.get(`/teams/${shop.team.id}/changes`);
  const steps = [
    { name: 'Cut', assigneeId: shop.member.id },
    { name: 'Tap', assigneeId: shop.teammate.id },
  ];
  await plan(parts, { steps, fabricatorId: shop.member.id, designerId: shop.mentor.id });

  const changes = await shop.member.get(`/teams/${shop.team.id}/changes?since=${encodeURIComponent(cursor)}`);
  expect(changes.parts.filter((part) => part.steps.length === 2)).toHaveLength(1200);
  const notifications = await server.context.db
    .selectFrom('notifications')
    .select(['userId', 'message'])
    .where('teamId', '=', shop.team.id)
    .orderBy('userId')
    .execute();
  const told = [shop.member.id, shop.teammate.id].sort();
  expect(notifications).toEqual(
    told.map((userId) => ({ userId, message: 'You were assigned 1,200 parts.' })),
  );
});

test('one part that can’t take the plan is named, and none is changed', async () => {
  const custom = await shop.addPart();
  const bought = await shop.addPart(['Received'], { classification: 'cots' });
  const { status, body } = await plan([custom, bought], { steps: named('Print'), priority: 1 });
  expect([status, body.message]).toEqual([
    422,
    expect.stringContaining(`${bought.partNumber} is a COTS part`),
  ]);
  expect(await allParts()).toEqual([custom, bought]);
  expect((await plan([custom, bought], { steps: named('Print'), classification: 'custom' })).status).toBe(
    200,
  );
});

test('only mentors plan, and only this robot’s parts', async () => {
  const rivals = await openShop(server);
  const [ours, theirs] = [await shop.addPart(), await rivals.addPart()];
  expect((await plan([ours], { priority: 1 }, shop.member)).status).toBe(403);
  expect((await plan([ours], { priority: 1 }, rivals.admin)).status).toBe(404);
  expect((await plan([ours, theirs], { priority: 1 })).status).toBe(404);
  expect(await allParts()).toEqual([ours]);
  expect(await rivals.admin.get(`/parts/${theirs.id}`)).toEqual(theirs);
});

test.each([
  [0, { priority: 1 }, /at least one part/],
  [10_001, { priority: 1 }, /10,000 parts/],
  [1, {}, /at least one thing/],
  [1, { partNumber: 'SAME' }, /partNumber/],
])('%d parts with %j are refused', async (count, edit, message) => {
  const { status, body } = await plan(Array(count).fill({ id: randomUUID() }), edit);
  expect([status, body.message]).toEqual([422, expect.stringMatching(message)]);
});

const send = (parts, body) =>
  shop.mentor.call('PATCH', `/robots/${shop.robot.id}/parts`, {
    partIds: parts.map(({ id }) => id),
    ...body,
  });
const stepNames = async () => (await allParts()).map(({ steps }) => steps.map(({ name }) => name).join());

describe('appending', () => {
  test('adds the steps that each part lacks after its own, which stay as they are', async () => {
    const parts = [
      await shop.addPart(['Cut', 'deburr']),
      await shop.addPart(['Turn']),
      await shop.addPart([]),
    ];
    await shop.send(shop.member, mark(parts[0].steps[0]));
    const [before] = await allParts();
    const steps = [{ name: 'Deburr', assigneeId: shop.member.id }, { name: 'Paint' }];
    await send(parts, { edit: { steps }, append: true });
    expect(await stepNames()).toEqual(['Cut,deburr,Paint', 'Turn,Deburr,Paint', 'Deburr,Paint']);
    expect((await allParts())[0].steps.slice(0, 2)).toEqual(before.steps);
  });

  test('names a part that would have too many, and changes none', async () => {
    const parts = [await shop.addPart([]), await shop.addPart(Array(30).fill('Cut'))];
    const { status, body } = await send(parts, { edit: { steps: named('Paint') }, append: true });
    expect([status, body.message]).toEqual([422, expect.stringContaining('27-INT-002 would have 31 steps')]);
    expect(await allParts()).toEqual(parts);
  });
});

describe('over what another mentor has just saved', () => {
  let parts, expected;
  beforeEach(async () => {
    parts = [await shop.addPart(['Cut']), await shop.addPart(['Cut'])];
    expected = Object.fromEntries(parts.map(({ id, stepsVersion }) => [id, { stepsVersion }]));
    await plan([parts[1]], { steps: named('Cut', 'Anodise'), priority: 1 }, shop.admin);
  });

  test('a plan of steps shows both lists, and replaces theirs only once it has seen them', async () => {
    const edit = { steps: named('Cut', 'Tap') };
    const { status, body } = await send(parts, { edit, expected });
    expect([status, body.message]).toEqual([
      409,
      expect.stringMatching(/27-INT-002.*Cut, Anodise.*Cut, Tap/),
    ]);
    expect(await stepNames()).toEqual(['Cut', 'Cut,Anodise']);

    const [conflict, ...others] = body.details.conflicts;
    expect(others).toEqual([]);
    await send(parts, { edit, expected: { ...expected, [conflict.partId]: conflict.expected } });
    expect(await stepNames()).toEqual(['Cut,Tap', 'Cut,Tap']);
    expect((await send(parts, { edit, expected })).status).toBe(200);
  });

  test('appending overwrites nothing, so it asks nothing', async () => {
    await send(parts, { edit: { steps: named('Tap') }, append: true, expected });
    expect(await stepNames()).toEqual(['Cut,Tap', 'Cut,Anodise,Tap']);
  });

  test('a field is asked about too', async () => {
    const { body } = await send(parts, {
      edit: { priority: 4 },
      expected: { [parts[1].id]: { priority: 3 } },
    });
    expect(body.message).toMatch(/Priority.*Urgent.*Low/);
    expect(await allParts()).toMatchObject([{ priority: 3 }, { priority: 1 }]);
  });
});

test('the largest plan fits in a request, with all that its author saw', async () => {
  const parts = Array.from({ length: 10_000 }, () => ({ id: randomUUID() }));
  const { id } = shop.member;
  const seen = {
    classification: 'hardware',
    priority: 3,
    designerId: id,
    fabricatorId: id,
    stepsVersion: 100,
  };
  const expected = Object.fromEntries(parts.map((part) => [part.id, seen]));
  expect((await send(parts, { edit: { priority: 1 }, expected })).body.message).toMatch(/not on this robot/);
});

test('parts that become COTS together, and go back, each get their own steps again', async () => {
  const parts = [await shop.addPart(['Cut', 'Tap']), await shop.addPart([]), await shop.addPart(['Turn'])];
  await plan([parts[2]], { classification: 'cots' });
  await plan(parts, { classification: 'cots' });
  expect(await stepNames()).toEqual(['Received', 'Received', 'Received']);
  await plan(parts, { classification: 'custom' });
  expect((await allParts()).map(({ steps }) => steps)).toEqual(parts.map(({ steps }) => steps));
});

test('someone given one step is told which', async () => {
  const part = await shop.addPart();
  await plan([part], { steps: [{ name: 'Cut' }, { name: 'Deburr', assigneeId: shop.member.id }] });
  expect((await shop.member.get('/notifications')).notifications).toMatchObject([
    { message: 'You were assigned Deburr on Plate 1 (27-INT-001).', partId: part.id },
  ]);
});

test('a plan that was worked out while another write held the team is worked out again', async () => {
  const part = await shop.addPart(['Cut']);
  const actor = { userId: shop.mentor.id, teamId: shop.team.id, role: 'mentor', needs: 'mentor' } as const;
  const append = (name) =>
    planParts(server.context, actor, shop.robot.id, {
      partIds: [part.id],
      edit: { steps: named(name) },
      append: true,
    });
  await Promise.all([append('Tap'), append('Paint')]);
  expect((await allParts())[0].steps.map(({ order }) => order)).toEqual([1, 2, 3]);
});
