import { LIMITS, MEGABYTE } from '@/domain/common/limits';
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

const DEVICE_BYTES = 200 * MEGABYTE;
/** What a full device gives up at a time. */
const GIVEN_UP = { share: 1 / 8, leastBytes: 2 * MEGABYTE };
/** A file's size isn't known until it has come, so room is left for the largest: 25 MB of the 200. */
const UNKNOWN_SHARE = LIMITS.mediaBytes / DEVICE_BYTES;
const UNWANTED = Number.MAX_SAFE_INTEGER;

const isFull = (error: unknown): boolean => new StorageFailure(error).isFull;

/** The files on a device, kept within its budget by giving up the least wanted. */
export class MediaShelf {
  /** Oldest first. */
  private readonly sizes = new Map<string, number>();
  /** Of files given up or turned away too, so that one which can't fit isn't fetched again. */
  private readonly knownSizes = new Map<string, number>();
  private heldBytes = 0;
  private isCounted = false;
  private ranks = new Map<string, number>();
  private readonly changes = new SerialTasks();
  private readonly listeners = new Set<() => void>();
  /** Lowered, until the app next starts, whenever the device turns out to be full. */
  private budget = DEVICE_BYTES;

  constructor(readonly disk: MediaDisk) {}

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
    const size = this.knownSizes.get(key);
    return this.leavesFree(key, size ?? Math.max(1, this.budget * UNKNOWN_SHARE));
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

  /** For a file fetched ahead: only less wanted ones give way to it, and it isn't kept if that is too few. */
  saveAhead(key: string, bytes: ArrayBuffer): Promise<void> {
    this.knownSizes.set(key, bytes.byteLength);
    return this.change(() =>
      this.withRoom(
        async () => {
          if (this.hasRoomFor(key)) await this.put(key, bytes);
        },
        async () => (await this.giveWay()) || !this.hasRoomFor(key),
      ),
    );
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
    this.budget = this.heldBytes - Math.max(this.heldBytes * GIVEN_UP.share, GIVEN_UP.leastBytes);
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

  private leavesFree(key: string, bytes: number): boolean {
    if (this.heldBytes + bytes <= this.budget) return true;
    const rank = this.rankOf(key);
    let needed = bytes;
    for (const [other, size] of this.sizes) if (this.rankOf(other) <= rank) needed += size;
    return needed <= this.budget;
  }

  private rankOf(key: string): number {
    return this.ranks.get(key) ?? UNWANTED;
  }

  private record(key: string, size: number | null): void {
    this.heldBytes += (size ?? 0) - (this.sizes.get(key) ?? 0);
    if (size === null) this.sizes.delete(key);
    else for (const sizes of [this.sizes, this.knownSizes]) sizes.set(key, size);
  }

  private announce(): void {
    for (const listener of this.listeners) listener();
  }
}
