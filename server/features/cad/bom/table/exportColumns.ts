import type { BomField } from '@/domain/cad/bomFile';

/** Where the BOM's own export has each field, so that reading it back takes no guesses. */
export const EXPORT_COLUMNS = {
  partNumber: 'Part number',
  name: 'Name',
  quantity: 'Quantity',
  subsystem: 'Subsystem',
  classification: 'Classification',
  material: 'Material',
  length: 'Length (in)',
  vendor: 'Vendor',
  vendorNumber: 'Vendor number',
  description: 'Description',
  steps: 'Step 1',
  item: null,
  multiplier: null,
} as const satisfies Record<BomField, string | null>;

/** A column that other BOMs don't have. */
export const STEPS_DONE = 'Steps done';

export function isExport(headings: string[]): boolean {
  const { partNumber, name, quantity, classification, steps } = EXPORT_COLUMNS;
  return [partNumber, name, quantity, classification, steps, STEPS_DONE].every((one) =>
    headings.includes(one),
  );
}
