import { migrate } from '@/server/core/db/migrate';
import { withOldDatabase } from '@/server/testing/oldDatabase';
import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { stockroomOf } from './testing/stockroom';

let server, shop, room, listing, part, item;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  shop = await openShop(server);
  room = stockroomOf(shop);
  listing = await room.addListing({ sku: 'AC-100', name: 'Bearing', packSize: 10, priceCents: 2999 });
  part = await room.addBoughtPart({ partNumber: 'AC-100', quantity: 6 });
  item = await room.itemNamed('Bearing');
});

const call = (...request) => shop.admin.call(...request);
const listingPath = ({ id } = listing) => `${room.team}/catalog/${id}`;

test.each([
  ['bin', 'label', async () => [`/bins/${(await room.addBin('Bearing')).id}`]],
  ['item', 'name', async () => [`/inventory/${item.id}`]],
  ['listing', 'name', async () => [listingPath()]],
])('renaming a %s doesn’t overwrite a name that its author hadn’t seen', async (_kind, field, setUp) => {
  const [path] = await setUp();
  const rename = (to, seen) => call('PATCH', path, { [field]: to, expected: { [field]: seen } });
  expect(await rename('First', 'Bearing')).toMatchObject({ status: 200, body: { [field]: 'First' } });
  expect((await rename('First', 'Bearing')).status).toBe(200);
  expect(await rename('Second', 'Bearing')).toMatchObject({
    status: 409,
    body: { message: expect.stringMatching(/“First”.*“Second”/), details: { [field]: 'First' } },
  });
  expect((await rename('Second', 'First')).body[field]).toBe('Second');
});

describe('a bin', () => {
  test('that is removed leaves its stock in Unsorted', async () => {
    const [tote, shelf, unsorted] = [
      await room.addBin('Tote'),
      await room.addBin('Shelf'),
      await room.unsorted(),
    ];
    const nut = await room.addItem('Nut');
    await shop.send(
      shop.admin,
      adjust(item, 1),
      adjust(item, 2, { binId: tote.id }),
      adjust(nut, 5, { binId: tote.id }),
    );
    await shop.admin.delete(`/bins/${tote.id}`);
    expect((await room.inventory()).items).toMatchObject([
      { onHand: 3, stock: [{ binId: unsorted.id, qty: 3 }] },
      { onHand: 5, stock: [{ binId: unsorted.id, qty: 5 }] },
    ]);
    expect((await room.history(nut))[0].reason).toBe('Moved 5 to Unsorted, as Tote was removed');
    expect((await room.addBin('Crate')).position).toBeGreaterThan(shelf.position);
  });

  test('can’t take another’s label, and Unsorted stays', async () => {
    const [tote, unsorted] = [await room.addBin('Tote'), await room.unsorted()];
    expect((await call('PATCH', `/bins/${tote.id}`, { label: 'unsorted' })).status).toBe(409);
    expect((await call('PATCH', `/bins/${unsorted.id}`, { label: 'Floor' })).status).toBe(422);
    expect((await call('DELETE', `/bins/${unsorted.id}`)).status).toBe(422);
  });
});

describe('an item', () => {
  test('keeps a name that it was given, which no other item may have', async () => {
    await room.addItem('Nut');
    expect((await call('PATCH', `/inventory/${item.id}`, { name: 'nut' })).status).toBe(409);
    await call('PATCH', `/inventory/${item.id}`, { name: 'Hex bearings' });
    await room.addListing({ sku: 'AC-100', name: 'Ball bearing' });
    expect(await room.reread(item)).toMatchObject({ name: 'Hex bearings', required: 6 });
  });

  test('that is removed stays away, and its parts are still to buy', async () => {
    await shop.send(shop.admin, adjust(item, 2));
    await shop.admin.delete(`/inventory/${item.id}`);
    await room.addListing({ sku: 'AC-2', name: 'Anything else' });
    expect(await room.inventory()).toMatchObject({
      items: [],
      unmatched: [{ partIds: [part.id], toBuy: 6 }],
    });
  });
});

