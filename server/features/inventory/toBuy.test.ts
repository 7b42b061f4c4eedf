import { startServer } from '@/server/testing/server';
import { adjust, count, openShop } from '@/server/testing/shop';
import { robotOf } from '../cad/testing/robot';
import { stockroomOf } from './testing/stockroom';

let server, shop, room, part, bearing;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  shop = await openShop(server);
  room = stockroomOf(shop);
  await room.addListing({ sku: 'AC-100', name: 'Bearing', priceCents: 21_799 });
  part = await room.addBoughtPart({ partNumber: 'AC-100', quantity: 6 });
  bearing = await room.itemNamed('Bearing');
});

const stock = (qty) => shop.send(shop.admin, adjust(bearing, qty));

test('a linked item shows at 0 until stocked; 6 required and 2 on hand leave 4 to buy', async () => {
  expect(bearing).toMatchObject({ onHand: 0, required: 6, toBuy: 6 });
  await stock(2);
  expect(await room.reread(bearing)).toMatchObject({ onHand: 2, reserved: 0, toBuy: 4 });
  await stock(20);
  expect((await room.reread(bearing)).toBuy).toBe(0);
});

test('required counts COTS and hardware on active robots', async () => {
  const practice = await room.addRobot('Practice');
  await room.addBoughtPart({ robot: practice, name: 'Bearing', classification: 'hardware', quantity: 3 });
  expect((await room.reread(bearing)).required).toBe(9);
  await shop.admin.patch(`/robots/${practice.id}`, { active: false });
  expect((await room.reread(bearing)).required).toBe(6);
});

test('a robot’s own reservation isn’t subtracted twice, but stock held beyond need is', async () => {
  const lastYears = await room.addRobot('Last year’s');
  await room.addBoughtPart({ robot: lastYears, partNumber: 'AC-100', quantity: 3 });
  await shop.admin.patch(`/robots/${lastYears.id}`, { active: false });
  await stock(5);
  expect((await room.reserve(bearing, shop.robot, 2)).body.toBuy).toBe(1);
  expect((await room.reserve(bearing, lastYears, 3)).body.toBuy).toBe(4);
});

const take = (qty, robot = shop.robot) => shop.send(shop.admin, adjust(bearing, -qty, { robotId: robot.id }));
const toBuy = async () => (await room.reread(bearing)).toBuy;

describe('with 6 required', () => {
  test.each([
    ['Received, never stocked', 0, [() => room.receive(part)]],
    ['6 stocked, then taken', 0, [() => stock(6), () => take(6)]],
    ['6 stocked, Received, then taken', 0, [() => stock(6), () => room.receive(part), () => take(6)]],
    ['2 stocked and taken', 4, [() => stock(2), () => take(2)]],
  ])('%s leaves %d to buy', async (_case, left, steps) => {
    for (const step of steps) await step();
    expect(await toBuy()).toBe(left);
    expect(await room.exported()).toContain(left ? `${left} × Bearing [AC-100]` : 'Nothing to buy.');
  });

  test('stock that was Received for one robot is held from another', async () => {
    const practice = await room.addRobot('Practice');
    await room.addBoughtPart({ robot: practice, partNumber: 'AC-100', quantity: 6 });
    await room.receive(part);
    await stock(6);
    expect(await room.reread(bearing)).toMatchObject({ required: 12, needed: 6, held: 6, toBuy: 6 });
    await take(6);
    expect(await room.reread(bearing)).toMatchObject({ needed: 6, held: 0, toBuy: 6 });
  });

  test('pieces counted on the Received step are had', async () => {
    await shop.send(shop.admin, count(part.steps[0], 4));
    expect(await toBuy()).toBe(2);
  });

  test('what is put back from a robot is needed again, and other additions leave its takes alone', async () => {
    await stock(6);
    await take(6);
    await shop.send(shop.admin, adjust(bearing, 1, { robotId: shop.robot.id }));
    await shop.send(shop.admin, adjust(bearing, 2, { robotId: shop.robot.id, putBack: true }));
    expect(await room.reread(bearing)).toMatchObject({ onHand: 3, needed: 2, toBuy: 0 });
  });

  test('last season’s Received pieces hold none of this season’s stock', async () => {
    const old = await room.addRobot('Old');
    await room.receive(await room.addBoughtPart({ robot: old, partNumber: 'AC-100', quantity: 6 }));
    await shop.admin.patch(`/robots/${old.id}`, { active: false });
    await stock(6);
    expect(await toBuy()).toBe(0);
  });
});

