import { groupBy } from '../common/collections';
import { counted, joinDetails } from '../common/wording';
import type { CatalogItem } from './catalog';
import { byName, type CountedItem, type CutList, type UnmatchedNeed } from './inventory';
import { formatCents } from './money';
import { packsFor } from './packs';
import { describeCuts } from './toBuy';
import { vendorKey } from './vendors';

export interface OrderLine {
  name: string;
  listing: CatalogItem;
  pieces: number;
  packs: number;
  /** Null when the price is unknown. */
  costCents: number | null;
  cutList: CutList | null;
}

/** Something with no listing, and so no price. */
export interface UnlistedLine extends Pick<UnmatchedNeed, 'name' | 'toBuy'> {
  partNumber?: string;
  vendor?: string | null;
  cutList?: CutList | null;
}

/** Everything left to buy. */
export interface Order {
  lines: OrderLine[];
  unlisted: UnlistedLine[];
}

export function orderOf(
  items: readonly CountedItem[],
  catalog: ReadonlyMap<string, CatalogItem>,
  unmatched: readonly UnmatchedNeed[],
): Order {
  const lines: OrderLine[] = [];
  const unlisted: UnlistedLine[] = [...unmatched];
  for (const { name, catalogItemId, toBuy, cutList } of items.filter((item) => item.toBuy > 0)) {
    const listing = catalog.get(catalogItemId ?? '');
    if (!listing) {
      unlisted.push({ name, toBuy, cutList });
      continue;
    }
    const packs = packsFor(toBuy, listing.packSize);
    const costCents = listing.priceCents === null ? null : packs * listing.priceCents;
    lines.push({ name, listing, pieces: toBuy, packs, costCents, cutList });
  }
  return { lines: lines.sort(byName), unlisted: unlisted.sort(byName) };
}

/** The listed part of an order, vendor by vendor. */
export const byVendor = ({ lines }: Order): { name: string; order: Order }[] =>
  [...groupBy(lines, ({ listing }) => vendorKey(listing.vendor)).values()]
    .map((own) => ({ name: own[0]?.listing.vendor ?? '', order: { lines: own, unlisted: [] } }))
    .sort(byName);

export const UNLISTED_HEADING = 'Not linked to the catalog (price unknown)';

/** "5 packs (41 needed)", or "6" of something sold singly. */
export const describeAmount = ({ listing, packs, pieces }: OrderLine): string =>
  listing.packSize > 1 ? `${counted(packs, 'pack')} (${pieces} needed)` : String(packs);

/** "$29.99 per pack of 10", "$217.99 each", "price unknown" */
export function describePrice({ priceCents, packSize }: CatalogItem): string {
  if (priceCents === null) return packSize > 1 ? `pack of ${packSize}, price unknown` : 'price unknown';
  return `${formatCents(priceCents)} ${packSize > 1 ? `per pack of ${packSize}` : 'each'}`;
}

export const describeListing = (listing: CatalogItem): string =>
  joinDetails(listing.vendor, listing.sku, describePrice(listing));

/** The sum of the known prices, or null when none is known, and how many items it leaves out. */
function costOf({ lines, unlisted }: Order): { cents: number | null; unpriced: number } {
  const costs = lines.flatMap(({ costCents }) => costCents ?? []);
  return {
    cents: costs.length > 0 ? costs.reduce((sum, cents) => sum + cents) : null,
    unpriced: lines.length - costs.length + unlisted.length,
  };
}

export function describeCost(order: Order): string {
  const { cents, unpriced } = costOf(order);
  if (cents === null) return 'price unknown';
  return formatCents(cents) + (unpriced > 0 ? `, plus ${counted(unpriced, 'item')} of unknown price` : '');
}

/** A line with its remarks indented under it. */
const withRemarks = (line: string, cutList?: CutList | null, url?: string | null): string =>
  [line, cutList && `For ${describeCuts(cutList)}`, url].filter(Boolean).join('\n  ');

function lineText(line: OrderLine): string {
  const { name, listing, costCents, cutList } = line;
  const { sku, priceYear, url } = listing;
  const year = priceYear ? ` (${priceYear} price)` : '';
  const cost = costCents === null ? '' : `${year} = ${formatCents(costCents)}`;
  const what = `${describeAmount(line)} × ${name}${sku && ` [${sku}]`}`;
  return withRemarks(`${what}: ${describePrice(listing)}${cost}`, cutList, url);
}

function unlistedText({ toBuy, name, partNumber, vendor, cutList }: UnlistedLine): string {
  const what = `${toBuy} × ${name}${partNumber ? ` [${partNumber}]` : ''}`;
  return withRemarks(vendor ? `${what}, ${vendor}` : what, cutList);
}

/** The "To buy" list as plain text: by vendor, in whole packs. */
export function orderText(order: Order): string {
  const sections = byVendor(order).map(({ name, order: own }) => [
    `Vendor: ${name}`,
    ...own.lines.map(lineText),
    `Subtotal: ${describeCost(own)}`,
  ]);
  if (order.unlisted.length > 0) sections.push([UNLISTED_HEADING, ...order.unlisted.map(unlistedText)]);
  if (sections.length === 0) return 'Nothing to buy.';
  return [['To buy'], ...sections, [`Total: ${describeCost(order)}`]]
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
