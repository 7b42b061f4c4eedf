import type { Group } from '@/domain/parts/myParts';

export type Listing = Group | 'today';
export type RowIds = Record<Listing, readonly string[]>;

export const NO_ROWS: RowIds = { ready: [], open: [], waiting: [], finished: [], today: [] };

const without = (ids: readonly string[], taken: ReadonlySet<string>): string[] =>
  ids.filter((id) => !taken.has(id));

/**
 * The latest rows, laid out so that none with a button moves under a finger: a part that is finished or passed
 * on keeps its place, and a new one joins the end of its group.
 */
export function holdPlaces(shown: RowIds, latest: RowIds): RowIds {
  const placed = new Set(shown.ready.concat(shown.open));
  return {
    ready: shown.ready.concat(without(latest.ready, placed)),
    open: shown.open.concat(without(latest.open, placed)),
    waiting: without(latest.waiting, placed),
    finished: without(latest.finished, placed),
    today: latest.today,
  };
}
