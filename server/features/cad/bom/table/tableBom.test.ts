import { workbook } from '@/server/core/spreadsheets/testing/workbook';
import { readTableBom } from './tableBom';

/** A file is its bytes, or its lines. */
const read = (file, columns?) =>
  readTableBom(Array.isArray(file) ? Buffer.from(file.join('\n')) : file, { columns });

const describePart = ({ quantity, name, subsystems }) =>
  [`${quantity} ${name}`, ...subsystems.flatMap((subsystem) => subsystem.name ?? [])].join(' / ');

/** The parts of a file that needs no question and no confirmation. */
async function listed(file, columns?) {
  const { parts, reading } = await read(file, columns);
  expect([reading.question, reading.skipped.filter(({ odd }) => odd)]).toEqual([null, []]);
  return parts.map(describePart);
}
const valuesOf = async (field, file) => (await read(file)).parts.map((part) => part[field]);
const skippedRows = async (file) => (await read(file)).reading.skipped.map(({ row }) => row);

describe('columns', () => {
  test.each([
    ['Make/Buy', 'Make', 'Buy'],
    ['Make or buy', 'M', 'B'],
    ['Manufacture type', 'Factory', 'Buy'],
    ['Manufacture type', '3D print', 'Purchased'],
    ['Custom?', 'yes', 'no'],
    ['COTS', 'FALSE', 'TRUE'],
    ['How we get it', 'Made', 'Bought'],
  ])('“%s” decides with %s and %s, whatever the name and vendor suggest', async (heading, make, buy) => {
    const file = [`Name,Qty,Vendor,${heading}`, `Slew bearing,1,Model shop,${make}`, `Turntable,2,,${buy}`];
    expect(await valuesOf('classification', file)).toEqual(['custom', 'cots']);
  });

  test('a source is a vendor, unless it is a process', async () => {
    const { parts } = await read(['Name,Source,Qty', 'Hinge,Laser Depot,2', 'Clip,3D Printed,1', 'Rib,,1']);
    expect(parts).toMatchObject([
      { vendor: 'Laser Depot', classification: 'cots' },
      { vendor: null, classification: 'custom' },
      { vendor: null, classification: 'custom' },
    ]);
  });

  test.each([
    ['PART NUMBER,Part No,QTY.', 'Hinge,H-77,2', { partNumber: 'H-77', vendorNumber: null }],
    ['Name,Part number,Vendor SKU,Qty', 'Hinge,27-1,H-77,2', { partNumber: '27-1', vendorNumber: 'H-77' }],
  ])('the vendor’s number is kept from %s', async (header, row, numbers) => {
    expect((await read([header, row])).parts).toMatchObject([{ name: 'Hinge', ...numbers }]);
  });

  test('“Item” holds the names, unless it only numbers the rows', async () => {
    const header = 'Item,Quantity,Description';
    expect(await listed([header, 'Hinge,2,Brass', 'Latch,1,'])).toEqual(['2 Hinge', '1 Latch']);
    expect(await listed([header, '1,2,Hinge', '2,1,Latch'])).toEqual(['2 Hinge', '1 Latch']);
  });

  test.each([
    ['Process 1,Process 2', 'Saw,Tap'],
    ['1st operation,2nd operation', 'Saw,Tap'],
    ['Process,Process', 'Saw,Tap'],
    ['Op #2,Op #1', 'Tap,Saw'],
    ['Pre-process,Process 1,Process 2', 'Saw,N/A,Tap'],
    ['Operations', '"Saw, Tap"'],
    ['Steps', 'Saw -> Tap'],
  ])('%s become steps, and unused columns are named', async (headings, cells) => {
    expect(await read([`Name,Qty,${headings},Owner,Status`, `Axle,1,${cells},Kim,Done`])).toMatchObject({
      parts: [{ steps: ['Saw', 'Tap'] }],
      reading: { unusedColumns: ['Owner', 'Status'] },
    });
  });

  test('a length needs a unit, in its cell or its heading', async () => {
    const rows = ['A,1,12 1/2"', 'B,1,254 mm', 'C,1,3'];
    expect(await valuesOf('lengthInches', ['Name,Qty,Length', ...rows])).toEqual([12.5, 10, null]);
    expect(await valuesOf('lengthInches', ['Name,Qty,Length (in)', ...rows])).toEqual([12.5, 10, 3]);
  });

  test('two quantities are a question that names both', async () => {
    const file = ['Name,Qty required,Qty per pack,Qty', 'Hinge,14,10,2'];
    const { parts, reading } = await read(file);
    expect([parts, reading.question.fields]).toEqual([[], ['quantity']]);
    expect(reading.question.message).toContain('“Qty required” or “Qty”?');
    expect(await listed(file, { quantity: 'qty required' })).toEqual(['14 Hinge']);
  });

  test('unknown headings are listed, to be chosen from', async () => {
    const file = ['Nomenclature', 'Pièce;Nombre', 'Flasque;2', 'Axe;3'];
    expect((await read(file)).reading.question).toEqual({
      fields: ['name', 'quantity'],
      message: expect.stringContaining('“Pièce”, “Nombre”'),
    });
    expect(await listed(file, { name: 'Pièce', quantity: 'Nombre' })).toEqual(['2 Flasque', '3 Axe']);
    await expect(read(file, { name: 'Teil' })).rejects.toThrow(/no column headed “Teil”/);
  });

  test.each([
    ['on every row', ['Leg,Foot,1,4', 'Leg,Pin,2,4', 'Body,Shell,1,1']],
    ['once for each group', ['Leg,Foot,1,4', ',Pin,2,', 'Body,Shell,1,']],
  ])('a multiplier %s multiplies', async (_, rows) => {
    expect(await listed(['Assembly,Name,Qty,Multiplier', ...rows])).toEqual([
      '4 Foot / Leg',
      '8 Pin / Leg',
      '1 Shell / Body',
    ]);
  });
});

