import { startServer } from '@/server/testing/server';
import { openShop } from '@/server/testing/shop';
import { stockroomOf } from '../inventory/testing/stockroom';

let server, room;
beforeAll(async () => {
  server = await startServer();
});
beforeEach(async () => {
  room = stockroomOf(await openShop(server));
});
afterAll(() => server.stop());

const HEADER = 'vendor,sku,name,price_usd,url';
const ROWS = [
  'Acme,AC-1,Bearing (10-Pack),29.99,https://acme.example/1',
  'Acme,AC-2-PK4,Collar,,www.acme.example/2',
  'Acme,,Module,"$1,249.00",',
];
const importLines = (...lines) => room.importFile(lines.join('\n'));

test('rows come in with their pack sizes, and an empty price is unknown', async () => {
  expect((await importLines(HEADER, ...ROWS)).body).toEqual({ added: 3, updated: 0, unchanged: 0 });
  expect(await room.search('acme')).toMatchObject([
    { sku: 'AC-1', packSize: 10, priceCents: 2999, builtIn: false },
    { sku: 'AC-2-PK4', packSize: 4, priceCents: null, url: 'https://www.acme.example/2' },
    { sku: '', packSize: 1, priceCents: 124_900, url: null },
  ]);
});

test('importing again updates rather than doubles', async () => {
  await importLines(HEADER, ...ROWS);
  const again = await importLines(HEADER, 'ACME,ac-1,Bearing (10-Pack),31.50,', ...ROWS.slice(1), ROWS[1]);
  expect(again.body).toEqual({ added: 0, updated: 1, unchanged: 2 });
  expect((await room.search('acme')).map(({ priceCents }) => priceCents)).toEqual([3150, null, 124_900]);
});

test('a file without prices wipes none, unless the pack that was priced has changed', async () => {
  await importLines(HEADER, ...ROWS);
  await importLines('vendor,sku,name', 'Acme,AC-1,Hex bearing');
  expect(await room.search('AC-1')).toMatchObject([{ name: 'Hex bearing', packSize: 10, priceCents: 2999 }]);
  await importLines('vendor,sku,name,pack size', 'Acme,AC-1,Hex bearing,50');
  expect(await room.search('AC-1')).toMatchObject([{ packSize: 50, priceCents: null }]);
});

test('a spreadsheet’s headings, semicolons and decimal commas are read', async () => {
  await importLines('Price list', '', 'Item;Part Number;Supplier;Price;Year', 'Bearing;AC-1;Acme;12,50;2027');
  expect(await room.search('acme')).toMatchObject([{ name: 'Bearing', priceCents: 1250, priceYear: 2027 }]);
});

test.each([
  ['Acme,AC-9,Gear,1.234,', 'Row 5, column “price_usd”: “1.234” could mean 1234 dollars or 1.234.'],
  ['Acme,AC-9,Gear,€5,', 'Row 5, column “price_usd”: “€5” is not a price in US dollars'],
  ['Acme,AC-9,,5,', 'Row 5, column “name”: Item name is required.'],
  ['Acme,AC-9,Gear,5,ftp://acme.example', 'Row 5, column “url”: The link must be a web address'],
  ['Acme,AC-1,Gear,5,', 'Row 5, column “sku”: “AC-1” is also in row 2'],
])('the row %s refuses the whole file', async (row, message) => {
  const reply = await importLines(HEADER, ...ROWS, row);
  expect(reply).toMatchObject({ status: 422, body: { message: expect.stringContaining(message) } });
  expect(await room.search('acme')).toEqual([]);
});

test('a total is no item, and numbers are read as a spreadsheet shows them', async () => {
  await importLines(
    'vendor,sku,name,price,pack size',
    'Acme,AC-1,Rivet,3.00E+01,"1,000"',
    'Acme total,,,30.00,',
  );
  expect(await room.search('acme')).toMatchObject([{ sku: 'AC-1', packSize: 1000, priceCents: 3000 }]);
});

test('a pack size that could be one or a thousand is refused', async () => {
  const { body } = await importLines('vendor,sku,name,pack size', 'Acme,AC-1,Rivet,1.000');
  expect(body.message).toContain('Row 2, column “pack size”: Write a whole number in plain digits');
});

test('a file with no items, or no SKU column, says so', async () => {
  expect((await importLines(HEADER)).body.message).toBe('That file has no items under its header.');
  expect((await importLines('vendor,name', 'Acme,Gear')).body.message).toContain('“sku”');
});
