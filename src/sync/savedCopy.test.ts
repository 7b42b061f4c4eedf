import fc from 'fast-check';
import { SavedCopy } from './savedCopy';
import { applyChanges } from './teamCopy';
import { sampleChanges, samplePart } from './testing/copies';
import { Disk } from './testing/disk';

const RUNS = { seed: 2027, numRuns: 100 };
const partId = fc.nat(7).map((number) => `part-${number}`);

const update = fc.record({
  tab: fc.nat(1),
  name: fc.string({ unit: 'grapheme', maxLength: 8 }),
  edited: fc.array(partId, { maxLength: 3 }),
  removed: fc.array(partId, { maxLength: 2 }),
  // A CAD sync touches more parts than a patch may hold.
  size: fc.constantFrom(0, 0, 0, 0, 0, 160),
  reset: fc.constantFrom(false, false, false, true),
  reload: fc.boolean(),
  deviceNow: fc.integer({ min: -1500, max: 1500 }),
});

const open = (disk, pause = async () => {}) =>
  new SavedCopy({ copyStorage: disk.open(pause), random: Math.random }, 'team/');

function advance(tab, { name, edited, removed, size, reset, deviceNow }, cursor) {
  const ids = [...edited, ...Array.from({ length: size }, (_, index) => `part-${index}`)];
  const parts = ids.map((id) => samplePart(id, name));
  const changes = sampleChanges({
    cursor,
    reset,
    parts,
    removed: { parts: removed },
    includedWrites: [cursor],
  });
  if (reset) tab.saved.forgetBase();
  tab.copy = { ...applyChanges(tab.copy, changes, deviceNow), ownMarks: { [cursor]: deviceNow } };
}

async function reload(tab, disk) {
  tab.saved = open(disk);
  tab.copy = await tab.saved.load();
}

test('whichever of two tabs saved last, loading gives exactly its copy', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(update, { minLength: 1, maxLength: 8 }), async (updates) => {
      const disk = new Disk();
      const tabs = [0, 1].map(() => ({ saved: open(disk), copy: null }));
      for (const [index, change] of updates.entries()) {
        const tab = tabs[change.tab];
        if (change.reload) await reload(tab, disk);
        advance(tab, change, `cursor-${index}`);
        await tab.saved.save(tab.copy);
        expect(await open(disk).load()).toEqual(tab.copy);
        expect(disk.entries.size).toBe(2);
      }
    }),
    RUNS,
  );
});

test('two tabs saving at once leave one tab’s copy whole, and the next save sticks', async () => {
  await fc.assert(
    fc.asyncProperty(fc.scheduler(), update, update, update, async (scheduler, first, second, later) => {
      const disk = new Disk();
      const pause = () => scheduler.schedule(Promise.resolve());
      const tabs = [first, second].map((change, index) => {
        const tab = { saved: open(disk, pause), copy: null };
        advance(tab, change, `cursor-${index}`);
        return tab;
      });
      await scheduler.waitFor(Promise.all(tabs.map(({ saved, copy }) => saved.save(copy))));
      expect(tabs.map(({ copy }) => copy)).toContainEqual(await open(disk).load());

      const tab = tabs[later.tab];
      advance(tab, later, 'later');
      await scheduler.waitFor(tab.saved.save(tab.copy));
      expect(await open(disk).load()).toEqual(tab.copy);
    }),
    RUNS,
  );
});

test('a save cut short at any point leaves the old copy or the new one', async () => {
  await fc.assert(
    fc.asyncProperty(update, update, update, fc.nat(3), async (first, second, third, callsLeft) => {
      const disk = new Disk();
      const tab = { saved: open(disk), copy: null };
      for (const [index, change] of [first, second].entries()) {
        advance(tab, change, `cursor-${index}`);
        await tab.saved.save(tab.copy);
      }
      const old = tab.copy;
      advance(tab, third, 'new');
      disk.fails = () => callsLeft-- <= 0;
      await tab.saved.save(tab.copy).catch(() => {});
      disk.fails = () => false;
      expect([old, tab.copy]).toContainEqual(await open(disk).load());
    }),
    RUNS,
  );
});

test('a copy saved by another release still opens, without its cursor', async () => {
  const disk = new Disk();
  const copy = applyChanges(null, sampleChanges({ reset: true, parts: [samplePart('plate')] }), 0);
  await open(disk).save(copy);
  for (const [key, text] of disk.entries)
    disk.entries.set(key, JSON.stringify({ ...JSON.parse(text), release: '0.0.1' }));
  expect(await open(disk).load()).toEqual({ ...copy, cursor: '' });
});
