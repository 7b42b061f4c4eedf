import type { WriteRefusal } from '@/domain/common/refusals';
import type { Part, Step } from '@/domain/parts/parts';
import { nextStep } from '@/domain/parts/status';
import type { Viewer } from '@/domain/teams/roles';
import { namesOf, stepGone, stepRemoved, type PastMark, type StepSubject } from '@/domain/writes/steps';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { precompiled } from '@/server/core/db/precompiled';
import { ownRow } from '@/server/core/db/scope';
import { notifyOnceForBurst } from '@/server/features/notifications/notify';
import { toStep } from '@/server/features/parts/load';
import { saveStep } from '../saveStep';
import { namePart } from '../tellPeople';

/** A step with as much of its part as marking needs. */
export interface LoadedStep extends StepSubject {
  part: StepSubject['part'] & Pick<Part, 'name' | 'fabricatorId' | 'blocked' | 'removedFromCad' | 'steps'>;
}

const selectStepsBeside = precompiled((db, { teamId, stepId }: { teamId: string; stepId: string }) =>
  db
    .selectFrom('steps')
    .innerJoin('parts', 'parts.id', 'steps.partId')
    .selectAll('steps')
    .select(['parts.name as partName', 'partNumber', 'quantity', 'fabricatorId', 'blocked', 'removedFromCad'])
    .where('steps.partId', '=', db.selectFrom('steps').select('partId').where(ownRow({ teamId }, stepId)))
    .orderBy('order'),
);

/** The step that a write names, or the refusal for one that is gone. */
export async function loadStep(
  { db, teamId }: TeamTransaction,
  stepId: string,
): Promise<LoadedStep | WriteRefusal> {
  const rows = await selectStepsBeside(db, { teamId, stepId });
  const row = rows.find(({ id }) => id === stepId);
  if (!row) return stepGone();
  const { partId: id, partName: name, partNumber, quantity, fabricatorId } = row;
  const steps = rows.filter(({ removedAt }) => !removedAt).map(toStep);
  const part = {
    id,
    name,
    partNumber,
    quantity,
    fabricatorId,
    steps,
    blocked: row.blocked === 1,
    removedFromCad: row.removedFromCad === 1,
  };
  const subject = { part, step: toStep(row) };
  return row.removedAt ? stepRemoved(namesOf(subject)) : subject;
}

/** Every time that the step has stood done, latest first. */
export function loadPastMarks({ db }: TeamTransaction, step: Step): Promise<PastMark[]> {
  return db
    .selectFrom('completions')
    .selectAll()
    .where('stepId', '=', step.id)
    .orderBy('round', 'desc')
    .execute();
}

/** Saves a mark or a count. Where that frees the part's next step for someone else, they are told. */
export async function saveProgress(
  tx: TeamTransaction,
  { part, step }: LoadedStep,
  after: Step,
  author: Viewer,
): Promise<void> {
  await saveStep(tx, step, after);
  if (after.status !== 'done' || part.blocked || part.removedFromCad || nextStep(part.steps)?.id !== step.id)
    return;

  const next = nextStep(part.steps.filter(({ id }) => id !== step.id));
  const userId = next && (next.assigneeId ?? part.fabricatorId);
  if (!next || !userId || userId === author.userId) return;
  const notice = {
    kind: 'stepReady',
    partId: part.id,
    message: `${next.name} on ${namePart(part)} is ready for you.`,
  } as const;
  await notifyOnceForBurst(
    tx,
    userId,
    notice,
    (count) => `${count} steps are ready for you, the latest ${next.name} on ${part.partNumber}.`,
  );
}
