import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { FileFolder } from './fileFolder';
import type { MediaFiles } from './mediaCache';

const folder = new FileFolder('media');

export const mediaFiles: MediaFiles = {
  keys: (prefix) => folder.keys(prefix),
  remove: (keys) => folder.remove(keys),
  save: (key, bytes) => folder.set(key, new Uint8Array(bytes)),

  async uri(key) {
    const file = folder.file(key);
    return file.exists ? file.uri : null;
  },

  async handOver(uri, fileName, mimeType) {
    const named = new File(Paths.cache, fileName);
    await new File(uri).copy(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType });
  },
};
