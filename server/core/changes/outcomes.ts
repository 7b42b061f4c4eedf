import { FORMER_MEMBER } from '@/domain/teams/teams';
import type { WriteResult } from '@/domain/writes';
import { findMember } from '@/server/features/teams/members';
import type { Actor } from '../http/access';
import type { TeamTransaction } from './teamTransaction';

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
  namedUserId?: string | null;
  afterName?: string | null;
  completionId?: string;
}

export const ACCEPTED: Outcome = { status: 200 };

export const refused = (status: Exclude<Outcome['status'], 200>, message: string): Outcome => ({
  status,
  message,
});

/** No stored text holds this character, so a step's name can't be mistaken for it. */
export const PERSON = '\0';

/** Outcomes are stored, so one that names a `PERSON` keeps their id: a name can change or be deleted. */
export function refusedNaming(
  status: Exclude<Outcome['status'], 200>,
  namedUserId: string | null,
  wording: string,
): Outcome {
  const [message, afterName] = wording.split(PERSON);
  return { status, message, namedUserId, afterName };
}

/** A refusal's whole message, with the name that its person has now. */
export async function explainRefusal(
  tx: TeamTransaction,
  { message, namedUserId, afterName }: Outcome,
): Promise<string | undefined> {
  if (!afterName) return message ?? undefined;
  const member = namedUserId ? await findMember(tx, namedUserId) : undefined;
  return `${message}${member?.displayName ?? FORMER_MEMBER}${afterName}`;
}
