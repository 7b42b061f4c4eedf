import { clientFor } from '@/server/testing/people';
import { seedRobot } from '@/server/testing/seed';
import { startServer } from '@/server/testing/server';
import { mark, openShop } from '@/server/testing/shop';
import { Packed } from '../http/packedJson';
import { SharedBuilds } from './sharedBuilds';
import { writeTeam } from './teamTransaction';

/** Several slices, and more than is stored for a repeat. */
const PARTS = 700;

let server, shop, parts, steps;
beforeEach(async () => {
  server = await startServer();
  shop = await openShop(server);
  ({ parts, steps } = await seedRobot(server, shop, { parts: PARTS }));
});
afterEach(async () => {
  jest.restoreAllMocks();
  await server.stop();
});

const changesFor = (person, query = '') => person.get(`/teams/${shop.team.id}/changes?${query}`);
const postWrites = (person, fields) =>
  person.post(`/teams/${shop.team.id}/writes`, { sentAt: new Date().toISOString(), ...fields });
const change = (query) => writeTeam(server.context, shop.team.id, ({ db }) => query(db).execute());
const idsOf = (records) => records.map(({ id }) => id).sort();
const stepIn = (changes, { id, partId }) =>
  changes.parts.find((part) => part.id === partId).steps.find((step) => step.id === id);

/** Runs `meanwhile` after the next call of a method, before its caller goes on. */
function afterNext(owner, method, meanwhile) {
  const original = owner[method];
  const spy = jest.spyOn(owner, method).mockImplementation(async (...given) => {
    spy.mockRestore();
    const result = await original(...given);
    await meanwhile(result);
    return result;
  });
}
const afterFirstSlice = (meanwhile) =>
  afterNext(server.context.features.collections.parts, 'load', meanwhile);

/** Resolves once this many more requests are waiting for a build. */
function joined(count) {
  const prototype: any = SharedBuilds.prototype;
  const { join } = prototype;
  return new Promise<void>((resolve) => {
    jest.spyOn(prototype, 'join').mockImplementation(function (...given) {
      if (--count === 0) resolve();
      return join.apply(this, given);
    });
  });
}

test('40 who ask together share one reading, and each gets their own role’s records and their own writes', async () => {
  const write = mark(steps[0]);
  await shop.send(shop.admin, write);
  const { collections } = server.context.features;
  const everyoneAsked = joined(40);
  afterNext(collections.members, 'load', () => everyoneAsked);
  const loads = jest.spyOn(collections.parts, 'load');

  const people = [shop.admin, shop.mentor, ...Array(38).fill(shop.member)];
  const copies = await Promise.all(people.map((person) => changesFor(person)));
  expect(loads.mock.calls.flatMap(([, { ids }]: any) => ids)).toHaveLength(PARTS);
  for (const copy of copies) expect(idsOf(copy.parts)).toEqual(idsOf(parts));
  expect(copies.slice(0, 3).map((copy) => [copy.role, 'bins' in copy, copy.includedWrites])).toEqual([
    ['admin', true, [write.clientId]],
    ['mentor', true, []],
    ['member', false, []],
  ]);
});

test('writes land while a copy is built, and the copy is of one moment after them', async () => {
  let write;
  afterFirstSlice(async ([marked, removed]) => {
    write = mark(marked.steps[0]);
    await postWrites(shop.admin, { brief: true, writes: [write] });
    await change((db) => db.deleteFrom('parts').where('id', '=', removed.id));
    await change((db) => db.updateTable('parts').set({ material: 'Steel' }));
    await shop.addPart();
  });
  const copy = await changesFor(shop.admin);

  const sorted = (changes) => ({
    ...changes,
    serverTime: '',
    parts: changes.parts.toSorted((a, b) => a.id.localeCompare(b.id)),
  });
  expect(copy.includedWrites).toEqual([write.clientId]);
  expect(sorted(copy)).toEqual(sorted(await changesFor(shop.admin)));
});

test('a few changes are of one moment too, when a write lands as they are read', async () => {
  const { cursor } = await changesFor(shop.admin);
  await shop.admin.patch(`/robots/${shop.robot.id}`, { name: 'Renamed' });
  await postWrites(shop.admin, { brief: true, writes: [mark(steps[0])] });
  const second = mark(steps[1]);
  afterNext(server.context.features.collections.robots, 'load', () =>
    postWrites(shop.admin, { brief: true, writes: [second] }),
  );

  const changes = await changesFor(shop.admin, `since=${cursor}`);
  expect(stepIn(changes, steps[1]).status).toBe('done');
  expect(changes.includedWrites).toContain(second.clientId);
});

