import type { WriteRefusal } from '@/domain/common/refusals';
import type { Step } from '@/domain/parts/parts';
import { namesOf, stepGone, stepRemoved, type PastMark, type StepSubject } from '@/domain/writes/steps';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { toColumns } from '@/server/core/db/records';
import { ownRow } from '@/server/core/db/scope';
import { toStep } from '../load';

/** The step that a write names, or the refusal for one that is gone. */
export async function loadStep(tx: TeamTransaction, stepId: string): Promise<StepSubject | WriteRefusal> {
  const row = await tx.db
    .selectFrom('steps')
    .innerJoin('parts', 'parts.id', 'steps.partId')
    .selectAll('steps')
    .select('parts.partNumber')
    .where(ownRow(tx, stepId, 'steps.id'))
    .executeTakeFirst();
  if (!row) return stepGone();
  const subject = { part: { id: row.partId, partNumber: row.partNumber }, step: toStep(row) };
  return row.removedAt ? stepRemoved(namesOf(subject)) : subject;
}

/** Every mark that the step has had, latest first. */
export function loadPastMarks({ db }: TeamTransaction, step: Step): Promise<PastMark[]> {
  return db
    .selectFrom('completions')
    .selectAll()
    .where('stepId', '=', step.id)
    .orderBy('round', 'desc')
    .execute();
}

export async function saveStep(
  { db, now }: TeamTransaction,
  { id, partId, status: _status, ...fields }: Step,
): Promise<void> {
  await db.updateTable('steps').set(toColumns(fields)).where('id', '=', id).execute();
  await db.updateTable('parts').set({ updatedAt: now }).where('id', '=', partId).execute();
}
