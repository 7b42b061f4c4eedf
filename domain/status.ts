import type { Part, PartStatus, Step } from './parts';

type StatusFacts = Pick<Part, 'blocked' | 'designerId'> & { steps: Pick<Step, 'status' | 'designerId'>[] };

export const countDone = (steps: readonly Pick<Step, 'status'>[]): number =>
  steps.filter((step) => step.status === 'done').length;

export function deriveStatus({ blocked, designerId, steps }: StatusFacts): PartStatus {
  if (blocked) return 'blocked';
  const done = countDone(steps);
  if (done > 0) return done === steps.length ? 'done' : 'in_progress';
  return designerId || steps.some((step) => step.designerId) ? 'designing' : 'not_started';
}

export const nextStep = <S extends Step>(steps: readonly S[]): S | undefined =>
  steps.find((step) => step.status === 'todo');

type Assignments = Pick<Part, 'designerId' | 'fabricatorId'> & {
  steps: Pick<Step, 'designerId' | 'assigneeId'>[];
};

/** Everyone in whose My Parts this part appears. */
export function peopleOn(part: Assignments): string[] {
  const onSteps = part.steps.flatMap((step) => [step.designerId, step.assigneeId]);
  return [part.designerId, part.fabricatorId, ...onSteps].filter((userId) => userId !== null);
}
