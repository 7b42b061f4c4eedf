import { isDeepStrictEqual } from 'node:util';
import { typedEntrySchema, type CatalogEntry } from '@/domain/inventory/catalog';
import { isFooterLabel } from '@/server/core/spreadsheets/footers';
import { plainDigits } from '@/server/core/spreadsheets/plainText';
import { readTable, type Table, type TableRow } from '@/server/core/spreadsheets/readTable';
import { badFile } from '@/server/core/spreadsheets/rows';
import { catalogItemId } from './identity';

type Column = keyof CatalogEntry;

const HEADINGS: Record<Column, string[]> = {
  vendor: ['vendor', 'supplier', 'vendor name', 'supplier name', 'store', 'source', 'manufacturer'],
  sku: ['sku', 'vendor sku', 'part number', 'part no', 'part #', 'item number', 'vendor part number', 'p/n'],
  name: ['name', 'item name', 'product name', 'part name', 'product', 'item', 'title', 'description'],
  priceCents: ['price', 'price usd', 'pack price', 'price per pack', 'cost', 'cost usd'],
  packSize: ['pack size', 'pack qty', 'pack quantity', 'qty per pack', 'quantity per pack', 'pack'],
  priceYear: ['price year', 'year'],
  url: ['url', 'link', 'product url', 'product link', 'website'],
};

/** A CSV or XLSX file's rows by `catalogItemId`. One bad row refuses the whole file. */
export async function parseCatalog(bytes: Uint8Array): Promise<Map<string, CatalogEntry>> {
  // Without its SKU column, every row would come in a second time, under its name.
  const table = await readTable(bytes, { headings: HEADINGS, required: [['vendor'], ['sku'], ['name']] });
  const rows = table.rows.filter(listsItem);
  if (rows.length === 0) throw badFile('That file has no items under its header.');

  const found = new Map<string, { entry: CatalogEntry; rowNumber: number }>();
  for (const row of rows) {
    const entry = readEntry(table, row);
    const id = catalogItemId(entry);
    const earlier = found.get(id);
    if (earlier && !isDeepStrictEqual(earlier.entry, entry)) {
      const column = entry.sku ? 'sku' : 'name';
      const problem = `“${entry[column]}” is also in row ${earlier.rowNumber}, with other details. Keep one of the two.`;
      throw table.faultAt(row.number, column, problem);
    }
    found.set(id, { entry, rowNumber: row.number });
  }
  return new Map([...found].map(([id, { entry }]) => [id, entry]));
}

/** Not a total, a charge, a vendor's heading or a note beside the table. An item has a vendor and a name. */
function listsItem({ values: { vendor, sku, name, priceCents } }: TableRow<Column>): boolean {
  if (vendor && sku && name) return true;
  if (!sku && !name && !priceCents) return false;
  const labels = name ? [name] : [sku, vendor].filter(Boolean);
  return labels.length > 0 && !labels.some(isFooterLabel);
}

/** "1,000" is how a spreadsheet shows a thousand. "1.000" could be one, so it is left to be refused. */
const withoutThousandsMarks = (text: string): string =>
  /^[1-9]\d{0,2}([,'’ ]\d{3})+$/.test(text) ? text.replace(/\D/g, '') : text;

function readEntry(table: Table<Column>, { number, values }: TableRow<Column>): CatalogEntry {
  const { data: entry, error } = typedEntrySchema.safeParse({
    ...values,
    priceCents: plainDigits(values.priceCents),
    packSize: withoutThousandsMarks(plainDigits(values.packSize)),
  });
  if (entry) return entry;
  const [issue] = error.issues;
  throw table.faultAt(number, issue?.path[0] as Column, issue?.message ?? '');
}
