import { groupBy, type Lookup } from '../common/collections';
import { RECEIVED_STEP, type Part, type Step } from '../parts/parts';
import type { Robot } from '../parts/robots';
import type { CatalogItem, CatalogLink } from './catalog';
import type { InventoryItem, UnmatchedNeed } from './inventory';
import { describeInches, fitOf, lengthOf, statedLength, type MeasuredPart } from './lengths';
import { exactNameKey } from './names';

export type NeededPart = MeasuredPart &
  Pick<Part, 'id' | 'robotId' | 'quantity' | 'partNumber' | 'cadPartNumber' | 'vendor'> & {
    steps: readonly Pick<Step, 'name' | 'made' | 'completionId'>[];
  };

/** One part's pieces. `cutInches` is set where they are cut from the item. */
export interface Use {
  robotId: string;
  required: number;
  received: number;
  cutInches: number | null;
}

export interface ItemDemand {
  uses: Use[];
  /** The item's own length, where it states one. */
  barInches: number | null;
}

/** What the robots ask for: of each inventory item by its id, and of things that have no item. */
export interface Demand {
  byItem: ReadonlyMap<string, ItemDemand>;
  unmatched: UnmatchedNeed[];
}

export interface Stockroom {
  items: Iterable<InventoryItem>;
  links: Iterable<CatalogLink>;
  listings: Pick<Lookup<CatalogItem>, 'get'>;
}

export const isBought = (part: Pick<Part, 'classification'>): boolean => part.classification !== 'custom';

/** The COTS and hardware parts that are still in CAD on active robots. */
export function partsToSource<Sourced extends Pick<Part, 'robotId' | 'classification' | 'removedFromCad'>>(
  parts: Iterable<Sourced>,
  robots: Iterable<Pick<Robot, 'id' | 'active'>>,
): Sourced[] {
  const activeIds = new Set([...robots].filter(({ active }) => active).map(({ id }) => id));
  return [...parts].filter((part) => isBought(part) && !part.removedFromCad && activeIds.has(part.robotId));
}

/** The inventory item that each part is matched to, by part id: through its listing, or directly. */
export function itemsByPart<Item extends InventoryItem>(
  items: Iterable<Item>,
  links: Iterable<CatalogLink>,
): Map<string, Item> {
  const linksTo = groupBy(links, ({ catalogItemId }): string | null => catalogItemId);
  return new Map(
    [...items].flatMap((item) => {
      const linkedIds = (linksTo.get(item.catalogItemId) ?? []).map(({ id }) => id);
      return [...linkedIds, ...item.matchedPartIds].map((partId) => [partId, item] as const);
    }),
  );
}

/** The name that tells an item's length: its listing's where that states one, since an item can be renamed. */
export const productNameOf = (item: Pick<InventoryItem, 'name'>, listing: CatalogItem | undefined): string =>
  listing && statedLength(listing.name) ? listing.name : item.name;

/** `sourced` comes from `partsToSource`. */
export function demandOf(sourced: readonly NeededPart[], { items, links, listings }: Stockroom): Demand {
  const itemOf = itemsByPart(items, links);
  const byItem = new Map<string, ItemDemand>();
  const unmatched: NeededPart[] = [];
  for (const [item, parts] of groupBy(sourced, ({ id }) => itemOf.get(id))) {
    if (!item) {
      for (const part of parts) unmatched.push(part);
      continue;
    }
    const productName = productNameOf(item, listings.get(item.catalogItemId ?? ''));
    const demand: ItemDemand = { uses: [], barInches: statedLength(productName) };
    for (const part of parts) {
      const inches = demand.barInches && lengthOf(part);
      const fit = fitOf(inches, productName);
      if (fit === 'tooLong') unmatched.push(part);
      else demand.uses.push({ ...piecesOf(part), cutInches: fit === 'cut' ? inches : null });
    }
    byItem.set(item.id, demand);
  }
  return { byItem, unmatched: unmatchedNeeds(unmatched) };
}

function piecesOf({ robotId, quantity, steps }: NeededPart): Omit<Use, 'cutInches'> {
  const receipt = steps.find(({ name }) => name.toLowerCase() === RECEIVED_STEP.toLowerCase());
  // A copy saved by the first release has marks but no counts.
  const received = receipt?.completionId ? quantity : Math.min(quantity, receipt?.made ?? 0);
  return { robotId, required: quantity, received };
}

const lettersAndDigits = (text: string): string => text.toLowerCase().replace(/[^\p{L}\d]/gu, '');

/** The number to order by. Empty where a sync made one up from the name, such as "HEX-NUT #2". */
export function orderNumberOf({ name, partNumber, cadPartNumber }: NeededPart): string {
  const isMadeUp = lettersAndDigits(name).startsWith(lettersAndDigits(partNumber.replace(/ #\d+$/, '')));
  return cadPartNumber ?? (isMadeUp ? '' : partNumber);
}

/** Parts of one name are one thing, unless CAD, a length or their numbers on one robot tell them apart. */
function sameThings(parts: readonly NeededPart[]): NeededPart[][] {
  const namesakes = groupBy(parts, ({ name, cadPartNumber, lengthInches }) =>
    JSON.stringify([exactNameKey(name), cadPartNumber, lengthInches]),
  );
  return [...namesakes.values()].flatMap((alike) => {
    const shareARobot = new Set(alike.map(({ robotId }) => robotId)).size < alike.length;
    return shareARobot ? [...groupBy(alike, orderNumberOf).values()] : [alike];
  });
}

/** One line for one thing, however many robots use it. With no item, there is no stock to count. */
function unmatchedNeeds(parts: readonly NeededPart[]): UnmatchedNeed[] {
  return sameThings(parts).flatMap((alike) => {
    const [first] = alike;
    const toBuy = alike.map(piecesOf).reduce((sum, { required, received }) => sum + required - received, 0);
    if (!first || toBuy === 0) return [];
    const { name, lengthInches, vendor } = first;
    return {
      name: lengthInches && !statedLength(name) ? `${name} (${describeInches(lengthInches)} long)` : name,
      partNumber: orderNumberOf(first),
      vendor,
      partIds: alike.map(({ id }) => id),
      toBuy,
    };
  });
}
