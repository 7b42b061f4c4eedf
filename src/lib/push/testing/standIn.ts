import type { PushChannel, PushEvent, PushHandler } from '../channel';

/** Emits fixed notifications on demand, while it is registered. */
export class StandInChannel implements PushChannel {
  registered = false;
  private readonly handlers = new Set<PushHandler>();

  register() {
    this.registered = true;
  }

  onNotification(handler: PushHandler) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  unregister() {
    this.registered = false;
  }

  emit(event: PushEvent) {
    if (this.registered) this.handlers.forEach((handler) => handler(event));
  }
}
