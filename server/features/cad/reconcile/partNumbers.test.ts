import fc from 'fast-check';
import { partFieldsSchema } from '@/domain/parts/partEdit';
import { assignPartNumbers } from './partNumbers';

const numbersFor = (parts, taken = []) => {
  const numbers = assignPartNumbers(parts, taken);
  return parts.map((part) => numbers.get(part));
};

test('numbers are readable, and a real one is never lost to a made-up one', () => {
  const parts = [
    ['P 1', null],
    ['Plate', 'P-1'],
    ['Shaft', 'wcp-0914'],
    ['Socket button head cap screw #10-32 x 0.375', null],
  ].map(([name, partNumber]) => ({ name, partNumber }));
  expect(numbersFor(parts, ['WCP-0914'])).toEqual([
    'P-1 #2',
    'P-1',
    'wcp-0914 #2',
    'SOCKET-BUTTON-HEAD-CAP-SCREW-10-32-X',
  ]);
});

test('any parts get numbers that Part Edit accepts, unique in any letter case', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', 'A', 'ß', '-', '#2', '🔩', 'x'.repeat(19), 'b c'),
    minLength: 1,
  });
  const parts = fc.array(fc.record({ name: text, partNumber: fc.option(text) }), { maxLength: 40 });
  fc.assert(
    fc.property(parts, (list) => {
      const numbers = numbersFor(list);
      expect(new Set(numbers.map((number) => number.toLowerCase())).size).toBe(list.length);
      for (const number of numbers) expect(partFieldsSchema.shape.partNumber.parse(number)).toBe(number);
    }),
    { seed: 1 },
  );
});
