import { AccessibilityInfo } from 'react-native';
import { toastFailure } from '../hooks/server/useAction';
import { WriteRefused, type Tap } from '../sync/composeWrite';
import { connection } from './account';
import { useTeam } from './team';

/** Queues a write for the open team. Throws, with a message fit to show, when nothing was saved. */
export async function queueTap(tap: Tap): Promise<void> {
  const { team } = useTeam.getState();
  if (!team) throw new WriteRefused('Open a team first.');
  try {
    await connection().sync.team(team.id).tap(tap);
  } catch (error) {
    if (error instanceof WriteRefused) throw error;
    throw new Error(
      'That wasn’t saved: this device’s storage is full or unavailable. Free some space and try again.',
    );
  }
}

/** For a step button, as it is pressed in. */
export function expectTap(): void {
  const { team } = useTeam.getState();
  if (team) connection().sync.team(team.id).expectTap();
}

/** For a step button: a tap that wasn't saved says why. */
export function tapStep(tap: Extract<Tap, { stepId: string }>): void {
  const announce = (): void =>
    AccessibilityInfo.announceForAccessibility(tap.type === 'mark' ? 'Marked done' : 'Undone');
  queueTap(tap).then(announce, toastFailure);
}
