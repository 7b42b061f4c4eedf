import { catalogEntrySchema } from '@/domain/inventory/catalog';
import { catalogItemId } from './identity';
import { Matcher } from './matcher';
import { STARTER_ITEMS } from './starter';
import starterList from './starterList.json';

const matcher = new Matcher().add(
  [
    ['bearing', 'VEXpro', '217-2731', 'Hex Bearing'],
    ['blue', 'Acme', 'ac-3480_blue', 'Soft Wheel'],
    ['green', 'Acme', 'ac-3480_green', 'Soft Wheel'],
    ['half', 'Acme', 'AC-0016-1/2', 'QTY 10 - 1/2" Bushing'],
    ['short', 'Acme', '25', 'Chain'],
    ['maker', 'WCP', 'XY-900', 'Encoder'],
    ['reseller', 'Acme', 'XY-900', 'Encoder, resold'],
    ['flanged', 'Acme', 'AC-2986', 'Flanged Bearing (FR8ZZ-HexHD)'],
    ['screw', 'Acme', 'AC-0265', '#10-32 x .375" L SHCS'],
    ['module', 'SDS', '', 'Swerve Module'],
  ].map(([id, vendor, sku, name]) => ({ id, vendor, sku, name })),
);
const match = (part) => matcher.find(part);

test.each([
  ['a SKU in any case', 'Wheel', 'AC-3480_BLUE', 'blue'],
  ['a SKU inside the name', 'Flanged Bearing (217-2731)', 'P-1', 'bearing'],
  ['a SKU inside the number', 'Radio', 'VH-109/217-2731 (old)', 'bearing'],
  ['a SKU with a slash', 'Bushing AC-0016-1/2.', '', 'half'],
  ['a SKU typed with a dash', 'Thing', '217–2731', 'bearing'],
  ['a SKU before a name', 'Hex Bearing', 'ac-3480_green', 'green'],
  ['a name, whatever its case, punctuation and pack', '1/2  BUSHING', 'P-1', 'half'],
  ['a name where there is no SKU', 'swerve-module', '', 'module'],
  ['a number inside a listing’s name', 'Hex bore bearing', 'FR8ZZ-HexHD', 'flanged'],
  ['no shorter number inside one', 'Round bore bearing', 'FR8ZZ', undefined],
  ['no size inside one', 'Nut', '10-32', undefined],
  ['no other measure', '1.2 Bushing', '', undefined],
  ['no longer SKU', 'Thing', '217-27310', undefined],
  ['no short SKU inside a name', '#25 Sprocket', '', undefined],
  ['no name that fits several', 'Soft Wheel', '', undefined],
  ['no name with two SKUs', '217-2731 in ac-3480_blue', '', undefined],
  ['no SKU of two vendors', 'Thing', 'XY-900', undefined],
  ['nothing for a name without words', '???', '', undefined],
])('finds %s', (_case, name, number, id) => {
  expect(match({ name, numbers: [number], vendor: null })?.id).toBe(id);
});

test('the part’s vendor settles a SKU that two vendors list', () => {
  expect(match({ name: 'Thing', numbers: ['XY-900'], vendor: 'West Coast Products' }).id).toBe('maker');
});

test('starter items are valid and distinct, and every price has its year', () => {
  expect(STARTER_ITEMS.size).toBe(starterList.items.length);
  for (const item of starterList.items) {
    expect(catalogEntrySchema.parse(item)).toEqual(item);
    expect(item.priceYear === null).toBe(item.priceCents === null);
  }
});

test('ids never change, because links and stock in existing databases hold them', () => {
  expect(catalogItemId({ vendor: 'WCP', sku: 'WCP-0940', name: 'Any name' })).toBe(
    'd4d900b0-cadf-676a-bb0d-32acd9260ed8',
  );
  expect(catalogItemId({ vendor: 'SDS', sku: '', name: 'Swerve Module' })).toBe(
    '166592da-1332-316e-07b0-f97b82977881',
  );
});
