import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { Zoomer } from './zoomer';

/** Only a browser has them. */
export function useWheelAndKeys(_frame: RefObject<View | null>, _zoomer: Zoomer): void {}
