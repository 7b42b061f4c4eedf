import { plainOrder } from '../common/collections';
import { firstInOrder } from '../common/firstInOrder';
import { needsAttention } from './notes';
import { PART_STATUSES, type Part, type PartStatus } from './parts';
import { countDone, needsSteps } from './status';

export const RECENT_COMPLETIONS = 20;

export interface Progress {
  /** Weighted by quantity, and rounded down to a tenth so that it is 100 only when every step is done. */
  percent: number;
  stepsDone: number;
  stepCount: number;
  partsByStatus: Record<PartStatus, number>;
  /** Work that `percent` can't see yet. */
  customWithoutSteps: number;
}

type ProgressFacts = Pick<Part, 'quantity' | 'classification' | 'status' | 'removedFromCad' | 'steps'>;

/** How far a robot is, given its parts. Those removed from CAD count nowhere. */
export function progressOf(robotParts: readonly ProgressFacts[]): Progress {
  const parts = robotParts.filter((part) => !part.removedFromCad);
  const sum = (amount: (part: ProgressFacts) => number): number =>
    parts.reduce((total, part) => total + amount(part), 0);
  const count = (matches: (part: ProgressFacts) => boolean): number => parts.filter(matches).length;

  const weightDone = sum((part) => countDone(part.steps) * part.quantity);
  const weight = sum((part) => part.steps.length * part.quantity);
  return {
    percent: weight === 0 ? 0 : Math.floor((1000 * weightDone) / weight) / 10,
    stepsDone: sum((part) => countDone(part.steps)),
    stepCount: sum((part) => part.steps.length),
    partsByStatus: Object.fromEntries(
      PART_STATUSES.map((status) => [status, count((part) => part.status === status)]),
    ) as Progress['partsByStatus'],
    customWithoutSteps: count(needsSteps),
  };
}

export const countNeedingAttention = (robotParts: readonly Part[]): number =>
  robotParts.filter((part) => !part.removedFromCad && needsAttention(part)).length;

export interface MachineLoad {
  left: number;
  /** Those that are next on a part that isn't blocked. */
  ready: number;
}

/** By machine id, for the machines that have any. */
export function stepsLeftByMachine(robotParts: readonly Part[]): Map<string, MachineLoad> {
  const loads = new Map<string, MachineLoad>();
  for (const { steps, blocked, removedFromCad } of robotParts) {
    if (removedFromCad) continue;
    for (const [place, { machineId }] of steps.filter(({ status }) => status === 'todo').entries()) {
      if (!machineId) continue;
      const { left, ready } = loads.get(machineId) ?? { left: 0, ready: 0 };
      loads.set(machineId, { left: left + 1, ready: ready + Number(place === 0 && !blocked) });
    }
  }
  return loads;
}

export interface Completion<P extends Pick<Part, 'steps'>> {
  part: P;
  step: P['steps'][number];
  doneAt: number;
}

/** Newest first. Of one part's steps marked in the same instant, the later step leads. */
export function recentCompletions<P extends Pick<Part, 'steps'>>(parts: readonly P[]): Completion<P>[] {
  const completions: Completion<P>[] = [];
  for (const part of parts) {
    for (const step of part.steps)
      if (step.doneAt) completions.push({ part, step, doneAt: Date.parse(step.doneAt) });
  }
  return firstInOrder(
    completions,
    RECENT_COMPLETIONS,
    (a, b) => b.doneAt - a.doneAt || b.step.order - a.step.order || plainOrder(a.step.id, b.step.id),
  );
}
