import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FileFolder } from './fileFolder';
import type { MediaFiles } from './mediaCache';

const folder = new FileFolder('media');

/** The share sheet shows a file's own name, so it is given a copy under the part's number. */
const sharedFolder = (): Directory => new Directory(Paths.cache, 'shared');

export const mediaFiles: MediaFiles = {
  keys: (prefix) => folder.keys(prefix),
  save: (key, bytes) => folder.set(key, new Uint8Array(bytes)),

  async remove(keys) {
    const shared = sharedFolder();
    if (keys.length > 0 && shared.exists) shared.delete();
    await folder.remove(keys);
  },

  async uri(key) {
    const file = folder.file(key);
    return file.exists ? file.uri : null;
  },

  async handOver(uri, fileName, mimeType) {
    const shared = sharedFolder();
    shared.create({ idempotent: true });
    const named = new File(shared, fileName);
    await new File(uri).copy(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType });
  },
};
