import { unzipSync } from 'fflate';
import { readXlsx as readWorkbook, streamXlsxRows, type CellValue } from 'hucre/xlsx';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { Refusal, tooLarge } from '../http/refusal';
import {
  badFile,
  filledRow,
  HEADER_SEARCH_ROWS,
  MOST_COLUMNS,
  tooManyRows,
  type Row,
  type Sheet,
} from './rows';

/** A sheet formatted to its last row spells out a million empty ones. Sheets are streamed, and never held whole. */
const MOST_SHEET_BYTES = LIMITS.tableUnpackedBytes * 3;
const BEST_COMPRESSION = 1032;

export const isZip = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const sheets: Sheet[] = [];
    for (const { name, hidden } of await listSheets(bytes)) {
      sheets.push({ name, hidden, rows: await readRows(bytes, name) });
    }
    return sheets;
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile('That file is damaged, or is not an XLSX workbook. Save it again as XLSX or “CSV UTF-8”.');
  }
}

/** Unpacked bytes are outside the heap, so the worker's cap doesn't see them. */
function checkUnpackedSize(bytes: Uint8Array): void {
  const sheets = { bytes: 0, limit: MOST_SHEET_BYTES };
  const rest = { bytes: 0, limit: LIMITS.tableUnpackedBytes };
  unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      // The reader holds an entry to the size that it states, unless that is zero.
      (name.startsWith('xl/worksheets/') ? sheets : rest).bytes += originalSize || size * BEST_COMPRESSION;
      return false;
    },
  });
  const over = [sheets, rest].find((kind) => kind.bytes > kind.limit);
  if (over) throw tooLarge(`That workbook is over the limit of ${inMegabytes(over.limit)} unpacked.`);
}

/** The reader offers each sheet to a filter, and loads none that it turns down. */
async function listSheets(bytes: Uint8Array): Promise<Omit<Sheet, 'rows'>[]> {
  const sheets: Omit<Sheet, 'rows'>[] = [];
  await readWorkbook(bytes, {
    sheets({ name, hidden, veryHidden }) {
      sheets.push({ name, hidden: Boolean(hidden || veryHidden) });
      return false;
    },
  });
  return sheets;
}

async function readRows(bytes: Uint8Array, sheet: string): Promise<Row[]> {
  const rows: Row[] = [];
  for await (const { index, values } of streamXlsxRows(bytes, { sheet })) {
    const row = filledRow(index + 1, values.slice(0, MOST_COLUMNS).map(cellText));
    if (row && rows.push(row) > LIMITS.tableRows + HEADER_SEARCH_ROWS) throw tooManyRows();
  }
  return rows;
}

function cellText(value: CellValue): string {
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? '';
  // Excel shows 15 digits; a formula's result can hold noise beyond them.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}
