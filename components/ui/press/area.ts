import { createContext, useEffect } from 'react';
import type { View } from 'react-native';
import type { Box, PressGuard } from './guard';
import { measure } from './measure';

/** Less than this is rounding, and moves nothing from under a finger. */
const SHIFT = 4;

interface Placed {
  view: View;
  box?: Box;
}

const hasShifted = (before: Box, after: Box): boolean =>
  (['x', 'y', 'width', 'height'] as const).some((side) => Math.abs(before[side] - after[side]) >= SHIFT);

const occupiedAreas = new Set<PressArea>();

/** The guarded buttons of one page. Told that its layout may have changed, it restarts those that moved. */
export class PressArea {
  /** What scrolls. Places are measured against it, so that scrolling moves nothing. */
  private contents: View | null = null;
  private contentsHeight = 0;
  private hasScrolled = false;
  private readonly buttons = new Map<PressGuard, Placed>();
  private checkIsDue = false;

  /** Returns the way to leave. */
  join(guard: PressGuard, view: View): () => void {
    this.buttons.set(guard, { view });
    occupiedAreas.add(this);
    return () => {
      this.buttons.delete(guard);
      if (this.buttons.size === 0) occupiedAreas.delete(this);
      else this.checkPlaces();
    };
  }

  readonly setContents = (contents: View | null): void => {
    this.contents = contents;
  };

  readonly restart = (): void => {
    for (const guard of this.buttons.keys()) guard.restart();
  };

  readonly onScroll = (): void => {
    this.hasScrolled = true;
  };

  readonly onContentSizeChange = (_width: number, height: number): void => {
    // Contents that shrink can pull a scrolled page down, with each button still in its place on it.
    if (this.hasScrolled && height <= this.contentsHeight - SHIFT) this.restart();
    this.contentsHeight = height;
    this.checkPlaces();
  };

  readonly checkPlaces = (): void => {
    if (this.checkIsDue) return;
    this.checkIsDue = true;
    setTimeout(() => {
      this.checkIsDue = false;
      for (const guard of this.buttons.keys()) this.checkPlace(guard);
    });
  };

  checkPlace(guard: PressGuard): void {
    const placed = this.buttons.get(guard);
    if (!placed) return;
    measure(placed.view, this.contents, (box) => {
      // A covered screen has no size.
      if (box.width === 0 || !this.buttons.has(guard)) return;
      if (placed.box && hasShifted(placed.box, box)) guard.restart();
      placed.box = box;
    });
  }
}

/** Buttons on no page, such as a sheet's, share the default. */
export const PressAreaContext = createContext(new PressArea());

/** For what lies over the page, such as a sheet: a tap meant for it must not land on what it uncovers. */
export function useCoversButtons(): void {
  useEffect(() => () => occupiedAreas.forEach((area) => area.restart()), []);
}
