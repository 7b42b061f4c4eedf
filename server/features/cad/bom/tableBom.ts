import { groupBy } from '@/domain/common/collections';
import { readTable, type Table, type TableRow } from '@/server/core/spreadsheets/readTable';
import { hashOf } from '../hash';
import { keyOf, ROW_ID_PREFIX, samePartKey, type Bom, type BomPart } from './bom';
import { clipped, meaningful, plainDigits, readDetails, readQuantity, type Fault } from './details';
import { ancestorsOf, checkHasParts, DEEPEST_LEVEL, leavesOf, totalUses, type BomRow } from './tree';

const HEADINGS = {
  name: ['Name', 'Part name', 'Component name', 'Item name', 'Component', 'Part'],
  partNumber: ['Part number', 'Part no', 'Part #', 'Part num', 'P/N', 'SKU'],
  quantity: ['Quantity', 'Qty', 'Count'],
  item: ['Item', 'Item no', 'Item number', 'Item #'],
  system: ['Subsystem', 'System'],
  description: ['Description', 'Desc'],
  material: ['Material'],
  vendor: ['Vendor', 'Supplier'],
  classification: ['Classification'],
};
type Column = keyof typeof HEADINGS;

type ItemRow = BomRow & { item: string; number: number };

export async function readTableBom(bytes: Buffer): Promise<Bom> {
  const table = await readTable(bytes, {
    headings: HEADINGS,
    required: [['name', 'partNumber', 'description'], ['quantity']],
  });
  const rows = readRows(table);
  linkToParents(rows, table);
  const leaves = leavesOf(rows);
  checkHasParts(leaves);
  const parts = identify(gatherUses(leaves));
  return { assemblyName: null, documentId: null, workspaceId: null, elementId: null, parts };
}

const TOTAL = /^(grand |sub-?)?totals?:?$/i;

/** A spacer, a group's heading or a sum. */
function listsNoPart({
  values: { item, system, name, partNumber, description, quantity },
}: TableRow<Column>): boolean {
  const labels = [name, partNumber, description].filter(Boolean);
  if (labels.length > 0) return labels.every((label) => TOTAL.test(label));
  return !quantity || TOTAL.test(item) || TOTAL.test(system);
}

function readRows(table: Table<Column>): ItemRow[] {
  const nameColumn = (['name', 'partNumber'] as const).find(table.has) ?? 'description';
  let system: string | undefined;
  return table.rows.flatMap((row) => {
    const { number, values } = row;
    // The System cell is often filled only on a group's first row.
    if (values.system && !TOTAL.test(values.system)) system = meaningful(values.system) ?? undefined;
    if (listsNoPart(row)) return [];
    const fault: Fault = (column, problem) =>
      table.faultAt(number, column === 'name' ? nameColumn : column, problem);
    const details = readDetails(values, fault);
    // Spreadsheets turn item 2 into 2.0, and 1.2 into 1,2.
    const item = plainDigits(clipped(values.item))
      .replaceAll(',', '.')
      .replace(/\.0{0,3}$/, '');
    return { details, quantity: readQuantity(values.quantity, fault), system, fault, item, number };
  });
}

const DATE = /^(\d+([-/])\d+\2\d+|\d+(\. ?|-)\p{L}{3})$/u;

/** Item 1.2.3 is in item 1.2: the nearest one above, or failing that, one below. */
function linkToParents(rows: ItemRow[], table: Table<Column>): void {
  const byItem = new Map(rows.map((row) => [row.item, row]));
  for (const row of rows) {
    const refuse = (problem: string): never => {
      throw table.faultAt(row.number, 'item', problem);
    };
    if (DATE.test(row.item)) refuse(`“${row.item}” was turned into a date. Format the column as text.`);
    byItem.set(row.item, row);
    const parentItem = /^([\d.]+)\.\d+$/.exec(row.item)?.[1];
    if (!parentItem) continue;
    if (row.item.split('.').length > DEEPEST_LEVEL) refuse(`the limit is ${DEEPEST_LEVEL} levels.`);
    // A cell formatted as a number holds item 1.10 as 1.1.
    row.parent =
      byItem.get(parentItem) ??
      byItem.get(parentItem.replace(/^(\d+\.\d*[1-9])0+$/, '$1')) ??
      refuse(`item ${row.item} belongs to item ${parentItem}, which isn’t in the file.`);
  }
}

const detailsKey = ({ details }: BomRow): string =>
  keyOf(details.name, details.partNumber, details.description, details.material);

/** Each list is the rows that are one part. Alike rows under one parent stay apart. */
function gatherUses(leaves: ItemRow[]): ItemRow[][] {
  const partKeys = new Map<ItemRow, string>();
  for (const [key, alike] of groupBy(leaves, (row) => samePartKey(row.details) ?? `row ${row.number}`)) {
    const families = [...groupBy(alike, (row) => row.parent ?? keyOf(row.system ?? null)).values()];
    const hasTwins = families.length < alike.length;
    for (const family of families) {
      // Twins pair off across parents by their other details, and in an order that the rows' own can't change.
      const numbered = ordinals();
      for (const row of family.sort((a, b) => a.quantity - b.quantity)) {
        partKeys.set(row, hasTwins ? numbered(detailsKey(row)) : key);
      }
    }
  }
  return [...groupBy(leaves, (row) => partKeys.get(row)).values()];
}

/** Appends how many times it has been given that key. */
function ordinals(): (key: string) => string {
  const counts = new Map<string, number>();
  return (key) => {
    const count = (counts.get(key) ?? 0) + 1;
    counts.set(key, count);
    return `${key}:${count}`;
  };
}

/** An id comes from what the rows say and never from where they stand, so reordering them changes none. */
function identify(usesByPart: ItemRow[][]): BomPart[] {
  const numbered = ordinals();
  return usesByPart.map((uses) => {
    // The fullest row speaks for the part, wherever it stands.
    const { details } = uses.reduce((best, row) => (isFuller(row, best) ? row : best));
    const totals = totalUses(uses);
    const places = uses.map((row) =>
      keyOf(detailsKey(row), row.system ?? null, ...ancestorsOf(row).map(detailsKey)),
    );
    const cadPartId = numbered(ROW_ID_PREFIX + hashOf([totals.quantity, places.sort()]));
    return { ...details, ...totals, cadPartId, model: null };
  });
}

function isFuller(row: BomRow, other: BomRow): boolean {
  const [filled, otherFilled] = [row, other].map(
    ({ details }) => Object.values(details).filter(Boolean).length,
  );
  return filled === otherFilled ? detailsKey(row) < detailsKey(other) : Number(filled) > Number(otherFilled);
}
