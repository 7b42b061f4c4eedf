import type { PartEdit, StepEdit } from '@/domain/partEdit';
import { partNumberKey, RECEIVED_STEP, type Part } from '@/domain/parts';
import type { TeamTransaction } from '../changes/teamTransaction';
import { toFlag } from '../db/tables';
import { conflict, invalid } from '../http/refusal';
import { loadMachines } from '../machines/load';
import { notifyAssignments } from '../notifications/assignments';
import { loadMembers } from '../teams/load';
import { editedFieldsAfter } from './cadFields';
import { loadPart, type PartRow } from './load';
import { reclassifySteps, replaceSteps } from './steps';

export interface PartChange {
  before: Part;
  after: Part;
}

/** Applies edits, by part id, to parts known to be this team's. Each changes only the fields it names. */
export async function editParts(
  tx: TeamTransaction,
  editorId: string,
  edits: ReadonlyMap<string, PartEdit>,
): Promise<Part[]> {
  await checkReferences(tx, [...edits.values()]);
  const changes: PartChange[] = [];
  for (const [partId, edit] of edits) changes.push(await editPart(tx, partId, edit));
  tx.touch('parts', edits.keys());
  await notifyAssignments(tx, editorId, changes);
  return changes.map(({ after }) => after);
}

async function editPart(tx: TeamTransaction, partId: string, edit: PartEdit): Promise<PartChange> {
  const { db, teamId } = tx;
  const { steps, stepsVersion, blocked, ...fields } = edit;
  const before = await loadPart(db, teamId, partId);
  if (steps && stepsVersion !== undefined && stepsVersion !== before.stepsVersion) {
    throw conflict('Someone else changed this part’s steps while you were editing them.', 'steps');
  }

  const row = await db.selectFrom('parts').selectAll().where('id', '=', partId).executeTakeFirstOrThrow();
  if (fields.material === '') fields.material = null;
  if (fields.partNumber) await checkPartNumberFree(tx, row, fields.partNumber);
  await db
    .updateTable('parts')
    .set({
      ...fields,
      partNumberKey: partNumberKey(fields.partNumber ?? row.partNumber),
      blocked: toFlag(blocked ?? before.blocked),
      editedFields: JSON.stringify(editedFieldsAfter(row, fields)),
      updatedAt: tx.now,
    })
    .where('id', '=', partId)
    .execute();

  await reclassifySteps(tx, partId, before.classification, fields.classification ?? before.classification);
  if (steps) {
    const part = await loadPart(db, teamId, partId);
    await replaceSteps(
      tx,
      partId,
      part.steps,
      part.classification === 'cots' ? asReceived(part, steps) : steps,
    );
  }
  return { before, after: await loadPart(db, teamId, partId) };
}

/** The one step of a COTS part can be handed to someone, but not renamed, replaced or joined by others. */
function asReceived(part: Part, [step, ...others]: StepEdit[]): StepEdit[] {
  if (step?.name.toLowerCase() !== RECEIVED_STEP.toLowerCase() || others.length > 0) {
    throw invalid(
      `${part.partNumber} is a COTS part, so its only step is “${RECEIVED_STEP}”. Make it custom to give it processes.`,
      'steps',
    );
  }
  return [{ ...step, id: part.steps[0]?.id, name: RECEIVED_STEP }];
}

export async function checkPartNumberFree(
  { db }: TeamTransaction,
  part: Pick<PartRow, 'id' | 'robotId'>,
  partNumber: string,
): Promise<void> {
  const holder = await db
    .selectFrom('parts')
    .select(['id', 'name'])
    .where('robotId', '=', part.robotId)
    .where('partNumberKey', '=', partNumberKey(partNumber))
    .executeTakeFirst();
  if (holder && holder.id !== part.id) {
    throw invalid(`${partNumber} is already the number of ${holder.name} on this robot.`, 'partNumber');
  }
}

async function checkReferences({ db, teamId }: TeamTransaction, edits: PartEdit[]): Promise<void> {
  const steps = edits.flatMap((edit) => edit.steps ?? []);
  const people = [
    ...edits.flatMap((edit) => [edit.designerId, edit.fabricatorId]),
    ...steps.flatMap((step) => [step.designerId, step.assigneeId]),
  ];
  if (!allAmong(people, await loadMembers(db, { teamId }))) throw invalid('That person is not on this team.');
  const machines = steps.map((step) => step.machineId);
  if (!allAmong(machines, await loadMachines(db, { teamId }))) {
    throw invalid('That machine is not one of this team’s.', 'steps');
  }
}

function allAmong(ids: (string | null | undefined)[], records: { id: string }[]): boolean {
  const known = new Set(records.map(({ id }) => id));
  return ids.every((id) => !id || known.has(id));
}
