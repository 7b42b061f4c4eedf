import type { Part, PartStatus, Step } from './parts';

type StatusFacts = Pick<Part, 'blocked' | 'designerId'> & {
  steps: Pick<Step, 'status' | 'designerId' | 'made'>[];
};

export const countDone = (steps: readonly Pick<Step, 'status'>[]): number =>
  steps.filter((step) => step.status === 'done').length;

export const hasWork = ({ steps }: { steps: readonly Pick<Step, 'status' | 'made'>[] }): boolean =>
  steps.some(({ status, made }) => status === 'done' || made > 0);

export function deriveStatus({ blocked, designerId, steps }: StatusFacts): PartStatus {
  if (blocked) return 'blocked';
  const done = countDone(steps);
  if (done > 0 && done === steps.length) return 'done';
  if (hasWork({ steps })) return 'in_progress';
  return designerId || steps.some((step) => step.designerId) ? 'designing' : 'not_started';
}

export const nextStep = <S extends Step>(steps: readonly S[]): S | undefined =>
  steps.find((step) => step.status === 'todo');

export const needsSteps = ({ classification, steps }: Pick<Part, 'classification' | 'steps'>): boolean =>
  classification === 'custom' && steps.length === 0;

/** A step that names nobody falls to the part's fabricator. */
export const makerOf = (part: Pick<Part, 'fabricatorId'>, step: Step): string | null =>
  step.assigneeId ?? part.fabricatorId;

/** Who the part is waiting on: its next step's maker or, until it has steps, its designer. */
export function holderOf(part: Part): string | null {
  if (part.steps.length === 0) return part.designerId ?? part.fabricatorId;
  const step = nextStep(part.steps);
  return step ? makerOf(part, step) : null;
}

/** Whether the part is in this person's My Parts: they design or make it, or one of its steps. */
export const isAssignedTo = (part: Part, userId: string): boolean =>
  part.designerId === userId ||
  part.fabricatorId === userId ||
  part.steps.some((step) => step.designerId === userId || step.assigneeId === userId);
