import fc from 'fast-check';
import { countTo, makersOf, totalOf, withCounts } from './pieces';

const SEEDED = { seed: 2027, numRuns: 300 };
const untouched: any = { counts: [], made: 0, completionId: null, sentBack: null };

const quantities = fc.integer({ min: 1, max: 40 });
// Long enough to pass the point at which old counts are summed.
const changes = fc.array(
  fc.record({ userId: fc.constantFrom('sam', 'tia', null), delta: fc.integer({ min: -4, max: 5 }) }),
  { maxLength: 150, size: 'max' },
);

const countAll = (quantity, list) =>
  list.reduce(
    (step, { userId, delta }, index) =>
      countTo(step, quantity, step.made + delta, { id: `count ${index}`, userId, at: `time ${index}` }),
    withCounts(untouched, [], quantity),
  );

test('a step’s count is its changes in order, held between none and the quantity', () => {
  const property = fc.property(quantities, changes, (quantity, list) => {
    const made = list.reduce((sum, { delta }) => Math.max(0, Math.min(quantity, sum + delta)), 0);
    expect(countAll(quantity, list)).toMatchObject({ made, status: made === quantity ? 'done' : 'todo' });
  });
  fc.assert(property, SEEDED);
});

test('each piece has one maker, and the list of counts stays short', () => {
  const property = fc.property(quantities, changes, (quantity, list) => {
    const step = countAll(quantity, list);
    expect(makersOf(step).reduce((sum, { count }) => sum + count, 0)).toBe(totalOf(step.counts));
    expect(step.counts.length).toBeLessThanOrEqual(60);
  });
  fc.assert(property, SEEDED);
});

test('a quantity that changes and goes back leaves the step as it was', () => {
  const property = fc.property(quantities, quantities, changes, (quantity, mistake, list) => {
    const step = countAll(quantity, list);
    const changed = withCounts(step, step.counts, mistake);
    expect(changed.status === 'done').toBe(step.made >= mistake);
    expect(withCounts(changed, changed.counts, quantity)).toEqual(step);
  });
  fc.assert(property, SEEDED);
});
