import fc from 'fast-check';
import { naturalOrder } from './collections';

const collator = new Intl.Collator('en', { numeric: true, sensitivity: 'base' });
const piece = fc.oneof(
  fc.constantFrom(...'aAbZ0019 -_./', ...'éÉñøßæ–’”°×Ωж', '10', '007'),
  fc.string({ maxLength: 1 }),
);
const name = fc.array(piece, { maxLength: 6 }).map((pieces) => pieces.join(''));

test('natural order is that of an English collator that reads numbers and ignores case and accents', () => {
  fc.assert(
    fc.property(name, name, name, (start, a, b) => {
      expect(naturalOrder.compare(start + a, start + b)).toBe(collator.compare(start + a, start + b));
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('part numbers sort as people count', () => {
  const sorted = ['26-P-2', '26-p-10', '26-P-10a', '26-P-0100', 'Écrou', 'plate', 'Plate 2', 'Plate 10'];
  expect([...sorted].reverse().sort(naturalOrder.compare)).toEqual(sorted);
});
