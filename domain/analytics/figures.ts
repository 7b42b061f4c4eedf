import { groupBy } from '../common/collections';
import type { Machine } from '../parts/machines';
import { FORMER_MEMBER } from '../teams/teams';
import { NO_MACHINE, processLabel, type Analytics, type AnalyticsQuery, type Tally } from './analytics';
import { addDays, countDays, dayReader, dayStarts, firstWhere } from './days';

/** A step that a robot has or once had, with the mark that stands on it, if any. Times are in milliseconds. */
export interface StepHistory {
  partId: string;
  order: number;
  inCad: boolean;
  createdAt: number;
  removedAt: number | null;
  doneAt: number | null;
  doneBy: string | null;
  /** The machine that the step had when it was marked. */
  machineId: string | null;
}

export interface RobotHistory {
  steps: readonly StepHistory[];
  /** Today's members. Anyone else is a former member. */
  members: readonly { id: string; name: string }[];
  /** Deleted ones too. */
  machines: readonly Machine[];
}

type DoneStep = StepHistory & { doneAt: number };
type TimedStep = Pick<DoneStep, 'doneAt' | 'doneBy' | 'machineId'> & { cycleMs: number };

export function analyse(
  { steps, members, machines }: RobotHistory,
  query: AnalyticsQuery,
  now: number,
): Analytics {
  const dayOf = dayReader(query.timeZone);
  const dayCount = Math.max(0, Math.min(countDays(query.from, query.to), countDays(query.from, dayOf(now))));
  const starts = dayStarts(query.from, dayCount + 1, dayOf);
  /** -1 before the range, `dayCount` after it. */
  const dayIndex = (time: number): number =>
    firstWhere(0, starts.length, (index) => time < (starts[index] ?? Infinity)) - 1;

  const doneByDay = groupBy(timeSteps(steps), ({ doneAt }) => dayIndex(doneAt));
  const days = remainingPerDay(steps, dayCount, dayIndex).map((remaining, index) => ({
    day: addDays(query.from, index),
    remaining,
    done: doneByDay.get(index) ?? [],
  }));
  const doneInRange = days.flatMap(({ done }) => done);
  return {
    burndown: days.map((day) => ({ ...day, done: day.done.length })),
    cycleTimes: medianCycleTimes(doneInRange, machines),
    byMember: tally(
      doneInRange.map(({ doneBy }) => doneBy),
      members,
      FORMER_MEMBER,
    ),
    byMachine: tally(
      doneInRange.map(({ machineId }) => machineId),
      machines,
      NO_MACHINE,
    ),
  };
}

/** A step remains from the day it is planned until the day it is done or taken off its part. */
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
  for (const { inCad, createdAt, doneAt, removedAt } of steps) {
    if (!inCad) continue;
    change(createdAt, 1);
    change(Math.max(createdAt, Math.min(doneAt ?? Infinity, removedAt ?? Infinity)), -1);
  }
  let remaining = 0;
  return Array.from({ length: dayCount }, (_, index) => (remaining += changes.get(index) ?? 0));
}

/** Each done step's time since the completion before it on its part, or since its creation for the first. */
function timeSteps(steps: readonly StepHistory[]): TimedStep[] {
  const done = steps.filter((step): step is DoneStep => step.doneAt !== null);
  return [...groupBy(done, ({ partId }) => partId).values()].flatMap((onPart) =>
    onPart
      .sort((a, b) => a.doneAt - b.doneAt || a.order - b.order)
      .map(({ createdAt, doneAt, doneBy, machineId }, index) => ({
        doneAt,
        doneBy,
        machineId,
        cycleMs: Math.max(0, doneAt - (onPart[index - 1]?.doneAt ?? createdAt)),
      })),
  );
}

function medianCycleTimes(
  steps: readonly TimedStep[],
  machines: readonly Machine[],
): Analytics['cycleTimes'] {
  const types = new Map(machines.map(({ id, type }) => [id, type]));
  return [...groupBy(steps, ({ machineId }) => types.get(machineId ?? '') ?? null)]
    .map(([type, ofType]) => ({
      type,
      medianMs: median(ofType.map(({ cycleMs }) => cycleMs)),
      steps: ofType.length,
    }))
    .sort((a, b) => b.medianMs - a.medianMs || processLabel(a.type).localeCompare(processLabel(b.type)));
}

function median(values: number[]): number {
  const half = values.length / 2;
  const middle = Float64Array.from(values)
    .sort()
    .slice(Math.ceil(half) - 1, Math.floor(half) + 1);
  return middle.reduce((sum, value) => sum + value) / middle.length;
}

/** Most steps first. Ids that aren't in `known` share one line. */
function tally(ids: readonly (string | null)[], known: RobotHistory['members'], otherName: string): Tally[] {
  const byId = new Map(known.map((named) => [named.id, named]));
  return [...groupBy(ids, (id) => byId.get(id ?? ''))]
    .map(([named, marks]) => ({ id: named?.id ?? null, name: named?.name ?? otherName, steps: marks.length }))
    .sort((a, b) => b.steps - a.steps || a.name.localeCompare(b.name));
}
