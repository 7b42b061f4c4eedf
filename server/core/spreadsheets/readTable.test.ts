import { LIMITS } from '@/domain/common/limits';
import { readTable } from './readTable';
import { workbook } from './testing/workbook';

const SHAPE = { headings: { name: ['Name', 'Part Name'], count: ['Qty'] }, required: [['name'], ['count']] };
const read = (contents) => readTable(Buffer.from(contents), SHAPE);
const valuesOf = async (contents) => (await read(contents)).rows.map((row) => row.values);

const HEADER = ['Name', 'Qty'];
const CLEAN = [
  { name: '1/2" Hex, Ø12', count: '2' },
  { name: 'Plate', count: '1' },
];

test.each([
  ['commas', 'Name,Qty\n"1/2"" Hex, Ø12",2\nPlate,1\n'],
  ['semicolons and bare inch marks', 'Name;Qty\n1/2" Hex, Ø12;2\nPlate;1'],
  ['tabs', 'Notes\tName\tQty\n\t1/2" Hex, Ø12\t2\n\tPlate\t1'],
  ['a byte-order mark and mixed line ends', '\uFEFFName;Qty\r\n1/2" Hex, Ø12;2\nPlate;1\r'],
  ['other headings', 'QTY., PART_NAME\n2, "1/2"" Hex, Ø12"\n1,Plate'],
  ['a title and blank rows', 'Parts, 2027\n\nName;Qty\n;\n1/2" Hex, Ø12;2\n\nName;Qty\nPlate ;1'],
  [
    'a workbook',
    workbook({ Notes: [['Read me']], BOM: [['Title'], HEADER, ['1/2" Hex,\nØ12', 2], ['Plate', 1]] }),
  ],
])('reads %s', async (_, contents) => {
  expect(await valuesOf(contents)).toEqual(CLEAN);
});

test.each([
  ['CSV', 'Title\n\nName,QTY.\n"Two\nlines",1\n\nPlate,x'],
  ['XLSX', workbook({ BOM: [['Title'], [], ['Name', 'QTY.'], ['Two\nlines', 1], [], ['Plate', 'x']] })],
])('points at a cell of a %s file as a spreadsheet would', async (_, contents) => {
  const table = await read(contents);
  expect(table.faultAt(table.rows[1].number, 'count', 'wrong.').message).toBe('Row 6, column “QTY.”: wrong.');
});

const manyRows = (count) => Array.from({ length: count }, () => ['Plate', 1]);
const asCsv = (rows) => rows.map((row) => row.join()).join('\n');

test('reads a table at the row limit', async () => {
  expect(await valuesOf(asCsv([['Title'], HEADER, ...manyRows(LIMITS.tableRows)]))).toHaveLength(
    LIMITS.tableRows,
  );
});

test.each([
  ['an empty file', () => '', /is empty/],
  ['Windows-1252', () => Buffer.from('Name,Qty\nØ12,1', 'latin1'), /CSV UTF-8/],
  ['UTF-16', () => Buffer.from('Name,Qty\nPlate,1', 'utf16le'), /CSV UTF-8/],
  ['a missing column', () => 'Name,Mass\nPlate,1', /“Name”, and one headed “Qty”/],
  ['an open quote', () => 'Name,Qty\nPlate,1\n"Tube,2\nGusset,1', /Row 3, column 1: a quote/],
  ['an unquoted comma', () => 'Name,Qty\nTube, 2,1', /Row 2, column 3/],
  ['two tables', () => workbook({ Old: [HEADER, ['A', 1]], New: [HEADER, ['B', 1]] }), /“Old”, “New”/],
  ['a cut-off workbook', () => workbook({ BOM: [HEADER] }).subarray(0, 200), /damaged/],
  ['too many bytes', () => Buffer.alloc(LIMITS.tableFileBytes + 1), /10 MB/],
  ['too many CSV rows', () => asCsv([HEADER, ...manyRows(LIMITS.tableRows + 1)]), /10,000 rows/],
  ['too many XLSX rows', () => workbook({ BOM: [HEADER, ...manyRows(11_000)] }), /10,000 rows/],
  [
    'too much unpacked',
    () => workbook({}, { 'big.xml': new Uint8Array(LIMITS.tableUnpackedBytes + 1) }),
    /100 MB/,
  ],
])('refuses %s', async (_, contents, message) => {
  await expect(read(contents())).rejects.toThrow(message);
});
