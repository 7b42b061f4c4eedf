import { randomUUID } from 'node:crypto';
import type { SyncResult } from '@/domain/cad/cadLinks';
import { DEFAULT_PRIORITY, partNumberKey, RECEIVED_STEP } from '@/domain/parts/parts';
import type { TeamTransaction } from '@/server/core/changes/teamTransaction';
import { inChunks, insertAll } from '@/server/core/db/bulk';
import { toFlag } from '@/server/core/db/tables';
import { editedFieldsOf } from '@/server/features/parts/cadFields';
import type { PartRow } from '@/server/features/parts/load';
import { receivedStepRow, reclassifySteps } from '@/server/features/parts/steps';
import { ensureSubsystems } from '@/server/features/robots/subsystems';
import type { BomPart } from '../bom/bom';
import { assignPartNumbers } from './partNumbers';

/** The columns that an edit in the app can take over. */
const EDITABLE = ['name', 'material', 'quantity', 'classification'] as const;

/** A change to these alone isn't one that a person would notice. */
const UNSEEN: (keyof PartRow)[] = ['cadPartId', 'inCloudCad'];

/** The columns that CAD decides. */
type CadValues = ReturnType<typeof cadValues>;

interface Update {
  row: PartRow;
  changes: Partial<PartRow>;
}

/** Brings parts in line with their listings, by part id: null flags one as removed. Only what differs is written. */
export async function saveParts(
  tx: TeamTransaction,
  robotId: string,
  rows: PartRow[],
  listings: ReadonlyMap<string, BomPart | null>,
): Promise<SyncResult> {
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const listed = [...listings].flatMap(([id, listing]) =>
    listing ? { id, listing, row: rowsById.get(id) } : [],
  );
  const subsystemId = await ensureSubsystems(
    tx,
    robotId,
    listed.flatMap(({ listing }) =>
      listing.subsystems.map(({ name, cadElementId }) => ({ name: name ?? '', cadElementId })),
    ),
  );

  const unnumbered = listed.filter(({ row, listing }) => !row || needsNewNumber(row, listing));
  const freed = new Set(unnumbered.map(({ id }) => id));
  const numbers = assignPartNumbers(
    unnumbered.map(({ listing }) => listing),
    rows.filter(({ id }) => !freed.has(id)).map((row) => row.partNumber),
  );
  const wanted = listed.map(({ id, listing, row }) => {
    const subsystemIds = [...new Set(listing.subsystems.map(({ name }) => subsystemId(name ?? '')))];
    return {
      id,
      row,
      values: cadValues(listing, numbers.get(listing) ?? row?.partNumber ?? '', subsystemIds),
    };
  });

  const planned = await withPlannedWork(
    tx,
    wanted.filter(
      ({ row, values }) => row && (row.classification === 'cots') !== (values.classification === 'cots'),
    ),
  );
  const updates = [
    ...wanted.flatMap(({ row, values }) =>
      row ? updateFor(row, keepingEdits(row, values, planned.has(row.id))) : [],
    ),
    ...rows.flatMap((row) =>
      listings.get(row.id) === null ? updateFor(row, { removedFromCad: 1, inCloudCad: 0 }) : [],
    ),
  ];
  const added = wanted.filter(({ row }) => !row);
  await updateParts(tx, updates);
  await insertParts(tx, robotId, added);
  return summarise(added.length, updates);
}

/** A part keeps its number until CAD gives it a new one, so that it is stable on the shop floor. */
const needsNewNumber = (row: PartRow, { partNumber }: BomPart): boolean =>
  partNumber !== null && partNumber !== row.cadPartNumber && !editedFieldsOf(row).includes('partNumber');

function cadValues(listing: BomPart, partNumber: string, subsystemIds: string[]) {
  const { cadPartId, name, description, vendor, material, quantity, classification } = listing;
  return {
    cadPartId,
    name,
    description,
    vendor,
    material,
    quantity,
    classification,
    partNumber,
    partNumberKey: partNumberKey(partNumber),
    subsystemId: subsystemIds[0] ?? '',
    subsystemIds: JSON.stringify(subsystemIds),
    cadName: name,
    cadPartNumber: listing.partNumber,
    cadMaterial: material,
    cadQuantity: quantity,
    cadClassification: classification,
    inCloudCad: toFlag(listing.model !== null),
    removedFromCad: 0,
  } satisfies Partial<PartRow>;
}

/** A new guess at COTS or not would swap a part's steps, so it never overrules steps that people have worked on. */
async function withPlannedWork({ db }: TeamTransaction, parts: { id: string }[]): Promise<Set<string>> {
  const steps = await inChunks(
    parts.map(({ id }) => id),
    (ids) =>
      db.selectFrom('steps').selectAll().where('partId', 'in', ids).where('removedAt', 'is', null).execute(),
  );
  const worked = steps.filter((step) => step.name !== RECEIVED_STEP || step.completionId || step.assigneeId);
  return new Set(worked.map(({ partId }) => partId));
}

function keepingEdits(row: PartRow, values: CadValues, isPlanned: boolean): Partial<PartRow> {
  const edited = editedFieldsOf(row);
  const kept = EDITABLE.filter(
    (field) => edited.includes(field) || (field === 'classification' && isPlanned),
  );
  return { ...values, ...Object.fromEntries(kept.map((field) => [field, row[field]])) };
}

function updateFor(row: PartRow, values: Partial<PartRow>): Update[] {
  const differing = Object.entries(values).filter(
    ([column, value]) => row[column as keyof PartRow] !== value,
  );
  return differing.length > 0 ? [{ row, changes: Object.fromEntries(differing) }] : [];
}

async function updateParts(tx: TeamTransaction, updates: Update[]): Promise<void> {
  const set = (id: string, values: Partial<PartRow>): Promise<unknown> =>
    tx.db.updateTable('parts').set(values).where('id', '=', id).execute();
  // Two parts can trade numbers, so each lets go of its own before any takes a new one.
  for (const { row, changes } of updates) {
    if (changes.partNumberKey) await set(row.id, { partNumberKey: randomUUID() });
  }
  for (const { row, changes } of updates) {
    await set(row.id, { ...changes, updatedAt: tx.now });
    if (changes.classification) await reclassifySteps(tx, row.id, row.classification, changes.classification);
  }
}

async function insertParts(
  tx: TeamTransaction,
  robotId: string,
  parts: { id: string; values: CadValues }[],
): Promise<void> {
  const common = {
    teamId: tx.teamId,
    robotId,
    priority: DEFAULT_PRIORITY,
    createdAt: tx.now,
    updatedAt: tx.now,
  };
  await insertAll(
    tx.db,
    'parts',
    parts.map(({ id, values }) => ({ id, ...common, ...values })),
  );
  const bought = parts.filter(({ values }) => values.classification === 'cots');
  await insertAll(
    tx.db,
    'steps',
    bought.map(({ id }) => receivedStepRow(tx, id)),
  );
}

function summarise(inserted: number, updates: Update[]): SyncResult {
  const result = { added: inserted, changed: 0, removed: 0 };
  for (const { changes } of updates) {
    if (changes.removedFromCad !== undefined) result[changes.removedFromCad ? 'removed' : 'added'] += 1;
    else if (Object.keys(changes).some((column) => !UNSEEN.includes(column as keyof PartRow)))
      result.changed += 1;
  }
  return result;
}
