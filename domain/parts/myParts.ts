import { byPartNumber, RECEIVED_STEP, type Part, type Step } from './parts';
import { isAssignedTo, makerOf, nextStep } from './status';

/** Where a part stands for one person. */
export type Standing =
  | { kind: 'ready' | 'open' | 'toReceive'; step: Step }
  | { kind: 'waitingOnOther'; step: Step; personId: string }
  | { kind: 'inactive' | 'blocked' | 'removed' | 'noSteps' | 'changed' | 'finished' };

export function standingOf(part: Part, userId: string, robot = { active: true }): Standing {
  if (!robot.active) return { kind: 'inactive' };
  if (part.blocked) return { kind: 'blocked' };
  const step = nextStep(part.steps);
  // A finished part that has changed isn't folded away until a mentor has seen to it.
  if (!step && part.steps.length > 0)
    return { kind: part.changedSinceWork.length > 0 && !part.removedFromCad ? 'changed' : 'finished' };
  if (part.removedFromCad) return { kind: 'removed' };
  if (!step) return { kind: 'noSteps' };

  const personId = makerOf(part, step);
  if (personId === userId) return { kind: 'ready', step };
  if (personId) return { kind: 'waitingOnOther', step, personId };
  return {
    kind: part.classification !== 'custom' && step.name === RECEIVED_STEP ? 'toReceive' : 'open',
    step,
  };
}

export const GROUPS = ['ready', 'open', 'waiting', 'finished'] as const;
export type Group = (typeof GROUPS)[number];
export type MyParts = Record<Group, Part[]>;

const byUrgency = (a: Part, b: Part): number => a.priority - b.priority || byPartNumber(a, b);

/** This person's parts and the work that is open to anyone, most urgent first. */
export function groupMyParts(parts: Iterable<Part>, userId: string): MyParts {
  const groups: MyParts = { ready: [], open: [], waiting: [], finished: [] };
  const openOnOthers: Part[] = [];
  for (const part of parts) {
    const { kind } = standingOf(part, userId);
    if (isAssignedTo(part, userId))
      groups[kind === 'ready' || kind === 'open' || kind === 'finished' ? kind : 'waiting'].push(part);
    else if (kind === 'open') openOnOthers.push(part);
  }
  for (const group of GROUPS) groups[group].sort(byUrgency);
  return { ...groups, open: groups.open.concat(openOnOthers.sort(byUrgency)) };
}

/** At a machine, what counts is the next step; a finished part counts if it passed that way. */
export function isAtMachine(part: Part, machineId: string): boolean {
  const step = nextStep(part.steps);
  return step ? step.machineId === machineId : part.steps.some((done) => done.machineId === machineId);
}

/** How many parts this person could start on at each machine. Under null are those that need no machine. */
export function readyByMachine({ ready, open }: MyParts): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const part of ready.concat(open)) {
    const machineId = nextStep(part.steps)?.machineId ?? null;
    counts.set(machineId, (counts.get(machineId) ?? 0) + 1);
  }
  return counts;
}

/** When this person last marked or counted pieces of the step, or 0. */
export function lastWorkedAt({ counts, doneBy, doneAt }: Step, userId: string): number {
  const own = counts.filter((count) => count.userId === userId && count.pieces > 0).at(-1);
  const at = own?.at ?? (doneBy === userId ? doneAt : null);
  return at ? Date.parse(at) : 0;
}

/** The parts that this person has worked on since then, whoever's they are, latest first. */
export function workedOnSince(
  parts: Iterable<Part>,
  userId: string,
  since: number,
  machineId: string | null,
): Part[] {
  const worked: { part: Part; at: number }[] = [];
  for (const part of parts) {
    let at = 0;
    for (const step of part.steps)
      if (!machineId || step.machineId === machineId) at = Math.max(at, lastWorkedAt(step, userId));
    if (at >= since) worked.push({ part, at });
  }
  return worked.sort((a, b) => b.at - a.at).map(({ part }) => part);
}

export interface OwnProgress {
  done: number;
  total: number;
}

/** The steps that this person has finished, out of those plus the ones still theirs to do. */
export function ownProgress(parts: Iterable<Part>, userId: string): OwnProgress {
  let done = 0;
  let toDo = 0;
  for (const part of parts) {
    if (part.removedFromCad) continue;
    for (const step of part.steps) {
      if (step.doneBy === userId) done += 1;
      else if (step.status === 'todo' && makerOf(part, step) === userId) toDo += 1;
    }
  }
  return { done, total: done + toDo };
}
