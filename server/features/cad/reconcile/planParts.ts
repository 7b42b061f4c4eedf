import { randomUUID } from 'node:crypto';
import { groupBy } from '@/domain/common/collections';
import { partNumberKey } from '@/domain/parts/parts';
import { isRetiredNumber, retiredNumber } from '@/domain/parts/retiredNumbers';
import type { Subsystem } from '@/domain/parts/robots';
import { toFlag } from '@/server/core/db/tables';
import { editedFieldsOf } from '@/server/features/parts/cadFields';
import { differences } from '@/server/features/parts/differences';
import type { PartRow } from '@/server/features/parts/load';
import type { BomPart, BomSubsystem } from '../bom/bom';
import { hasWork, isPlanned, newStepsFor, stepsForNewPart, type StepChange } from './fileSteps';
import { assignPartNumbers } from './partNumbers';
import type { RobotState } from './robotState';
import { fileStepsAmong } from './shares';

/** The columns that an edit in the app can take over. */
const EDITABLE = ['name', 'material', 'quantity', 'classification'] as const;

export interface NewPart {
  id: string;
  values: ReturnType<typeof cadValues>;
  steps: string[];
}

export interface Update {
  row: PartRow;
  /** Only the columns that differ. */
  changes: Partial<PartRow>;
  steps?: StepChange;
}

export interface PartsPlan {
  newSubsystems: Omit<Subsystem, 'robotId'>[];
  newParts: NewPart[];
  updates: Update[];
}

interface Listed {
  id: string;
  listing: BomPart;
  row: PartRow | undefined;
}

/** What brings parts in line with their listings, by part id: null flags one as removed. */
export function planParts(state: RobotState, listings: ReadonlyMap<string, BomPart | null>): PartsPlan {
  const rowsById = new Map(state.rows.map((row) => [row.id, row]));
  const listed = [...listings].flatMap(([id, listing]): Listed[] =>
    listing ? [{ id, listing, row: rowsById.get(id) }] : [],
  );
  const gone = state.rows.filter((row) =>
    listings.has(row.id) ? !listings.get(row.id) : row.removedFromCad,
  );
  const { numbers, retired } = planNumbers(state, listed, gone);
  const { newSubsystems, subsystemId } = planSubsystems(state);
  const sharesByPart = groupBy(state.shares, ({ partId }) => partId);

  const newParts: NewPart[] = [];
  const updates: Update[] = [];
  for (const { id, listing, row } of listed) {
    const subsystemIds = [...new Set(listing.subsystems.map(subsystemId))];
    const values = cadValues(listing, numbers.get(listing) ?? row?.partNumber ?? '', subsystemIds);
    if (!row) {
      newParts.push({ id, values, steps: stepsForNewPart(listing) });
      continue;
    }
    const [steps = [], lastFileSteps] = [state.steps.get(id), fileStepsAmong(sharesByPart.get(id))];
    const wanted = keepingEdits(row, values, isPlanned(steps, lastFileSteps));
    const stepChange =
      wanted.classification === 'cots' ? undefined : newStepsFor(row, steps, lastFileSteps, listing);
    updates.push({ row, changes: differences(row, wanted), steps: stepChange });
  }
  for (const row of gone) {
    const number = numberColumns(retired.get(row) ?? row.partNumber);
    updates.push({ row, changes: differences(row, { removedFromCad: 1, inCloudCad: 0, ...number }) });
  }
  return {
    newSubsystems,
    newParts,
    updates: updates.filter(({ changes, steps }) => steps ?? Object.keys(changes).length > 0),
  };
}

/** New numbers for the parts that need one, and for the removed parts that give theirs up. */
function planNumbers(
  state: RobotState,
  listed: Listed[],
  gone: PartRow[],
): { numbers: Map<BomPart, string>; retired: Map<PartRow, string> } {
  const unnumbered = listed.filter(({ row, listing }) => !row || needsNewNumber(row, listing));
  const free = new Set([...unnumbered, ...gone].map(({ id }) => id));
  const numbers = assignPartNumbers(
    unnumbered.map(({ listing }) => listing),
    state.rows.filter(({ id }) => !free.has(id)).map((row) => row.partNumber),
    gone.filter((row) => hasWork(state, row)).map((row) => row.partNumber),
  );

  const claimed = new Set([...numbers.values()].map(partNumberKey));
  const inUse = new Set([...claimed, ...state.rows.map((row) => row.partNumberKey)]);
  const retired = new Map<PartRow, string>();
  for (const row of gone.filter((one) => claimed.has(one.partNumberKey))) {
    const number = retiredNumber(row.partNumber, (candidate) => inUse.has(partNumberKey(candidate)));
    inUse.add(partNumberKey(number));
    retired.set(row, number);
  }
  return { numbers, retired };
}

/** A part keeps its number until CAD gives it a new one, so that it is stable on the shop floor. */
function needsNewNumber(row: PartRow, { partNumber }: BomPart): boolean {
  if (row.removedFromCad && isRetiredNumber(row.partNumber)) return true;
  if (row.cadPartId === null || editedFieldsOf(row).includes('partNumber')) return false;
  return partNumber !== null && partNumber !== row.cadPartNumber;
}

/** `subsystemId` finds one by name in any letter case, and adds any that the robot lacks to `newSubsystems`. */
function planSubsystems({ subsystemNames }: RobotState): {
  newSubsystems: PartsPlan['newSubsystems'];
  subsystemId: (subsystem: BomSubsystem) => string;
} {
  const ids = new Map([...subsystemNames].map(([id, name]) => [name.toLowerCase(), id]));
  const newSubsystems: PartsPlan['newSubsystems'] = [];
  const subsystemId = ({ name, cadElementId }: BomSubsystem): string => {
    const key = name?.toLowerCase() ?? '';
    const id = ids.get(key) ?? randomUUID();
    if (!ids.has(key)) newSubsystems.push({ id, name: name ?? '', cadElementId });
    ids.set(key, id);
    return id;
  };
  return { newSubsystems, subsystemId };
}

const numberColumns = (partNumber: string): Pick<PartRow, 'partNumber' | 'partNumberKey'> => ({
  partNumber,
  partNumberKey: partNumberKey(partNumber),
});

/** The columns that CAD decides. */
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
    lengthInches: listing.lengthInches ?? null,
    vendorNumber: listing.vendorNumber ?? null,
    subsystemId: subsystemIds[0] ?? '',
    subsystemIds: JSON.stringify(subsystemIds),
    cadName: name,
    cadPartNumber: listing.partNumber,
    cadMaterial: material,
    cadQuantity: quantity,
    cadClassification: classification,
    inCloudCad: toFlag(listing.model !== null),
    removedFromCad: 0,
    ...numberColumns(partNumber),
  } satisfies Partial<PartRow>;
}

/**
 * A new guess at COTS or not would swap a part's steps, so it never overrules steps that people have planned.
 * A part added by hand follows CAD from now on, and keeps only a material that CAD lacks.
 */
function keepingEdits(row: PartRow, values: NewPart['values'], planned: boolean): Partial<PartRow> {
  const keptByHand = row.material && !values.material ? (['material'] as const) : [];
  const edited: readonly string[] = row.cadPartId === null ? keptByHand : editedFieldsOf(row);
  const keepsSteps = planned && (row.classification === 'cots') !== (values.classification === 'cots');
  const kept = EDITABLE.filter(
    (field) => edited.includes(field) || (field === 'classification' && keepsSteps),
  );
  return {
    ...values,
    ...Object.fromEntries(kept.map((field) => [field, row[field]])),
    editedFields: JSON.stringify(edited),
  };
}
