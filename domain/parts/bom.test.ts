import { arrangeBom, filterBom, NO_FACETS, partIdsIn } from './bom';

const subsystems = [
  { id: 'intake', name: 'Intake' },
  { id: 'drive', name: 'Drive' },
  { id: 'empty', name: 'Climber' },
];
const part = (partNumber, name, fields = {}) => ({
  id: partNumber,
  partNumber,
  name,
  robotId: 'robot',
  subsystemIds: ['intake'],
  cadPartNumber: null,
  status: 'not_started',
  priority: 3,
  classification: 'custom',
  steps: [],
  notes: [],
  changedSinceWork: [],
  ...fields,
});
const bom = arrangeBom('robot', subsystems, [
  part('P-10', 'Side plate (1/4")', {
    priority: 1,
    material: 'Polycarbonate',
    notes: [{ problem: true, resolvedAt: null }],
    steps: [
      { machineId: 'saw', status: 'done' },
      { status: 'todo' },
      { machineId: 'mill', status: 'todo', assigneeId: 'sam' },
    ],
  }),
  part('P-2', 'Poulie crantée', {
    status: 'done',
    priority: 1,
    designerId: 'sam',
    notes: [{ problem: true, resolvedAt: 'noon' }],
  }),
  part('P-5', 'Old plate', { removedFromCad: true, subsystemIds: ['empty'], priority: 1 }),
  part('P-3', 'Bearing', {
    subsystemIds: ['intake', 'drive'],
    cadPartNumber: 'WCP-0783',
    classification: 'cots',
    changedSinceWork: [{ field: 'name' }],
  }),
  part('P-4', 'Another robot’s', { robotId: 'other' }),
]);
const found = (search, facets = {}) => [...partIdsIn(filterBom(bom, search, { ...NO_FACETS, ...facets }))];

test('a robot’s parts are in natural order under each subsystem that uses them', () => {
  expect(
    bom.sections.map(({ subsystem, entries }) => [subsystem.name, ...entries.map(({ part }) => part.id)]),
  ).toEqual([
    ['Drive', 'P-3'],
    ['Intake', 'P-2', 'P-3', 'P-10'],
  ]);
});

test.each([
  ['  ', ['P-3', 'P-2', 'P-10']],
  [' PLATE side ', ['P-10']],
  ['(1/4"', ['P-10']],
  ['crantee', ['P-2']],
  ['p-1', ['P-10']],
  ['wcp-07', ['P-3']],
  ['polycarb plate', ['P-10']],
  ['null', []],
  ['.*', []],
])('searching for %j', (search, ids) => expect(found(search)).toEqual(ids));

test('filters narrow each other and the search', () => {
  expect(found('', { priority: 1 })).toEqual(['P-2', 'P-10']);
  expect(found('', { priority: 1, status: 'done' })).toEqual(['P-2']);
  expect(found('', { subsystemId: 'drive' })).toEqual(['P-3']);
  expect(found('plate', { classification: 'cots' })).toEqual([]);
});

test.each([
  [{ machineId: 'mill' }, ['P-10']],
  [{ machineId: 'saw' }, []],
  [{ personId: 'sam' }, ['P-2', 'P-10']],
  [{ need: 'steps' }, ['P-2']],
  [{ need: 'attention' }, ['P-3', 'P-10']],
])('filtering by %j', (facets, ids) => expect(found('', facets)).toEqual(ids));

test('a removed part can be searched for, but is in no count or filter', () => {
  const removed = (search, facets = {}) =>
    filterBom(bom, search, { ...NO_FACETS, ...facets }).removed.map(({ part }) => part.id);
  expect([removed(''), removed('old'), found('old')]).toEqual([['P-5'], ['P-5'], []]);
  expect([removed('side'), removed('', { priority: 1 })]).toEqual([[], []]);
});
