import { z } from 'zod';
import { markReadSchema, notificationFeedSchema } from '../teams/notifications';
import { NOTHING, type Call } from './call';

const feed = {
  method: 'GET',
  path: '/notifications',
  query: z.object({ since: z.string().optional() }),
  reply: notificationFeedSchema,
} as const;

export const notificationCalls = {
  feed,
  markRead: {
    method: 'POST',
    path: '/notifications/read',
    body: markReadSchema,
    reply: NOTHING,
    refreshes: [feed],
  },
} as const satisfies Record<string, Call>;
