import type { Step } from '@/domain/parts/parts';
import { denyMark, denyUndo, explainDenial, UNDO_WINDOW_MS, type Denial } from '@/domain/parts/rights';
import { isManager } from '@/domain/teams/roles';
import { nameOf } from '@/domain/teams/teams';
import type { TeamView } from './teamView';

export interface StepControl {
  action: 'mark' | 'undo';
  /** Set when the viewer may not. */
  denial: Denial | null;
  /** When the undo window closes, by this device's clock. Null for a mark, and for mentors and admins. */
  expiresAt: number | null;
}

type Facts = Pick<TeamView, 'viewer' | 'ownMarks' | 'clockOffsetMs'>;

/** When the step was marked, by this device's clock: exact for its own marks, translated for others'. */
export function markedAt({ ownMarks, clockOffsetMs }: Facts, step: Step): number {
  return ownMarks[step.completionId ?? ''] ?? Date.parse(step.doneAt ?? '') - clockOffsetMs;
}

/** What the step's button does for this viewer, by the same rules that the server applies. */
export function stepControl(facts: Facts, step: Step, deviceNow: number): StepControl {
  const { viewer } = facts;
  if (step.status === 'todo') return { action: 'mark', denial: denyMark(viewer, step), expiresAt: null };
  const tappedAt = markedAt(facts, step);
  return {
    action: 'undo',
    denial: denyUndo(viewer, step, deviceNow - tappedAt),
    expiresAt: isManager(viewer.role) ? null : tappedAt + UNDO_WINDOW_MS,
  };
}

export function denialMessage(members: TeamView['members'], step: Step, denial: Denial): string {
  const person = denial === 'assignedToOther' ? step.assigneeId : step.doneBy;
  return explainDenial(denial, step.name, nameOf(members, person));
}
