import { denyUndo, explainDenial } from '@/domain/parts/rights';
import type { UndoStep } from '@/domain/writes';
import {
  ACCEPTED,
  PERSON,
  refused,
  refusedNaming,
  type Outcome,
  type Tap,
} from '@/server/core/changes/outcomes';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { describeMoment, findStep, saveStep } from './steps';

export async function undoStep(tx: TeamTransaction, tap: Tap, write: UndoStep): Promise<Outcome> {
  const { actor } = tap;
  const ownMark = await tx.db
    .selectFrom('writeOutcomes')
    .select(['status', 'completionId'])
    .where('userId', '=', actor.userId)
    .where('clientId', '=', write.completionId)
    .executeTakeFirst();
  // The mark's own refusal has told them already.
  if (ownMark && ownMark.status !== 200) return ACCEPTED;

  const step = await findStep(tx, write.stepId);
  if ('status' in step) return step;

  const completion = await tx.db
    .selectFrom('completions')
    .selectAll()
    .where('stepId', '=', step.id)
    .where('id', '=', ownMark?.completionId ?? write.completionId)
    .orderBy('round', 'desc')
    .executeTakeFirst();
  if (!completion) return refused(404, `${step.label} has no such mark to undo.`);

  if (completion.undoneAt) {
    if (completion.undoneBy === actor.userId) return ACCEPTED;
    const when = describeMoment(completion.undoneAt, tap.timeZone);
    return refusedNaming(409, completion.undoneBy, `${step.label} was already undone by ${PERSON} ${when}.`);
  }

  const elapsedMs = write.elapsedMs ?? Date.parse(tap.at) - Date.parse(completion.doneAt);
  const denial = denyUndo(actor, completion, elapsedMs);
  if (denial) return refusedNaming(403, completion.doneBy, explainDenial(denial, step.label, PERSON));

  const undoneAt = tap.at > completion.doneAt ? tap.at : completion.doneAt;
  await tx.db
    .updateTable('completions')
    .set({ undoId: write.clientId, undoneBy: actor.userId, undoneAt })
    .where('stepId', '=', step.id)
    .where('round', '=', completion.round)
    .execute();
  await saveStep(tx, step, { doneBy: null, doneAt: null, completionId: null, undoCount: step.undoCount + 1 });
  return ACCEPTED;
}
