import { mediaCalls } from '@/domain/api/media';
import { SerialTasks } from '../sync/support';
import type { Api } from './api/client';
import { isOffline } from './api/problem';

/** Where a platform keeps media, and how it gives a file to the user. */
export interface MediaFiles {
  keys(prefix: string): Promise<string[]>;
  remove(keys: string[]): Promise<void>;
  save(key: string, bytes: ArrayBuffer): Promise<void>;
  uri(key: string): Promise<string | null>;
  /** The share sheet on a phone, a download on the web. */
  handOver(uri: string, fileName: string, mimeType: string): Promise<void>;
}

/** One team's thumbnails and files on this device. A replaced file has a new key, so none is ever stale. */
export class MediaCache {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly pictureDownloads = new SerialTasks();

  constructor(
    private readonly files: MediaFiles,
    private readonly api: Api,
    private readonly prefix: string,
    /** Aborts when this person's media is wiped, so that no download lands afterwards. */
    private readonly signal: AbortSignal,
  ) {}

  /**
   * Pictures download one at a time, and not at all once scrolled away: a list's worth at once would
   * take every connection to the server, and leave a mark waiting behind them.
   */
  async pictureUri(key: string, unwanted: AbortSignal): Promise<string | null> {
    const held = await this.files.uri(this.prefix + key);
    return held ?? this.pictureDownloads.run(async () => (unwanted.aborted ? null : this.uri(key)));
  }

  /** A local address for the file, downloading it first if need be. */
  private async uri(key: string): Promise<string> {
    const held = await this.files.uri(this.prefix + key);
    if (held) return held;
    await this.download(key);
    const uri = await this.files.uri(this.prefix + key);
    if (!uri) throw new Error('Could not save file.');
    return uri;
  }

  async handOver(key: string, fileName: string, mimeType: string): Promise<void> {
    const safeName = fileName.replace(/[^\p{L}\p{N}._-]+/gu, '-');
    await this.files.handOver(await this.uri(key), safeName, mimeType);
  }

  /** Fetches `wanted` ahead, one at a time so that taps keep the connection, and drops files no part uses. */
  async stock(wanted: readonly string[], inUse: ReadonlySet<string | null>): Promise<void> {
    const held = new Set((await this.files.keys(this.prefix)).map((key) => key.slice(this.prefix.length)));
    await this.files.remove([...held].filter((key) => !inUse.has(key)).map((key) => this.prefix + key));
    for (const key of wanted.filter((candidate) => !held.has(candidate))) {
      await this.download(key).catch((error: unknown) => {
        if (isOffline(error)) throw error;
      });
    }
  }

  private download(key: string): Promise<void> {
    const download =
      this.downloads.get(key) ?? this.fetchAndSave(key).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    return download;
  }

  private async fetchAndSave(key: string): Promise<void> {
    const { signal } = this;
    const bytes = await this.api(mediaCalls.download, { params: { id: key } }, signal);
    if (!signal.aborted) await this.files.save(this.prefix + key, bytes);
  }
}
