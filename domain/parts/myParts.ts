import { byPartNumber, type Part, type Step } from './parts';
import { denyMark } from './rights';
import { isAssignedTo, nextStep } from './status';

export interface MyPartsFilter {
  robotId: string | null;
  machineId: string | null;
}

/** Where a part stands for one person. */
export type Standing =
  | { kind: 'ready'; step: Step }
  | { kind: 'waitingOnOther'; step: Step }
  | { kind: 'blocked' | 'noSteps' | 'finished' };

/** A mentor may mark any step, but only their own and unclaimed ones are theirs to do. */
const isTheirsToDo = (userId: string, step: Step): boolean =>
  denyMark({ userId, role: 'member' }, step) === null;

export function standingOf(part: Part, userId: string): Standing {
  if (part.blocked) return { kind: 'blocked' };
  const step = nextStep(part.steps);
  if (!step) return { kind: part.steps.length === 0 ? 'noSteps' : 'finished' };
  return { kind: isTheirsToDo(userId, step) ? 'ready' : 'waitingOnOther', step };
}

export interface MyParts {
  ready: Part[];
  waiting: Part[];
  finished: Part[];
}

/** At a machine, what counts is the next step; a finished part counts if it passed that way. */
function isAtMachine(part: Part, machineId: string): boolean {
  const step = nextStep(part.steps);
  return step ? step.machineId === machineId : part.steps.some((done) => done.machineId === machineId);
}

export function groupMyParts(
  parts: Iterable<Part>,
  userId: string,
  { robotId, machineId }: MyPartsFilter,
): MyParts {
  const groups: MyParts = { ready: [], waiting: [], finished: [] };
  for (const part of parts) {
    if (!isAssignedTo(part, userId) || (robotId && part.robotId !== robotId)) continue;
    if (machineId && !isAtMachine(part, machineId)) continue;
    const { kind } = standingOf(part, userId);
    groups[kind === 'ready' || kind === 'finished' ? kind : 'waiting'].push(part);
  }
  return groups;
}

export const byUrgency = (a: Part, b: Part): number => a.priority - b.priority || byPartNumber(a, b);

/** The steps that this person has finished, out of those plus the ones still theirs to do. */
export function ownProgress(
  parts: Iterable<Part>,
  userId: string,
  robotId: string | null,
): { done: number; total: number } {
  let done = 0;
  let toDo = 0;
  for (const part of parts) {
    if (part.removedFromCad || (robotId && part.robotId !== robotId) || !isAssignedTo(part, userId)) continue;
    for (const step of part.steps) {
      if (step.doneBy === userId) done += 1;
      else if (step.status === 'todo' && isTheirsToDo(userId, step)) toDo += 1;
    }
  }
  return { done, total: done + toDo };
}
