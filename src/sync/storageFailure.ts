import type { KeyValueStore } from './ports';

/** The device's storage threw. Anything else that stops a save is a bug, and mustn't be blamed on the device. */
export class StorageFailure extends Error {
  /** As browsers, SQLite and file systems each put it. */
  readonly isFull: boolean;

  constructor(override readonly cause: unknown) {
    const { name = '', message = '' } = (cause ?? {}) as Partial<Error>;
    super(message);
    this.isFull = /quota|\bfull\b|no space|out of space|ENOSPC/i.test(`${name} ${message}`);
  }
}

/** The same store, throwing only `StorageFailure`s. */
export function namingFailures(store: KeyValueStore): KeyValueStore {
  const fail = (cause: unknown): never => {
    throw new StorageFailure(cause);
  };
  return {
    keys: (prefix) => store.keys(prefix).catch(fail),
    get: (key) => store.get(key).catch(fail),
    set: (key, value) => store.set(key, value).catch(fail),
    remove: (keys) => store.remove(keys).catch(fail),
  };
}

/** Why something couldn't be saved on this device, as the end of a sentence. */
export function explainUnsaved(error: unknown): string {
  if (!(error instanceof StorageFailure))
    return 'the app ran into a problem. Under Account, copy the diagnostics for a mentor.';
  return error.isFull
    ? 'this device’s storage is full. Free some space.'
    : 'this device’s storage isn’t answering. Try again, or reopen the app.';
}
