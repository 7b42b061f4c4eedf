import { useEffect, useState } from 'react';

/** Longer than a double tap, shorter than reading the next step. */
const SETTLE_MS = 700;

/**
 * A value once it has held still for a moment. A step button rests until its target has: otherwise a double
 * tap would finish two steps or undo itself, and a tap aimed at a step that a teammate has just finished
 * would land on the next.
 */
export function useSettled<Target>(target: Target, delayMs = SETTLE_MS): Target {
  const [settled, setSettled] = useState(target);
  useEffect(() => {
    if (target === settled) return;
    const timer = setTimeout(() => setSettled(target), delayMs);
    return () => clearTimeout(timer);
  }, [target, settled, delayMs]);
  return settled;
}
