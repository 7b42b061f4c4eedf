import { BrowserTable } from './indexedDb';
import type { MediaFiles } from './mediaCache';

const table = new BrowserTable<ArrayBuffer>('media');
const objectUrls = new Map<string, string>();

export const mediaFiles: MediaFiles = {
  keys: (prefix) => table.keys(prefix),
  save: (key, bytes) => table.set(key, bytes),

  remove(keys) {
    for (const key of keys) {
      URL.revokeObjectURL(objectUrls.get(key) ?? '');
      objectUrls.delete(key);
    }
    return table.remove(keys);
  },

  async uri(key) {
    const bytes = objectUrls.has(key) ? null : await table.get(key);
    if (bytes)
      objectUrls.set(key, URL.createObjectURL(new Blob([bytes], { type: 'application/octet-stream' })));
    return objectUrls.get(key) ?? null;
  },

  async handOver(uri, fileName) {
    Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  },
};
