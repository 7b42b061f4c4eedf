import { FileFolder } from '../fileFolder';
import { removeSharedCopies, shareCopy } from './shareFile';
import type { MediaDisk } from './shelf';

const folder = new FileFolder('media');

export const mediaDisk: MediaDisk = {
  keys: (prefix) => folder.keys(prefix),
  sizeOf: async (key) => folder.file(key).size,
  save: (key, bytes) => folder.set(key, new Uint8Array(bytes)),

  async remove(keys) {
    removeSharedCopies();
    await folder.remove(keys);
  },

  async uri(key) {
    const file = folder.file(key);
    return file.exists ? file.uri : null;
  },

  share: (key, fileName, mimeType) =>
    shareCopy(fileName, mimeType, (copy) => folder.file(key).copy(copy, { overwrite: true })),
};
