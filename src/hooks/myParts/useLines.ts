import { useMemo } from 'react';
import { searchable, searchFor, type Searchable } from '@/domain/common/search';
import { GROUPS } from '@/domain/parts/myParts';
import type { Part } from '@/domain/parts/parts';
import { currentView } from '@/src/stores/team';
import type { Listing, RowIds } from './holdPlaces';

export type Line = { listing: Listing; partId: string } | { listing: Listing; count: number };

interface Shown {
  search: string;
  /** What the viewer marked today, in place of the groups. Null for the groups. */
  today: readonly string[] | null;
  finished: boolean;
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
export function useLines(ids: RowIds, { search, today, finished }: Shown): Line[] {
  return useMemo(() => {
    const { parts } = currentView();
    const isSought = searchFor(search);
    const isFound = (partId: string): boolean => {
      const part = parts.get(partId);
      return part !== undefined && isSought(searchTextOf(part));
    };
    const linesOf = (listing: Listing, all: readonly string[]): Line[] => {
      const found = search ? all.filter(isFound) : all;
      if (found.length === 0 && listing !== 'today') return [];
      const rows = listing === 'finished' && !finished && !search ? [] : found;
      return [{ listing, count: found.length }, ...rows.map((partId) => ({ listing, partId }))];
    };
    return today ? linesOf('today', today) : GROUPS.flatMap((group) => linesOf(group, ids[group]));
  }, [ids, search, today, finished]);
}
