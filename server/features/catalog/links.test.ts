import { writeTeam } from '@/server/core/changes/teamTransaction';
import { fileForm } from '@/server/testing/people';
import { startServer } from '@/server/testing/server';
import { adjust, openShop } from '@/server/testing/shop';
import { stockroomOf } from '../inventory/testing/stockroom';
import { autoLinkParts } from './autoLink';

let server, shop, room, bearing, collar;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

beforeEach(async () => {
  shop = await openShop(server);
  room = stockroomOf(shop);
  bearing = await room.addListing({ sku: 'AC-100', name: 'Bearing' });
  collar = await room.addListing({ sku: 'AC-200', name: 'Collar' });
});

const choose = (part, listing) =>
  shop.admin.call('PUT', `/parts/${part.id}/catalog-link`, { catalogItemId: listing.id });
const relink = () => writeTeam(server.context, shop.team.id, (tx) => autoLinkParts(tx));
const itemNames = async () => (await room.inventory()).items.map(({ name }) => name);
const changesSince = ({ cursor }) =>
  shop.admin.get(`${room.team}/changes?since=${encodeURIComponent(cursor)}`);

test('a bought part links by itself, and devices get the link, the item and its listing', async () => {
  const before = await room.copy();
  const part = await room.addBoughtPart({ partNumber: 'ac-100' });
  expect(await changesSince(before)).toMatchObject({
    catalogLinks: [{ id: part.id, catalogItemId: bearing.id, linkType: 'auto', confirmed: false }],
    inventoryItems: [{ name: 'Bearing', catalogItemId: bearing.id, onHand: 0 }],
    catalogItems: [bearing],
  });
});

test('linking again sends devices nothing', async () => {
  await room.addBoughtPart({ partNumber: 'AC-100' });
  await room.addBoughtPart({ name: 'Mystery' });
  const before = await room.copy();
  await relink();
  expect(Object.keys(await changesSince(before)).sort()).toEqual([
    'cursor',
    'includedWrites',
    'reset',
    'role',
    'serverTime',
  ]);
});

test('a custom part is never linked, and a part that becomes custom loses its match', async () => {
  const custom = await room.addBoughtPart({ partNumber: 'AC-100', classification: 'custom' });
  expect((await choose(custom, bearing)).status).toBe(422);
  const part = await room.addBoughtPart({ partNumber: 'AC-200' });
  await shop.admin.patch(`/parts/${part.id}`, { classification: 'custom' });
  expect(await room.copy()).toMatchObject({ catalogLinks: [], inventoryItems: [], catalogItems: [] });
});

test('a catalog change links waiting parts, and drops a match that it makes ambiguous', async () => {
  const part = await room.addBoughtPart({ name: 'Hex Hub' });
  const hub = await room.addListing({ sku: 'AC-300', name: 'hex hub' });
  expect((await room.linkOf(part)).catalogItemId).toBe(hub.id);
  await room.addListing({ sku: 'AC-301', name: 'Hex Hub (4-Pack)' });
  expect(await room.linkOf(part)).toBeUndefined();
});

test('confirmed and manual links outlast a new part number', async () => {
  const confirmed = await room.addBoughtPart({ name: 'Bearing' });
  const manual = await room.addBoughtPart({ partNumber: 'AC-100' });
  await choose(confirmed, bearing);
  await choose(manual, collar);
  await shop.admin.patch(`/parts/${confirmed.id}`, { partNumber: 'AC-200' });
  await relink();
  expect(await room.linkOf(confirmed)).toMatchObject({
    catalogItemId: bearing.id,
    linkType: 'auto',
    confirmed: true,
  });
  expect(await room.linkOf(manual)).toMatchObject({ catalogItemId: collar.id, linkType: 'manual' });
});

