/** Storage that outlives the app. Set `fails` to make some calls throw. */
export class Disk {
  readonly entries = new Map<string, string>();
  fails = (_call: 'keys' | 'get' | 'set' | 'remove') => false;

  /** A `KeyValueStore` that pauses before and after each effect: the moments at which an app can die. */
  open(pause) {
    const { entries } = this;
    const call =
      (name, effect) =>
      async (...args) => {
        await pause();
        if (this.fails(name)) throw new Error(`Storage failed on ${name}: the disk is full.`);
        const result = effect(...args);
        await pause();
        return result;
      };
    return {
      keys: call('keys', (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix))),
      get: call('get', (key) => entries.get(key) ?? null),
      set: call('set', (key, value) => void entries.set(key, value)),
      remove: call('remove', (keys) => keys.forEach((key) => entries.delete(key))),
    };
  }
}
