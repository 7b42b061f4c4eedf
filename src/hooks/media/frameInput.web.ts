import { useEffect } from 'react';
import type { View } from 'react-native';
import type { Point } from '@/src/lib/media/zoom';
import type { Zoomer } from './zoomer';

/** How far a wheel turns to double the size. A trackpad's pinch comes as a wheel with Ctrl held, in smaller steps. */
const PIXELS_TO_DOUBLE = { wheel: 300, pinch: 100 };
const ARROW_PIXELS = 80;
const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: ARROW_PIXELS, y: 0 },
  ArrowRight: { x: -ARROW_PIXELS, y: 0 },
  ArrowUp: { x: 0, y: ARROW_PIXELS },
  ArrowDown: { x: 0, y: -ARROW_PIXELS },
};

function fromWindow(frame: View | null, { x, y }: Point): Point {
  const { left = 0, top = 0 } = (frame as unknown as HTMLElement | null)?.getBoundingClientRect() ?? {};
  return { x: x - left, y: y - top };
}

/** In a browser, the gesture library measures a pinch from the window's corner. */
export const pinchInFrame = fromWindow;

/** The wheel zooms where the pointer is, and the arrow keys pan. */
export function useWheelAndKeys(frame: View | null, zoomer: Zoomer): void {
  useEffect(() => {
    if (!frame) return;
    const element = frame as unknown as HTMLElement;
    const listening = new AbortController();
    const options = { signal: listening.signal, passive: false };

    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const doublings = -event.deltaY / PIXELS_TO_DOUBLE[event.ctrlKey ? 'pinch' : 'wheel'];
      zoomer.zoomBy(2 ** doublings, fromWindow(frame, { x: event.clientX, y: event.clientY }));
    };
    const onKey = ({ key }: KeyboardEvent): void => {
      if (ARROWS[key]) zoomer.panBy(ARROWS[key]);
    };
    element.addEventListener('wheel', onWheel, options);
    document.addEventListener('keydown', onKey, options);
    return () => listening.abort();
  }, [frame, zoomer]);
}
