import type { GestureResponderEvent } from 'react-native';

/** Longer than a double tap, shorter than reading the button. */
export const SETTLE_MS = 500;
const LONGEST_PRESS_MS = 1000;
/** A fingertip rolls a little as it presses. Beyond this, it is dragging. */
const LONGEST_ROLL = 10;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

type Touch = GestureResponderEvent['nativeEvent'];

interface Press {
  start: Pick<Touch, 'pageX' | 'pageY' | 'timestamp'>;
  /** What the button showed as the press began. Null once the press can't count. */
  act: (() => void) | null;
  bounds?: Box;
}

/** Keys and screen readers press from nowhere; a browser gives their clicks a count of 0. */
const isPointer = (event?: Touch & { detail?: number }): event is Touch =>
  event?.pageX !== undefined && event.detail !== 0;

const isOutside = ({ pageX, pageY }: Touch, { x, y, width, height }: Box): boolean =>
  pageX < x || pageX > x + width || pageY < y || pageY > y + height;

/**
 * Decides which presses of one button were meant: those that began on it once it had stood still with one
 * meaning, were brief, and ended on it without dragging.
 */
export class PressGuard {
  private settled = false;
  private timer?: ReturnType<typeof setTimeout>;
  private press?: Press;
  private lastTouch?: Touch;

  constructor(private readonly onSettledChange: (settled: boolean) => void) {}

  /** The button has appeared, moved or changed its meaning. */
  restart(): void {
    this.stop();
    this.setSettled(false);
    this.timer = setTimeout(() => this.setSettled(true), SETTLE_MS);
  }

  stop(): void {
    clearTimeout(this.timer);
  }

  begin(touch: Touch, act: () => void): void {
    // A phone reports a finger that slides back onto the button as pressing it anew.
    if (touch === this.lastTouch) return;
    const { pageX, pageY, timestamp } = touch;
    this.press = { start: { pageX, pageY, timestamp }, act: this.settled ? act : null };
  }

  /** Where the button was on the page as the press began. */
  locate(bounds: Box): void {
    if (this.press) this.press.bounds = bounds;
  }

  follow(touch: Touch): void {
    this.lastTouch = touch;
    const { press } = this;
    if (!press || !isPointer(touch)) return;
    const { start, bounds } = press;
    const isStray =
      touch.touches?.length > 1 ||
      touch.timestamp - start.timestamp >= LONGEST_PRESS_MS ||
      Math.hypot(touch.pageX - start.pageX, touch.pageY - start.pageY) > LONGEST_ROLL ||
      (bounds && isOutside(touch, bounds));
    if (isStray) press.act = null;
  }

  /** `actNow` is for a press with no beginning, which is a screen reader's. */
  finish(touch: Touch | undefined, actNow: () => void): void {
    if (touch) this.follow(touch);
    const { press } = this;
    this.press = undefined;
    const beganHere = isPointer(touch) || (press && press.start.pageX === undefined);
    const act = beganHere ? press?.act : this.settled && actNow;
    if (!act) return;
    this.restart();
    act();
  }

  private setSettled(settled: boolean): void {
    if (settled === this.settled) return;
    this.settled = settled;
    this.onSettledChange(settled);
  }
}
