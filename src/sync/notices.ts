import { canWord, wordRefusal } from '@/domain/common/refusals';
import { nameOf } from '@/domain/teams/teams';
import { kindOf, type WriteRequest } from '@/domain/writes';
import { DEVICE_TIME_ZONE } from '../lib/time';
import { WriteRefused, type Composed } from './composeWrite';
import type { TeamView } from './teamView';
import type { Notice } from './writeQueue';

/** What to ask for to do a notice's write again. Undefined for a kind that can't be. */
export function requestAgain(notice: Notice | undefined): WriteRequest | undefined {
  const write = notice?.write;
  const fields = write && kindOf(write).askAgain?.(write);
  return fields && ({ ...fields, type: write.type } as WriteRequest);
}

/** A notice as it reads now: with people's present names, this device's time zone, and whether it can be done again. */
export function presentNotice(
  notice: Notice,
  view: TeamView | null,
  tryComposing: (request: WriteRequest) => Composed,
): Notice {
  const { cause, write } = notice;
  const refusal =
    view && cause && canWord(cause)
      ? wordRefusal(cause, { nameOf: (id) => nameOf(view.members, id), timeZone: DEVICE_TIME_ZONE })
      : notice.refusal;
  return {
    ...notice,
    refusal: write?.firstDatedAt
      ? `The server was restored from a backup, and this couldn’t be put back. ${refusal}`
      : refusal,
    typed: write && kindOf(write).typed?.(write),
    canRedo: isAccepted(requestAgain(notice), tryComposing),
  };
}

function isAccepted(
  request: WriteRequest | undefined,
  tryComposing: (request: WriteRequest) => Composed,
): boolean {
  try {
    return Boolean(request && tryComposing(request));
  } catch (error) {
    if (error instanceof WriteRefused) return false;
    throw error;
  }
}
