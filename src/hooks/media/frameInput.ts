import type { View } from 'react-native';
import type { Point } from '@/src/lib/media/zoom';
import type { Zoomer } from './zoomer';

/** Where a pinch is, measured from the frame's top left corner. A phone reports it that way already. */
export const pinchInFrame = (_frame: View | null, focus: Point): Point => focus;

/** Only a browser has them. */
export function useWheelAndKeys(_frame: View | null, _zoomer: Zoomer): void {}
