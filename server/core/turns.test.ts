import fc from 'fast-check';
import { Turns } from './turns';

test('each line runs its tasks in order, no more than its share at once, whether they fail or not', () =>
  fc.assert(
    fc.asyncProperty(
      fc.scheduler(),
      fc.integer({ min: 1, max: 3 }),
      fc.array(fc.record({ line: fc.constantFrom('a', 'b'), fails: fc.boolean() })),
      async (scheduler, atOnce, tasks) => {
        const turns = new Turns(atOnce);
        const lines = { a: { running: 0, most: 0, begun: [] }, b: { running: 0, most: 0, begun: [] } };
        const taken = tasks.map(({ line, fails }, index) =>
          turns.take(line, async () => {
            const seen = lines[line];
            seen.begun.push(index);
            seen.most = Math.max(seen.most, ++seen.running);
            await scheduler.schedule(Promise.resolve());
            seen.running -= 1;
            if (fails) throw new Error('Failed');
          }),
        );
        await scheduler.waitFor(Promise.allSettled(taken));
        for (const [name, { most, begun }] of Object.entries(lines)) {
          expect(begun).toEqual(tasks.flatMap(({ line }, index) => (line === name ? [index] : [])));
          expect(most).toBe(Math.min(atOnce, begun.length));
        }
      },
    ),
    { seed: 1 },
  ));
