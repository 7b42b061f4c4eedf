import type { Notification } from '@/domain/teams/notifications';

/** `missed` marks one that came before this device registered: worth a badge, not an interruption. */
export type PushEvent = Notification & { missed: boolean };

export type PushHandler = (event: PushEvent) => void;

/** How the signed-in person's notifications reach this device. */
export interface PushChannel {
  register(): void;
  /** Returns a function that removes the handler. */
  onNotification(handler: PushHandler): () => void;
  unregister(): void;
}
