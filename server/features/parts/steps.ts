import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import { groupBy } from '@/domain/common/collections';
import { swapsSteps, type StepEdit } from '@/domain/parts/partEdit';
import { RECEIVED_STEP, type Classification, type Step } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { ascendingIds } from '@/server/core/db/ascendingIds';
import { inChunks, insertAll, updateAll } from '@/server/core/db/bulk';
import { inScope } from '@/server/core/db/scope';
import type { Db, Tables } from '@/server/core/db/tables';
import { conflict, invalid } from '@/server/core/http/refusal';
import { differences } from './differences';

const PLANNED_COLUMNS = ['id', 'partId', 'order', 'name', 'machineId', 'assigneeId', 'designerId'] as const;

/** A step without the work done on it. */
export type PlannedStep = Pick<Step, (typeof PLANNED_COLUMNS)[number]>;

/** What turns one list of steps into another. A changed step has only the fields that differ. */
export interface StepChanges {
  added: (StepEdit & Pick<Step, 'partId' | 'order'>)[];
  changed: (Partial<PlannedStep> & Pick<Step, 'id'>)[];
  removedIds: string[];
}

export const NO_STEP_CHANGES: StepChanges = { added: [], changed: [], removedIds: [] };

export const changesSteps = ({ added, changed, removedIds }: StepChanges): boolean =>
  added.length + changed.length + removedIds.length > 0;

export function receivedStepRow(
  { teamId, now }: TeamTransaction,
  partId: string,
): Insertable<Tables['steps']> {
  return { id: randomUUID(), teamId, partId, order: 1, name: RECEIVED_STEP, createdAt: now };
}

/** By part id, in order. */
export async function loadPlannedSteps(
  { db, teamId }: { db: Db; teamId: string },
  partIds: readonly string[],
): Promise<Map<string, PlannedStep[]>> {
  const steps = await inChunks(partIds, (ids) =>
    db
      .selectFrom('steps')
      .select(PLANNED_COLUMNS)
      .where(inScope({ teamId, ids }, 'partId'))
      .where('removedAt', 'is', null)
      .orderBy('order')
      .execute(),
  );
  return groupBy(steps, ({ partId }) => partId);
}

/**
 * A part that becomes COTS, or stops being so, swaps its steps for the set it had the last time it was
 * on that side, so no history is lost either way.
 */
export async function reclassifySteps(
  tx: TeamTransaction,
  parts: readonly { id: string; from: Classification; to?: Classification }[],
): Promise<void> {
  const { db, now } = tx;
  const swapping = parts.filter(({ from, to = from }) => swapsSteps(from, to));
  const partIds = swapping.map(({ id }) => id);
  await recordAbsences(tx, partIds);
  const swapped = await inChunks(partIds, (ids) =>
    db
      .updateTable('steps')
      .set((step) => ({
        removedAt: step.case().when('shelved', '=', 0).then(now).end(),
        shelved: step
          .case()
          .when('shelved', '=', 0)
          .then(1 as const)
          .else(0 as const)
          .end(),
      }))
      .where('partId', 'in', ids)
      .where((step) => step('removedAt', 'is', null).or('shelved', '=', 1))
      .returning(['partId', 'shelved'])
      .execute(),
  );
  const withSteps = new Set(swapped.filter(({ shelved }) => !shelved).map(({ partId }) => partId));
  const newlyBought = swapping.filter(({ id, to }) => to === 'cots' && !withSteps.has(id));
  await insertAll(
    db,
    'steps',
    newlyBought.map(({ id }) => receivedStepRow(tx, id)),
  );
  await raiseStepsVersions(tx, partIds);
}

/** Shelved steps that are about to come back remember how long they were away. */
async function recordAbsences({ db, now }: TeamTransaction, partIds: readonly string[]): Promise<void> {
  const shelved = await inChunks(partIds, (ids) =>
    db
      .selectFrom('steps')
      .select(['id', 'removedAt', 'absences'])
      .where('partId', 'in', ids)
      .where('shelved', '=', 1)
      .execute(),
  );
  const returning = shelved.map(({ id, removedAt, absences }) => ({
    id,
    absences: JSON.stringify([...JSON.parse(absences), { from: removedAt, to: now }]),
  }));
  await updateAll(db, 'steps', returning);
}

/** Steps that stay keep their id, done state and history. */
export function stepChangesFor(
  partId: string,
  current: readonly PlannedStep[],
  wanted: readonly StepEdit[],
): StepChanges {
  const leftOut = new Set(current.map(({ id }) => id));
  const added: StepChanges['added'] = [];
  const changed: StepChanges['changed'] = [];
  for (const [index, { id, ...fields }] of wanted.entries()) {
    const values = { ...fields, order: index + 1 };
    if (!id) {
      added.push({ ...values, partId });
      continue;
    }
    const step = current.find((one) => one.id === id);
    if (!step) throw conflict(`${fields.name} is no longer one of this part’s steps.`, 'steps');
    if (!leftOut.delete(id)) throw invalid(`${fields.name} is listed twice.`, 'steps');
    const changes = differences(step, values);
    if (Object.keys(changes).length > 0) changed.push({ ...changes, id });
  }
  return { added, changed, removedIds: [...leftOut] };
}

export async function saveStepChanges(
  { db, teamId, now }: TeamTransaction,
  changes: readonly StepChanges[],
): Promise<void> {
  await inChunks(
    changes.flatMap(({ removedIds }) => removedIds),
    (ids) => db.updateTable('steps').set({ removedAt: now }).where('id', 'in', ids).execute(),
  );
  await updateAll(
    db,
    'steps',
    changes.flatMap(({ changed }) => changed),
  );
  const newId = ascendingIds();
  await insertAll(
    db,
    'steps',
    changes.flatMap(({ added }) => added.map((step) => ({ ...step, id: newId(), teamId, createdAt: now }))),
  );
}

/** Puts any list of these parts' steps that someone has open out of date. */
export async function raiseStepsVersions(
  { db, now }: TeamTransaction,
  partIds: readonly string[],
): Promise<void> {
  await inChunks(partIds, (ids) =>
    db
      .updateTable('parts')
      .set((row) => ({ stepsVersion: row('stepsVersion', '+', 1), updatedAt: now }))
      .where('id', 'in', ids)
      .execute(),
  );
}
