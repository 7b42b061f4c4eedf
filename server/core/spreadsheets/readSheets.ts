import { readCsv } from './csv';
import { checkFileSize, decodeText, type Row, type Sheet } from './rows';
import { isZip, readXlsx } from './xlsx';

/** A CSV file's one sheet or an XLSX workbook's several, told apart by their bytes. Call it in a worker. */
export async function readSheets(bytes: Uint8Array, isHeader: (row: Row) => boolean): Promise<Sheet[]> {
  checkFileSize(bytes);
  if (isZip(bytes)) return readXlsx(bytes);
  return [{ name: '', hidden: false, rows: readCsv(decodeText(bytes), isHeader) }];
}

/** In a CSV file, a row longer than the header has slipped, so none of its cells can be trusted. */
export const overflows = (sheet: Pick<Sheet, 'name'>, header: Row, { cells }: Row): boolean =>
  sheet.name === '' && cells.slice(header.cells.length).some(Boolean);

export const OVERFLOW_PROBLEM =
  'the row has more cells than the header. Put quotes around any text that holds a comma or semicolon.';
