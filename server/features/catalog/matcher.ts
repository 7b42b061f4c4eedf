import { groupBy } from '@/domain/common/collections';
import type { CatalogItem } from '@/domain/inventory/catalog';
import { pieceName } from '@/domain/inventory/packs';
import { vendorKey } from '@/domain/inventory/vendors';
import { skuKey } from './identity';

export interface Described {
  name: string;
  /** Part numbers, the most trusted first. */
  numbers: readonly string[];
  vendor: string | null;
}

/** Words and measures in order, without case, punctuation or pack size. 1/2 and 1.2 stay apart. */
const nameKey = (name: string): string =>
  pieceName(name)
    .normalize('NFKC')
    .toLowerCase()
    .match(/\p{L}+|\.?\d+(?:[./⁄]\d+)*/gu)
    ?.join(' ') ?? '';

/** Inside a name, a SKU such as "25" or "Gear" would fit by accident. */
const isDistinctive = (word: string): boolean => word.length >= 5 && /[\d-]/.test(word);

/** "A-1/B-2" may be one SKU or two, so both readings are tried. */
function skusInside(text: string): string[] {
  const words = skuKey(text).match(/[\p{L}\d_]+(?:[-./][\p{L}\d_]+)*/gu) ?? [];
  return words.flatMap((word) => [word, ...word.split(/[./]/)]).filter(isDistinctive);
}

/** Finds a part's catalog item by SKU, then by name. A SKU or name that fits several items finds none. */
export function createMatcher(catalog: readonly CatalogItem[]): (part: Described) => CatalogItem | undefined {
  const bySku = groupBy(catalog, ({ sku }) => skuKey(sku));
  const byName = groupBy(catalog, ({ name }) => nameKey(name));
  bySku.delete('');
  byName.delete('');

  return ({ name, numbers, vendor }) => {
    for (const text of [...numbers, name]) {
      const whole = skuKey(text);
      const skus = bySku.has(whole) ? [whole] : [...new Set(skusInside(text))];
      const fits = skus.flatMap((sku) => fromVendor(bySku.get(sku) ?? [], vendor));
      if (fits.length > 0) return only(fits);
    }
    return only(byName.get(nameKey(name)) ?? []);
  };
}

/** Resellers list a product under its maker's SKU. The part's own vendor settles which is meant. */
function fromVendor(items: CatalogItem[], vendor: string | null): CatalogItem[] {
  if (items.length < 2 || !vendor) return items;
  const theirs = items.filter((item) => vendorKey(item.vendor) === vendorKey(vendor));
  return theirs.length > 0 ? theirs : items;
}

const only = (items: CatalogItem[]): CatalogItem | undefined => (items.length === 1 ? items[0] : undefined);
