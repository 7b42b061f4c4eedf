import type { KeyValueStore } from '@/src/sync/ports';
import { StorageFailure } from '@/src/sync/storageFailure';
import { SerialTasks } from '@/src/sync/support';

/** Where a platform keeps media, and how it gives a file to the user. */
export interface MediaDisk {
  keys(prefix: string): Promise<string[]>;
  sizeOf(key: string): Promise<number>;
  save(key: string, bytes: ArrayBuffer): Promise<void>;
  remove(keys: string[]): Promise<void>;
  uri(key: string): Promise<string | null>;
  share(key: string, fileName: string, mimeType: string): Promise<void>;
}

const MEGABYTE = 1024 * 1024;
const DEVICE_BYTES = 200 * MEGABYTE;
/** A file's size isn't known until it has come, so fetching ahead stops while the largest would still fit. */
const AHEAD_SHARE = 7 / 8;
const LEAST_GIVEN_UP_BYTES = 2 * MEGABYTE;
const UNWANTED = Number.MAX_SAFE_INTEGER;

const isFull = (error: unknown): boolean => new StorageFailure(error).isFull;

/** The files on a device, kept within its budget by giving up the least wanted. */
export class MediaShelf {
  /** Oldest first. */
  private readonly sizes = new Map<string, number>();
  private heldBytes = 0;
  private isCounted = false;
  private ranks = new Map<string, number>();
  private readonly changes = new SerialTasks();
  private readonly listeners = new Set<() => void>();

  constructor(
    readonly disk: MediaDisk,
    /** Lowered, until the app next starts, whenever the device turns out to be full. */
    private budget = DEVICE_BYTES,
  ) {}

  /** Undefined until the shelf has been counted. */
  has(key: string): boolean | undefined {
    return this.isCounted ? this.sizes.has(key) : undefined;
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  keys(prefix: string): Promise<string[]> {
    return this.changes.run(() => this.disk.keys(prefix));
  }

  remove(keys: string[]): Promise<void> {
    return this.changes.run(() => this.drop(keys));
  }

  /** Says which files matter, most wanted first. Any other stays only while there is room. */
  want(keys: readonly string[]): Promise<void> {
    this.ranks = new Map(keys.map((key, rank) => [key, rank]));
    return this.change(async () => {
      await this.count();
      await this.shrinkTo(this.budget);
    });
  }

  /** Whether the files that come before this one leave room to fetch it ahead. */
  hasRoomFor(key: string): boolean {
    const limit = this.budget * AHEAD_SHARE;
    return this.heldBytes < limit || this.bytesBefore(key) < limit;
  }

  /** For a file that someone is waiting to see: any other gives way to it. */
  save(key: string, bytes: ArrayBuffer): Promise<void> {
    return this.change(() =>
      this.withRoom(
        () => this.put(key, bytes),
        () => this.giveWay(),
      ),
    );
  }

  /** For a file fetched ahead, to which only less wanted ones give way. False if that isn't enough. */
  saveAhead(key: string, bytes: ArrayBuffer): Promise<boolean> {
    const fits = (): boolean =>
      this.heldBytes + bytes.byteLength <= this.budget ||
      this.bytesBefore(key) + bytes.byteLength <= this.budget;
    return this.change(async () => {
      while (fits()) {
        try {
          await this.put(key, bytes);
          return true;
        } catch (error) {
          if (!isFull(error)) throw error;
          await this.giveWay();
        }
      }
      return false;
    });
  }

  /** The same store, but cached files are given up before one of its saves fails for lack of room. */
  yieldingTo(store: KeyValueStore): KeyValueStore {
    return {
      keys: (prefix) => store.keys(prefix),
      get: (key) => store.get(key),
      remove: (keys) => store.remove(keys),
      set: (key, value) =>
        this.withRoom(
          () => store.set(key, value),
          () => this.change(() => this.giveWay()),
        ),
    };
  }

  private async withRoom(save: () => Promise<void>, giveWay: () => Promise<boolean>): Promise<void> {
    for (;;) {
      try {
        return await save();
      } catch (error) {
        if (!isFull(error) || !(await giveWay())) throw error;
      }
    }
  }

  /** False when there was nothing left to give up. */
  private async giveWay(): Promise<boolean> {
    await this.count();
    const hadFiles = this.sizes.size > 0;
    this.budget = Math.min(this.heldBytes * AHEAD_SHARE, this.heldBytes - LEAST_GIVEN_UP_BYTES);
    await this.shrinkTo(this.budget);
    return hadFiles;
  }

  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.changes.run(async () => {
      if (!this.isCounted) await this.count();
      return work();
    });
  }

  /** Another window of the app may have added or removed files. */
  private async count(): Promise<void> {
    const onDisk = new Set(await this.disk.keys(''));
    for (const key of this.sizes.keys()) if (!onDisk.has(key)) this.record(key, null);
    for (const key of onDisk) if (!this.sizes.has(key)) this.record(key, await this.disk.sizeOf(key));
    this.isCounted = true;
    this.announce();
  }

  private async put(key: string, bytes: ArrayBuffer): Promise<void> {
    await this.shrinkTo(this.budget - bytes.byteLength);
    await this.disk.save(key, bytes);
    this.record(key, bytes.byteLength);
    this.announce();
  }

  private async shrinkTo(bytes: number): Promise<void> {
    let excess = this.heldBytes - bytes;
    if (excess <= 0) return;
    const givenUp = [];
    for (const [key, size] of [...this.sizes].sort(([a], [b]) => this.rankOf(b) - this.rankOf(a))) {
      if (excess <= 0) break;
      givenUp.push(key);
      excess -= size;
    }
    await this.drop(givenUp);
  }

  private async drop(keys: string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.disk.remove(keys);
    for (const key of keys) this.record(key, null);
    this.announce();
  }

  private bytesBefore(key: string): number {
    const rank = this.rankOf(key);
    let bytes = 0;
    for (const [other, size] of this.sizes) if (this.rankOf(other) <= rank) bytes += size;
    return bytes;
  }

  private rankOf(key: string): number {
    return this.ranks.get(key) ?? UNWANTED;
  }

  private record(key: string, size: number | null): void {
    this.heldBytes += (size ?? 0) - (this.sizes.get(key) ?? 0);
    if (size === null) this.sizes.delete(key);
    else this.sizes.set(key, size);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
