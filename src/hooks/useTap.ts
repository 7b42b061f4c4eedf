import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { connection } from '../stores/account';
import { useTeam } from '../stores/team';
import { TapRefused, type Tap } from '../sync/taps';
import { toastFailure } from './useAction';

/** Queues a write for the open team. Throws, with a message fit to show, when nothing was saved. */
export async function queueTap(tap: Tap): Promise<void> {
  const { team } = useTeam.getState();
  if (!team) throw new TapRefused('Open a team first.');
  try {
    await connection().sync.team(team.id).tap(tap);
  } catch (error) {
    if (error instanceof TapRefused) throw error;
    throw new Error(
      'That wasn’t saved: this device’s storage is full or unavailable. Free some space and try again.',
    );
  }
}

type StepTap = Extract<Tap, { stepId: string }>;

/** Longer than any double tap, shorter than reading the next step. */
const SETTLE_MS = 700;

/**
 * Taps for a group of step buttons. A tap changes what those buttons do, so they rest for a moment
 * afterwards: otherwise a double tap would finish two steps, or undo itself.
 */
export function useStepTap(): { tap: (tap: StepTap) => void; resting: StepTap | null } {
  const [resting, setResting] = useState<StepTap | null>(null);
  // Two presses can arrive before one render.
  const busy = useRef(false);

  const tap = async (made: StepTap): Promise<void> => {
    if (busy.current) return;
    busy.current = true;
    setResting(made);
    try {
      await queueTap(made);
      AccessibilityInfo.announceForAccessibility(made.type === 'mark' ? 'Marked done' : 'Undone');
      await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
    } catch (error) {
      toastFailure(error);
    }
    busy.current = false;
    setResting(null);
  };
  return { tap: (made) => void tap(made), resting };
}

/** About as long as a finger takes to land, and over before the rest that follows the viewer's own tap. */
const RETARGET_MS = 500;

/** True for a moment after a button's target changes, as when a teammate finishes the step that it offered. */
export function useJustRetargeted(target: string | null): boolean {
  const [settled, setSettled] = useState(target);
  useEffect(() => {
    if (target === settled) return;
    const timer = setTimeout(() => setSettled(target), RETARGET_MS);
    return () => clearTimeout(timer);
  }, [target, settled]);
  return target !== settled;
}
