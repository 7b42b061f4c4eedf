import { Platform, useWindowDimensions } from 'react-native';

const TABLE_FROM_WIDTH = 1000;

/** Larger text needs a wider screen for the same columns. */
export function useIsTable(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= TABLE_FROM_WIDTH * fontScale;
}

/** A mouse can hit a lower row than a thumb can. */
export const HAS_MOUSE = Platform.OS === 'web' && !window.matchMedia('(pointer: coarse)').matches;
