import { z } from 'zod';
import { writeSchema, type Write } from '@/domain/writes';
import { parseJson } from '../lib/json';
import type { KeyValueStore } from './ports';
import { SerialTasks } from './support';

/** The stored form of one write. Every later release must be able to read it. */
const storedEntrySchema = z.object({
  format: z.literal(1),
  write: writeSchema,
  label: z.string(),
  refusal: z.string().optional(),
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
  refusal: string;
}

type Entry = WaitingWrite | Notice;

const ORDER_DIGITS = 15;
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

  /** Saves a write, and only then shows it. `compose` runs once all earlier taps show, and may decline. */
  add(
    compose: () => Omit<WaitingWrite, 'key'> | undefined,
    { justRead }: { justRead: boolean },
  ): Promise<Write | undefined> {
    return this.tasks.run(async () => {
      if (!justRead) await this.takeInStorage();
      const tap = compose();
      if (!tap) return undefined;
      await this.save({ ...tap, key: this.nextKey(tap.write) });
      return tap.write;
    });
  }

  refuse(entry: WaitingWrite, refusal: string): Promise<void> {
    return this.tasks.run(async () => {
      // While its request was in flight it may have been discarded, or dismissed in another tab.
      if ((await this.storage.get(entry.key)) === null) this.forget([entry]);
      else await this.save({ ...entry, refusal });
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
    const { key, ...fields } = entry;
    await this.storage.set(key, JSON.stringify({ format: 1, ...fields }));
    this.entries.set(key, entry);
    this.changed();
  }

  private async takeInStorage(): Promise<Set<string>> {
    const keys = new Set(await this.storage.keys(this.prefix));
    const unseen = [...keys].filter((key) => !this.entries.has(key));
    const texts = await Promise.all(unseen.map((key) => this.storage.get(key)));
    const dismissed = this.notices.filter(({ key }) => !keys.has(key));

    unseen.forEach((key, index) => {
      const text = texts[index];
      if (typeof text === 'string') this.entries.set(key, parseEntry(key, text));
    });
    for (const { key } of dismissed) this.entries.delete(key);
    if (unseen.length + dismissed.length > 0) this.changed();
    return keys;
  }

  /**
   * Numbers go on from the last key, so a clock set back reorders nothing, and never start below the time,
   * so they still rise when another tab has emptied the queue. The id keeps two tabs' ties apart.
   */
  private nextKey({ clientId, tappedAt }: Write): string {
    let last = Math.max(0, Date.parse(tappedAt));
    for (const key of this.entries.keys())
      last = Math.max(last, parseInt(key.slice(this.prefix.length), 10) || 0);
    return `${this.prefix}${String(last + 1).padStart(ORDER_DIGITS, '0')}_${clientId}`;
  }

  private changed(): void {
    const entries = [...this.entries.values()].sort((a, b) => (a.key < b.key ? -1 : 1));
    this.waiting = entries.filter((entry): entry is WaitingWrite => !isNotice(entry));
    this.notices = entries.filter(isNotice);
    this.onChange();
  }
}

function parseEntry(key: string, text: string): Entry {
  const stored = parseJson(storedEntrySchema, text);
  if (!stored)
    return { key, label: 'A saved change', refusal: 'It was damaged on this device. Check your last taps.' };
  const { write, label, refusal } = stored;
  return refusal === undefined ? { key, write, label } : { key, write, label, refusal };
}