describe('a nut with no listing, on two robots', () => {
  let nuts;
  const unmatched = async () => (await room.inventory()).unmatched;
  beforeEach(async () => {
    const robots = [shop.robot, await room.addRobot('Practice')];
    nuts = [];
    for (const robot of robots)
      nuts.push(await room.addBoughtPart({ robot, name: 'Hex nut #10-32', quantity: 20 }));
  });

  test('is one line, and leaves the list as it is Received', async () => {
    expect(await unmatched()).toMatchObject([{ name: 'Hex nut #10-32', toBuy: 40 }]);
    await room.receive(nuts[0]);
    expect(await room.exported()).toContain('20 × Hex nut #10-32');
    await room.receive(nuts[1]);
    expect(await unmatched()).toEqual([]);
  });

  test('counts stock kept under its name, also once that is renamed', async () => {
    const item = await room.addItem('hex nut  #10-32', 30);
    await shop.admin.patch(`/inventory/${item.id}`, { name: 'Nuts' });
    expect(await unmatched()).toEqual([]);
    expect(await room.exported()).toContain('\n10 × Nuts\n');
    await shop.send(shop.admin, adjust(item, 10));
    expect(await room.exported()).not.toMatch(/nut/i);
  });

  test('counts it even after a wrong match was unlinked', async () => {
    await room.match(nuts[0], await room.addListing({ sku: 'AC-9', name: 'Washer' }));
    await room.unlink(nuts[0]);
    expect(await room.reread(await room.addItem('Hex nut #10-32', 15))).toMatchObject({ toBuy: 25 });
  });

  test('can be matched to an item of another name', async () => {
    const item = await room.addItem('Jar of nuts', 5);
    await shop.admin.put(`/parts/${nuts[0].id}/inventory-item`, { inventoryItemId: item.id });
    expect(await room.reread(item)).toMatchObject({ required: 20, toBuy: 15 });
    await room.unlink(nuts[0], '?leaveStock=true');
    expect(await room.reread(item)).toMatchObject({ required: 0, onHand: 5 });
  });
});

test('unmatched namesakes on one robot are told apart by number, and a made-up number isn’t listed', async () => {
  await room.addBoughtPart({ name: 'Spring', partNumber: 'SP-10', quantity: 2 });
  await room.addBoughtPart({ name: 'Spring', partNumber: 'SP-20', quantity: 3 });
  await robotOf(shop).upload('Name,Quantity\nBlind rivet,68');
  const lines = (await room.exported()).split('\n');
  expect(lines).toEqual(
    expect.arrayContaining(['68 × Blind rivet', '2 × Spring [SP-10]', '3 × Spring [SP-20]']),
  );
});

describe('parts with a length', () => {
  const addCut = (inches, quantity, robot?) =>
    room.addBoughtPart({ robot, name: `Hex (${inches}" L) AC-914`, quantity });

  test('six pieces totalling 10.25 in are one 36 in bar, and the list says so', async () => {
    await room.addListing({ sku: 'AC-914', name: 'Hex Stock (36")', priceCents: 2499 });
    for (const [inches, quantity] of [
      [1.5, 1],
      [3.5, 1],
      [1.0625, 2],
      [1.5625, 2],
    ])
      await addCut(inches, quantity);
    expect(await room.exported()).toContain(
      '1 × Hex Stock (36") [AC-914]: $24.99 each = $24.99\n  For 6 pieces, 10.25 in altogether, cut from 36 in lengths',
    );
  });

  test('two robots share a bar, also once it is taken for one', async () => {
    await room.addListing({ sku: 'AC-914', name: 'Hex Stock (36")' });
    await addCut(5, 2);
    await addCut(5, 2, await room.addRobot('Practice'));
    const bar = await room.itemNamed('Hex Stock (36")');
    expect(bar).toMatchObject({ required: 1, toBuy: 1 });
    await shop.send(shop.admin, adjust(bar, 1), adjust(bar, -1, { robotId: shop.robot.id }));
    expect((await room.reread(bar)).toBuy).toBe(0);
  });

  test.each([
    ['that states its 3 in', 'Angle (3" L)'],
    ['that states no length', 'Angle'],
  ])('a listing %s, added for the 3 in angle, isn’t linked to the 5 and 12 in ones', async (_case, name) => {
    const angles = [];
    for (const [inches, quantity] of [
      [3, 1],
      [5, 4],
      [12, 4],
    ])
      angles.push(await room.addBoughtPart({ name: `Angle (${inches}" L) AC-929`, quantity }));
    await room.match(angles[0], await room.addListing({ sku: 'AC-929', name }));
    await room.addListing({ sku: 'AC-1', name: 'Anything else' });
    expect(await room.itemNamed(name)).toMatchObject({ toBuy: 1 });
    expect((await room.inventory()).unmatched).toMatchObject([{ toBuy: 4 }, { toBuy: 4 }]);
  });

  test('a part that is linked to something too short is listed by itself', async () => {
    const long = await room.addBoughtPart({ name: 'Angle (12" L)', quantity: 4 });
    await room.match(long, await room.addListing({ sku: 'AC-929', name: 'Angle (3" L)' }));
    expect(await room.exported()).toMatch(/4 × Angle \(12" L\)/);
    expect((await room.itemNamed('Angle (3" L)')).toBuy).toBe(0);
  });
});
