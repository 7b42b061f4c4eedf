import { z } from 'zod';

/** What a column of a BOM table can be read as, in the order that a preview lists them. */
export const BOM_FIELD_LABELS = {
  name: 'Name',
  quantity: 'Quantity',
  partNumber: 'Part number',
  subsystem: 'Subsystem',
  classification: 'Make or buy',
  material: 'Material',
  vendor: 'Vendor',
  vendorNumber: 'Vendor’s number',
  description: 'Description',
  length: 'Length',
  steps: 'Steps',
  item: 'Item number or level',
  multiplier: 'Multiplier',
} as const;
export type BomField = keyof typeof BOM_FIELD_LABELS;
export const BOM_FIELDS = Object.keys(BOM_FIELD_LABELS) as BomField[];

/**
 * A person's choice of heading for some fields. Null means "none of the columns", and a field that is
 * left out is found by its heading. For `steps`, "Process 1" brings "Process 2" and the rest with it.
 */
export const columnChoicesSchema = z.partialRecord(z.enum(BOM_FIELDS), z.string().max(1000).nullable());
export type ColumnChoices = z.infer<typeof columnChoicesSchema>;

export const skippedRowSchema = z.object({
  /** The number that a spreadsheet shows beside it. */
  row: z.number(),
  /** Null unless the file is a workbook of several sheets. */
  sheet: z.string().nullable(),
  text: z.string(),
  /** A whole sentence. */
  reason: z.string(),
  /** It might be a part, so leaving it out must be confirmed. */
  odd: z.boolean(),
});
export type SkippedRow = z.infer<typeof skippedRowSchema>;

/** "Row 7", "Row 7 of “Intake”" */
export const describeRow = ({ row, sheet }: Pick<SkippedRow, 'row' | 'sheet'>): string =>
  sheet === null ? `Row ${row}` : `Row ${row} of “${sheet}”`;

/** How a file was read. Onshape's JSON has no columns to choose, so its `headings` are empty. */
export const bomReadingSchema = z.object({
  /** The heading that each field was read from, by `BomField`. Fields that the file lacks are left out. */
  columns: z.record(z.string(), z.string()),
  /** Every column's heading, no two alike. */
  headings: z.array(z.string()),
  unusedColumns: z.array(z.string()),
  skipped: z.array(skippedRowSchema),
  /** While it is open there are no parts. Choosing a column for each of its `fields` answers it. */
  question: z.object({ message: z.string(), fields: z.array(z.string()) }).nullable(),
});
export type BomReading = z.infer<typeof bomReadingSchema>;

/** The codes of the refusals for an import with an open question, and with odd rows unconfirmed. */
export const CHOOSE_COLUMNS = 'choose_columns';
export const ODD_ROWS = 'odd_rows';