describe('a tree', () => {
  const rows = ['Claw,2', 'Finger,3', 'Pin,1', 'Lift,1', 'Pin,4'];
  const under = (heading, items) => [
    `${heading},Name,Qty`,
    ...rows.map((row, index) => `${items[index]},${row}`),
  ];

  test.each([
    ['Pos', ['1', '1.1', '1.2', '2', '2.1']],
    ['', ['1', '1.1', '1.2', '2', '2.1']],
    ['Level', [1, 2, 2, 1, 2]],
    ['Level', ['L1', 'L2', 'L2', 'L1', 'L2']],
    ['Tier', [0, 1, 1, 0, 1]],
  ])('is known under “%s” by %j', async (heading, items) => {
    expect(await listed(under(heading, items))).toEqual(['6 Finger / Claw', '6 Pin / Claw / Lift']);
  });

  test('is known by levels after the names, too', async () => {
    const file = ['Name,Qty,Niveau', ...rows.map((row, index) => `${row},${[1, 2, 2, 1, 2][index]}`)];
    expect(await listed(file)).toHaveLength(2);
  });

  test.each([
    ['No.', [1, 2, 3, 4, 5]],
    ['No.', [1, 2, 1, 2, 1]],
    ['Priority', [1, 2, 2, 1, 2]],
    ['Diameter', [1, 0.5, 1.25, 2, 0.75]],
  ])('is not seen under “%s” in %j', async (heading, items) => {
    expect(await listed(under(heading, items))).toHaveLength(5);
  });
});

describe('layout', () => {
  test.each([
    ['plain', ['Name,Qty', 'Claw,', 'Finger,3', 'Pin,1', 'Lift,', 'Rail,2']],
    ['with remarks', ['Notes,Name,Qty', 'Kim,Claw,', ',Finger,3', ',Pin,1', 'Lee,Lift,', ',Rail,2']],
    ['under units', ['Name,Qty', ',(pcs)', 'Claw,', 'Finger,3', 'Pin,1', 'Lift,', 'Rail,2']],
    ['set apart', ['Name,Qty', '', '-- Claw --,', 'Finger,3', 'Pin,1', '', 'Lift:,', 'Rail,2']],
    ['each over a header', ['Claw', 'Name,Qty', 'Finger,3', 'Pin,1', '', 'Lift', 'Name,Qty', 'Rail,2']],
    ['with subtotals', ['Name,Qty', 'Claw,', 'Finger,3', 'Pin,1', 'Claw total,4', 'Lift,', 'Rail,2']],
  ])('heading rows, %s, name subsystems', async (_, file) => {
    expect(await listed(file)).toEqual(['3 Finger / Claw', '1 Pin / Claw', '2 Rail / Lift']);
  });

  test('sheets with the same columns are subsystems, and the rest are reported', async () => {
    const sheet = (...row) => [['Name', 'Qty'], row];
    const file = workbook({
      'Read me': [['Ask Kim']],
      Claw: sheet('Finger', 3),
      Lift: sheet('Rail', 2),
      Hidden: sheet('Old rail', 2),
    });
    expect(await listed(file)).toEqual(['3 Finger / Claw', '2 Rail / Lift']);
    expect((await read(file)).reading.skipped).toMatchObject([{ sheet: 'Read me' }, { sheet: 'Hidden' }]);
  });

  test.each([
    'Total parts,3,',
    'Number of printed parts,3,',
    ',3,9.00',
    'TOTAL:,,9.00',
    ',Total,9.00',
    'Sub-total,,9.00',
    'Tax (8%),,0.72',
    'Shipping & handling,1,5.00',
  ])('the footer %s is reported, and is no part', async (footer) => {
    const file = ['Name,Qty,Cost', 'Shipping bracket,1,3.00', 'Total station mount,2,6.00', footer];
    expect(await listed(file)).toEqual(['1 Shipping bracket', '2 Total station mount']);
    expect(await skippedRows(file)).toEqual([4]);
  });

  test.each(['What,Shop,Price', 'Timber,Yard,Boards', 'Name,Vendor,Qty'])(
    'a second table headed %s is reported, and gives no parts',
    async (header) => {
      const file = ['Name,Material,Qty', 'Deck,Ply,2', ',,', 'To buy,,', header, 'Ply,Local,30'];
      expect(await listed(file)).toEqual(['2 Deck']);
      expect(await skippedRows(file)).toEqual([4, 5, 6]);
    },
  );

  test.each([
    ['a vague amount after a gap', ['Name,Qty', 'Deck,2', '', 'Glue,Some', 'Leg,4'], 4],
    ['no quantity, under a heading', ['Name,Qty', 'Claw,', 'Finger,', 'Pin,1', 'Lift,', 'Rail,2'], 3],
    ['no level, above a deeper one', ['Level,Name,Qty', ',Claw,2', '2,Pin,1', '1,Lift,1', '2,Rail,2'], 2],
  ])('a row with %s is odd, and takes no other with it', async (_, file, row) => {
    const { parts, reading } = await read(file);
    expect([parts.length, reading.skipped.filter(({ odd }) => odd)]).toMatchObject([2, [{ row }]]);
  });

  test('rows that might be parts are all marked odd, and the rest are read', async () => {
    const { parts, reading } = await read([
      'Name,Qty',
      'Deck,2',
      ',1',
      'Rope,2.5',
      'Foam,-',
      'Key,',
      'Leg,4',
    ]);
    expect(parts.map(describePart)).toEqual(['2 Deck', '4 Leg']);
    expect(reading.skipped).toMatchObject([3, 4, 5, 6].map((row) => ({ row, odd: true })));
  });
});
