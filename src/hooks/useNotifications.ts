import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { notificationFeedSchema, type NotificationFeed } from '@/domain/notifications';
import { queryClient } from '../lib/queryClient';
import { connection } from '../stores/account';
import { useRead } from './useRead';

const PATH = '/notifications';

export const useNotifications = (): UseQueryResult<NotificationFeed> => useRead(PATH, notificationFeedSchema);

export const refreshNotifications = (): Promise<void> => queryClient.invalidateQueries({ queryKey: [PATH] });

/** Marks what is on screen as read. It stays highlighted until the screen is left. */
export function useMarkRead(feed: NotificationFeed | undefined): void {
  const upTo = feed?.notifications.findLast(({ read }) => !read)?.id;
  useEffect(() => {
    if (!upTo) return;
    const marking = connection()
      .api('POST', `${PATH}/read`, z.unknown(), { data: { upTo } })
      // They stay unread, and are marked on the next visit.
      .catch(() => {});
    return () => void marking.then(refreshNotifications);
  }, [upTo]);
}
