import { useMemo } from 'react';
import { searchable, searchFor, type Searchable } from '@/domain/common/search';
import { GROUPS } from '@/domain/parts/myParts';
import type { Part } from '@/domain/parts/parts';
import { currentView } from '@/src/stores/team';
import type { Listing, RowIds } from './holdPlaces';

export type Line =
  { listing: Listing; partId: string } | { listing: Listing; count: number } | { moreOpen: number };

/** Open work can run to hundreds of rows, which would bury the viewer's own parts below it. */
const FIRST_OPEN_ROWS = 5;

interface Shown {
  search: string;
  /** What the viewer marked today, in place of the groups. Null for the groups. */
  today: readonly string[] | null;
  finished: boolean;
  allOpen: boolean;
}

const searchTexts = new WeakMap<Part, Searchable>();

function searchTextOf(part: Part): Searchable {
  const text =
    searchTexts.get(part) ??
    searchable(part.name, part.partNumber, part.material, ...part.steps.map(({ name }) => name));
  searchTexts.set(part, text);
  return text;
}

/** The list's headings and rows. A search looks among finished parts too. */
export function useLines(ids: RowIds, { search, today, finished, allOpen }: Shown): Line[] {
  return useMemo(() => {
    const { parts } = currentView();
    const isSought = searchFor(search);
    const isFound = (partId: string): boolean => {
      const part = parts.get(partId);
      return part !== undefined && isSought(searchTextOf(part));
    };
    const mostRows: Partial<Record<Listing, number>> = {};
    if (!search && !finished) mostRows.finished = 0;
    if (!search && !allOpen) mostRows.open = FIRST_OPEN_ROWS;
    const linesOf = (listing: Listing, all: readonly string[]): Line[] => {
      const found = search ? all.filter(isFound) : all;
      if (found.length === 0 && listing !== 'today') return [];
      const rows = found.slice(0, mostRows[listing]).map((partId) => ({ listing, partId }));
      const moreOpen = listing === 'open' ? found.length - rows.length : 0;
      return [{ listing, count: found.length }, ...rows, ...(moreOpen > 0 ? [{ moreOpen }] : [])];
    };
    return today ? linesOf('today', today) : GROUPS.flatMap((group) => linesOf(group, ids[group]));
  }, [ids, search, today, finished, allOpen]);
}
