import { AccessibilityInfo } from 'react-native';
import type { WriteRequest } from '@/domain/writes';
import { toastFailure } from '../hooks/api/useAction';
import { logFault } from '../lib/faultLog';
import { WriteRefused } from '../sync/composeWrite';
import { explainUnsaved } from '../sync/storageFailure';
import { connection } from './account';
import { useTeam } from './team';

/** Queues a write for the open team. Throws, with a message fit to show, when nothing was saved. */
export async function queueWrite(request: WriteRequest): Promise<void> {
  const { team } = useTeam.getState();
  if (!team) throw new WriteRefused('Open a team first.');
  try {
    await connection().sync.team(team.id).enqueue(request);
  } catch (error) {
    if (error instanceof WriteRefused) throw error;
    logFault(`Saving ${request.type}`, error);
    throw new Error(`That wasn’t saved: ${explainUnsaved(error)}`);
  }
}

/** `queueWrite` for a button: it reads `announcement` out, or shows why nothing was saved. */
export function queueFromButton(request: WriteRequest, announcement: string): void {
  queueWrite(request).then(() => AccessibilityInfo.announceForAccessibility(announcement), toastFailure);
}
