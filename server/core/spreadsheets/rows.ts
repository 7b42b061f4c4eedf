import { isUtf8 } from 'node:buffer';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { counted } from '@/domain/common/wording';
import { invalid, tooLarge, type Refusal } from '../http/refusal';
import { unguarded } from './plainText';

/** A row that holds something. `number` is what a spreadsheet shows beside it. */
export interface Row {
  number: number;
  cells: string[];
}

export interface Sheet {
  /** Empty for a CSV file. */
  name: string;
  hidden: boolean;
  rows: Row[];
}

/** Columns past this hold only stray cells, and aren't read. */
export const MOST_COLUMNS = 256;

/** How many rows of titles and notes may stand above the header. */
export const HEADER_SEARCH_ROWS = 50;

export const badFile = (message: string): Refusal => invalid(message, 'file');

export const tooManyRows = (): Refusal =>
  tooLarge(
    `That file is over the limit of ${counted(LIMITS.tableRows, 'row')}. Split it into smaller files.`,
  );

export function checkFileSize(bytes: Uint8Array): void {
  if (bytes.length === 0) throw badFile('That file is empty.');
  if (bytes.length > LIMITS.tableFileBytes) {
    throw tooLarge(`That file is over the limit of ${inMegabytes(LIMITS.tableFileBytes)}.`);
  }
}

/** Text as one trimmed line: line breaks, control characters and odd spaces become one plain space. */
export const asOneLine = (text: string): string =>
  text
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC');

/** The row with its cells tidied, or null if it is blank. */
export function filledRow(number: number, texts: string[]): Row | null {
  const cells = texts.slice(0, MOST_COLUMNS).map((text) => text && unguarded(asOneLine(text)));
  return cells.some(Boolean) ? { number, cells } : null;
}

export const filledCells = ({ cells }: Row): string[] => cells.filter(Boolean);

/** The bytes as UTF-8, less any byte-order mark. Another encoding is refused, since a guess could garble names. */
export function decodeText(bytes: Uint8Array): string {
  // UTF-16 with no mark passes for UTF-8, but for its zero bytes.
  if (!isUtf8(bytes) || bytes.includes(0)) {
    throw badFile('That file is neither UTF-8 text nor an XLSX workbook. Save it as “CSV UTF-8” or as XLSX.');
  }
  return new TextDecoder().decode(bytes);
}
