import { groupBy } from '../common/collections';
import { counted } from '../common/wording';
import type { Part } from '../parts/parts';
import type { CatalogItem } from './catalog';
import { byName, type CountedItem } from './inventory';
import { formatCents } from './money';
import { packsFor } from './packs';
import { vendorKey } from './vendors';

export interface OrderLine {
  name: string;
  listing: CatalogItem;
  pieces: number;
  packs: number;
  /** Null when the price is unknown. */
  costCents: number | null;
}

/** Everything left to buy. */
export interface Order {
  lines: OrderLine[];
  /** Needed parts with no catalog link. */
  unlinked: Part[];
}

export function orderOf(
  items: readonly CountedItem[],
  catalog: ReadonlyMap<string, CatalogItem>,
  unlinked: readonly Part[],
): Order {
  const lines = items.flatMap(({ name, catalogItemId, toBuy }) => {
    const listing = catalog.get(catalogItemId ?? '');
    if (!listing || toBuy === 0) return [];
    const packs = packsFor(toBuy, listing.packSize);
    const costCents = listing.priceCents === null ? null : packs * listing.priceCents;
    return [{ name, listing, pieces: toBuy, packs, costCents }];
  });
  return { lines: lines.sort(byName), unlinked: [...unlinked].sort(byName) };
}

/** "$29.99 per pack of 10", "$217.99 each", "price unknown" */
export function describePrice({ priceCents, packSize }: CatalogItem): string {
  if (priceCents === null) return packSize > 1 ? `pack of ${packSize}, price unknown` : 'price unknown';
  return `${formatCents(priceCents)} ${packSize > 1 ? `per pack of ${packSize}` : 'each'}`;
}

/** The sum of the known prices, or null when none is known, and how many items it leaves out. */
function costOf({ lines, unlinked }: Order): { cents: number | null; unpriced: number } {
  const costs = lines.flatMap(({ costCents }) => costCents ?? []);
  return {
    cents: costs.length > 0 ? costs.reduce((sum, cents) => sum + cents) : null,
    unpriced: lines.length - costs.length + unlinked.length,
  };
}

export function describeCost(order: Order): string {
  const { cents, unpriced } = costOf(order);
  if (cents === null) return 'price unknown';
  return formatCents(cents) + (unpriced > 0 ? `, plus ${counted(unpriced, 'item')} of unknown price` : '');
}

function lineText({ name, listing, pieces, packs, costCents }: OrderLine): string {
  const { sku, packSize, priceYear, url } = listing;
  const amount = packSize > 1 ? `${counted(packs, 'pack')} (${pieces} needed)` : packs;
  const year = priceYear ? ` (${priceYear} price)` : '';
  const cost = costCents === null ? '' : `${year} = ${formatCents(costCents)}`;
  return `${amount} × ${name}${sku && ` [${sku}]`}: ${describePrice(listing)}${cost}${url ? `\n  ${url}` : ''}`;
}

function unlinkedText({ quantity, name, cadPartNumber, partNumber, vendor }: Part): string {
  return `${quantity} × ${name} [${cadPartNumber ?? partNumber}]${vendor ? `, ${vendor}` : ''}`;
}

/** The "To buy" list as plain text: by vendor, in whole packs. */
export function orderText(order: Order): string {
  const sections = [...groupBy(order.lines, ({ listing }) => vendorKey(listing.vendor)).values()]
    .map((lines) => ({ name: lines[0]?.listing.vendor ?? '', lines }))
    .sort(byName)
    .map(({ name, lines }) => [
      `Vendor: ${name}`,
      ...lines.map(lineText),
      `Subtotal: ${describeCost({ lines, unlinked: [] })}`,
    ]);
  if (order.unlinked.length > 0) {
    sections.push([
      'Not linked to the catalog (price unknown, stock not counted)',
      ...order.unlinked.map(unlinkedText),
    ]);
  }
  if (sections.length === 0) return 'Nothing to buy.';
  return [['To buy'], ...sections, [`Total: ${describeCost(order)}`]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
