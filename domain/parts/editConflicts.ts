import { z } from 'zod';
import { CLASSIFICATION_LABELS, PRIORITY_LABELS, type Classification } from './parts';
import {
  fieldValueSchema,
  type BulkEdit,
  type EditedField,
  type FieldValues,
  type PartEdit,
} from './partEdit';

const shownValueSchema = z.union([fieldValueSchema, z.array(z.string())]);

/** Something that a save would have overwritten without its author having seen it. Steps are given by name. */
const editConflictSchema = z.object({
  partId: z.string(),
  partNumber: z.string(),
  field: z.string(),
  theirs: shownValueSchema,
  yours: shownValueSchema,
  /** What to send in `expected` to overwrite it after all. */
  expected: z.record(z.string(), fieldValueSchema),
});
export type EditConflict = z.infer<typeof editConflictSchema>;

/** The `details` of a 409. */
export const editConflictsSchema = z.object({ conflicts: z.array(editConflictSchema).min(1) });

export const blankAsNull = <Value>(value: Value): Value | null => (value === '' ? null : value);

/** The fields that are no longer as expected. Two people who chose the same value have no conflict. */
export function fieldConflicts(
  saved: FieldValues & { id: string; partNumber: string },
  edit: FieldValues,
  expected: FieldValues,
): EditConflict[] {
  return (Object.keys(expected) as EditedField[]).flatMap((field) => {
    const theirs = saved[field] ?? null;
    const seen = blankAsNull(expected[field] ?? null);
    const yours = edit[field] === undefined ? seen : blankAsNull(edit[field]);
    if (theirs === seen || theirs === yours) return [];
    return {
      partId: saved.id,
      partNumber: saved.partNumber,
      field,
      theirs,
      yours,
      expected: { [field]: theirs },
    };
  });
}

const FIELD_LABELS: Record<string, string> = {
  partNumber: 'Part number',
  blockedReason: 'Reason for blocking',
  designerId: 'Designer',
  fabricatorId: 'Fabricator',
};

export const labelOfField = (field: string): string =>
  FIELD_LABELS[field] ?? field.charAt(0).toUpperCase() + field.slice(1);

/** A field's value as the form shows it. */
export function describeValue(
  field: string,
  value: EditConflict['theirs'],
  nameOf: (userId: string) => string,
): string {
  if (Array.isArray(value)) return value.join(', ') || 'None';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (field === 'designerId' || field === 'fabricatorId') return value ? nameOf(String(value)) : 'Nobody';
  if (field === 'priority') return PRIORITY_LABELS[Number(value)] ?? String(value);
  if (field === 'classification') return CLASSIFICATION_LABELS[value as Classification] ?? String(value);
  return String(value ?? 'None');
}

export type Side = 'theirs' | 'yours';

/** The edit to send once its author has chosen. */
export function settleEdit(edit: PartEdit, { field, expected }: EditConflict, side: Side): PartEdit {
  return {
    ...edit,
    ...(side === 'theirs' && { [field]: undefined }),
    expected: { ...edit.expected, ...expected },
  };
}

/** The plan to send once its author has chosen. A part that stays theirs is left out of it altogether. */
export function settlePlan(plan: BulkEdit, conflicts: readonly EditConflict[], side: Side): BulkEdit {
  if (side === 'theirs') {
    const leftOut = new Set(conflicts.map(({ partId }) => partId));
    return { ...plan, partIds: plan.partIds.filter((id) => !leftOut.has(id)) };
  }
  const expected = { ...plan.expected };
  for (const conflict of conflicts)
    expected[conflict.partId] = { ...expected[conflict.partId], ...conflict.expected };
  return { ...plan, expected };
}
