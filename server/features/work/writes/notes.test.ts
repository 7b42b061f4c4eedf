import { everythingStored } from '@/server/testing/everythingStored';
import { addPerson, PASSWORD } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { count, mark, note, openShop, undo } from '@/server/testing/shop';
import { told } from '../testing/told';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const saved = (part) => shop.member.get(`/parts/${part.id}`);

test('a note keeps its text as typed, up to 500 characters, and tells nobody', async () => {
  const part = await shop.addPart();
  const text = `=1+1 <b>"x"</b>'); -- 🔧`;
  const results = await shop.send(
    shop.member,
    note(part, text),
    note(part, 'x'.repeat(501)),
    note(part, ' '),
  );
  expect(results.map(({ status }) => status)).toEqual([200, 422, 422]);
  expect((await saved(part)).notes).toMatchObject([{ text, problem: false, authorId: shop.member.id }]);
  expect(await told(shop.mentor, part, 'problem')).toEqual([]);
});

test('a problem tells the designer and the mentors, and blocks nothing', async () => {
  const part = await shop.addPart(['Cut'], { designerId: shop.teammate.id });
  await shop.send(shop.member, note(part, 'The hole is off', { problem: true }), mark(part.steps[0]));
  for (const person of [shop.teammate, shop.mentor, shop.admin])
    expect(await told(person, part, 'problem')).toHaveLength(1);
  expect(await told(shop.member, part, 'problem')).toEqual([]);
  expect((await saved(part)).status).toBe('done');
});

test('a mentor’s undo settles the problem that asked for it', async () => {
  const part = await shop.addPart(['Cut']);
  const mistake = mark(part.steps[0]);
  const undoOf = { stepId: mistake.stepId, completionId: mistake.clientId };
  await shop.send(shop.member, mistake, note(part, 'Wrong part', { problem: true, undoOf }));
  await shop.send(shop.mentor, undo(mistake));
  expect(await saved(part)).toMatchObject({
    steps: [{ status: 'todo' }],
    notes: [{ resolvedAt: expect.any(String) }],
  });
});

test('a blocked part’s people are told why', async () => {
  const part = await shop.addPart(['Cut'], { fabricatorId: shop.member.id });
  await shop.mentor.patch(`/parts/${part.id}`, { blocked: true, blockedReason: 'Out of stock' });
  expect(await told(shop.member, part, 'blocked')).toEqual([expect.stringContaining('Out of stock')]);
});

test('what a deleted account typed goes with it, and its pieces stay', async () => {
  const leaver = await addPerson(server, shop.team, 'Lee Leaver', 'mentor');
  const part = await shop.addPart(['Cut'], { quantity: 4 });
  const done = mark(part.steps[0]);
  await shop.send(shop.member, done, note(part, 'Kept'));
  await shop.send(
    leaver,
    note(part, 'A private remark', { problem: true }),
    undo(done, { reason: 'A private reason' }),
    count(part.steps[0], 3),
  );
  await leaver.delete('/account', { currentPassword: PASSWORD });

  expect(await saved(part)).toMatchObject({
    notes: [{ text: 'Kept' }],
    steps: [{ made: 3, counts: [{ userId: null }], sentBack: { by: null, reason: null } }],
  });
  expect(await everythingStored(server)).not.toContain('A private');
});
