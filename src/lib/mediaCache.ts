import { mediaCalls } from '@/domain/api/media';
import { SerialTasks } from '../sync/support';
import type { Api } from './api/client';
import type { MediaShelf } from './media/shelf';

/** One team's pictures and files on this device. A replaced file has a new key, so none is ever stale. */
export class MediaCache {
  private readonly downloads = new Map<string, Promise<ArrayBuffer>>();
  /** One at a time: a list's worth at once would take every connection, and leave a mark waiting behind them. */
  private readonly pictureDownloads = new SerialTasks();

  constructor(
    private readonly shelf: MediaShelf,
    private readonly api: Api,
    private readonly prefix: string,
    /** Aborts when this person's media is wiped, so that no download lands afterwards. */
    private readonly signal: AbortSignal,
  ) {}

  has(key: string): boolean | undefined {
    return this.shelf.has(this.prefix + key);
  }

  /** A local address for the file, if it is on the device. */
  heldUri(key: string): Promise<string | null> {
    return this.shelf.disk.uri(this.prefix + key);
  }

  /** The same, downloading the picture first, unless it has scrolled away by its turn. */
  async pictureUri(key: string, unwanted: AbortSignal): Promise<string | null> {
    const held = await this.heldUri(key);
    if (held) return held;
    await this.pictureDownloads.run(async () => {
      if (!unwanted.aborted && !(await this.heldUri(key))) await this.fetchNow(key);
    });
    return this.heldUri(key);
  }

  /** The share sheet on a phone, a download on the web. */
  async handOver(key: string, fileName: string, mimeType: string): Promise<void> {
    const stored = this.prefix + key;
    if (!(await this.shelf.keys(stored)).includes(stored)) await this.fetchNow(key);
    await this.shelf.disk.share(stored, fileName, mimeType);
  }

  /** Ranks the files to keep, most wanted first, and drops those that no part uses any more. */
  async keep(wanted: readonly string[], inUse: ReadonlySet<string>): Promise<void> {
    const held = await this.shelf.keys(this.prefix);
    await this.shelf.remove(held.filter((key) => !inUse.has(key.slice(this.prefix.length))));
    await this.shelf.want(wanted.map((key) => this.prefix + key));
  }

  /** False when more wanted files have taken all the room. */
  async fetchAhead(key: string): Promise<boolean> {
    if (this.has(key)) return true;
    if (!this.shelf.hasRoomFor(this.prefix + key)) return false;
    const bytes = await this.download(key);
    if (!this.signal.aborted) await this.shelf.saveAhead(this.prefix + key, bytes);
    return true;
  }

  private async fetchNow(key: string): Promise<void> {
    const bytes = await this.download(key);
    if (!this.signal.aborted) await this.shelf.save(this.prefix + key, bytes);
  }

  private download(key: string): Promise<ArrayBuffer> {
    const download =
      this.downloads.get(key) ??
      this.api(mediaCalls.download, { params: { id: key } }, this.signal).finally(() =>
        this.downloads.delete(key),
      );
    this.downloads.set(key, download);
    return download;
  }
}
