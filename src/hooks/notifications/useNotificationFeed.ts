import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { notificationFeedSchema, type NotificationFeed } from '@/domain/teams/notifications';
import { queryClient } from '@/src/lib/queryClient';
import { connection } from '@/src/stores/account';
import { useRead } from '../server/useRead';

const PATH = '/notifications';

export const useNotificationFeed = (): UseQueryResult<NotificationFeed> =>
  useRead(PATH, notificationFeedSchema);

export const refreshNotifications = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [PATH] });

/** Marks what is on screen as read. Returns the first id that was new on this visit, to keep those highlighted. */
export function useMarkRead(feed: NotificationFeed | undefined): number {
  const unreadIds = feed?.notifications.filter(({ read }) => !read).map(({ id }) => id) ?? [];
  const [firstNewId, setFirstNewId] = useState(Infinity);
  if (unreadIds[0] !== undefined && unreadIds[0] < firstNewId) setFirstNewId(unreadIds[0]);

  const upTo = unreadIds.at(-1);
  useEffect(() => {
    if (!upTo) return;
    connection()
      .api('POST', `${PATH}/read`, z.unknown(), { data: { upTo } })
      // After a failure they stay unread, and are marked on the next visit.
      .then(refreshNotifications, () => {});
  }, [upTo]);
  return firstNewId;
}
