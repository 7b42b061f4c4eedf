import { count, note, undo } from '../../server/testing/shop';
import { signUp } from '../../server/testing/people';
import { WriteRefused } from './composeWrite';
import { setScene } from './testing/scene';

const TABLE = `
action                              member  mentor  admin   outsider
count on their own step             200     200     200     404
count on nobody’s step              200     200     200     404
count on another’s step             403     200     200     404
count down on nobody’s step         200     200     200     404
count down on another’s step        403     200     200     404
undo another’s count                403     200     200     404
add a note                          200     200     200     404
report a problem                    200     200     200     404
resolve their own problem           200     200     200     404
resolve another’s problem           403     200     200     404
remake                              403     200     200     404
keep                                403     200     200     404`;

const [[, ...roles], ...rows] = TABLE.trim()
  .split('\n')
  .map((row) => row.split(/\s{2,}/));
const CELLS = rows.flatMap(([action, ...statuses]) =>
  roles.map((role, index) => ({ action, role, status: Number(statuses[index]) })),
);

const resolve = (part, { clientId }) => note(part, undefined, { type: 'resolveNote', noteId: clientId });

/** Each action's offline write. The others are calls. */
const WRITES = {
  'count on their own step': ({ steps }) => count(steps[0], 1),
  'count on nobody’s step': ({ steps }) => count(steps[1], 1),
  'count on another’s step': ({ steps }) => count(steps[2], 1),
  'count down on nobody’s step': ({ steps }) => count(steps[1], -1),
  'count down on another’s step': ({ steps }) => count(steps[2], -1),
  'undo another’s count': (_, { anothersCount }) => undo(anothersCount),
  'add a note': (part) => note(part, 'Use the small bit'),
  'report a problem': (part) => note(part, 'The hole is off', { problem: true }),
  'resolve their own problem': (part, { ownProblem }) => resolve(part, ownProblem),
  'resolve another’s problem': (part, { anothersProblem }) => resolve(part, anothersProblem),
};

let server, world, shop, openDevice, people;
beforeAll(async () => {
  ({ server, world, shop, openDevice } = await setScene());
  people = { ...shop, outsider: await signUp(server, 'Oz Outsider') };
});
afterEach(() => world.clear());
afterAll(() => server.stop());

async function partUnderWay(person) {
  const { teammate } = shop;
  const steps = [{ name: 'Cut', assigneeId: person.id }, 'Drill', { name: 'Tap', assigneeId: teammate.id }];
  const part = await shop.addPart(steps, { quantity: 6 });
  const anothersCount = count(part.steps[1], 2);
  const [ownProblem, anothersProblem] = ['Mine', 'Theirs'].map((text) => note(part, text, { problem: true }));
  await shop.send(teammate, anothersCount, count(part.steps[2], 2), anothersProblem);
  await shop.send(person, ownProblem);
  const changedSinceWork = JSON.stringify([{ field: 'material', from: 'Steel', to: 'Brass' }]);
  await server.context.db.updateTable('parts').set({ changedSinceWork }).where('id', '=', part.id).execute();
  return { part, anothersCount, ownProblem, anothersProblem };
}

async function isTakenByDevice(person, write) {
  const device = Object.assign(await openDevice(person), { online: false });
  return device.tap(write).then(Boolean, (error) => (error instanceof WriteRefused ? false : error));
}

test.each(CELLS)('$role, $action: $status', async ({ action, role, status }) => {
  const person = people[role];
  // An outsider sends the very write that a member could.
  const { part, ...earlier } = await partUnderWay(role === 'outsider' ? shop.member : person);
  const saved = async () => JSON.stringify({ ...(await shop.admin.get(`/parts/${part.id}`)), updatedAt: 0 });
  const before = await saved();

  const write = WRITES[action]?.(part, earlier);
  if (write && role !== 'outsider') expect(await isTakenByDevice(person, write)).toBe(status === 200);
  const reply = write
    ? await person.call('POST', `/teams/${shop.team.id}/writes`, { sentAt: write.tappedAt, writes: [write] })
    : await person.call(
        'POST',
        `/parts/${part.id}/${action}`,
        action === 'remake' ? { pieces: 1 } : undefined,
      );
  expect((reply.body.results?.[0] ?? reply).status).toBe(status);
  expect((await saved()) !== before).toBe(status === 200);
});
