import { useEffect, useRef, useState } from 'react';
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

/** Longer than any double tap, shorter than reading the next step. */
const SETTLE_MS = 700;

/**
 * Taps for a group of step buttons. A tap changes what those buttons do, so they rest for a moment
 * afterwards: otherwise a double tap would finish two steps, or undo itself.
 */
export function useStepTap(): { tap: (tap: Tap) => void; resting: Tap['type'] | null } {
  const [resting, setResting] = useState<Tap['type'] | null>(null);
  const busy = useRef(false);

  useEffect(() => {
    if (!resting) return;
    const timer = setTimeout(() => {
      busy.current = false;
      setResting(null);
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [resting]);

  const tap = (made: Tap): void => {
    if (busy.current) return;
    busy.current = true;
    queueTap(made).then(
      () => setResting(made.type),
      (error: unknown) => {
        busy.current = false;
        toastFailure(error);
      },
    );
  };
  return { tap, resting };
}
