/** A disk of a given size, shared by cached files and a store of queued taps. Files are only their lengths. */
export function fakeDevice(capacity = Infinity) {
  const files = new Map<string, number>();
  const taps = new Map<string, string>();
  const cachedBytes = () => [...files.values()].reduce((sum, size) => sum + size, 0);
  function claim(size) {
    const used = cachedBytes() + [...taps.values()].join('').length;
    if (used + size > capacity) throw new DOMException('', 'QuotaExceededError');
  }
  const disk = {
    keys: async (prefix) => [...files.keys()].filter((key) => key.startsWith(prefix)),
    sizeOf: async (key) => files.get(key),
    async save(key, { byteLength }) {
      claim(byteLength);
      files.set(key, byteLength);
    },
    remove: async (keys) => keys.forEach((key) => files.delete(key)),
    uri: async (key) => (files.has(key) ? `file:${key}` : null),
    share: async () => {},
  };
  const queue = {
    async set(key, value) {
      claim(value.length);
      taps.set(key, value);
    },
  };
  return { disk, queue, files, taps, cachedBytes };
}
