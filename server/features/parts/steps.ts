import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { swapsSteps, type StepEdit } from '@/domain/parts/partEdit';
import { RECEIVED_STEP, type Classification, type Step } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { insertAll } from '@/server/core/db/bulk';
import type { Tables } from '@/server/core/db/tables';
import { conflict, invalid } from '@/server/core/http/refusal';

export function receivedStepRow(
  { teamId, now }: TeamTransaction,
  partId: string,
): Insertable<Tables['steps']> {
  return { id: randomUUID(), teamId, partId, order: 1, name: RECEIVED_STEP, createdAt: now };
}

/**
 * A part that becomes COTS, or stops being so, swaps its steps for the set it had the last time it was
 * on that side, so no history is lost either way.
 */
export async function reclassifySteps(
  tx: TeamTransaction,
  partId: string,
  from: Classification,
  to: Classification,
): Promise<void> {
  if (!swapsSteps(from, to)) return;
  const steps = tx.db.updateTable('steps').where('partId', '=', partId);
  const shelved = await tx.db
    .selectFrom('steps')
    .select('id')
    .where('partId', '=', partId)
    .where('shelved', '=', 1)
    .execute();

  await steps.set({ removedAt: tx.now, shelved: 1 }).where('removedAt', 'is', null).execute();
  if (shelved.length > 0) {
    await steps
      .set({ removedAt: null, shelved: 0 })
      .where(
        'id',
        'in',
        shelved.map(({ id }) => id),
      )
      .execute();
  } else if (to === 'cots') {
    await insertAll(tx.db, 'steps', [receivedStepRow(tx, partId)]);
  }
  await raiseStepsVersion(tx, partId);
}

/** Makes the part's steps this list. Steps that stay keep their id, done state and history. */
export async function replaceSteps(
  tx: TeamTransaction,
  partId: string,
  current: readonly Step[],
  wanted: readonly StepEdit[],
): Promise<void> {
  const leftOut = new Set(current.map(({ id }) => id));
  const added: Insertable<Tables['steps']>[] = [];
  for (const [index, { id, ...fields }] of wanted.entries()) {
    const values = { ...fields, order: index + 1 };
    if (!id) added.push({ ...values, id: randomUUID(), teamId: tx.teamId, partId, createdAt: tx.now });
    else if (leftOut.delete(id)) await tx.db.updateTable('steps').set(values).where('id', '=', id).execute();
    else if (current.some((step) => step.id === id))
      throw invalid(`${fields.name} is listed twice.`, 'steps');
    else throw conflict(`${fields.name} is no longer one of this part’s steps.`, 'steps');
  }
  await insertAll(tx.db, 'steps', added);
  if (leftOut.size > 0) {
    await tx.db
      .updateTable('steps')
      .set({ removedAt: tx.now })
      .where('id', 'in', [...leftOut])
      .execute();
  }
  await raiseStepsVersion(tx, partId);
}

async function raiseStepsVersion({ db }: TeamTransaction, partId: string): Promise<void> {
  await db
    .updateTable('parts')
    .set((row) => ({ stepsVersion: row('stepsVersion', '+', 1) }))
    .where('id', '=', partId)
    .execute();
}
