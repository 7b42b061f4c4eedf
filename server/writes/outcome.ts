import type { WriteResult } from '@/domain/writes';
import type { Actor } from '../http/access';

/** Who made a write, and when by the server's clock. */
export interface Tap {
  actor: Actor;
  at: string;
  timeZone: string | undefined;
}

/** A write refuses before it changes anything: the batch's transaction commits either way. */
export interface Outcome {
  status: WriteResult['status'];
  message?: string | null;
  completionId?: string;
}

export const ACCEPTED: Outcome = { status: 200 };

export const refused = (status: Exclude<Outcome['status'], 200>, message: string): Outcome => ({
  status,
  message,
});
