import fc from 'fast-check';
import { dayRangeSchema, describeDuration } from './analytics';
import { addDays, dayReader, dayStarts } from './days';
import { analyse } from './figures';

const HOUR = 3_600_000;

describe('calendar days', () => {
  it.each([
    ['America/Los_Angeles', '2027-03-14', '2027-03-14T08:00:00.000Z'],
    ['America/Los_Angeles', '2027-03-15', '2027-03-15T07:00:00.000Z'],
    // Clocks go from 23:59 to 01:00.
    ['America/Santiago', '2024-09-08', '2024-09-08T04:00:00.000Z'],
    ['Asia/Kathmandu', '2027-01-09', '2027-01-08T18:15:00.000Z'],
    ['Pacific/Kiritimati', '2027-01-09', '2027-01-08T10:00:00.000Z'],
    ['Etc/GMT+12', '2027-01-09', '2027-01-09T12:00:00.000Z'],
  ])('in %s, %s starts at %s', (timeZone, day, start) => {
    expect(dayStarts(addDays(day, -1), 2, dayReader(timeZone))[1]).toBe(Date.parse(start));
  });
});

describe('a range', () => {
  const problems = (from, to) =>
    dayRangeSchema.safeParse({ from, to }).error?.issues.map(({ message }) => message);

  it('may be one day or 366, with spaces around', () => {
    expect(problems(' 2027-01-09 ', '2027-01-09')).toBeUndefined();
    expect(problems('2027-01-01', '2028-01-01')).toBeUndefined();
  });

  it.each([
    ['2027-01-01', '2028-01-02', 'A range can be up to 366 days.'],
    ['2027-01-09', '2027-01-08', 'To can’t be before From.'],
    ['1/9/2027', '2027-01-10', 'From must be a date written like 2027-01-09.'],
    ['2027-02-01', '2027-02-30', 'To must be a date written like 2027-01-09.'],
    ['0027-01-09', '2027-01-10', 'From must be in a year from 1992 to 2100.'],
  ])('from %s to %s is refused', (from, to, message) => {
    expect(problems(from, to)).toEqual([message]);
  });
});

it.each([
  [20_000, 'under 1 min'],
  [0.75 * HOUR, '45 min'],
  [HOUR - 1, '1 h'],
  [2.5 * HOUR, '2 h 30 min'],
  [48 * HOUR - 1, '2 d'],
  [76 * HOUR, '3 d 4 h'],
])('%d ms reads as %s', (ms, words) => {
  expect(describeDuration(ms)).toBe(words);
});

it('agrees with counting each day on its own, across a clock change', () => {
  const time = fc.nat(14 * 24).map((hours) => Date.UTC(2027, 2, 8) + hours * HOUR);
  const end = fc.option(time, { freq: 2, nil: Infinity });
  const span = fc.tuple(time, end).map(([a, b]) => ({ from: Math.min(a, b), to: Math.max(a, b) }));
  const mark = fc.record({
    id: fc.uuid(),
    doneBy: fc.constantFrom('sam', 'gone', null),
    machineId: fc.constantFrom('mill', null),
  });
  const completion = fc.tuple(span, mark).map(([stood, made]) => ({ ...stood, ...made, doneAt: stood.from }));
  const step = fc.record({
    partId: fc.constantFrom('a', 'b', 'c'),
    order: fc.nat(5),
    isReceived: fc.boolean(),
    planned: span,
    absences: fc.array(span, { maxLength: 2 }),
    completions: fc.uniqueArray(completion, { maxLength: 2, selector: ({ id }) => id }),
  });
  const zone = fc.constantFrom('America/Los_Angeles', 'America/Havana', 'Asia/Kolkata', 'Pacific/Auckland');
  const people = [{ id: 'sam', name: 'Sam' }];
  const machines = [{ id: 'mill', teamId: 'team', name: 'Mill', type: 'mill' as const }];

  const property = fc.property(fc.array(step, { size: 'medium' }), zone, (steps, timeZone) => {
    const query = { from: '2027-03-11', to: '2027-03-17', timeZone };
    const figures = analyse({ steps, people, machines }, query, Date.UTC(2028, 0));

    const dayOf = dayReader(timeZone);
    const expected = Array.from({ length: 7 }, (_, index) => {
      const day = addDays(query.from, index);
      const byThen = (at) => at !== Infinity && dayOf(at) <= day;
      const lasts = ({ from, to }) => byThen(from) && !byThen(to);
      const left = steps.filter(
        (s) => lasts(s.planned) && !s.absences.some(lasts) && !s.completions.some(lasts),
      );
      const done = steps.flatMap((s) => s.completions).filter(({ from }) => dayOf(from) === day);
      return { day, remaining: left.length, done: done.length };
    });
    expect(figures.burndown).toEqual(expected);

    const doneCount = expected.reduce((sum, { done }) => sum + done, 0);
    const times = [...figures.cycleTimes, figures.received ?? { steps: 0 }];
    for (const lines of [times, figures.byMember, figures.byMachine]) {
      expect(lines.map(({ steps }) => steps).reduce((a, b) => a + b, 0)).toBe(doneCount);
    }
  });
  fc.assert(property, { seed: 6 });
});
