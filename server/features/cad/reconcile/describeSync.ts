import type { FieldChange, NamedPart, PartChanges } from '@/domain/cad/bomPreview';
import { describeLength } from '@/domain/parts/designChanges';
import { CLASSIFICATION_LABELS } from '@/domain/parts/parts';
import { CAD_COLUMNS } from '@/server/features/parts/cadFields';
import type { PartRow } from '@/server/features/parts/load';
import type { Update } from './planParts';
import type { SyncPlan } from './planSync';

type Wording = (part: PartRow, subsystemNames: ReadonlyMap<string, string>) => string | null;

/** What a person would notice of a part. */
const WORDINGS: Record<string, Wording> = {
  Name: (part) => part.name,
  'Part number': (part) => part.partNumber,
  Quantity: (part) => String(part.quantity),
  Material: (part) => part.material,
  Length: describeLength,
  Classification: (part) => CLASSIFICATION_LABELS[part.classification],
  Description: (part) => part.description,
  Vendor: (part) => part.vendor,
  Subsystem: (part, names) =>
    (JSON.parse(part.subsystemIds) as string[]).map((id) => names.get(id)).join(', '),
};

/** CAD's values, which are news only where an edit in the app stands in their place. */
const OVERRULED = [
  ['Name', 'name'],
  ['Part number', 'partNumber'],
  ['Quantity', 'quantity'],
  ['Material', 'material'],
] as const;

function changesOf(
  { row, changes, steps }: Update,
  subsystemNames: ReadonlyMap<string, string>,
): FieldChange[] {
  const after = { ...row, ...changes };
  const isTakenOver = row.cadPartId === null;
  return [
    ...(isTakenOver ? [{ field: 'Source', from: 'Added by hand', to: 'CAD' }] : []),
    ...Object.entries(WORDINGS).map(([field, word]) => ({
      field,
      from: word(row, subsystemNames),
      to: word(after, subsystemNames),
    })),
    ...OVERRULED.filter(
      ([, field]) => !isTakenOver && !(field in changes) && after[CAD_COLUMNS[field]] !== after[field],
    ).map(([label, field]) => ({
      field: `${label} in CAD`,
      from: row[CAD_COLUMNS[field]]?.toString() ?? null,
      to: after[CAD_COLUMNS[field]]?.toString() ?? null,
    })),
    ...(steps
      ? [
          {
            field: 'Steps',
            from: steps.from.map(({ name }) => name).join(', ') || null,
            to: steps.to.join(', '),
          },
        ]
      : []),
  ].filter(({ from, to }) => from !== to);
}

export type DescribedSync = { [List in keyof PartChanges]: (PartChanges[List][number] & { id: string })[] };

const named = (id: string, { name, partNumber, quantity }: NamedPart): NamedPart & { id: string } => ({
  id,
  name,
  partNumber,
  quantity,
});

/** The parts that a plan adds (or brings back), changes, and flags as removed. */
export function describeSync({ state, newSubsystems, newParts, updates }: SyncPlan): DescribedSync {
  const subsystemNames = new Map([
    ...state.subsystemNames,
    ...newSubsystems.map(({ id, name }) => [id, name] as const),
  ]);
  const described: DescribedSync = {
    added: newParts.map(({ id, values }) => named(id, values)),
    changed: [],
    removed: [],
  };
  for (const update of updates) {
    const { row } = update;
    const after = { ...row, ...update.changes };
    if (after.removedFromCad) {
      if (!row.removedFromCad) described.removed.push(named(row.id, row));
    } else if (row.removedFromCad) {
      described.added.push(named(row.id, after));
    } else {
      const changes = changesOf(update, subsystemNames);
      if (changes.length > 0) described.changed.push({ ...named(row.id, after), changes });
    }
  }
  return described;
}
