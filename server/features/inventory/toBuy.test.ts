import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { stockroomOf } from './testing/stockroom';

let server, shop, room, bearing;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  shop = await openShop(server);
  room = stockroomOf(shop);
  await room.addListing({ sku: 'AC-100', name: 'Bearing' });
  await room.addBoughtPart({ partNumber: 'AC-100', quantity: 6 });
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
