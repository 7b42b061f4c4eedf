import type { Step } from '@/domain/parts/parts';
import type { PastMark } from '@/domain/writes/steps';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { precompiled } from '@/server/core/db/precompiled';
import { toColumns, type RowOf } from '@/server/core/db/records';
import type { Tables } from '@/server/core/db/tables';

/** Why a step is no longer done: its mark was undone, or the work has to be added to. */
type Ending =
  Pick<PastMark, 'undoId' | 'undoneBy' | 'undoneAt'> | Pick<PastMark, 'reopenedAt' | 'reopenedBy'>;

type Progress = RowOf<
  Pick<Step, 'id' | 'made' | 'counts' | 'sentBack' | 'doneBy' | 'doneAt' | 'completionId' | 'undoCount'>
>;

const updateStep = precompiled(
  (db, { id, made, counts, sentBack, doneBy, doneAt, completionId, undoCount }: Progress) =>
    db
      .updateTable('steps')
      .set({ made, counts, sentBack, doneBy, doneAt, completionId, undoCount })
      .where('id', '=', id),
);

const dateParts = precompiled((db, { id, updatedAt }: { id: string; updatedAt: string }) =>
  db.updateTable('parts').set({ updatedAt }).where('id', '=', id),
);

type NewCompletion = Pick<
  Tables['completions'],
  'id' | 'teamId' | 'stepId' | 'round' | 'machineId' | 'doneBy' | 'doneAt' | 'standsFrom'
>;

const insertCompletion = precompiled(
  (db, { id, teamId, stepId, round, machineId, doneBy, doneAt, standsFrom }: NewCompletion) =>
    db.insertInto('completions').values({ id, teamId, stepId, round, machineId, doneBy, doneAt, standsFrom }),
);

/** Stores a step's progress, and the history of its being done. Without an `ending`, it can only have gained pieces. */
export async function saveStep(
  tx: TeamTransaction,
  before: Step,
  after: Step,
  ending?: Ending,
): Promise<void> {
  const { db, teamId, now } = tx;
  const { id: stepId, machineId, completionId, doneBy, doneAt } = after;
  const isNewMark = completionId !== before.completionId;
  // Raised here and not by a write's rule: a device reports only the undos that the server has told it of.
  const round = before.undoCount + Number(isNewMark && before.status === 'done');

  if (round > before.undoCount && ending)
    await db
      .updateTable('completions')
      .set(ending)
      .where('stepId', '=', stepId)
      .where('round', '=', before.undoCount)
      .execute();
  if (isNewMark && completionId && doneAt) {
    await insertCompletion(db, {
      id: completionId,
      teamId,
      stepId,
      round,
      machineId,
      doneBy,
      doneAt,
      standsFrom: ending ? now : null,
    });
  }
  await updateStep(db, toColumns({ ...after, undoCount: round }));
  await dateParts(db, { id: after.partId, updatedAt: now });
}
