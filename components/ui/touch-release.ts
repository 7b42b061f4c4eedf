import { useRef, type DOMAttributes, type TouchEvent } from 'react';

/** A finger that has strayed further than this was dragging. */
const SLOP_PX = 10;
/** A finger that lands this soon after a scroll was stopping the list. */
const COASTING_MS = 300;

let scrolledAt = -Infinity;
document.addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), { capture: true });

// A lift is four pointer events before it is `touchend`. Nothing needs them, and React would work through each.
let touched: EventTarget | undefined;
for (const type of ['gotpointercapture', 'pointerup', 'lostpointercapture', 'pointerout'] as const) {
  const skip = (event: PointerEvent): void => {
    if (event.pointerType === 'touch' && event.target === touched) event.stopPropagation();
  };
  window.addEventListener(type, skip, { capture: true });
}

type Handlers = Pick<DOMAttributes<Element>, 'onTouchStart' | 'onTouchEnd'>;

/**
 * Web only. Presses as the finger lifts, as a phone's own buttons do: the browser's click comes a frame later,
 * and never after a slow press. A touch in any doubt is left to the browser, to click or not.
 */
export function useTouchRelease(onPress: () => void): Handlers {
  const landing = useRef<TouchEvent>(undefined);
  return {
    onTouchStart(event) {
      landing.current = event;
      touched = event.target;
    },
    onTouchEnd(event) {
      const start = landing.current;
      landing.current = undefined;
      if (!start || !isPlainTap(start, event)) return;
      event.preventDefault();
      onPress();
    },
  };
}

function isPlainTap(start: TouchEvent, end: TouchEvent): boolean {
  const [from, to] = [start.changedTouches[0], end.changedTouches[0]];
  if (!from || !to || start.touches.length > 1 || end.touches.length > 0) return false;
  const strayed = Math.hypot(to.clientX - from.clientX, to.clientY - from.clientY) > SLOP_PX;
  return end.cancelable && !strayed && scrolledAt < start.timeStamp - COASTING_MS;
}
