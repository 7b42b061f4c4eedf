import { z } from 'zod';
import { causeSchema, type Cause } from '@/domain/common/refusals';
import { isKnownWriteType, writeSchema, type Write } from '@/domain/writes';
import { parseJson } from '../lib/json';
import type { KeyValueStore } from './ports';
import { orderedKey, readKey } from './storageKeys';
import { SerialTasks } from './support';

/** The stored form of one write. Every later release must be able to read it. */
const storedEntrySchema = z.object({
  format: z.literal(1),
  write: writeSchema,
  label: z.string(),
  refusal: z.string().optional(),
  cause: causeSchema.optional(),
});

/** An entry of a kind that this release lacks, saved by an updated tab. It is left for that tab to send. */
const newerEntrySchema = z.object({
  write: z.object({ type: z.string().refine((type) => !isKnownWriteType(type)) }),
});

export interface WaitingWrite {
  key: string;
  write: Write;
  /** What was tapped, in words, kept because the part may be gone when the answer comes. */
  label: string;
}

export interface Notice {
  key: string;
  /** Missing when the stored entry couldn't be read. */
  write?: Write;
  label: string;
  /** As the server worded it, for when there is no `cause` that this app can word. */
  refusal: string;
  cause?: Cause;
  /** What its author typed. */
  typed?: string;
  /** Whether `TeamSync.redo` would be accepted as things stand. */
  canRedo?: boolean;
}

type Entry = WaitingWrite | Notice;

const isNotice = (entry: Entry): entry is Notice => 'refusal' in entry;

/**
 * One person's writes to one team, one storage key each, so that nothing is ever saved over another
 * write. A key sorts in tap order. A refused write becomes its notice in place, in a single save.
 */
export class WriteQueue {
  waiting: readonly WaitingWrite[] = [];
  notices: readonly Notice[] = [];
  private readonly entries = new Map<string, Entry>();
  private readonly tasks = new SerialTasks();

  constructor(
    private readonly storage: KeyValueStore,
    private readonly prefix: string,
    private readonly onChange: () => void,
  ) {}

  /**
   * Catches up with storage, which another tab may have changed. Writes that another tab has finished
   * with come back as `gone` and stay on show until removed: this tab's copy may not include them yet.
   */
  read(): Promise<{ stored: WaitingWrite[]; gone: WaitingWrite[] }> {
    return this.tasks.run(async () => {
      const keys = await this.takeInStorage();
      return {
        stored: this.waiting.filter(({ key }) => keys.has(key)),
        gone: this.waiting.filter(({ key }) => !keys.has(key)),
      };
    });
  }

  /** Leaves out the writes that another tab has turned into notices, which a restored server might accept after all. */
  withoutRefused(waiting: WaitingWrite[]): Promise<WaitingWrite[]> {
    return this.tasks.run(async () => {
      const notices = (await this.load(waiting.map(({ key }) => key))).filter(isNotice);
      for (const notice of notices) this.entries.set(notice.key, notice);
      if (notices.length > 0) this.changed();
      return waiting.filter(({ key }) => !notices.some((notice) => notice.key === key));
    });
  }

  /** Saves a write, and only then shows it. `compose` runs once all earlier taps show, and may decline. */
  add(compose: () => Omit<WaitingWrite, 'key'> | undefined): Promise<Write | undefined> {
    return this.tasks.run(async () => {
      await this.takeInStorage();
      const composed = compose();
      if (!composed) return undefined;
      await this.save({ ...composed, key: this.nextKey(composed.write) });
      return composed.write;
    });
  }

  refuse(entry: WaitingWrite, reason: Pick<Notice, 'refusal' | 'cause'>): Promise<void> {
    return this.tasks.run(async () => {
      // While its request was in flight it may have been discarded, or dismissed in another tab.
      if ((await this.storage.get(entry.key)) === null) this.forget([entry]);
      else await this.save({ ...entry, ...reason });
    });
  }

  remove(entries: readonly Pick<Entry, 'key'>[]): Promise<void> {
    return this.tasks.run(async () => {
      if (entries.length === 0) return;
      await this.storage.remove(entries.map(({ key }) => key));
      this.forget(entries);
    });
  }

  private forget(entries: readonly Pick<Entry, 'key'>[]): void {
    for (const { key } of entries) this.entries.delete(key);
    this.changed();
  }

  private async save(entry: Entry): Promise<void> {
    await storeEntry(this.storage, entry);
    this.entries.set(entry.key, entry);
    this.changed();
  }

  private async load(keys: string[]): Promise<Entry[]> {
    const texts = await Promise.all(keys.map((key) => this.storage.get(key)));
    return keys.flatMap((key, index) => {
      const text = texts[index];
      return (typeof text === 'string' && parseEntry(key, text)) || [];
    });
  }

  private async takeInStorage(): Promise<Set<string>> {
    const keys = new Set(await this.storage.keys(this.prefix));
    const unseen = [...keys].filter((key) => !this.entries.has(key));
    const loaded = await this.load(unseen);
    const dismissed = this.notices.filter(({ key }) => !keys.has(key));

    for (const entry of loaded) this.entries.set(entry.key, entry);
    for (const { key } of dismissed) this.entries.delete(key);
    if (unseen.length + dismissed.length > 0) this.changed();
    return keys;
  }

  /**
   * A key's number is above both the last key's and the current time. The first keeps the order when the clock
   * is set back, and the second when another tab has emptied the queue.
   */
  private nextKey({ clientId, tappedAt }: Write): string {
    let last = Math.max(0, Date.parse(tappedAt));
    for (const key of this.entries.keys()) last = Math.max(last, readKey(key).order);
    return orderedKey(this.prefix, last + 1, clientId);
  }

  private changed(): void {
    const entries = [...this.entries.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
    this.waiting = entries.filter((entry): entry is WaitingWrite => !isNotice(entry));
    this.notices = entries.filter(isNotice);
    this.onChange();
  }
}

export const storeEntry = (storage: KeyValueStore, { key, ...fields }: Entry): Promise<void> =>
  storage.set(key, JSON.stringify({ format: 1, ...fields }));

function parseEntry(key: string, text: string): Entry | null {
  const stored = parseJson(storedEntrySchema, text);
  if (stored)
    return stored.refusal === undefined
      ? { key, write: stored.write, label: stored.label }
      : { key, ...stored };

  if (parseJson(newerEntrySchema, text)) return null;
  return { key, label: 'A saved change', refusal: 'It was damaged on this device. Check your last taps.' };
}
