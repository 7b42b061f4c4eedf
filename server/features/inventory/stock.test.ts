import fc from 'fast-check';
import { HISTORY_PAGE } from '@/domain/inventory/inventory';
import { quantityInBin } from '@/domain/inventory/stock';
import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { stockroomOf } from './testing/stockroom';

let server, shop, room, practice, unsorted, shelf, tote;
beforeAll(async () => {
  server = await startServer();
  shop = await openShop(server);
  room = stockroomOf(shop);
  practice = await room.addRobot('Practice');
  unsorted = await room.unsorted();
  shelf = await room.addBin('Shelf');
  tote = await room.addBin('Tote', shop.robot);
});
afterAll(() => server.stop());

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
const send = async (write) => (await shop.send(shop.mentor, write))[0];
async function binCounts(item) {
  const saved = await room.reread(item);
  return [unsorted, shelf, tote].map((bin) => quantityInBin(saved, bin.id));
}

describe('adjustments', () => {
  test('additions go to Unsorted, and takes draw on it first, then on bins in order', async () => {
    const item = await room.addItem('Rivet', 2);
    await shop.send(shop.mentor, adjust(item, 5, { binId: tote.id }), adjust(item, 3, { binId: shelf.id }));
    expect(await binCounts(item)).toEqual([2, 3, 5]);
    await send(adjust(item, -6));
    expect(await binCounts(item)).toEqual([0, 0, 4]);
  });

  test('a take past a bin, the stock or the reservations is refused with the numbers', async () => {
    const item = await room.addItem('Belt', 4);
    await room.reserve(item, shop.robot, 3);
    const takes = [adjust(item, -1, { binId: shelf.id }), adjust(item, -5), adjust(item, -2)];
    expect((await shop.send(shop.mentor, ...takes)).map(({ status, message }) => [status, message])).toEqual([
      [422, 'Can’t take 1 of Belt: only 0 in Shelf.'],
      [422, 'Can’t take 5 of Belt: only 4 on hand.'],
      [422, 'Can’t take 2 of Belt: that leaves 2, and 3 are reserved.'],
    ]);
    expect(await room.reread(item)).toMatchObject({ onHand: 4, reserved: 3 });
  });

  test('a take for a robot uses up that robot’s reservation only', async () => {
    const item = await room.addItem('Motor', 5);
    await room.reserve(item, shop.robot, 2);
    await room.reserve(item, practice, 2);
    await send(adjust(item, -3, { robotId: shop.robot.id }));
    expect(await room.reread(item)).toMatchObject({
      onHand: 2,
      reservations: [{ robotId: practice.id, qty: 2 }],
    });
  });

  test('a take for a robot draws on its bins, then the team’s, and on another robot’s only by name', async () => {
    const item = await room.addItem('Encoder', 1);
    const crate = await room.addBin('Crate', practice);
    await shop.send(shop.mentor, adjust(item, 2, { binId: tote.id }), adjust(item, 3, { binId: crate.id }));
    const forPractice = (delta, fields = {}) =>
      send(adjust(item, delta, { robotId: practice.id, ...fields }));

    await forPractice(-2);
    expect(await binCounts(item)).toEqual([1, 0, 2]);
    expect((await room.history(item))[0]).toMatchObject({
      binId: crate.id,
      bins: [{ binId: crate.id, qty: 2 }],
    });
    expect((await forPractice(-3)).message).toContain('only 2 outside other robots’ bins');
    await forPractice(-2);
    expect((await room.history(item))[0].bins.map(({ binId }) => binId).sort()).toEqual(
      [crate.id, unsorted.id].sort(),
    );
    await forPractice(-2, { binId: tote.id });
    expect(await room.reread(item)).toMatchObject({ onHand: 0, taken: [{ robotId: practice.id, qty: 6 }] });
  });

  test('history has moves and reservations too', async () => {
    const item = await room.addItem('Hub', 5);
    await room.move(item, unsorted, tote, 2);
    await room.reserve(item, practice, 3);
    await room.reserve(item, practice, 1);
    expect(await room.history(item)).toMatchObject([
      { delta: 0, reason: 'Released 2', robotId: practice.id },
      { delta: 0, reason: 'Reserved 3', robotId: practice.id },
      { delta: 0, reason: 'Moved 2 from Unsorted to Tote · Test Robot', userId: shop.admin.id },
      { delta: 5, binId: unsorted.id },
    ]);
  });

  test('a member is refused whatever item they name', async () => {
    expect(await shop.send(shop.member, adjust(shelf, 1))).toMatchObject([{ status: 403 }]);
  });

  test('with 10 in stock, takes of 3 and 4 from two devices leave 3', async () => {
    const item = await room.addItem('Collar', 10);
    await Promise.all([shop.send(shop.admin, adjust(item, -3)), shop.send(shop.mentor, adjust(item, -4))]);
    expect((await room.reread(item)).onHand).toBe(3);
  });

  test('history lists accepted adjustments, newest first, a page at a time', async () => {
    const item = await room.addItem('Nut');
    const minutesAgo = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();
    const older = Array.from({ length: HISTORY_PAGE }, (_, index) =>
      adjust(item, index + 1, { tappedAt: minutesAgo(index + 1) }),
    );
    const take = adjust(item, -1, { reason: 'Stripped', robotId: shop.robot.id });
    await shop.send(shop.mentor, ...older, take, adjust(item, -9999));

    const first = await shop.admin.get(`/inventory/${item.id}/adjustments`);
    expect(first.more).toBe(true);
    expect(first.adjustments[0]).toMatchObject({
      delta: -1,
      reason: 'Stripped',
      userId: shop.mentor.id,
      robotId: shop.robot.id,
    });
    expect(await shop.admin.get(`/inventory/${item.id}/adjustments?page=1`)).toMatchObject({
      adjustments: [{ delta: HISTORY_PAGE }],
      more: false,
    });
  });
});

