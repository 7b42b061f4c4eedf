import { join, parse } from 'node:path';
import { CHOOSE_COLUMNS, describeRow, ODD_ROWS, type SkippedRow } from '@/domain/cad/bomFile';
import { counted } from '@/domain/common/wording';
import { Refusal } from '@/server/core/http/refusal';
import type { Upload } from '@/server/core/http/upload';
import { FILE_READER_LIMITS } from '@/server/core/spreadsheets/fileReader';
import { asOneLine, checkFileSize } from '@/server/core/spreadsheets/rows';
import { workerTask } from '@/server/core/workers/workerTask';
import { clipped } from './details';
import type { ParsedBom } from './parseBom';
import type task from './parseBom.worker';
import type { Choices } from './table/tableBom';
import { checkHasParts } from './tree';

export interface BomFile extends ParsedBom {
  fileName: string;
}

export interface ReadOptions extends Choices {
  skipOddRows?: boolean;
}

const parseInWorker = workerTask<typeof task>({
  file: join(__dirname, 'parseBom.worker'),
  ...FILE_READER_LIMITS,
});

/** Reads as much as it can, and leaves an open question or odd rows in `reading` for a person to settle. */
export async function previewBomFile(
  { fileName, bytes }: Upload,
  { columns, remembered }: ReadOptions = {},
): Promise<BomFile> {
  checkFileSize(bytes);
  const parsed = await parseInWorker({ bytes, columns, remembered });
  return { fileName: clipped(asOneLine(fileName)) || 'BOM', ...parsed };
}

/** Reads a BOM file for import, and refuses one with anything unsettled. */
export async function readBomFile(upload: Upload, options: ReadOptions = {}): Promise<BomFile> {
  const file = await previewBomFile(upload, options);
  const { question, skipped } = file.reading;
  if (question) throw new Refusal(422, CHOOSE_COLUMNS, question.message, 'file');
  const odd = skipped.filter((row) => row.odd);
  if (odd.length > 0 && !options.skipOddRows) throw new Refusal(422, ODD_ROWS, describeOddRows(odd), 'file');
  checkHasParts(file.bom.parts);
  return file;
}

/** The subsystem for parts outside any assembly. */
export const looseSubsystemOf = ({ fileName, bom }: BomFile): string =>
  bom.assemblyName ?? parse(fileName).name;

/** `Row 5, column “Qty”: the quantity must be… (Cord, 2.5)` */
export const describeSkipped = (row: SkippedRow): string =>
  `${describeRow(row)}, ${row.reason.charAt(0).toLowerCase()}${row.reason.slice(1)} (${row.text})`;

/** More than this is a wrong column, and the preview has them all. */
const MOST_LISTED = 100;

function describeOddRows(rows: SkippedRow[]): string {
  return [
    `${counted(rows.length, 'row')} can’t be read, so nothing was changed. Correct the file, or confirm leaving ${rows.length === 1 ? 'that row' : 'them'} out.`,
    ...rows.slice(0, MOST_LISTED).map(describeSkipped),
    ...(rows.length > MOST_LISTED ? [`And ${rows.length - MOST_LISTED} more.`] : []),
  ].join('\n');
}
