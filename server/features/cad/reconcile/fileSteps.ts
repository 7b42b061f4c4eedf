import { isDeepStrictEqual } from 'node:util';
import { RECEIVED_STEP } from '@/domain/parts/parts';
import type { PartRow } from '@/server/features/parts/load';
import type { BomPart } from '../bom/bom';
import type { RobotState, StepRow } from './robotState';

export interface StepChange {
  from: StepRow[];
  to: string[];
}

const isTouched = (step: StepRow): boolean =>
  Boolean(step.made || step.completionId || step.machineId || step.assigneeId || step.designerId);

/** Whether these steps are as an import left them, given the names that it last had for the part. */
function areFromImport(steps: StepRow[], lastFileSteps: string[]): boolean {
  const names = steps.map(({ name }) => name);
  const imported = [[], [RECEIVED_STEP], lastFileSteps];
  return !steps.some(isTouched) && imported.some((list) => isDeepStrictEqual(list, names));
}

export const isPlanned = (steps: StepRow[], lastFileSteps: string[]): boolean =>
  !areFromImport(
    steps.filter(({ shelved }) => !shelved),
    lastFileSteps,
  );

/** Whether people have put something into a part that a blank twin would lack. */
export function hasWork({ steps }: RobotState, row: PartRow): boolean {
  const hasPeopleOrDrawing = row.designerId ?? row.fabricatorId ?? row.drawingKey ?? row.drawingUrl;
  return Boolean(hasPeopleOrDrawing) || isPlanned(steps.get(row.id) ?? [], []);
}

export const stepsForNewPart = ({ classification, steps = [] }: BomPart): string[] =>
  classification === 'cots' ? [RECEIVED_STEP] : steps;

/** A made part's steps follow its file until someone plans them. A file that names none takes none away. */
export function newStepsFor(
  row: PartRow,
  steps: StepRow[],
  lastFileSteps: string[],
  { steps: to = [] }: BomPart,
): StepChange | undefined {
  // Those of a part that stops being COTS come back from the shelf.
  const wasBought = row.classification === 'cots';
  const from = steps.filter(({ shelved }) => Boolean(shelved) === wasBought);
  const wereCleared = !wasBought && from.length === 0 && lastFileSteps.length > 0;
  if (to.length === 0 || wereCleared || !areFromImport(from, lastFileSteps)) return undefined;
  return isDeepStrictEqual(
    from.map(({ name }) => name),
    to,
  )
    ? undefined
    : { from, to };
}