test('a sync links by CAD’s numbers, keeps a person’s links, and stops requiring removed parts', async () => {
  const bom = (...rows) => fileForm('robot.csv', ['Name,Part Number,Quantity,Vendor', ...rows].join('\n'));
  const rows = ['Left bearing,AC-100,2,Acme', 'Right bearing,AC-100,3,Acme', 'Clamp,AC-100,1,Acme'];
  const cadLink = await shop.admin.post(`/robots/${shop.robot.id}/cad-links`, bom(...rows));
  expect((await room.itemNamed('Bearing')).required).toBe(6);

  const clamp = (await room.copy()).parts.find(({ name }) => name === 'Clamp');
  await choose(clamp, collar);
  await shop.admin.post(`/cad-links/${cadLink.id}/sync`, bom(...rows.slice(1)));
  expect((await room.inventory()).items).toMatchObject([
    { name: 'Bearing', required: 3 },
    { name: 'Collar', required: 1 },
  ]);
});

test('an unlinked part stays unlinked until someone links it', async () => {
  const part = await room.addBoughtPart({ partNumber: 'AC-100' });
  const before = await room.copy();
  await shop.admin.delete(`/parts/${part.id}/catalog-link`);
  await relink();
  expect((await changesSince(before)).removed.catalogLinks).toEqual([part.id]);
  expect((await choose(part, bearing)).body.linkType).toBe('manual');
});

test('a corrected match leaves no item behind', async () => {
  const part = await room.addBoughtPart({ partNumber: 'AC-100' });
  await choose(part, collar);
  expect(await itemNames()).toEqual(['Collar']);
  await shop.send(shop.admin, adjust(await room.itemNamed('Collar'), 2));
  await choose(part, bearing);
  expect(await itemNames()).toEqual(['Bearing']);
});

test('a search for a part starts with its listing, then the likeliest', async () => {
  const part = await room.addBoughtPart({ name: 'Kraken X44 motor, brushless' });
  const found = async () => (await shop.admin.get(`${room.team}/catalog?partId=${part.id}`)).items;
  expect((await found())[0].name).toContain('Kraken X44');
  await choose(part, collar);
  expect((await found()).slice(0, 2)).toMatchObject([
    collar,
    { name: expect.stringContaining('Kraken X44') },
  ]);
});

test('stock that was added by hand under the same name counts once a part is linked', async () => {
  const item = await room.addItem('bearing', 2);
  await room.addBoughtPart({ partNumber: 'AC-100', quantity: 6 });
  expect((await room.inventory()).items).toMatchObject([{ id: item.id, toBuy: 4 }]);
});

test('a team’s own rows are its alone', async () => {
  const rivals = await openShop(server);
  const theirs = stockroomOf(rivals);
  const part = await theirs.addBoughtPart({ partNumber: 'AC-100' });
  expect(await theirs.search('acme')).toEqual([]);
  expect(await theirs.linkOf(part)).toBeUndefined();
  await expect(
    rivals.admin.put(`/parts/${part.id}/catalog-link`, { catalogItemId: bearing.id }),
  ).rejects.toThrow('not in the catalog');
});

test('a team’s row replaces a starter row for that team, with the same link and stock', async () => {
  const part = await room.addBoughtPart({ partNumber: 'WCP-0940' });
  const [starter] = await room.search('WCP-0940');
  await shop.send(shop.admin, adjust((await room.inventory()).items[0], 3));
  const before = await room.copy();

  await room.addListing({
    vendor: 'West Coast Products',
    sku: 'wcp-0940',
    name: 'Kraken',
    priceCents: 19_999,
  });
  expect(await changesSince(before)).toMatchObject({
    catalogItems: [{ id: starter.id, priceCents: 19_999, priceYear: null, builtIn: false }],
    inventoryItems: [{ name: 'Kraken', onHand: 3 }],
  });
  expect((await room.linkOf(part)).catalogItemId).toBe(starter.id);
  expect(await itemNames()).toEqual(['Kraken']);
  expect(await stockroomOf(await openShop(server)).search('WCP-0940')).toEqual([starter]);
});
