import { useEffect, useMemo, useState } from 'react';

export const FIRST_LINES = 12;
const MORE_LINES = 40;
const TYPING_PAUSE_MS = 250;

/**
 * A searched list's lines, handed out as it is scrolled and starting over with each `query`, so that a
 * keystroke renders one screenful. Given them all, a FlatList on the web misses rows that move without
 * resizing, loses its place and renders every one.
 */
export function useGrowingList<Line>(
  all: readonly Line[],
  query: string,
): [lines: Line[], extend: () => void] {
  const [reached, setReached] = useState({ query, count: FIRST_LINES });
  if (reached.query !== query) setReached({ query, count: FIRST_LINES });

  // A FlatList reports its end once for each length, so results as tall as the last ones would never grow.
  useEffect(() => {
    const fill = (): void => setReached(({ count }) => ({ query, count: Math.max(count, MORE_LINES) }));
    const timer = setTimeout(fill, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const lines = useMemo(() => all.slice(0, reached.count), [all, reached.count]);
  return [lines, () => setReached({ query, count: lines.length + MORE_LINES })];
}
