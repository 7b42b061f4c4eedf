import { BrowserTable } from '../indexedDb';
import { shareFile } from './shareFile';
import type { MediaDisk } from './shelf';

const files = new BrowserTable<ArrayBuffer>('media');
/** Apart, since a browser can tell a file's size only by reading all of it. */
const sizes = new BrowserTable<number>('media-sizes');
const objectUrls = new Map<string, string>();

/** A size that wasn't noted is measured again. */
const noteSize = (key: string, size: number): Promise<void> => sizes.set(key, size).catch(() => {});

export const mediaDisk: MediaDisk = {
  keys: (prefix) => files.keys(prefix),

  async sizeOf(key) {
    const noted = await sizes.get(key);
    if (noted !== null) return noted;
    const size = (await files.get(key))?.byteLength ?? 0;
    await noteSize(key, size);
    return size;
  },

  async save(key, bytes) {
    await files.set(key, bytes);
    await noteSize(key, bytes.byteLength);
  },

  async remove(keys) {
    for (const key of keys) {
      URL.revokeObjectURL(objectUrls.get(key) ?? '');
      objectUrls.delete(key);
    }
    await files.remove(keys);
    await sizes.remove(keys);
  },

  async uri(key) {
    const bytes = objectUrls.has(key) ? null : await files.get(key);
    if (bytes && !objectUrls.has(key))
      objectUrls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' })));
    return objectUrls.get(key) ?? null;
  },

  async share(key, fileName, mimeType) {
    const bytes = await files.get(key);
    if (!bytes) throw new Error('It is no longer on this device. Try again.');
    await shareFile(fileName, new Uint8Array(bytes), mimeType);
  },
};