describe('a listing', () => {
  test('says what it would replace, where only a new one was meant', async () => {
    const entry = { vendor: 'acme', sku: 'ac-100', name: 'Collar', priceCents: 300, onlyIfNew: true };
    const { status, body } = await call('POST', `${room.team}/catalog`, entry);
    expect(status).toBe(409);
    expect(body.message).toContain(
      '“Bearing”, $29.99 per pack of 10. It would become “Collar”, $3.00 per pack of 10',
    );
    expect(await room.search('AC-100')).toEqual([listing]);
  });

  test('whose SKU is corrected keeps its links and stock', async () => {
    await shop.send(shop.admin, adjust(item, 2));
    const corrected = await shop.admin.patch(listingPath(), { sku: 'AC-101', priceCents: null });
    expect(await room.search('acme')).toMatchObject([
      { id: corrected.id, name: 'Bearing', packSize: 10, priceCents: null },
    ]);
    expect((await room.inventory()).items).toMatchObject([
      { id: item.id, catalogItemId: corrected.id, toBuy: 4 },
    ]);

    const other = await room.addListing({ sku: 'AC-102', name: 'Collar' });
    expect((await call('PATCH', listingPath(other), { sku: 'AC-101' })).status).toBe(409);
  });

  test.each([
    [2, { items: [{ catalogItemId: null, onHand: 2, toBuy: 4 }], unmatched: [] }],
    [0, { items: [], unmatched: [{ toBuy: 6 }] }],
  ])('that is removed with %d in stock leaves the figures true', async (onHand, left) => {
    if (onHand) await shop.send(shop.admin, adjust(item, onHand));
    await shop.admin.delete(listingPath());
    expect(await room.search('acme')).toEqual([]);
    expect(await room.inventory()).toMatchObject(left);
  });

  test('from the starter list comes back when the team’s own is removed, and can’t itself go', async () => {
    const [starter] = await room.search('WCP-0940');
    await shop.admin.patch(listingPath(starter), { priceCents: 100 });
    await shop.admin.delete(listingPath(starter));
    expect(await room.search('WCP-0940')).toEqual([starter]);
    expect((await call('DELETE', listingPath(starter))).status).toBe(422);
  });
});

test('an older database gains what was taken, and its stock counts for parts of the same name', () =>
  withOldDatabase('006-refusal-causes', async ({ db, insert }) => {
    const [teamId, at] = ['team', new Date(0).toISOString()];
    await insert('robots', { teamId, id: 'robot', name: 'Robot', season: 2027, active: 1, createdAt: at });
    await insert('subsystems', { teamId, id: 'drive', robotId: 'robot', name: 'Drive' });
    const place = {
      teamId,
      robotId: 'robot',
      subsystemId: 'drive',
      subsystemIds: '[]',
      createdAt: at,
      updatedAt: at,
    };
    const nut = { id: 'nut', name: 'Hex nut', partNumber: 'N', partNumberKey: 'n', quantity: 9, priority: 3 };
    await insert('parts', { ...place, ...nut, classification: 'hardware' });
    await insert(
      'inventoryItems',
      { teamId, id: 'twin', name: 'Hex nut', onHand: 0 },
      { teamId, id: 'nuts', name: 'hex nut', onHand: 4 },
    );
    const changes = [
      [10, 'robot'],
      [-2, 'robot'],
      [-3, 'robot'],
      [-1, null],
    ];
    await insert(
      'stockAdjustments',
      ...changes.map(([delta, robotId], id) => ({
        teamId,
        id: `a${id}`,
        inventoryItemId: 'nuts',
        delta,
        robotId,
        reason: 'Counted',
        at,
      })),
    );

    await migrate(db);
    const rows = (table) => db.selectFrom(table).selectAll().execute();
    expect(await rows('takenStock')).toEqual([{ teamId, inventoryItemId: 'nuts', robotId: 'robot', qty: 5 }]);
    expect(await rows('partCatalogLinks')).toMatchObject([
      { partId: 'nut', inventoryItemId: 'nuts', matchedAs: '["Hex nut","N"]' },
    ]);
  }));
