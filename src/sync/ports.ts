import type { Api } from '../lib/api/client';

/** Durable storage. Each call either takes effect whole or throws. */
export interface KeyValueStore {
  keys(prefix: string): Promise<string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
}

/** All that syncing needs from the platform. */
export interface SyncPorts {
  api: Api;
  queueStorage: KeyValueStore;
  /** Apart from the queue: the copy is large and disposable, the queue small and precious. */
  copyStorage: KeyValueStore;
  /** The device's clock, which may be wrong by any amount. */
  now: () => number;
  random: () => number;
  /** Runs `task` after a delay, and returns a function that cancels it. */
  schedule: (task: () => void, delayMs: number) => () => void;
  /** Told of each failure that is retried and so would otherwise go unseen. */
  logFault: (where: string, error: unknown) => void;
}
