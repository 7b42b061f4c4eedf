import { matchStepsByName, swapsSteps, type PartEdit, type StepEdit } from '@/domain/parts/partEdit';
import { partNumberKey, RECEIVED_STEP, type Part } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks } from '@/server/core/db/bulk';
import { toColumns } from '@/server/core/db/records';
import { inScope } from '@/server/core/db/scope';
import { conflict, invalid, notFound } from '@/server/core/http/refusal';
import { editedFieldsAfter } from './cadFields';
import { loadPart, loadParts, type PartRow } from './load';
import { notifyAssignments } from './notifyAssignments';
import { checkReferences } from './references';
import { reclassifySteps, replaceSteps } from './steps';

export interface PartChange {
  before: Part;
  after: Part;
}

interface EditOptions {
  /** One list of steps for many parts can't carry their ids, so names say which steps stay. */
  stepsByName?: boolean;
}

/** Applies edits, by part id, to this team's parts. Each changes only the fields it names. */
export async function editParts(
  tx: TeamTransaction,
  editorId: string,
  edits: ReadonlyMap<string, PartEdit>,
  options: EditOptions = {},
): Promise<Part[]> {
  await checkReferences(tx, new Set(edits.values()));
  const changes = await inChunks([...edits.keys()], (ids) => editChunk(tx, editorId, ids, edits, options));
  if (changes.some(isRelabelled)) await tx.emit('partsRelabelled', {});
  await notifyAssignments(tx, editorId, changes);
  return changes.map(({ after }) => after);
}

const isRelabelled = ({ before, after }: PartChange): boolean =>
  (['name', 'partNumber', 'classification'] as const).some((field) => before[field] !== after[field]);

async function editChunk(
  tx: TeamTransaction,
  editorId: string,
  ids: string[],
  edits: ReadonlyMap<string, PartEdit>,
  options: EditOptions,
): Promise<PartChange[]> {
  const { db, teamId } = tx;
  const rowOf = finderOf(await db.selectFrom('parts').selectAll().where(inScope({ teamId, ids })).execute());
  const beforeOf = finderOf(await loadParts(db, { teamId, ids }));
  for (const id of ids) {
    const edit = edits.get(id) ?? {};
    await saveFields(tx, rowOf(id), edit);
    await saveSteps(tx, beforeOf(id), edit, options);
  }
  const saved = await db.selectFrom('parts').selectAll().where(inScope({ teamId, ids })).execute();
  await tx.emit('partsRevised', {
    revisions: saved.map((after) => ({ before: rowOf(after.id), after })),
    bySync: false,
    editorId,
  });
  const afterOf = finderOf(await loadParts(db, { teamId, ids }));
  return ids.map((id) => ({ before: beforeOf(id), after: afterOf(id) }));
}

function finderOf<Found extends { id: string }>(parts: Found[]): (id: string) => Found {
  const byId = new Map(parts.map((part) => [part.id, part]));
  return (id) => {
    const part = byId.get(id);
    if (!part) throw notFound('That part no longer exists.');
    return part;
  };
}

const withBlanksAsNull = <Fields extends object>(fields: Fields): Fields =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, value === '' ? null : value]),
  ) as Fields;

async function saveFields(tx: TeamTransaction, row: PartRow, edit: PartEdit): Promise<void> {
  const { steps, stepsVersion, ...typed } = edit;
  if (steps && stepsVersion !== undefined && stepsVersion !== row.stepsVersion) {
    throw conflict('Someone else changed this part’s steps while you were editing them.', 'steps');
  }
  const fields = toColumns(withBlanksAsNull(typed));
  if (fields.partNumber) await checkPartNumberFree(tx, row, fields.partNumber);
  await tx.db
    .updateTable('parts')
    .set({
      ...fields,
      partNumberKey: fields.partNumber && partNumberKey(fields.partNumber),

      editedFields: JSON.stringify(editedFieldsAfter(row, fields)),
      updatedAt: tx.now,
    })
    .where('id', '=', row.id)
    .execute();
}

async function saveSteps(
  tx: TeamTransaction,
  before: Part,
  { steps, classification = before.classification }: PartEdit,
  { stepsByName }: EditOptions,
): Promise<void> {
  await reclassifySteps(tx, before.id, before.classification, classification);
  if (!steps) return;
  // Steps that reclassifying has just brought back are ones whose ids the caller couldn't know.
  const swapped = swapsSteps(before.classification, classification);
  const part = swapped ? await loadPart(tx.db, tx.teamId, before.id) : before;
  const wanted = stepsByName || swapped ? matchStepsByName(part.steps, steps) : steps;
  await replaceSteps(tx, part.id, part.steps, classification === 'cots' ? asReceived(part, wanted) : wanted);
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
