import fc from 'fast-check';
import { groupMyParts, ownProgress, readyByMachine, standingOf, workedOnSince } from './myParts';

const person = fc.constantFrom('me', 'other', null);
const step = fc
  .record({
    name: fc.constantFrom('Cut', 'Received'),
    assigneeId: person,
    designerId: person,
    doneBy: person,
    machineId: fc.constantFrom('lathe', 'mill', null),
  })
  .map((fields) => ({ ...fields, status: fields.doneBy ? 'done' : 'todo' }));
const rarely = fc.constantFrom(false, false, false, true);
const parts = fc.array(
  fc.record({
    partNumber: fc.string(),
    priority: fc.integer({ min: 1, max: 4 }),
    classification: fc.constantFrom('custom', 'cots'),
    designerId: person,
    fabricatorId: person,
    blocked: rarely,
    removedFromCad: rarely,
    changedSinceWork: fc.constant([]),
    steps: fc.array(step, { maxLength: 4 }),
  }),
);
const check = (predicate) => fc.assert(fc.property(parts, predicate), { seed: 2027, numRuns: 300 });
const firstOpen = (part) => part.steps.find(({ status }) => status === 'todo');
const namesMe = (part) => /"(designerId|fabricatorId|assigneeId)":"me"/.test(JSON.stringify(part));

const plate = (stepFields = {}, fields = {}): any => ({
  ...{ classification: 'custom', fabricatorId: null, designerId: null, changedSinceWork: [] },
  steps: [{ name: 'Cut', status: 'todo', assigneeId: null, counts: [], ...stepFields }],
  ...fields,
});

test.each([
  ['my step', plate({ assigneeId: 'me' }, { fabricatorId: 'other' }), 'ready'],
  ['nobody’s step on a part that I make', plate({}, { fabricatorId: 'me' }), 'ready'],
  ['a part that I only designed', plate({}, { designerId: 'me' }), 'open'],
  [
    'one that I designed and another makes',
    plate({}, { designerId: 'me', fabricatorId: 'other' }),
    'waitingOnOther',
  ],
  [
    'another’s step on a part that I make',
    plate({ assigneeId: 'other' }, { fabricatorId: 'me' }),
    'waitingOnOther',
  ],
  ['a bought part', plate({ name: 'Received' }, { classification: 'cots' }), 'toReceive'],
  ['a part removed from CAD', plate({ assigneeId: 'me' }, { removedFromCad: true }), 'removed'],
  ['a blocked part', plate({ assigneeId: 'me' }, { blocked: true }), 'blocked'],
  ['a finished part that changed', plate({ status: 'done' }, { changedSinceWork: [{}] }), 'changed'],
])('%s', (_name, part, kind) => expect(standingOf(part, 'me').kind).toBe(kind));

test('every part that names me is in exactly one group, and any other is only ever open', () =>
  check((all) => {
    const groups = groupMyParts(all, 'me');
    const grouped = Object.values(groups).flat();
    expect(new Set(grouped).size).toBe(grouped.length);
    expect(grouped.filter(namesMe)).toHaveLength(all.filter(namesMe).length);
    expect(grouped.filter((part) => !namesMe(part) && !groups.open.includes(part))).toEqual([]);
  }));

test('nothing blocked, removed or someone else’s gets a button', () =>
  check((all) => {
    const { ready, open } = groupMyParts(all, 'me');
    const wrong = (part) => part.blocked || part.removedFromCad || firstOpen(part).assigneeId === 'other';
    expect([...ready, ...open].filter(wrong)).toEqual([]);
    expect(open.filter((part) => part.fabricatorId || firstOpen(part).assigneeId)).toEqual([]);
  }));

test('open work lists the parts that I am on first', () =>
  check((all) => {
    expect(groupMyParts(all, 'me').open.map(namesMe).map(Number).join('')).toMatch(/^1*0*$/);
  }));

test('a machine’s count is the ready and open parts whose next step is there', () =>
  check((all) => {
    const groups = groupMyParts(all, 'me');
    const atLathe = [...groups.ready, ...groups.open].filter((part) => firstOpen(part).machineId === 'lathe');
    expect(readyByMachine(groups).get('lathe') ?? 0).toBe(atLathe.length);
  }));

test.each([
  ['ready', 0],
  ['open', 1],
])('finishing a %s step raises my progress by one, and its total by %i', (group, rise) =>
  check((all) => {
    const [part] = groupMyParts(all, 'me')[group];
    fc.pre(part !== undefined);
    const { done, total } = ownProgress(all, 'me');
    Object.assign(firstOpen(part), { status: 'done', doneBy: 'me' });
    expect(ownProgress(all, 'me')).toEqual({ done: done + 1, total: total + rise });
  }),
);

test('today’s work is what I marked or counted since midnight, latest first', () => {
  const counted = (userId, at, machineId?) => plate({ machineId, counts: [{ userId, at, pieces: 2 }] });
  const all = [
    counted('me', '2027-01-05T23:00Z'),
    counted('me', '2027-01-06T09:00Z', 'lathe'),
    counted('other', '2027-01-06T10:00Z'),
    plate({ doneBy: 'me', doneAt: '2027-01-06T11:00Z' }),
  ];
  const midnight = Date.parse('2027-01-06T00:00Z');
  expect(workedOnSince(all, 'me', midnight, null)).toEqual([all[3], all[1]]);
  expect(workedOnSince(all, 'me', midnight, 'lathe')).toEqual([all[1]]);
});