test('someone who asks after a write doesn’t share a copy from before it', async () => {
  let later;
  afterNext(Packed, 'array', async () => {
    await postWrites(shop.admin, { brief: true, writes: [mark(steps[0])] });
    const hasAsked = joined(1);
    later = changesFor(shop.admin);
    await hasAsked;
  });
  const earlier = await changesFor(shop.admin);
  expect([stepIn(earlier, steps[0]).status, earlier.includedWrites]).toEqual(['todo', []]);
  expect(stepIn(await later, steps[0]).status).toBe('done');
});

test('nothing read before a gap is shared after it', async () => {
  const rename = (name) => server.context.db.updateTable('parts').set({ name }).execute();
  let afterGap;
  afterNext(Packed, 'array', async () => {
    await rename('Restored');
    server.context.commits.announceGap();
    const hasAsked = joined(1);
    afterGap = changesFor(shop.admin);
    await hasAsked;
  });
  const { cursor } = await changesFor(shop.admin);
  expect((await afterGap).parts[0].name).toBe('Restored');

  await postWrites(shop.admin, { since: cursor, writes: [mark(steps[0])] });
  await rename('Restored again');
  server.context.commits.announceGap();
  expect((await changesFor(shop.admin, `since=${cursor}`)).parts[0].name).toBe('Restored again');
});

test('someone demoted or removed during the build gets only what they may see by then', async () => {
  const ofMentor = (query) => query.where('userId', '=', shop.mentor.id);
  const { cursor } = await changesFor(shop.mentor);
  await change((db) => db.updateTable('parts').set({ material: 'Steel' }));
  afterFirstSlice(() => change((db) => ofMentor(db.updateTable('memberships').set({ role: 'member' }))));
  const copy = await changesFor(shop.mentor, `since=${cursor}`);
  expect([copy.reset, copy.role, copy.bins]).toEqual([true, 'member', undefined]);

  afterFirstSlice(() => change((db) => ofMentor(db.deleteFrom('memberships'))));
  await expect(changesFor(shop.mentor)).rejects.toThrow('404');
});

test('many changes at once come as changes, with what was removed', async () => {
  await shop.send(shop.admin, mark(steps[3]));
  const { cursor } = await changesFor(shop.admin);
  const write = mark(steps[4]);
  await shop.send(shop.admin, write);
  await change((db) => db.updateTable('parts').set({ material: 'Steel' }));
  await change((db) => db.deleteFrom('parts').where('id', '=', parts[0].id));

  const changes = await changesFor(shop.admin, `since=${cursor}`);
  expect(changes).toMatchObject({
    reset: false,
    removed: { parts: [parts[0].id] },
    includedWrites: [write.clientId],
  });
  expect(idsOf(changes.parts)).toEqual(idsOf(parts.slice(1)));
  expect(changes).not.toHaveProperty('members');
  expect(await postWrites(shop.admin, { since: cursor, brief: true, writes: [] })).not.toHaveProperty(
    'changes',
  );
});

test.each([
  ['gzip', { 'accept-encoding': 'gzip' }],
  ['no compression', { 'accept-encoding': 'identity' }],
  ['weighted encodings', { 'accept-encoding': 'gzip;q=0.8' }],
  ['an Idempotency-Key', { 'idempotency-key': 'once' }],
])('a script with no cursor and %s gets the whole team with its write, every time', async (_, headers) => {
  const script = clientFor(server.url, shop.admin.token, headers);
  const batch = { sentAt: new Date().toISOString(), writes: [mark(steps[0])] };
  for (const reply of [await postWrites(script, batch), await postWrites(script, batch)]) {
    expect(reply).toMatchObject({ results: [{ status: 200 }], changes: { reset: true } });
    expect(reply.changes.parts).toHaveLength(PARTS);
    expect(stepIn(reply.changes, steps[0]).status).toBe('done');
  }
});

test('robots are left for later only when asked, and come one at a time with what else has changed', async () => {
  const retired = await seedRobot(server, shop, { parts: 2, season: 2026, active: false });
  const stillOn = await seedRobot(server, shop, { parts: 2, season: 2025 });
  expect((await changesFor(shop.admin)).parts).toHaveLength(PARTS + 4);
  expect((await changesFor(shop.admin, 'later=inactive')).pendingRobots).toEqual([retired.robot.id]);

  const first = await changesFor(shop.admin, 'later=past');
  expect(first.pendingRobots).toEqual([stillOn.robot.id, retired.robot.id]);
  expect(idsOf(first.parts)).toEqual(idsOf(parts));
  await shop.send(shop.admin, mark(steps[0]));
  const next = await changesFor(shop.admin, `since=${first.cursor}&robotId=${retired.robot.id}`);
  expect(idsOf(next.parts)).toEqual(idsOf([parts[0], ...retired.parts]));
});

test('another team’s robot gives nothing', async () => {
  const other = await openShop(server);
  await other.addPart();
  const { cursor } = await changesFor(shop.admin);
  expect((await changesFor(shop.admin, `since=${cursor}&robotId=${other.robot.id}`)).parts).toEqual([]);
});
