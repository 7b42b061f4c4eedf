import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { robotOf } from '../cad/testing/robot';
import { stockroomOf } from './testing/stockroom';

let server, shop, room, collar, part, item;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  shop = await openShop(server);
  room = stockroomOf(shop);
  await room.addListing({ sku: 'AC-100', name: 'Bearing' });
  collar = await room.addListing({ sku: 'AC-200', name: 'Collar' });
  part = await room.addBoughtPart({ name: 'Idler', partNumber: 'AC-100', quantity: 6 });
  item = await room.itemNamed('Bearing');
});

const send = async (write) => (await shop.send(shop.admin, write))[0];
const items = async () => (await room.inventory()).items;

describe('when a match is changed', () => {
  test('the stock follows, as the same item', async () => {
    await send(adjust(item, 6));
    await send(adjust(item, -2, { robotId: shop.robot.id }));
    await room.match(part, collar);
    expect(await items()).toMatchObject([
      { id: item.id, name: 'Collar', catalogItemId: collar.id, onHand: 4, toBuy: 0 },
    ]);
  });

  test('it joins the stock that the new listing has, and a late write for the old item lands there', async () => {
    await room.addBoughtPart({ partNumber: 'AC-200', quantity: 4 });
    const collars = await room.itemNamed('Collar');
    await shop.send(shop.admin, adjust(item, 3), adjust(collars, 1));
    await room.reserve(item, shop.robot, 2);
    await room.match(part, collar);
    expect(await send(adjust(item, 2))).toMatchObject({ status: 200 });
    expect(await items()).toMatchObject([{ id: collars.id, onHand: 6, reserved: 2, toBuy: 4 }]);
    expect((await room.history(collars)).reduce((sum, { delta }) => sum + delta, 0)).toBe(6);
  });

  test('stock that another part needs stays, and what was taken goes with its robot', async () => {
    await room.addBoughtPart({ robot: await room.addRobot('Practice'), partNumber: 'AC-100', quantity: 2 });
    await shop.send(shop.admin, adjust(item, 8), adjust(item, -6, { robotId: shop.robot.id }));
    await room.match(part, collar);
    expect(await items()).toMatchObject([
      { name: 'Bearing', onHand: 2, toBuy: 0 },
      { name: 'Collar', onHand: 0, toBuy: 0 },
    ]);
  });

  test('a part on an inactive robot holds none back', async () => {
    const old = await room.addRobot('Old');
    await room.addBoughtPart({ robot: old, partNumber: 'AC-100' });
    await shop.admin.patch(`/robots/${old.id}`, { active: false });
    await send(adjust(item, 6));
    await room.match(part, collar);
    expect(await items()).toMatchObject([{ name: 'Collar', onHand: 6, toBuy: 0 }]);
  });

  test.each([
    ['by someone who says to leave it', () => room.match(part, collar, { leaveStock: true })],
    [
      'because the part became another product',
      () => shop.admin.patch(`/parts/${part.id}`, { partNumber: 'AC-200' }),
    ],
  ])('%s, the stock stays', async (_case, change) => {
    await send(adjust(item, 6));
    await change();
    expect(await items()).toMatchObject([
      { name: 'Bearing', onHand: 6 },
      { name: 'Collar', toBuy: 6 },
    ]);
  });
});

describe('when the part is unlinked', () => {
  test('its stock still counts for it', async () => {
    await send(adjust(item, 4));
    await room.unlink(part);
    await room.unlink(part);
    expect(await room.inventory()).toMatchObject({
      items: [{ id: item.id, catalogItemId: null, toBuy: 2 }],
      unmatched: [],
    });
  });

  test('an empty item goes, and comes back for stock that was added offline', async () => {
    await room.unlink(part);
    expect(await room.inventory()).toMatchObject({ items: [], unmatched: [{ toBuy: 6 }] });
    expect(await send(adjust(item, 4))).toMatchObject({ status: 200 });
    expect(await room.inventory()).toMatchObject({
      items: [{ id: item.id, onHand: 4, toBuy: 2 }],
      unmatched: [],
    });
  });
});

describe('an import', () => {
  test.each([
    ['another vendor’s row with its SKU', 'Bolts R Us,AC-100,Ball bearing'],
    ['a row with its name', 'Bolts R Us,B-1,Idler'],
  ])('of %s moves no link away from stock', async (_case, row) => {
    await send(adjust(item, 12));
    await room.importFile(`vendor,sku,name\n${row}`);
    await room.addBoughtPart({ robot: await room.addRobot('Practice'), partNumber: 'AC-100', quantity: 6 });
    expect(await items()).toMatchObject([{ id: item.id, required: 12, toBuy: 0 }]);
  });

  test.each(['Bolts R Us', 'Another reseller'])(
    'that lists a Bolts R Us part under %s strands no stock that was added offline',
    async (vendor) => {
      await robotOf(shop).upload('Name,Part number,Quantity,Vendor\nClamp,AC-200,4,Bolts R Us');
      const collars = await room.itemNamed('Collar');
      await room.importFile(`vendor,sku,name\n${vendor},AC-200,Shaft collar`);
      await send(adjust(collars, 4));
      expect(await items()).toMatchObject([{ id: item.id }, { id: collars.id, required: 4, toBuy: 0 }]);
    },
  );

  test('that renames the listing keeps a link that was made by name', async () => {
    await room.addBoughtPart({ name: 'Collar', quantity: 2 });
    await send(adjust(await room.itemNamed('Collar'), 2));
    await room.importFile('vendor,sku,name\nAcme,AC-200,Shaft clamp\nOther,X-1,Collar');
    expect(await items()).toMatchObject([
      { name: 'Bearing' },
      { name: 'Shaft clamp', required: 2, toBuy: 0 },
    ]);
  });

  test('that lists a part stocked by hand gives that stock the listing', async () => {
    await room.addBoughtPart({ name: 'Nut', partNumber: 'AC-300', quantity: 9 });
    const nuts = await room.addItem('Nut', 5);
    await room.importFile('vendor,sku,name\nAcme,AC-300,Nylock (10-Pack)');
    expect(await items()).toMatchObject([{ name: 'Bearing' }, { id: nuts.id, name: 'Nylock', toBuy: 4 }]);
  });
});

test.each(['bearing', 'AC-100', 'Idler'])(
  'adding an item named %s opens the one that exists',
  async (name) => {
    expect(await room.addItem(name)).toMatchObject({ id: item.id, toBuy: 6 });
    expect(await items()).toHaveLength(1);
  },
);
