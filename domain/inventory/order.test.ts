import fc from 'fast-check';
import { partsToSource } from './demand';
import { formatCents, readPrice } from './money';
import { orderOf, orderText } from './order';
import { pieceName, statedPackSize } from './packs';

const listing = (id, vendor, fields) => [
  id,
  { id, vendor, sku: id, packSize: 1, priceCents: null, priceYear: null, url: null, ...fields },
];

test('the export goes by vendor in whole packs, and leaves nothing out', () => {
  const catalog = new Map([
    listing('W-1', 'WCP', { packSize: 10, priceCents: 3000, priceYear: 2026, url: 'https://wcp.example/1' }),
    listing('W-2', 'West Coast Products', {}),
    listing('W-3', 'WCP', { priceCents: 500 }),
    listing('A-1', 'Acme', { packSize: 4 }),
  ]);
  const items = [
    { name: 'Motor', catalogItemId: 'W-2', toBuy: 2 },
    { name: 'Bearing', catalogItemId: 'W-1', toBuy: 41 },
    { name: 'In stock', catalogItemId: 'W-3', toBuy: 0 },
    { name: 'Collar', catalogItemId: 'A-1', toBuy: 4 },
  ];
  const unlinked = [{ name: 'Swerve module', partNumber: 'DRV-4', vendor: 'SDS', toBuy: 4 }];

  expect(orderText(orderOf(items, catalog, unlinked)).split('\n')).toEqual([
    'To buy',
    '',
    'Vendor: Acme',
    '1 pack (4 needed) × Collar [A-1]: pack of 4, price unknown',
    'Subtotal: price unknown',
    '',
    'Vendor: WCP',
    '5 packs (41 needed) × Bearing [W-1]: $30.00 per pack of 10 (2026 price) = $150.00',
    '  https://wcp.example/1',
    '2 × Motor [W-2]: price unknown',
    'Subtotal: $150.00, plus 1 item of unknown price',
    '',
    'Not linked to the catalog (price unknown)',
    '4 × Swerve module [DRV-4], SDS',
    '',
    'Total: $150.00, plus 3 items of unknown price',
  ]);
  expect(orderText(orderOf([], catalog, []))).toBe('Nothing to buy.');
});

test('only bought parts that are still in CAD on active robots need sourcing', () => {
  const part = (id, fields) => ({
    id,
    robotId: 'on',
    classification: 'cots',
    removedFromCad: false,
    ...fields,
  });
  const parts = [
    part('cots'),
    part('hardware', { classification: 'hardware' }),
    part('custom', { classification: 'custom' }),
    part('removed', { removedFromCad: true }),
    part('retired', { robotId: 'off' }),
  ];
  const robots = [
    { id: 'on', active: true },
    { id: 'off', active: false },
  ];
  expect(partsToSource(parts, robots).map(({ id }) => id)).toEqual(['cots', 'hardware']);
});

test.each([
  ['Lock Nut (100-Pack)', 100, 'Lock Nut'],
  ['Cable - 2 Pack', 2, 'Cable'],
  ['QTY 10 - 2 Inch Wheels', 10, '2 Inch Wheels'],
  ['Plugs - QTY 2 - 1" x 1"', 2, 'Plugs - 1" x 1"'],
  ['Battery (Set of 2)', 2, 'Battery'],
  ['QTY 10 FT - Flat Belt', undefined, 'QTY 10 FT - Flat Belt'],
  ['X2 Pack of Hardware', undefined, 'X2 Pack of Hardware'],
])('%s is a pack of %s', (name, size, piece) => {
  expect([statedPackSize(name), pieceName(name)]).toEqual([size, piece]);
});

test.each([
  ['12', 1200],
  ['12.5', 1250],
  ['.99', 99],
  ['0', 0],
  ['12,99', 1299],
  ['1.249,99', 124_999],
  ['1 249,99 USD', 124_999],
  ['1,000,000', 100_000_000],
  ['19.9900', 1999],
  ['', null],
  ['N/A', null],
])('the price “%s” is %s cents', (text, cents) => {
  expect(readPrice(text)).toEqual({ cents });
});

test.each(['1,249', '$1.249', '0.125', '-5', '(5.00)', '£5', '5-10', '1,24,9', '1,249,99', '1e3', '.'])(
  'the price “%s” is a problem, never a guess',
  (text) => expect(readPrice(text).problem).toContain(text),
);

test('any shown price reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(100_000_000), (cents) => readPrice(formatCents(cents)).cents === cents),
    { seed: 2027 },
  );
});
