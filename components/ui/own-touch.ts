/** A finger that has strayed further than this was dragging. */
const SLOP_PX = 10;
/** A finger that lands this soon after a scroll was stopping the list. */
const COASTING_MS = 300;

/** When the page last scrolled, or gained a second finger. */
let disturbedAt = -Infinity;
const disturb = ({ timeStamp }: Event): void => void (disturbedAt = timeStamp);
window.addEventListener('scroll', disturb, { capture: true });
window.addEventListener('touchstart', (event) => event.touches.length > 1 && disturb(event), {
  capture: true,
});

interface Outcomes {
  /** Called as the finger lifts: the browser's click comes a frame later, and never after a slow press. */
  onTap: () => void;
  onEnd: () => void;
}

const owned = new WeakMap<EventTarget, Outcomes & { start: TouchEvent }>();

/**
 * Web only. Follows a touch from its `start` to its end, and keeps it from React and react-native-web, which
 * would work through each of its events before a tap could show. One in any doubt is left to the browser,
 * to click or not.
 */
export function ownTouch(start: TouchEvent, outcomes: Outcomes): void {
  start.stopPropagation();
  if (start.target) owned.set(start.target, { ...outcomes, start });
}

function intercept(event: TouchEvent | PointerEvent): void {
  const touch = event.target && owned.get(event.target);
  if (!touch || ('pointerType' in event && event.pointerType !== 'touch')) return;
  event.stopPropagation();
  if (event.type === 'touchend' && isPlainTap(touch.start, event as TouchEvent)) {
    event.preventDefault();
    touch.onTap();
  }
  if (['touchend', 'touchcancel', 'pointercancel'].includes(event.type)) touch.onEnd();
}

for (const type of [
  'touchmove',
  'touchend',
  'touchcancel',
  'gotpointercapture',
  'pointerup',
  'pointercancel',
  'lostpointercapture',
  'pointerout',
] as const)
  window.addEventListener(type, intercept, { capture: true });

function isPlainTap(start: TouchEvent, end: TouchEvent): boolean {
  const [from, to] = [start.changedTouches[0], end.changedTouches[0]];
  if (!from || !to) return false;
  const strayed = Math.hypot(to.clientX - from.clientX, to.clientY - from.clientY) > SLOP_PX;
  return end.cancelable && !strayed && disturbedAt < start.timeStamp - COASTING_MS;
}
