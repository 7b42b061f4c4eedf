import fc from 'fast-check';
import { firstInOrder } from './firstInOrder';

test('gives the start of a stable sort', () => {
  const byRank = (a, b) => a.rank - b.rank;
  fc.assert(
    fc.property(fc.array(fc.nat(9), { size: 'medium' }), fc.nat(12), (ranks, count) => {
      const items = ranks.map((rank, position) => ({ rank, position }));
      expect(firstInOrder(items, count, byRank)).toEqual([...items].sort(byRank).slice(0, count));
    }),
    { seed: 1 },
  );
});
