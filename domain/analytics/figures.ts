import { groupBy, naturalOrder } from '../common/collections';
import type { Machine } from '../parts/machines';
import { FORMER_MEMBER } from '../teams/teams';
import {
  NO_MACHINE,
  processLabel,
  type Analytics,
  type AnalyticsQuery,
  type MedianTime,
  type Tally,
} from './analytics';
import { addDays, countDays, dayReader, dayStarts, firstWhere } from './days';
import { openSpans, timeWork, type RobotHistory, type StepHistory, type TimedWork } from './history';

export function analyse(
  { steps, people, machines }: RobotHistory,
  query: AnalyticsQuery,
  now: number,
): Analytics {
  const dayOf = dayReader(query.timeZone);
  const dayCount = Math.max(0, Math.min(countDays(query.from, query.to), countDays(query.from, dayOf(now))));
  const starts = dayStarts(query.from, dayCount + 1, dayOf);
  /** -1 before the range, `dayCount` after it. */
  const dayIndex = (time: number): number =>
    firstWhere(0, starts.length, (index) => time < (starts[index] ?? Infinity)) - 1;

  const doneByDay = groupBy(timeWork(steps), ({ completion }) => dayIndex(completion.from));
  const days = remainingPerDay(steps, dayCount, dayIndex).map((remaining, index) => ({
    day: addDays(query.from, index),
    remaining,
    done: doneByDay.get(index) ?? [],
  }));
  const doneInRange = days.flatMap(({ done }) => done);
  const shopWork = doneInRange.filter(({ step }) => !step.isReceived);
  const received = doneInRange.filter(({ step }) => step.isReceived);
  return {
    burndown: days.map((day) => ({ ...day, done: day.done.length })),
    cycleTimes: medianCycleTimes(shopWork, machines),
    received: received.length > 0 ? medianTime(received) : null,
    byMember: tally(
      doneInRange.map(({ completion }) => completion.doneBy),
      people,
      FORMER_MEMBER,
    ),
    byMachine: tally(
      doneInRange.map(({ completion }) => completion.machineId),
      machines,
      NO_MACHINE,
    ),
  };
}

function remainingPerDay(
  steps: readonly StepHistory[],
  dayCount: number,
  dayIndex: (time: number) => number,
): number[] {
  const changes = new Map<number, number>();
  const change = (time: number, by: number): void => {
    const index = Math.max(0, dayIndex(time));
    changes.set(index, (changes.get(index) ?? 0) + by);
  };
  for (const { from, to } of steps.flatMap(openSpans)) {
    change(from, 1);
    change(to, -1);
  }
  let remaining = 0;
  return Array.from({ length: dayCount }, (_, index) => (remaining += changes.get(index) ?? 0));
}

function medianCycleTimes(work: readonly TimedWork[], machines: readonly Machine[]): Analytics['cycleTimes'] {
  const types = new Map(machines.map(({ id, type }) => [id, type]));
  return [...groupBy(work, ({ completion }) => types.get(completion.machineId ?? '') ?? null)]
    .map(([type, ofType]) => ({ type, ...medianTime(ofType) }))
    .sort(
      (a, b) => b.medianMs - a.medianMs || naturalOrder.compare(processLabel(a.type), processLabel(b.type)),
    );
}

const medianTime = (work: readonly TimedWork[]): MedianTime => ({
  medianMs: median(work.map(({ cycleMs }) => cycleMs)),
  steps: work.length,
});

function median(values: number[]): number {
  const half = values.length / 2;
  const middle = Float64Array.from(values)
    .sort()
    .slice(Math.ceil(half) - 1, Math.floor(half) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

/** Most steps first. Ids that aren't in `known` share one line. */
function tally(ids: readonly (string | null)[], known: RobotHistory['people'], otherName: string): Tally[] {
  const byId = new Map(known.map((named) => [named.id, named]));
  return [...groupBy(ids, (id) => byId.get(id ?? ''))]
    .map(([named, marks]) => ({ id: named?.id ?? null, name: named?.name ?? otherName, steps: marks.length }))
    .sort((a, b) => b.steps - a.steps || naturalOrder.compare(a.name, b.name));
}
