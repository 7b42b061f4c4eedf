import fc from 'fast-check';
import { progressOf, recentCompletions, stepsLeftByMachine } from './progress';
import { deriveStatus } from './status';

const minute = (count) => new Date(Date.UTC(2027, 0, 9, 0, count)).toISOString();

/** `doneAts` has an entry per step: the minute when it was done, or null. */
function part(doneAts, fields = {}): any {
  const steps = doneAts.map((at, index) => ({
    id: `step-${index}`,
    order: index + 1,
    status: at === null ? 'todo' : 'done',
    doneAt: at === null ? null : minute(at),
  }));
  const facts = { quantity: 1, classification: 'custom', blocked: false, designerId: null, steps, ...fields };
  return { removedFromCad: false, ...facts, status: deriveStatus(facts) };
}

const anyPart = fc
  .tuple(
    fc.array(fc.option(fc.nat(500), { freq: 3 }), { maxLength: 6 }),
    fc.record({
      quantity: fc.integer({ min: 1, max: 999 }),
      blocked: fc.boolean(),
      removedFromCad: fc.boolean(),
    }),
  )
  .map(([doneAts, fields]) => part(doneAts, fields));

const holds = (property) => fc.assert(fc.property(fc.array(anyPart), property), { seed: 6 });
const inCad = (parts) => parts.filter(({ removedFromCad }) => !removedFromCad);

describe('completion', () => {
  it('weights steps by quantity, counts blocked parts and leaves out removed ones', () => {
    const progress = progressOf([
      part([1, null, null], { quantity: 2 }),
      part([2], { classification: 'cots', quantity: 4 }),
      part([3, null], { blocked: true }),
      part([4, 5, null], { removedFromCad: true, quantity: 50 }),
    ]);
    // (2 + 4 + 1) / (6 + 4 + 2)
    expect(progress).toMatchObject({ percent: 58.3, stepsDone: 3, stepCount: 6 });
    expect(progress.partsByStatus).toEqual({
      not_started: 0,
      designing: 0,
      in_progress: 1,
      done: 1,
      blocked: 1,
    });
  });

  it('is 0 with no steps, and says how many custom parts have none', () => {
    const parts = [
      part([]),
      part([]),
      part([], { classification: 'hardware' }),
      part([], { removedFromCad: true }),
    ];
    expect(progressOf(parts)).toMatchObject({ percent: 0, customWithoutSteps: 2 });
  });

  it('stays under 100 with one step in thousands left', () => {
    const nearlyAll = part(Array(30).fill(1), { quantity: 999 });
    expect(progressOf([nearlyAll, part([null])]).percent).toBe(99.9);
  });

  it('is 100 exactly when there are steps and all are done', () => {
    holds((parts) => {
      const steps = inCad(parts).flatMap(({ steps }) => steps);
      const allDone = steps.length > 0 && steps.every(({ status }) => status === 'done');
      expect(progressOf(parts).percent === 100).toBe(allDone);
    });
  });

  it('never falls when steps are marked', () => {
    holds((parts) => {
      const marked = parts.map((each) => ({
        ...each,
        steps: each.steps.map((step) => (step.order === 1 ? { ...step, status: 'done' } : step)),
      }));
      expect(progressOf(marked).percent).toBeGreaterThanOrEqual(progressOf(parts).percent);
    });
  });

  it('puts each part that is in CAD under one status', () => {
    holds((parts) => {
      const counts = Object.values(progressOf(parts).partsByStatus);
      expect(counts.reduce((a, b) => a + b)).toBe(inCad(parts).length);
    });
  });
});

describe('recent completions', () => {
  it('are the 20 newest, newest first', () => {
    holds((parts) => {
      const times = parts.flatMap(({ steps }) => steps.map(({ doneAt }) => doneAt)).filter(Boolean);
      expect(recentCompletions(parts).map(({ step }) => step.doneAt)).toEqual(
        times.sort().reverse().slice(0, 20),
      );
    });
  });

  it('lead with the later step of two marked in one instant', () => {
    expect(recentCompletions([part([7, 7])]).map(({ step }) => step.order)).toEqual([2, 1]);
  });
});

test('a machine’s steps are ready only when they come next on a part that can be worked on', () => {
  const at = (machineId, status = 'todo') => ({ machineId, status });
  const parts: any = [
    { steps: [at('saw', 'done'), at('router'), at('mill'), at('router')] },
    { steps: [at(null), at('router')] },
    { steps: [at('mill')], blocked: true },
    { steps: [at('lathe')], removedFromCad: true },
  ];
  expect(Object.fromEntries(stepsLeftByMachine(parts))).toEqual({
    router: { left: 3, ready: 1 },
    mill: { left: 2, ready: 0 },
  });
});
