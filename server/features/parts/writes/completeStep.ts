import { denyMark, explainDenial } from '@/domain/parts/rights';
import type { CompleteStep } from '@/domain/writes';
import { PERSON, refusedNaming, type Outcome, type Tap } from '@/server/core/changes/outcomes';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { describeMoment, findStep, saveStep, type TargetStep } from './steps';

export async function completeStep(tx: TeamTransaction, tap: Tap, write: CompleteStep): Promise<Outcome> {
  const { actor, timeZone } = tap;
  const step = await findStep(tx, write.stepId);
  if ('status' in step) return step;

  if (step.doneAt && step.doneBy !== actor.userId) {
    const when = describeMoment(step.doneAt, timeZone);
    return refusedNaming(409, step.doneBy, `${step.label} was already done by ${PERSON} ${when}.`);
  }

  const undo = await findUnseenUndo(tx, step, write);
  if (undo) {
    const sentBack = `sent back by ${PERSON} ${describeMoment(undo.undoneAt, timeZone)}`;
    return refusedNaming(
      409,
      undo.undoneBy,
      `${step.label} was ${sentBack}, which this device hadn’t seen when you marked it.`,
    );
  }

  // Their own mark from another device: join it, so that this device can undo it too.
  if (step.completionId) return { status: 200, completionId: step.completionId };

  const denial = denyMark(actor, step);
  if (denial) return refusedNaming(403, step.assigneeId, explainDenial(denial, step.label, PERSON));

  const done = { doneBy: actor.userId, doneAt: tap.at };
  await tx.db
    .insertInto('completions')
    .values({
      ...done,
      id: write.clientId,
      teamId: tx.teamId,
      stepId: step.id,
      round: step.undoCount,
      machineId: step.machineId,
    })
    .execute();
  await saveStep(tx, step, { ...done, completionId: write.clientId });
  return { status: 200, completionId: write.clientId };
}

/** A late mark must not revive work that was sent back after the device last saw the step. */
async function findUnseenUndo(
  { db }: TeamTransaction,
  step: TargetStep,
  { undoCount = step.undoCount, queuedUndoIds = [] }: CompleteStep,
): Promise<{ undoneBy: string | null; undoneAt: string } | undefined> {
  if (undoCount >= step.undoCount) return undefined;
  const undos = await db
    .selectFrom('completions')
    .select(['undoId', 'undoneBy', 'undoneAt'])
    .where('stepId', '=', step.id)
    .where('round', '>=', undoCount)
    .where('undoneAt', 'is not', null)
    .$narrowType<{ undoId: string; undoneAt: string }>()
    .orderBy('round', 'desc')
    .execute();
  return undos.find(({ undoId }) => !queuedUndoIds.includes(undoId));
}
