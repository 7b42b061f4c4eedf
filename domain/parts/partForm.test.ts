import { changesIn, NOBODY, partFormOf, planOf, seenByPlan, stepsPlannedAway } from './partForm';

const step = (name, status = 'todo') => ({
  id: name,
  name,
  status,
  machineId: null,
  assigneeId: null,
  designerId: null,
});
const part = {
  name: 'Plate',
  partNumber: 'P-1',
  material: null,
  quantity: 1,
  classification: 'custom',
  priority: 3,
  blocked: false,
  designerId: 'sam',
  fabricatorId: null,
  stepsVersion: 7,
  steps: [step('Cut', 'done'), step('Tap')],
};
const form = partFormOf(part);

test('a form sends only the fields that changed', () => {
  expect(changesIn(form, part)).toEqual({});
  expect(changesIn({ ...form, quantity: 2, designerId: null }, part)).toEqual({
    quantity: 2,
    designerId: null,
  });
});

test('changed steps go with the version that the form opened on, unless the part swaps them', () => {
  const steps = [...form.steps].reverse();
  expect(changesIn({ ...form, steps }, part)).toEqual({ steps, stepsVersion: 7 });
  expect(changesIn({ ...form, steps, classification: 'cots' }, part)).toEqual({ classification: 'cots' });
});

test('a plan leaves out what was left blank, and can take a person off', () => {
  const blank = { classification: null, priority: null, designerId: null, fabricatorId: null, steps: [] };
  expect(planOf(blank)).toEqual({});
  expect(planOf({ ...blank, designerId: NOBODY, steps: [step('Cut')] })).toEqual({
    designerId: null,
    steps: [{ name: 'Cut' }],
  });
});

test('a plan loses a step only by leaving out its name', () => {
  expect(stepsPlannedAway(part, { priority: 1 })).toEqual([]);
  expect(stepsPlannedAway(part, { steps: [{ name: 'tap' }, { name: 'CUT' }] })).toEqual([]);
  expect(stepsPlannedAway(part, { steps: [{ name: 'Tap' }] })).toEqual([part.steps[0]]);
});

test('a plan says what was seen only of what it sets', () => {
  const parts = [{ ...part, id: 'plate' }];
  expect(seenByPlan(parts, { designerId: null, priority: undefined })).toEqual({
    plate: { designerId: 'sam' },
  });
  expect(seenByPlan(parts, { steps: [{ name: 'Tap' }] })).toEqual({ plate: { stepsVersion: 7 } });
});
