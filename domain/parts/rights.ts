import { isManager, type Viewer } from '../teams/roles';
import type { Step } from './parts';

export const UNDO_WINDOW_MS = 10 * 60_000;

export type Denial = 'assignedToOther' | 'markedByOther' | 'undoExpired';

/** Why this person can't mark an open step, or null when they can. */
export function denyMark(viewer: Viewer, step: Pick<Step, 'assigneeId'>): Denial | null {
  const isTheirs = step.assigneeId === null || step.assigneeId === viewer.userId;
  return isTheirs || isManager(viewer.role) ? null : 'assignedToOther';
}

/** Why this person can't undo a mark made `elapsedMs` before their tap, or null when they can. */
export function denyUndo(viewer: Viewer, mark: Pick<Step, 'doneBy'>, elapsedMs: number): Denial | null {
  if (isManager(viewer.role)) return null;
  if (mark.doneBy !== viewer.userId) return 'markedByOther';
  return elapsedMs > UNDO_WINDOW_MS ? 'undoExpired' : null;
}

/** `step` names the step; `person` is its assignee for a mark, and whoever marked it for an undo. */
export function explainDenial(denial: Denial, step: string, person: string): string {
  switch (denial) {
    case 'assignedToOther':
      return `${step} is assigned to ${person}. Only they or a mentor can mark it done.`;
    case 'markedByOther':
      return `${step} was marked done by ${person}. Only they or a mentor can undo it.`;
    case 'undoExpired':
      return `${step} was marked done over 10 minutes ago. Ask a mentor to undo it.`;
  }
}
