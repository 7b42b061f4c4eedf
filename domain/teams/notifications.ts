import { z } from 'zod';
import { teamLabelSchema } from './teams';

export const KEPT_NOTIFICATIONS = 50;

const notificationSchema = z.object({
  /** Counts up for each user. */
  id: z.number(),
  kind: z
    .enum([
      'assigned',
      'joinApproved',
      'joinDenied',
      'joinRequested',
      'stepReady',
      'sentBack',
      'reopened',
      'partChanged',
      'problem',
      'blocked',
      'other',
    ])
    .catch('other'),
  message: z.string(),
  team: teamLabelSchema,
  /** Set where it is about one part. */
  partId: z.string().nullable(),
  read: z.boolean(),
  createdAt: z.string(),
});
export type Notification = z.infer<typeof notificationSchema>;

/** Oldest first. `cursor` is the next call's `since`. */
export const notificationFeedSchema = z.object({
  notifications: z.array(notificationSchema),
  cursor: z.string(),
});
export type NotificationFeed = z.infer<typeof notificationFeedSchema>;

export const markReadSchema = z.object({ upTo: z.int32().min(0) });
