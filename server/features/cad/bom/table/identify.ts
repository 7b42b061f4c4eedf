import { groupBy } from '@/domain/common/collections';
import { hashOf } from '../../hash';
import { keyOf, ROW_ID_PREFIX, samePartKey, type BomPart } from '../bom';
import { ancestorsOf, totalUses, type BomRow } from '../tree';
import type { TableRow } from './readRows';

/** Rows that name the same things, cut to the same length, become the same parts. */
export const partsOf = (leaves: TableRow[]): BomPart[] => identify(gatherUses(leaves));

const detailsKey = ({ details }: BomRow): string =>
  keyOf(details.name, details.partNumber, details.description, details.material);

const withLength = (key: string, { extras }: TableRow): string =>
  extras.lengthInches ? keyOf(key, extras.lengthInches) : key;

function sameThingKey(row: TableRow): string | null {
  const key = samePartKey(row.details);
  return key && withLength(key, row);
}

/** Each list is the rows that are one part. Alike rows under one parent stay apart. */
function gatherUses(leaves: TableRow[]): TableRow[][] {
  const partKeys = new Map<TableRow, string | TableRow>();
  for (const [key, alike] of groupBy(leaves, (row) => sameThingKey(row) ?? row)) {
    const families = [...groupBy(alike, (row) => row.parent ?? keyOf(row.system ?? null)).values()];
    const hasTwins = families.length < alike.length;
    for (const family of families) {
      // Twins pair off across parents by their other details, and in an order that the rows' own can't change.
      const numbered = ordinals();
      for (const row of family.sort((a, b) => a.quantity - b.quantity)) {
        partKeys.set(row, hasTwins ? numbered(withLength(detailsKey(row), row)) : key);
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
function identify(usesByPart: TableRow[][]): BomPart[] {
  const numbered = ordinals();
  return usesByPart.map((uses) => {
    // The fullest row speaks for the part, wherever it stands.
    const { details, extras } = uses.reduce((best, row) => (isFuller(row, best) ? row : best));
    const totals = totalUses(uses);
    const places = uses.map((row) =>
      keyOf(withLength(detailsKey(row), row), row.system ?? null, ...ancestorsOf(row).map(detailsKey)),
    );
    const cadPartId = numbered(ROW_ID_PREFIX + hashOf([totals.quantity, places.sort()]));
    const steps = [extras, ...uses.map((row) => row.extras)].find((one) => one.steps.length > 0)?.steps ?? [];
    const alsoIn = uses.flatMap((row) => row.alsoIn).map((name) => ({ name, cadElementId: null }));
    const subsystems = [...totals.subsystems, ...alsoIn];
    return { ...details, ...extras, ...totals, steps, subsystems, cadPartId, model: null };
  });
}

function isFuller(row: BomRow, other: BomRow): boolean {
  const [filled, otherFilled] = [row, other].map(
    ({ details }) => Object.values(details).filter(Boolean).length,
  );
  return filled === otherFilled ? detailsKey(row) < detailsKey(other) : Number(filled) > Number(otherFilled);
}
