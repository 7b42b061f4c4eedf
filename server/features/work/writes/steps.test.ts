import { addPerson, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { mark, openShop, undo } from '@/server/testing/shop';
import { told } from '../testing/told';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const stepOf = async (part) => (await shop.admin.get(`/parts/${part.id}`)).steps[0];
const statuses = (results) => results.map(({ status }) => status);

test('a mark finishes its step and moves the part on', async () => {
  const part = await shop.addPart();
  const write = mark(part.steps[0]);
  expect(await shop.send(shop.member, write)).toEqual([{ clientId: write.clientId, status: 200 }]);
  const saved = await shop.member.get(`/parts/${part.id}`);
  expect(saved.status).toBe('in_progress');
  expect(saved.steps[0]).toMatchObject({
    status: 'done',
    doneBy: shop.member.id,
    completionId: write.clientId,
  });
});

test('the second person to mark a step is told who and when, before rights are looked at', async () => {
  const part = await shop.addPart([{ name: 'Deburr', assigneeId: shop.member.id }]);
  await shop.send(shop.member, mark(part.steps[0]));
  const [result] = await shop.send(shop.teammate, mark(part.steps[0]));
  expect(result.status).toBe(409);
  expect(result.message).toMatch(
    /^Deburr on 27-INT-\d+ was already done by Sam Student at \d+:\d\d [ap]m UTC on /,
  );
});

test('a resent refusal follows the person that it named, and not their namesake', async () => {
  const twins = [await addPerson(server, shop.team, 'Alex'), await addPerson(server, shop.team, 'Alex')];
  const { steps } = await shop.addPart(
    twins.map(({ id }) => ({ name: 'Hand to Alex. Cut', assigneeId: id })),
  );
  const writes = steps.map((step) => mark(step));
  const first = await shop.send(shop.member, ...writes);
  expect(first[0].message).toContain('is assigned to Alex. Only they');
  expect(await shop.send(shop.member, ...writes)).toEqual(first);

  const firstAs = (name) => [
    { ...first[0], message: first[0].message.replace('assigned to Alex', `assigned to ${name}`) },
    first[1],
  ];
  await twins[0].patch('/account', { displayName: 'Alexis' });
  expect(await shop.send(shop.member, ...writes)).toEqual(firstAs('Alexis'));
  await shop.admin.delete(`/teams/${shop.team.id}/members/${twins[0].id}`);
  expect(await shop.send(shop.member, ...writes)).toEqual(firstAs('Alexis'));
  await twins[0].delete('/account', { currentPassword: PASSWORD });
  expect(await shop.send(shop.member, ...writes)).toEqual(firstAs('Former member'));
});

test('one person marking from two devices succeeds twice, and either mark undoes it', async () => {
  const part = await shop.addPart();
  const [first, second] = [mark(part.steps[0]), mark(part.steps[0])];
  expect(statuses(await shop.send(shop.member, first, second, undo(second), undo(first)))).toEqual([
    200, 200, 200, 200,
  ]);
  expect(await stepOf(part)).toMatchObject({ status: 'todo', undoCount: 1 });
});

test('an undo never touches a later mark', async () => {
  const part = await shop.addPart();
  const first = mark(part.steps[0]);
  await shop.send(shop.member, first);
  await shop.send(shop.mentor, undo(first), mark(part.steps[0]));
  expect(statuses(await shop.send(shop.member, undo(first)))).toEqual([409]);
  expect(await stepOf(part)).toMatchObject({ status: 'done', doneBy: shop.mentor.id });
});

test('mark, undo and mark again from one offline device all land', async () => {
  const part = await shop.addPart();
  const first = mark(part.steps[0], { undoCount: 0 });
  const back = undo(first);
  const again = mark(part.steps[0], { undoCount: 0, queuedUndoIds: [back.clientId] });
  expect(statuses(await shop.send(shop.member, first, back, again))).toEqual([200, 200, 200]);
  expect(await stepOf(part)).toMatchObject({ status: 'done', completionId: again.clientId });
});

test('a device’s own queued undo doesn’t stand in for a send-back that it never saw', async () => {
  const part = await shop.addPart();
  const elsewhere = mark(part.steps[0]);
  await shop.send(shop.teammate, elsewhere);
  await shop.send(shop.mentor, undo(elsewhere));

  const first = mark(part.steps[0], { undoCount: 0 });
  const back = undo(first);
  const again = mark(part.steps[0], { undoCount: 0, queuedUndoIds: [back.clientId] });
  expect(statuses(await shop.send(shop.member, first, back, again))).toEqual([409, 200, 409]);
  expect((await stepOf(part)).status).toBe('todo');
});

test('undoing someone else’s mark tells them why, and shows on the step until it is done again', async () => {
  const part = await shop.addPart();
  const first = mark(part.steps[0]);
  await shop.send(shop.member, first);
  await shop.send(shop.mentor, undo(first, { reason: 'Still sharp' }));
  expect((await stepOf(part)).sentBack).toMatchObject({ by: shop.mentor.id, reason: 'Still sharp' });
  expect(await told(shop.member, part, 'sentBack')).toEqual([
    `Cut on ${part.name} (${part.partNumber}) was sent back: Still sharp`,
  ]);
  await shop.send(shop.member, mark(part.steps[0]));
  expect((await stepOf(part)).sentBack).toBeNull();
});

test('whoever has the next step is told once for a burst', async () => {
  const next = await addPerson(server, shop.team, 'Nia Next');
  const readyNotices = async () =>
    (await next.get('/notifications')).notifications.filter(({ kind }) => kind === 'stepReady');
  for (const message of [/^Deburr on .* is ready for you/, /^2 steps are ready for you/]) {
    const part = await shop.addPart(['Cut', { name: 'Deburr', assigneeId: next.id }]);
    await shop.send(shop.member, mark(part.steps[0]));
    expect(await readyNotices()).toMatchObject([{ message: expect.stringMatching(message) }]);
  }
});

test('a malformed write is refused on its own', async () => {
  const part = await shop.addPart();
  const results = await shop.send(shop.member, null, mark({ id: 'nonsense' }), mark(part.steps[0]));
  expect(statuses(results)).toEqual([422, 422, 200]);
});
