import type { CatalogItem } from '@/domain/inventory/catalog';
import { fitOf } from '@/domain/inventory/lengths';
import { nameKey } from '@/domain/inventory/names';
import { vendorKey } from '@/domain/inventory/vendors';
import { skuKey } from './identity';

export type Listing = Pick<CatalogItem, 'id' | 'vendor' | 'sku' | 'name'>;

export interface Described {
  name: string;
  /** Part numbers, the most trusted first. */
  numbers: readonly string[];
  vendor: string | null;
  inches?: number | null;
  /** The listing that it has now, which a reseller of the same SKU doesn't take away. */
  catalogItemId?: string | null;
}

/** Inside a name, a SKU such as "25" or "Gear" would fit by accident. */
const isDistinctive = (word: string): boolean => word.length >= 5 && /[\d-]/.test(word);

/** "FR8ZZ-HexHD" or "217-2731", but no size such as "10-32" or "0.375in". */
const isMakersNumber = (word: string): boolean => /^\p{L}.*\d|^\d{3}.*\d{3}/u.test(word);

/** "A-1/B-2" may be one SKU or two, so both readings are tried. */
function skusInside(text: string): string[] {
  const words = skuKey(text).match(/[\p{L}\d_]+(?:[-./][\p{L}\d_]+)*/gu) ?? [];
  return [...new Set(words.flatMap((word) => [word, ...word.split(/[./]/)]).filter(isDistinctive))];
}

function file(index: Map<string, Listing[]>, key: string, listing: Listing): void {
  if (key && !index.get(key)?.push(listing)) index.set(key, [listing]);
}

/** Finds a part's listing by SKU, then by name, then by its number inside a listing's name. */
export class Matcher {
  private readonly bySku = new Map<string, Listing[]>();
  private readonly byName = new Map<string, Listing[]>();
  private readonly byNumberInName = new Map<string, Listing[]>();

  add(listings: Iterable<Listing>): this {
    for (const listing of listings) {
      file(this.bySku, skuKey(listing.sku), listing);
      file(this.byName, nameKey(listing.name), listing);
      for (const word of skusInside(listing.name).filter(isMakersNumber))
        file(this.byNumberInName, word, listing);
    }
    return this;
  }

  /** A part that fits several finds none, unless the team has `stocked` just one of them. */
  find(part: Described, stocked: ReadonlySet<string> = new Set()): Listing | undefined {
    const { name, numbers, vendor, inches = null } = part;
    const couldBe = (listings: Listing[] = []): Listing[] => {
      const fits = listings.filter(
        (listing) => !['another', 'tooLong'].includes(fitOf(inches, listing.name)),
      );
      return preferring(fits, ({ id }) => stocked.has(id));
    };
    // Resellers list a product under its maker's SKU. The part's own vendor settles which is meant.
    const fromVendor = (listings: Listing[]): Listing[] =>
      preferring(listings, (listing) => vendorKey(listing.vendor) === vendorKey(vendor ?? ''));

    for (const text of [...numbers, name]) {
      const whole = skuKey(text);
      const skus = this.bySku.has(whole) ? [whole] : skusInside(text);
      const fits = skus.flatMap((sku) => fromVendor(couldBe(this.bySku.get(sku))));
      if (fits.length > 0) return only(preferring(fits, ({ id }) => id === part.catalogItemId));
    }
    return (
      only(couldBe(this.byName.get(nameKey(name)))) ??
      numbers
        .map((number) => only(fromVendor(couldBe(this.byNumberInName.get(skuKey(number))))))
        .find(Boolean)
    );
  }
}

function preferring(listings: Listing[], isPreferred: (listing: Listing) => boolean): Listing[] {
  const preferred = listings.length > 1 ? listings.filter(isPreferred) : listings;
  return preferred.length > 0 ? preferred : listings;
}

const only = (listings: Listing[]): Listing | undefined => (listings.length === 1 ? listings[0] : undefined);
