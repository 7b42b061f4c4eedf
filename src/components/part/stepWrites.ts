import type { Part, Step } from '@/domain/parts/parts';
import { queueFromButton } from '@/src/stores/writes';

/** Takes the step as it was drawn, since a mark means what the student saw. */
export function markDone({ quantity }: Part, step: Step): void {
  queueFromButton({ type: 'completeStep', stepId: step.id, stepName: step.name, quantity }, 'Marked done');
}

export function undoMark({ id: stepId, completionId }: Step): void {
  if (completionId) queueFromButton({ type: 'undoStep', stepId, completionId }, 'Undone');
}
