import { startServer } from '@/server/testing/server';
import { count, mark, openShop, undo } from '@/server/testing/shop';
import { told } from '../testing/told';

let server, shop;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
});
afterAll(() => server.stop());

const saved = (part) => shop.admin.get(`/parts/${part.id}`);
const stepOf = async (part) => (await saved(part)).steps[0];
const setQuantity = (part, quantity) => shop.mentor.patch(`/parts/${part.id}`, { quantity });

describe('counts', () => {
  test('4 and 3 of 11 spacers make 7, and the part is in progress', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 11 });
    await shop.send(shop.member, count(part.steps[0], 4));
    await shop.send(shop.teammate, count(part.steps[0], 3));
    expect(await saved(part)).toMatchObject({ status: 'in_progress', steps: [{ made: 7, status: 'todo' }] });
  });

  test('the count that finishes a step is its mark, and undoing it restores the count from before', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 6 });
    const last = count(part.steps[0], 9);
    await shop.send(shop.teammate, count(part.steps[0], 2));
    await shop.send(shop.member, last);
    expect(await stepOf(part)).toMatchObject({
      made: 6,
      doneBy: shop.member.id,
      completionId: last.clientId,
    });

    expect(await shop.send(shop.member, count(part.steps[0], -1), undo(last))).toMatchObject([
      { status: 409, message: expect.stringContaining('Undo it first') },
      { status: 200 },
    ]);
    expect(await stepOf(part)).toMatchObject({ made: 2, status: 'todo' });
  });

  test('a member can’t take back pieces on someone else’s step by calling the count a resend', async () => {
    const part = await shop.addPart([{ name: 'Cut', assigneeId: shop.teammate.id }], { quantity: 6 });
    await shop.send(shop.teammate, count(part.steps[0], 2));
    const resent = count(part.steps[0], -2, { firstDatedAt: new Date().toISOString() });
    expect(await shop.send(shop.member, resent)).toMatchObject([{ status: 403 }]);
  });

  test('a count never goes below none, and leaves no debt', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 6 });
    await shop.send(shop.member, ...[2, -5, 1].map((delta) => count(part.steps[0], delta)));
    expect((await stepOf(part)).made).toBe(1);
  });
});

describe('when the quantity rises', () => {
  test('finished steps reopen with their count, and are done as before once it goes back', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 2 });
    await shop.send(shop.member, mark(part.steps[0]));
    const { doneBy, doneAt } = await stepOf(part);

    await setQuantity(part, 6);
    expect(await stepOf(part)).toMatchObject({ made: 2, status: 'todo' });
    expect(await told(shop.member, part, 'reopened')).toEqual([expect.stringContaining('quantity is now 6')]);

    await setQuantity(part, 2);
    expect(await stepOf(part)).toMatchObject({ status: 'done', doneBy, doneAt });
  });

  test('a late mark counts the pieces that it was shown', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 5 });
    await shop.send(shop.member, mark(part.steps[0], { quantity: 2 }));
    expect(await stepOf(part)).toMatchObject({ made: 2, status: 'todo' });
  });
});

describe('a remake', () => {
  test('takes pieces off every step, and tells those who made them', async () => {
    const part = await shop.addPart(undefined, { quantity: 6 });
    await shop.send(shop.member, mark(part.steps[0]), count(part.steps[1], 1));
    const { steps } = await shop.mentor.post(`/parts/${part.id}/remake`, { pieces: 2 });
    expect(steps).toMatchObject([{ made: 4, status: 'todo' }, { made: 0 }, { made: 0 }]);
    expect(await told(shop.member, part, 'reopened')).toEqual([
      expect.stringContaining('2 pieces to remake'),
    ]);
  });

  test('isn’t cancelled by a mark that was made before it', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 3 });
    await shop.send(shop.member, mark(part.steps[0]));
    await shop.mentor.post(`/parts/${part.id}/remake`, { pieces: 3 });
    expect(await shop.send(shop.teammate, mark(part.steps[0], { undoCount: 0 }))).toMatchObject([
      { status: 409, message: expect.stringContaining('sent back by Mel Mentor') },
    ]);
  });

  test('isn’t taken back by a member’s undo of a count that reuses its id', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 3 });
    await shop.send(shop.teammate, mark(part.steps[0]));
    const { steps } = await shop.mentor.post(`/parts/${part.id}/remake`, { pieces: 3 });
    const sameId = count(part.steps[0], 1, { clientId: steps[0].counts.at(-1).id });
    await shop.send(shop.member, sameId, undo(sameId));
    expect(await stepOf(part)).toMatchObject({ made: 0, status: 'todo' });
  });

  test('can’t take more pieces than the part has', async () => {
    const part = await shop.addPart(['Cut'], { quantity: 3 });
    const { status, body } = await shop.mentor.call('POST', `/parts/${part.id}/remake`, { pieces: 4 });
    expect([status, body.message]).toEqual([422, expect.stringContaining('only 3 pieces')]);
  });
});
