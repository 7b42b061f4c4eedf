import type { WriteRefusal } from '@/domain/common/refusals';
import type { Part, Step } from '@/domain/parts/parts';
import { makerOf, nextStep } from '@/domain/parts/status';
import type { Viewer } from '@/domain/teams/roles';
import type { Work, WorkSubject } from '@/domain/writes/lateWork';
import { namesOf, stepGone, stepRemoved, type PastMark, type StepSubject } from '@/domain/writes/steps';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { precompiled } from '@/server/core/db/precompiled';
import { ownRow } from '@/server/core/db/scope';
import { notifyOnceForBurst } from '@/server/features/notifications/notify';
import { toStep } from '@/server/features/parts/load';
import { flagOlderDesign } from '../revisions';
import { saveStep } from '../saveStep';
import { namePart } from '../tellPeople';

/** A step with as much of its part as marking needs. */
export interface LoadedStep extends StepSubject {
  part: StepSubject['part'] & Pick<Part, 'fabricatorId' | 'blocked' | 'removedFromCad' | 'steps'>;
}

const selectStepsBeside = precompiled((db, { teamId, stepId }: { teamId: string; stepId: string }) =>
  db
    .selectFrom('steps')
    .innerJoin('parts', 'parts.id', 'steps.partId')
    .selectAll('steps')
    .select(['parts.name as partName', 'partNumber', 'quantity', 'fabricatorId', 'blocked', 'removedFromCad'])
    .select(['material', 'description', 'lengthInches', 'drawingVersion'])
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
  const part = {
    id: row.partId,
    name: row.partName,
    partNumber: row.partNumber,
    quantity: row.quantity,
    fabricatorId: row.fabricatorId,
    material: row.material,
    description: row.description,
    lengthInches: row.lengthInches,
    drawingVersion: row.drawingVersion,
    steps: rows.filter(({ removedAt }) => !removedAt).map(toStep),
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

/** The step that a mark or a count names, with what has ended there that its device hadn't heard of. */
export async function loadWork(
  tx: TeamTransaction,
  { stepId, undoCount = Infinity }: Work,
): Promise<{ subject: LoadedStep & WorkSubject } | WriteRefusal> {
  const found = await loadStep(tx, stepId);
  if ('code' in found) return found;
  if (undoCount >= found.step.undoCount) return { subject: found };
  const remakes = await tx.db
    .selectFrom('steps')
    .select(['remadeAt as reopenedAt', 'remadeBy as reopenedBy'])
    .where('id', '=', stepId)
    .where('remadeInRound', '>=', undoCount)
    .execute();
  const marks = (await loadPastMarks(tx, found.step)).filter(({ round }) => round >= undoCount);
  return { subject: { ...found, endedSince: [...remakes, ...marks] } };
}

/** Saves a mark or a count. Where that frees the part's next step for someone else, they are told. */
export async function saveProgress(
  tx: TeamTransaction,
  after: Step,
  { subject: { part, step }, write, author }: { subject: LoadedStep; write: Work; author: Viewer },
): Promise<void> {
  await saveStep(tx, step, after);
  if (write.design && after.made > step.made) await flagOlderDesign(tx, part, write.design);
  if (after.status !== 'done' || part.blocked || part.removedFromCad || nextStep(part.steps)?.id !== step.id)
    return;

  const next = nextStep(part.steps.filter(({ id }) => id !== step.id));
  const userId = next && makerOf(part, next);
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
