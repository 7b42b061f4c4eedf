import fc from 'fast-check';
import { deriveStatus, isAssignedTo, nextStep } from './status';

const todo = { status: 'todo', designerId: null, assigneeId: null };
const done = { ...todo, status: 'done' };
const part = (fields) => ({ blocked: false, designerId: null, fabricatorId: null, steps: [], ...fields });

test.each([
  ['no steps', {}, 'not_started'],
  ['only a fabricator', { fabricatorId: 'sam', steps: [todo] }, 'not_started'],
  ['a designer', { designerId: 'sam' }, 'designing'],
  ['a designer on a step', { steps: [todo, { ...todo, designerId: 'sam' }] }, 'designing'],
  ['a later step done', { designerId: 'sam', steps: [todo, done] }, 'in_progress'],
  ['a piece counted', { steps: [{ ...todo, made: 1 }] }, 'in_progress'],
  ['every step done', { steps: [done, done] }, 'done'],
  ['a block', { blocked: true, steps: [done] }, 'blocked'],
])('the status of a part with %s', (_, fields, status) => {
  expect(deriveStatus(part(fields))).toBe(status);
});

test('a part is someone’s when they design or make it, or any of its steps', () => {
  const theirs = [
    { designerId: 'sam' },
    { fabricatorId: 'sam' },
    { steps: [todo, { ...todo, designerId: 'sam' }] },
    { steps: [{ ...done, assigneeId: 'sam' }] },
  ].map(part);
  expect(theirs.filter((one) => isAssignedTo(one, 'sam'))).toEqual(theirs);
  expect(theirs.filter((one) => isAssignedTo(one, 'tia'))).toEqual([]);
});

const designerId = fc.constantFrom(null, 'sam');
const anyPart = fc
  .record({
    designerId,
    steps: fc.array(fc.record({ status: fc.constantFrom('todo', 'done'), designerId }), { maxLength: 5 }),
  })
  .map(part);
const forAnyPart = (check) => fc.assert(fc.property(anyPart, check), { seed: 1, numRuns: 300 });

test('a part is done exactly when it has steps and no next one', () =>
  forAnyPart((one) => {
    expect(deriveStatus(one) === 'done').toBe(one.steps.length > 0 && !nextStep(one.steps));
  }));

test('the next step never skips an open one', () =>
  forAnyPart(({ steps }) => {
    const next = nextStep(steps);
    const earlier = next ? steps.slice(0, steps.indexOf(next)) : steps;
    expect(earlier.filter(({ status }) => status === 'todo')).toEqual([]);
    expect(next?.status).not.toBe('done');
  }));

test('the order of steps never changes the status, and a block always does', () =>
  forAnyPart((one) => {
    expect(deriveStatus({ ...one, steps: [...one.steps].reverse() })).toBe(deriveStatus(one));
    expect(deriveStatus({ ...one, blocked: true })).toBe('blocked');
  }));
