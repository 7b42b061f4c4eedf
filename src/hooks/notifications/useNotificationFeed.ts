import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { notificationCalls } from '@/domain/api/notifications';
import type { NotificationFeed } from '@/domain/teams/notifications';
import { saveOnline } from '../api/useAction';
import { useRead } from '../api/useRead';

export const useNotificationFeed = (): UseQueryResult<NotificationFeed> =>
  useRead(notificationCalls.feed, {});

/** Marks what is on screen as read. Returns the first id that was new on this visit, to keep those highlighted. */
export function useMarkRead(feed: NotificationFeed | undefined): number {
  const unreadIds = feed?.notifications.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const [firstNewId, setFirstNewId] = useState(Infinity);
  if (unreadIds[0] !== undefined && unreadIds[0] < firstNewId) setFirstNewId(unreadIds[0]);

  const upTo = unreadIds.at(-1);
  useEffect(() => {
    if (!upTo) return;
    // After a failure they stay unread, and are marked on the next visit.
    saveOnline(notificationCalls.markRead, { body: { upTo } }).catch(() => {});
  }, [upTo]);
  return firstNewId;
}
