import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { StoreApi } from 'zustand';

// Readers catch up together, in one render.
const behind = new Set<() => void>();

function catchUpAll(): void {
  const readers = [...behind];
  behind.clear();
  for (const catchUp of readers) catchUp();
}

function catchUpSoon(catchUp: () => void): void {
  // A frame's callbacks run before it is painted, and a timer set there after.
  if (behind.size === 0) requestAnimationFrame(() => setTimeout(catchUpAll));
  behind.add(catchUp);
}

/**
 * Reads a store a frame behind, so that what depends on it stays out of a tap's own frame. `select` must be
 * the same function on every render. Given its `screen`, it also rests while that is covered.
 */
export function useLagging<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
  screen?: NavigationProp<ParamListBase>,
): Slice {
  const [slice, setSlice] = useState(() => select(store.getState()));

  useEffect(() => {
    const catchUp = (): void => {
      if (screen?.isFocused() ?? true) setSlice(select(store.getState()));
    };
    const stopStore = store.subscribe(() => catchUpSoon(catchUp));
    const stopFocus = screen?.addListener('focus', catchUp);
    // The store may have changed since the first render.
    catchUp();
    return () => {
      stopStore();
      stopFocus?.();
    };
  }, [store, select, screen]);
  return slice;
}
