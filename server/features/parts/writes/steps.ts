import type { Updateable } from 'kysely';
import { calendarDay, clockTime, isTimeZone } from '@/domain/common/wording';
import { describeStep } from '@/domain/parts/parts';
import { refused, type Outcome } from '@/server/core/changes/outcomes';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import type { Tables } from '@/server/core/db/tables';

export interface TargetStep {
  id: string;
  partId: string;
  /** "Deburr on 26-INT-003" */
  label: string;
  machineId: string | null;
  assigneeId: string | null;
  doneBy: string | null;
  doneAt: string | null;
  completionId: string | null;
  undoCount: number;
}

/** The step that a write names, or the refusal for one that is gone. */
export async function findStep(
  { db, teamId }: TeamTransaction,
  stepId: string,
): Promise<TargetStep | Outcome> {
  const step = await db
    .selectFrom('steps')
    .innerJoin('parts', 'parts.id', 'steps.partId')
    .selectAll('steps')
    .select('parts.partNumber')
    .where('steps.id', '=', stepId)
    .executeTakeFirst();
  if (step?.teamId !== teamId) return refused(404, 'That step no longer exists.');
  const label = describeStep(step.name, step.partNumber);
  return step.removedAt ? refused(404, `${label} was taken off the part.`) : { ...step, label };
}

export async function saveStep(
  tx: TeamTransaction,
  step: TargetStep,
  values: Updateable<Tables['steps']>,
): Promise<void> {
  await tx.db.updateTable('steps').set(values).where('id', '=', step.id).execute();
  await tx.db.updateTable('parts').set({ updatedAt: tx.now }).where('id', '=', step.partId).execute();
  tx.touch('parts', [step.partId]);
}

/** "at 4:12 pm on Jan 6". The day is always given, because a notice can wait days to be read. */
export function describeMoment(time: string, timeZone: string | undefined): string {
  const zone = timeZone && isTimeZone(timeZone) ? timeZone : undefined;
  return `at ${clockTime(time, zone ?? 'UTC')}${zone ? '' : ' UTC'} on ${calendarDay(time, zone ?? 'UTC')}`;
}
