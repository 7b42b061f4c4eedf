import { z } from 'zod';
import { writeSchema } from '@/domain/writes';
import { RESEND_WINDOW_MS } from '@/domain/writes/batch';
import { parseJson } from '../lib/json';
import type { KeyValueStore } from './ports';
import { orderedKey, readKey } from './storageKeys';
import { storeEntry, type WaitingWrite } from './writeQueue';

/** The stored form of one accepted batch. Every later release must be able to read it. */
const storedBatchSchema = z.object({
  format: z.literal(1),
  entries: z.array(z.object({ key: z.string(), write: writeSchema, label: z.string() })),
});

/** Apart from the queue's keys, all of which a tab still on the first release would take for waiting writes. */
export const sentPrefix = (prefix: string): string => `sent/${prefix}`;

/**
 * The writes that the server has accepted, kept in case it is restored from an older backup. Each batch has
 * one key, which ends in the `clientId` of its last write: a server that has that one has the whole batch.
 */
export class SentLog {
  private readonly prefix: string;

  constructor(
    private readonly storage: KeyValueStore,
    prefix: string,
  ) {
    this.prefix = sentPrefix(prefix);
  }

  /** Oldest first. */
  async keys(): Promise<string[]> {
    return (await this.storage.keys(this.prefix)).sort();
  }

  /** Files a batch after the one at `lastKey`, even if the server's clock has gone back. */
  async add(entries: WaitingWrite[], serverTime: number, lastKey = ''): Promise<void> {
    const last = entries.at(-1);
    if (!last) return;
    const order = Math.max(serverTime, readKey(lastKey).order + 1);
    await this.storage.set(
      orderedKey(this.prefix, order, last.write.clientId),
      JSON.stringify({ format: 1, entries }),
    );
  }

  /** Puts these batches' writes back in the queue, in their old places. Safe to repeat after a crash. */
  async requeue(keys: string[], remembersFrom = ''): Promise<void> {
    for (const batchKey of keys) {
      // The server forgets a batch this old with no restore, and still has its effects.
      const wasPruned = readKey(batchKey).order <= Date.parse(remembersFrom);
      const stored = wasPruned ? null : await this.storage.get(batchKey);
      const { entries = [] } = parseJson(storedBatchSchema, stored) ?? {};
      // Not under its old key, which another tab may be about to remove as sent.
      for (const entry of entries) await storeEntry(this.storage, { ...entry, key: `${entry.key}+` });
      await this.storage.remove([batchKey, ...entries.map(({ key }) => key)]);
    }
  }

  /** Every team's and person's, since some may never be opened here again. */
  dropExpired(serverTime: number): Promise<void> {
    return this.dropExpiredUnder(sentPrefix(''), serverTime);
  }

  /** Only this log's, since the device's clock may be wrong. */
  dropOwnExpired(deviceTime: number): Promise<void> {
    return this.dropExpiredUnder(this.prefix, deviceTime);
  }

  private async dropExpiredUnder(prefix: string, now: number): Promise<void> {
    const keys = await this.storage.keys(prefix);
    const expired = keys.filter((key) => readKey(key).order < now - RESEND_WINDOW_MS);
    if (expired.length > 0) await this.storage.remove(expired);
  }
}
