import { CsvError, parse } from 'csv-parse/sync';
import { LIMITS } from '@/domain/common/limits';
import { badFile, filledRows, HEADER_SEARCH_ROWS, tooManyRows, type Row } from './rows';

const DELIMITERS = [',', ';', '\t', '|'];

/** Blank rows aren't held against the limit, but reading has to stop somewhere. */
const MOST_RECORDS = LIMITS.tableRows * 3;

/** Reads with the delimiter under which the file has the wanted header. With none, there are no rows. */
export function readCsv(text: string, isHeader: (row: Row) => boolean): Row[] {
  const delimiter = DELIMITERS.find((candidate) => openingRows(text, candidate).some(isHeader));
  if (!delimiter) return [];
  try {
    const records = parseRecords(text, delimiter, MOST_RECORDS + 1);
    if (records.length > MOST_RECORDS) throw tooManyRows();
    return filledRows(records, String);
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw badFile(
      `Row ${Number(error.records) + 1}, column ${Number(error.index) + 1}: a quote (") opens here and is never closed. Close it or remove it.`,
    );
  }
}

function openingRows(text: string, delimiter: string): Row[] {
  return filledRows(parseRecords(text, delimiter, HEADER_SEARCH_ROWS, true), String);
}

function parseRecords(text: string, delimiter: string, count: number, skipBroken = false): string[][] {
  return parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    to: count,
    ltrim: true,
    // Inch marks, as in 1/2" Hex, are typed without quoting.
    relax_quotes: true,
    relax_column_count: true,
    skip_records_with_error: skipBroken,
  });
}
