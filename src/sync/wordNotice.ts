import { canWord, wordRefusal } from '@/domain/common/refusals';
import { nameOf } from '@/domain/teams/teams';
import { DEVICE_TIME_ZONE } from '../lib/time';
import type { TeamView } from './teamView';
import type { Notice } from './writeQueue';

/** A notice in today's words: with people's present names, and this device's time zone. */
export function wordNotice(notice: Notice, view: TeamView | null): Notice {
  const { cause } = notice;
  if (!view || !cause || !canWord(cause)) return notice;
  return {
    ...notice,
    refusal: wordRefusal(cause, { nameOf: (id) => nameOf(view.members, id), timeZone: DEVICE_TIME_ZONE }),
  };
}
