import { z } from 'zod';
import { describeInches } from '../inventory/lengths';
import type { DesignChange } from './parts';

// A device reports these, and PostgreSQL cannot store NUL.
const valueField = z
  .string()
  .max(2000)
  .refine((text) => !text.includes('\0'));

export const designSchema = z.object({
  name: valueField,
  material: valueField.nullable(),
  description: valueField.nullable(),
  lengthInches: z.number().nullable(),
  drawingVersion: valueField.nullish(),
});
export type Design = z.infer<typeof designSchema>;

export const describeLength = ({ lengthInches }: Pick<Design, 'lengthInches'>): string | null =>
  lengthInches === null ? null : describeInches(lengthInches);

const valuesOf = (design: Design): Record<string, string | null> => ({
  name: design.name,
  material: design.material,
  description: design.description,
  length: describeLength(design),
  drawing: design.drawingVersion ?? null,
});

/** Letter case and spacing aside. */
export const isSameText = (a: string | null, b: string | null): boolean =>
  (a ?? '').toLowerCase().replace(/\s/g, '') === (b ?? '').toLowerCase().replace(/\s/g, '');

/** A part's warnings once its design has gone from `before` to `after`. Going back to the old value clears one. */
export function changesAfter(
  flagged: readonly DesignChange[],
  before: Design,
  after: Design,
  { flagsNew }: { flagsNew: boolean },
): DesignChange[] {
  const [was, is] = [valuesOf(before), valuesOf(after)];
  const added = Object.entries(was)
    // Filling in an empty value is no change.
    .filter(([field, from]) => flagsNew && from && !flagged.some((change) => change.field === field))
    .map(([field, from]) => ({ field, from, to: from }));
  return [...flagged, ...added].flatMap((change) => {
    const to = is[change.field];
    if (to === undefined) return [change];
    return isSameText(change.from, to) ? [] : [{ ...change, to }];
  });
}

/** "Material: Aluminium → Polycarbonate" */
export function describeChange({ field, from, to }: DesignChange): string {
  if (field === 'drawing') return 'The drawing was replaced';
  return `${field.charAt(0).toUpperCase()}${field.slice(1)}: ${from} → ${to ?? 'none'}`;
}
