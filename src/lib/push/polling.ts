import { notificationCalls } from '@/domain/api/notifications';
import type { SyncPorts } from '../../sync/ports';
import type { PushChannel, PushHandler } from './channel';

const POLL_EVERY_MS = 5000;

interface Ports extends Pick<SyncPorts, 'api' | 'schedule'> {
  isInFront: () => boolean;
}

/** Asks the team's own server while the app is open, so no push service is involved. */
export class PollingChannel implements PushChannel {
  private readonly handlers = new Set<PushHandler>();
  private registration?: AbortController;
  private cancelNextPoll?: () => void;
  private cursor?: string;

  constructor(private readonly ports: Ports) {}

  register(): void {
    if (this.registration) return;
    this.registration = new AbortController();
    void this.keepPolling(this.registration.signal);
  }

  onNotification(handler: PushHandler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  unregister(): void {
    this.registration?.abort();
    this.registration = undefined;
    this.cancelNextPoll?.();
  }

  private async keepPolling(signal: AbortSignal): Promise<void> {
    // A failure loses nothing: the next poll asks from the same cursor.
    if (this.ports.isInFront()) await this.poll(signal).catch(() => {});
    if (signal.aborted) return;
    this.cancelNextPoll = this.ports.schedule(() => void this.keepPolling(signal), POLL_EVERY_MS);
  }

  private async poll(signal: AbortSignal): Promise<void> {
    const since = this.cursor;
    const feed = await this.ports.api(notificationCalls.feed, { query: { since } }, signal);
    if (signal.aborted) return;
    this.cursor = feed.cursor;
    const missed = since === undefined;
    const unread = feed.notifications.filter(({ read }) => !read);
    for (const notification of missed ? unread.slice(-1) : unread) {
      for (const handler of this.handlers) handler({ ...notification, missed });
    }
  }
}
