import fc from 'fast-check';
import { groupMyParts, ownProgress } from './myParts';

const person = fc.constantFrom('me', 'other', null);
const step = fc
  .record({
    assigneeId: person,
    designerId: person,
    doneBy: person,
    machineId: fc.constantFrom('lathe', 'mill', null),
  })
  .map((fields) => ({ ...fields, status: fields.doneBy ? 'done' : 'todo' }));
const parts = fc.array(
  fc.record({
    robotId: fc.constantFrom('a', 'b'),
    designerId: person,
    fabricatorId: person,
    blocked: fc.boolean(),
    removedFromCad: fc.boolean(),
    steps: fc.array(step, { maxLength: 4 }),
  }),
);
const ALL = { robotId: null, machineId: null };
const check = (predicate) => fc.assert(fc.property(parts, predicate), { seed: 2027 });
const firstOpen = (part) => part.steps.find(({ status }) => status === 'todo');

test('every part that names me is in exactly one group, and no other part is', () =>
  check((all) => {
    const grouped = Object.values(groupMyParts(all, 'me', ALL)).flat();
    const mine = all.filter((part) =>
      /"(designerId|fabricatorId|assigneeId)":"me"/.test(JSON.stringify(part)),
    );
    expect(grouped).toHaveLength(mine.length);
    expect(mine.every((part) => grouped.includes(part))).toBe(true);
  }));

test('a ready part is unblocked, and its very next step is mine or nobody’s', () =>
  check((all) => {
    const { ready, finished } = groupMyParts(all, 'me', ALL);
    expect(ready.filter((part) => part.blocked || firstOpen(part).assigneeId === 'other')).toEqual([]);
    expect(finished.filter((part) => part.steps.length === 0 || firstOpen(part))).toEqual([]);
  }));

test('filters keep only what is next at that machine, on that robot', () =>
  check((all) => {
    const { ready } = groupMyParts(all, 'me', { robotId: 'a', machineId: 'lathe' });
    const expected = groupMyParts(all, 'me', ALL).ready.filter(
      (part) => part.robotId === 'a' && firstOpen(part).machineId === 'lathe',
    );
    expect(ready).toEqual(expected);
  }));

test('finishing a ready step raises my progress by one of the same total', () =>
  check((all) => {
    const part = groupMyParts(all, 'me', ALL).ready.find(({ removedFromCad }) => !removedFromCad);
    fc.pre(part !== undefined);
    const { done, total } = ownProgress(all, 'me', null);
    Object.assign(firstOpen(part), { status: 'done', doneBy: 'me' });
    expect(ownProgress(all, 'me', null)).toEqual({ done: done + 1, total });
  }));
