import fc from 'fast-check';
import { rowsXml, workbook } from '@/server/core/spreadsheets/testing/workbook';
import { assembly, bomOf, part } from '../testing/assemblies';
import { readBomFile } from './readBomFile';

const read = async (contents) =>
  (await readBomFile({ fileName: 'bom.csv', bytes: Buffer.from(contents) })).bom.parts;
const summary = async (contents) =>
  (await read(contents)).map(({ name, quantity, subsystems }) => [
    name,
    quantity,
    ...subsystems.map((one) => one.name),
  ]);
const json = (...nodes) => JSON.stringify(bomOf(nodes));

describe('a table', () => {
  const CLEAN = 'Name,Part number,Quantity,Material\nPlaque côté,P-1,2,Steel\n齿轮,,1,- None -';

  test.each([
    ['semicolons', CLEAN.replaceAll(',', ';')],
    ['a byte-order mark and CRLF', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
    ['other letter case', CLEAN.replace(/.*/, (header) => header.toUpperCase())],
    ['a title and blank rows', `Our robot\n\n${CLEAN.replaceAll('\n', '\n,,,\n')}`],
    ['2.0 for a quantity', CLEAN.replace(',2,', ',2.0,')],
    ['a quantity in scientific format', CLEAN.replace(',2,', ',2.00E+00,')],
    ['a total', `${CLEAN}\nTotal,,3,`],
    [
      'XLSX',
      workbook({
        BOM: [
          ['Part Name', 'Part No.', 'Qty', 'Material'],
          ['Plaque côté', 'P-1', 2, 'Steel'],
          ['齿轮', 'N/A', 1],
        ],
      }),
    ],
  ])('with %s gives the clean file’s result', async (_, contents) => {
    const parts = await read(contents);
    expect(parts).toEqual(await read(CLEAN));
    expect(parts).toMatchObject([
      { name: 'Plaque côté', partNumber: 'P-1', quantity: 2, material: 'Steel' },
      { name: '齿轮', partNumber: null, quantity: 1, material: null },
    ]);
  });

  test('multiplies down dotted item numbers, and top-level assemblies are the subsystems', async () => {
    const rows = ['1,Intake,2', '1.1,Roller,3', '1.1.1,Hub,2', '1.2,Plate,1', '2,Battery,1'];
    expect(await summary(['Item,Name,Qty', ...rows].join('\n'))).toEqual([
      ['Hub', 12, 'Intake'],
      ['Plate', 2, 'Intake'],
      ['Battery', 1, null],
    ]);
  });

  test('finds item 1.10 where a workbook holds it as the number 1.1', async () => {
    const rows = [
      [1, 'Arm', 1],
      [1.1, 'Plate', 1],
      [1.1, 'Roller', 3],
      ['1.10.1', 'Hub', 2],
    ];
    expect(await summary(workbook({ BOM: [['Item', 'Name', 'Qty'], ...rows] }))).toEqual([
      ['Plate', 1, 'Arm'],
      ['Hub', 6, 'Arm'],
    ]);
  });

  test('takes SolidWorks’ headers, and a System cell filled once for each group', async () => {
    const rows = ['Arm,1,A-1,Pivot plate,2', ',2,A-2,,1', ',3,,,', 'Drive,,,,', ',4,D-1,Rail,4'];
    expect(await summary(['System,ITEM NO.,PART NUMBER,DESCRIPTION,QTY.', ...rows].join('\n'))).toEqual([
      ['Pivot plate', 2, 'Arm'],
      ['A-2', 1, 'Arm'],
      ['Rail', 4, 'Drive'],
    ]);
  });

  test('keeps alike rows apart under one parent, and joins them across parents', async () => {
    const arm = ['Arm,Part 1,,1', ',Part 1,,2', ',Bearing,B-1,4', ',Plate,P-1,1', ',Rivet,,10'];
    const drive = ['Drive,Part 1,,1', ',bearing,b-1,8', ',Plate,P-2,1', ',Rivet,,5'];
    expect(await summary(['Subsystem,Name,Part number,Qty', ...arm, ...drive].join('\n'))).toEqual([
      ['Part 1', 1, 'Arm'],
      ['Part 1', 2, 'Arm'],
      ['Bearing', 12, 'Arm', 'Drive'],
      ['Plate', 1, 'Arm'],
      ['Rivet', 15, 'Arm', 'Drive'],
      ['Part 1', 1, 'Drive'],
      ['Plate', 1, 'Drive'],
    ]);
  });

  test('gives the same parts and ids in any row order, and loses no piece', async () => {
    const row = fc.tuple(
      fc.constantFrom('Arm', 'Drive'),
      fc.constantFrom('Part 1', 'Plate'),
      fc.constantFrom('', 'P-1'),
      fc.constantFrom('', 'Steel'),
      fc.integer({ min: 1, max: 3 }),
    );
    const partsOf = async (rows) =>
      (await read(['System,Name,Part number,Material,Qty', ...rows].join('\n')))
        .map(({ cadPartId, quantity, material }) => ({ cadPartId, quantity, material }))
        .sort((a, b) => a.cadPartId.localeCompare(b.cadPartId));
    await fc.assert(
      fc.asyncProperty(fc.array(row, { minLength: 1 }), async (rows) => {
        const parts = await partsOf(rows);
        expect(await partsOf([...rows].reverse())).toEqual(parts);
        expect(new Set(parts.map(({ cadPartId }) => cadPartId)).size).toBe(parts.length);
        expect(parts.reduce((sum, { quantity }) => sum + quantity, 0)).toBe(
          rows.reduce((sum, cells) => sum + cells[4], 0),
        );
      }),
      { seed: 1 },
    );
  });
});

describe('a small table is read within the worker’s memory and deadline, from a workbook', () => {
  const table = rowsXml([
    ['Name', 'Qty'],
    ['Plate', 2],
  ]);

  test('that is formatted down to its last row', async () => {
    const format = 'customFormat="false" ht="12.8" hidden="false" customHeight="false" outlineLevel="0"';
    const empty = Array.from({ length: 1_048_574 }, (_, index) => index + 3).map(
      (row) => `<row r="${row}" ${format}><c r="A${row}" s="0"/></row>`,
    );
    expect(await summary(workbook({ BOM: table + empty.join('') }))).toEqual([['Plate', 2, null]]);
  });

  test('with a part below 60,000 rows that are formatted but empty', async () => {
    const rows = [['Name', 'Qty'], ['Plate', 2], ...Array(60_000).fill(['']), ['Shaft', 3]];
    expect(await summary(workbook({ BOM: rows }))).toEqual([
      ['Plate', 2, null],
      ['Shaft', 3, null],
    ]);
  });

  test('with a stray cell at XFD300 on each of 16 sheets', async () => {
    const names = Array.from({ length: 16 }, (_, index) => `Module ${index}`);
    const sheet = `${table}<row r="300"><c r="XFD300"><v>1</v></c></row>`;
    expect(await summary(workbook(Object.fromEntries(names.map((name) => [name, sheet]))))).toEqual([
      ['Plate', 32, ...names],
    ]);
  });
});

describe('the CAD API’s JSON', () => {
  test('has the tree’s leaves as parts, told apart by element, part id and configuration', async () => {
    const bearing = part('Bearing', { partId: 'JHD', quantity: 2 });
    const contents = json(
      assembly('Drive', [
        assembly('Swerve module', [], { quantity: 4 }),
        assembly('Gearbox', [bearing], { quantity: 3 }),
      ]),
      assembly('Arm', [bearing, part('Big bearing', { partId: 'JHD', configuration: 'big' })]),
      assembly('Mock-up', [part('Game piece', { quantity: 0 })], { excludeFromBom: true }),
      part('Battery'),
    );
    expect(await summary(contents)).toEqual([
      ['Swerve module', 4, 'Drive'],
      ['Bearing', 8, 'Drive', 'Arm'],
      ['Big bearing', 1, 'Arm'],
      ['Battery', 1, null],
    ]);
  });

  test.each([
    [part('Screw', { standard: true, vendor: 'McMaster' }), 'hardware'],
    [part('Motor', { vendor: 'REV' }), 'cots'],
    [part('Flanged Bearing (217-2731)'), 'cots'],
    [part('Gear', { partNumber: 'wcp-0783' }), 'cots'],
    [part('Spring', { partNumber: '91251A342' }), 'cots'],
    [part('Plate 6061T6', { vendor: 'N/A', partNumber: '27-BEAM-2027' }), 'custom'],
  ])('guesses that %j is %s', async (node, classification) => {
    expect(await read(json(node))).toMatchObject([{ classification }]);
  });
});

test.each([
  ['Name,Qty\nPlate,0', /Row 2, column “Qty”: .* 1 to 999, not “0”/],
  ['Name,Qty\n\nPlate,1000', /Row 3, column “Qty”/],
  ['Name,Qty\nPlate,1.000', /Row 2, column “Qty”/],
  ['Name,Qty\nPlate,2.5', /Row 2, column “Qty”/],
  ['Name,Qty\nPlate,', /Row 2, column “Qty”: .* empty/],
  ['Name,Qty\n,2', /Row 2, column “Name”/],
  [`Name,Qty\n${'x'.repeat(201)},2`, /Row 2, column “Name”: .* 200 characters/],
  ['Item,Name,Qty\n1,Arm,100\n1.1,Rivet,10', /Row 3, column “Qty”: Rivet comes to over 999/],
  ['Item,Name,Qty\n2.1,Rivet,10', /Row 2, column “Item”: .* isn’t in the file/],
  ['Item,Name,Qty\n01. Feb,Rivet,10', /Row 2, column “Item”: .* date/],
  ['Name,Qty\n', /lists no parts/],
  [json(), /lists no parts/],
  [json(part('Plate'), part('Tube', { quantity: 0 })), /Row 2 \(Tube\), column “quantity”/],
  [json(part('Plate')).slice(0, -9), /cut off/],
  ['{"parts": []}', /not an Onshape BOM/],
])('refuses broken file %#', async (contents, message) => {
  await expect(read(contents)).rejects.toThrow(message);
});
