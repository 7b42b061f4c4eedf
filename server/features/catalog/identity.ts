import { createHash } from 'node:crypto';
import type { CatalogEntry } from '@/domain/inventory/catalog';
import { vendorKey } from '@/domain/inventory/vendors';

/** Word processors turn a SKU's hyphens into dashes. */
export const skuKey = (sku: string): string =>
  sku
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * A product's id comes from its vendor and SKU (its name, where it has no SKU). So it is the same in
 * every release and every import, and a team's row for a starter item replaces it instead of rivalling it.
 */
export function catalogItemId({ vendor, sku, name }: Pick<CatalogEntry, 'vendor' | 'sku' | 'name'>): string {
  return createHash('sha256')
    .update(JSON.stringify([vendorKey(vendor), skuKey(sku), sku ? '' : skuKey(name)]))
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{4})(.{4})(.{12}).*/, '$1-$2-$3-$4-$5');
}