describe('reservations', () => {
  test('they can’t pass what is on hand, and can be lowered or released', async () => {
    const item = await room.addItem('Gear', 4);
    await room.reserve(item, shop.robot, 3);
    const refusal = {
      status: 422,
      body: { message: 'Can’t reserve 2 more of Gear: 4 on hand, 3 already reserved.' },
    };
    expect(await room.reserve(item, practice, 2)).toMatchObject(refusal);
    expect(await room.reserve(item, shop.robot, 5)).toMatchObject(refusal);
    expect((await room.reread(item)).reserved).toBe(3);
    expect((await room.reserve(item, shop.robot, 1)).body.reserved).toBe(1);
    expect((await room.reserve(item, shop.robot, 0)).body.reservations).toEqual([]);
  });

  test('with 5 reserved, two mentors who add 1 and 3 at once make it 9', async () => {
    const item = await room.addItem('Sprocket', 10);
    await room.reserve(item, shop.robot, 5);
    const change = (person, delta) =>
      person.call('POST', `/inventory/${item.id}/reservations`, { robotId: shop.robot.id, delta });
    await Promise.all([change(shop.admin, 1), change(shop.mentor, 3)]);
    expect((await room.reread(item)).reserved).toBe(9);
    expect((await change(shop.admin, -10)).body.message).toBe(
      'Can’t release 10: only 9 reserved for this robot.',
    );
  });

  test('with 4 in stock, of two simultaneous reservations of 3 exactly one succeeds', async () => {
    const item = await room.addItem('Wheel', 4);
    const replies = await Promise.all([room.reserve(item, shop.robot, 3), room.reserve(item, practice, 3)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
    expect((await room.reread(item)).reserved).toBe(3);
  });
});

describe('bins', () => {
  test('a move changes both bins and not the total', async () => {
    const item = await room.addItem('Pulley', 5);
    expect((await room.move(item, unsorted, tote, 2)).body.onHand).toBe(5);
    expect((await room.move(item, tote, shelf, 3)).body.message).toBe(
      'Can’t move 3 of Pulley: only 2 in Tote.',
    );
    expect((await room.move(item, tote, tote, 1)).body.message).toBe('Choose a different bin.');
    expect(await binCounts(item)).toEqual([3, 0, 2]);
  });

  test('a label is used once per robot', async () => {
    expect((await shop.admin.call('POST', `${room.team}/bins`, { label: 'shelf' })).status).toBe(409);
    expect(await room.addBin('Tote', practice)).toMatchObject({ robotId: practice.id });
  });
});

test('members and other teams can’t reach the inventory, and their ids aren’t accepted', async () => {
  const item = await room.addItem('Battery', 2);
  const rivals = await openShop(server);
  for (const path of [
    `${room.team}/inventory`,
    `${room.team}/catalog`,
    `/inventory/${item.id}/adjustments`,
  ]) {
    expect((await shop.member.call('GET', path)).status).toBe(403);
    expect((await rivals.admin.call('GET', path)).status).toBe(404);
  }
  expect(await shop.member.get(`${room.team}/changes`)).not.toHaveProperty('catalogItems');
  expect((await room.reserve(item, rivals.robot, 1)).status).toBe(404);
  expect((await room.move(item, unsorted, await stockroomOf(rivals).unsorted(), 1)).status).toBe(422);
  await expect(room.addBin('Theirs', rivals.robot)).rejects.toThrow('422');
});

test('concurrent adjustments, moves, reservations and resends keep the counts consistent', async () => {
  const bin = fc.constantFrom(unsorted, shelf, tote);
  const robot = fc.constantFrom(shop.robot, practice);
  const action = fc.oneof(
    fc.record({
      delta: fc.integer({ min: -8, max: 8 }),
      bin: fc.option(bin),
      robot: fc.option(robot),
      sends: fc.integer({ min: 1, max: 3 }),
    }),
    fc.record({ from: bin, to: bin, qty: fc.integer({ min: 1, max: 6 }) }),
    fc.record({ holder: robot, qty: fc.nat(10) }),
  );

  /** Resolves to the change in stock that the server accepted. */
  async function perform(item, step) {
    if (!step.sends) {
      const reply = await (step.holder
        ? room.reserve(item, step.holder, step.qty)
        : room.move(item, step.from, step.to, step.qty));
      expect([200, 422]).toContain(reply.status);
      return 0;
    }
    const write = adjust(item, step.delta, { binId: step.bin?.id, robotId: step.robot?.id });
    const answers = await Promise.all(Array.from({ length: step.sends }, () => send(write)));
    for (const answer of answers) expect(answer).toEqual(answers[0]);
    return answers[0].status === 200 ? step.delta : 0;
  }

  let run = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(action, { minLength: 2, maxLength: 6 }), { minLength: 1, maxLength: 3 }),
      async (rounds) => {
        const item = await room.addItem(`Spacer ${(run += 1)}`, 10);
        let accepted = 10;
        for (const round of rounds) {
          accepted += sum(await Promise.all(round.map((step) => perform(item, step))));
          const saved = await room.reread(item);
          expect(saved.onHand).toBe(accepted);
          expect(sum(saved.stock.map(({ qty }) => qty))).toBe(accepted);
          expect(saved.reserved).toBeLessThanOrEqual(accepted);
          expect([...saved.stock, ...saved.reservations].filter(({ qty }) => qty <= 0)).toEqual([]);
        }
        const { adjustments } = await shop.admin.get(`/inventory/${item.id}/adjustments`);
        expect(sum(adjustments.map(({ delta }) => delta))).toBe(accepted);
      },
    ),
    { seed: 2027, numRuns: 30 },
  );
});
