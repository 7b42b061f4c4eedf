import { unzipSync, zipSync, type Unzipped } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { Refusal, tooLarge } from '../http/refusal';
import { badFile, filledRows, HEADER_SEARCH_ROWS, tooManyRows, type Row } from './rows';

export interface Sheet {
  name: string;
  rows: Row[];
}

const LAST_EXCEL_ROW = 1_048_576;
const MOST_CELLS = 5_000_000;
/** The address of each row, and of each cell that holds something. */
const ADDRESSES =
  /<(?:\w{1,9}:)?(?:row\s[^<>]*?\br=["'](\d+)|c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>/]*>(?!<\/))/g;

export const isZip = (bytes: Buffer): boolean => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';

export async function readXlsx(bytes: Buffer): Promise<Sheet[]> {
  try {
    const entries = unpack(bytes);
    Object.values(entries).forEach(checkExtent);
    // The reader has no limits of its own, so it gets only what was measured.
    const sheets = await readWorkbook(asBuffer(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: filledRows(data, cellText) }));
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw badFile('That file is damaged, or is not an XLSX workbook. Save it again as XLSX or “CSV UTF-8”.');
  }
}

const asBuffer = (bytes: Uint8Array): Buffer => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

function unpack(bytes: Buffer): Unzipped {
  let unpackedBytes = 0;
  unzipSync(bytes, {
    filter({ originalSize }) {
      unpackedBytes += originalSize;
      return false;
    },
  });
  if (unpackedBytes > LIMITS.tableUnpackedBytes) {
    throw tooLarge(`That workbook is over the limit of ${inMegabytes(LIMITS.tableUnpackedBytes)} unpacked.`);
  }
  return unzipSync(bytes, { filter: ({ name }) => /\.xml(\.rels)?$/.test(name) });
}

/** The reader fills in the whole grid up to the furthest cell, so that is measured first. */
function checkExtent(xml: Uint8Array): void {
  const usedRows = new Set<number>();
  let lastRow = 0;
  let lastColumn = 0;
  for (const [, rowTag, letters, digits] of asBuffer(xml).toString('latin1').matchAll(ADDRESSES)) {
    if (Number(rowTag) > LAST_EXCEL_ROW) throw tooManyRows();
    if (!letters) continue;
    usedRows.add(Number(digits));
    if (usedRows.size > LIMITS.tableRows + HEADER_SEARCH_ROWS) throw tooManyRows();
    lastRow = Math.max(lastRow, Number(digits));
    lastColumn = Math.max(lastColumn, columnNumber(letters));
    if (lastRow * lastColumn > MOST_CELLS) {
      throw tooLarge(
        `Cell ${letters}${digits} lies far outside the table. Clear it, or copy the table to a new file.`,
      );
    }
  }
}

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

function cellText(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel shows 15 digits; a formula's result can hold noise beyond them.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}
