import fc from 'fast-check';
import { applyChanges } from './teamCopy';
import { ViewBuilder } from './teamView';
import { sampleChanges, samplePart } from './testing/copies';

const PART_IDS = ['a', 'b', 'c', 'd', 'e'];

const event = fc.record({
  kind: fc.constantFrom('tap', 'tap', 'tap', 'drop', 'serverEdit'),
  partId: fc.constantFrom(...PART_IDS),
  stepIndex: fc.nat(2),
});

function press({ id: stepId, completionId }, clientId) {
  const tap = { clientId, stepId, tappedAt: '2027-01-06T00:00:00.000Z' };
  return completionId ? { ...tap, type: 'undoStep', completionId } : { ...tap, type: 'completeStep' };
}

test('a tap, a dropped write or a server edit changes the identity of its own part and no other', () => {
  fc.assert(
    fc.property(fc.array(event, { maxLength: 25 }), (events) => {
      const views = new ViewBuilder('me');
      let copy = applyChanges(null, sampleChanges({ parts: PART_IDS.map((id) => samplePart(id)) }), 0);
      let queued = [];
      let view = views.build(copy, queued);

      for (const [index, { kind, partId, stepIndex }] of events.entries()) {
        const step = view.parts.get(partId).steps[stepIndex];
        if (kind === 'tap') queued = [...queued, press(step, `write-${index}`)];
        else if (kind === 'drop') queued = queued.filter(({ stepId }) => stepId !== step.id);
        else copy = applyChanges(copy, sampleChanges({ parts: [samplePart(partId, `Edit ${index}`)] }), 0);

        const next = views.build(copy, queued);
        for (const id of PART_IDS.filter((other) => other !== partId))
          expect(next.parts.get(id)).toBe(view.parts.get(id));
        expect([...next.parts.values()]).toEqual(PART_IDS.map((id) => next.parts.get(id)));
        expect(next.viewer).toBe(view.viewer);
        expect(next.members).toBe(view.members);
        expect(next).toEqual(new ViewBuilder('me').build(copy, queued));
        if (kind === 'tap') {
          const status = step.status === 'done' ? 'todo' : 'done';
          expect(next.parts.get(partId).steps[stepIndex]).toMatchObject({ status, queued: true });
        }
        view = next;
      }
      // Dropping the writes is the whole rollback.
      expect(views.build(copy, []).parts).toBe(copy.records.parts);
      expect(
        [...copy.records.parts.values()].flatMap(({ steps }) => steps).filter(({ doneBy }) => doneBy),
      ).toEqual([]);
    }),
    { seed: 2027, numRuns: 100 },
  );
});
