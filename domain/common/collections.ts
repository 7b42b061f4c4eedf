/** `Map.groupBy`, which Node 20 and Hermes lack. */
export function groupBy<Item, Key>(items: Iterable<Item>, keyOf: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

export function chunked<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** In the order that an English collator gives them, all before the digits. */
const PUNCTUATION = '\t\n _-–—,;:!?.·\'"()[]{}@*/\\&#%′`^°+±×<=>|~⁄$';

/** What Unicode doesn't take apart into a plain letter and an accent. */
// prettier-ignore
const PLAIN_FORMS: Record<string, string> = {
  æ: 'ae', đ: 'd', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss', '‘': "'", '’': "'", '“': '"', '”': '"',
};

const withoutAccents = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[^ -~]/g, (character) => PLAIN_FORMS[character] ?? character);

/** Text that `<` puts in natural order. A number is led by its length, and punctuation becomes its rank. */
function toSortKey(text: string): string {
  const plain = /[^ -~]/.test(text) ? withoutAccents(text) : text.toLowerCase();
  return plain.replace(/0*(\d+)|[^a-z]/g, (match, digits?: string) => {
    if (digits) return `0${String.fromCharCode(digits.length)}${digits}`;
    const rank = PUNCTUATION.indexOf(match);
    return rank < 0 ? match : String.fromCharCode(rank);
  });
}

const MOST_SORT_KEYS = 50_000;
const sortKeys = new Map<string, string>();

function sortKeyOf(text: string): string {
  let key = sortKeys.get(text);
  if (key === undefined) {
    if (sortKeys.size >= MOST_SORT_KEYS) sortKeys.clear();
    sortKeys.set(text, (key = toSortKey(text)));
  }
  return key;
}

/** For ids and times, which need only an order that is the same everywhere. */
export const plainOrder = (a: string, b: string): number => (a < b ? -1 : Number(a > b));

/**
 * "Part 2" before "Part 10", whatever the letter case or accents. Not `Intl.Collator` or `localeCompare`:
 * in Hermes each of their comparisons is a slow call into the phone's own libraries.
 */
export const naturalOrder = {
  compare: (a: string, b: string): number => plainOrder(sortKeyOf(a), sortKeyOf(b)),
};

export interface Lookup<Value> {
  get(id: string): Value | undefined;
  has(id: string): boolean;
  values(): Iterable<Value>;
}
