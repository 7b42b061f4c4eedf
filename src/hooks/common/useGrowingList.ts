import { useEffect, useMemo, useState } from 'react';
import type { FlatListProps } from 'react-native';

const MORE_LINES = 40;
const TYPING_PAUSE_MS = 250;

type GrowingList<Line> = Pick<
  FlatListProps<Line>,
  'data' | 'initialNumToRender' | 'onEndReached' | 'onEndReachedThreshold'
>;

/** For rows with no state: a keystroke then refills those on screen, far more cheaply than mounting new ones. */
export const positionKey = (_line: unknown, index: number): string => String(index);

/**
 * Props that hand a searched list its lines as it is scrolled, starting over with each `query`, so that a
 * keystroke renders one screenful. Given them all, a FlatList on the web misses rows that move without
 * resizing, loses its place and renders every one.
 */
export function useGrowingList<Line>(
  all: readonly Line[],
  query: string,
  screenful: number,
): GrowingList<Line> {
  const [reached, setReached] = useState({ query, count: screenful });
  if (reached.query !== query) setReached({ query, count: screenful });

  // A FlatList reports its end once for each length, so results as tall as the last ones would never grow.
  useEffect(() => {
    const fill = (): void => setReached(({ count }) => ({ query, count: Math.max(count, MORE_LINES) }));
    const timer = setTimeout(fill, TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [query]);

  const lines = useMemo(() => all.slice(0, reached.count), [all, reached.count]);
  return {
    data: lines,
    initialNumToRender: screenful,
    onEndReached: () => setReached({ query, count: lines.length + MORE_LINES }),
    onEndReachedThreshold: 0.75,
  };
}
