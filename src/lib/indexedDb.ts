/** Safari can take a moment to accept a new connection after dropping one. */
const RETRY_DELAYS_MS = [0, 200, 1000];

type Work<Result> = (table: IDBObjectStore) => { result: Result };

/** One IndexedDB database holding one table, for the web twins. A call resolves once its transaction has committed. */
export class BrowserTable<Value> {
  private database?: Promise<IDBDatabase>;

  constructor(
    private readonly name: string,
    /** Unless it is strict, a commit may be only in memory, where a power cut loses it. */
    private readonly durability: IDBTransactionDurability = 'default',
  ) {}

  keys(prefix: string): Promise<string[]> {
    const range = IDBKeyRange.bound(prefix, `${prefix}\uffff`);
    return this.run('readonly', (table) => table.getAllKeys(range) as IDBRequest<string[]>);
  }

  async get(key: string): Promise<Value | null> {
    return (await this.run('readonly', (table) => table.get(key) as IDBRequest<Value | undefined>)) ?? null;
  }

  async set(key: string, value: Value): Promise<void> {
    await this.run('readwrite', (table) => table.put(value, key));
  }

  async remove(keys: string[]): Promise<void> {
    await this.run('readwrite', (table) => ({ result: keys.forEach((key) => table.delete(key)) }));
  }

  /** Safari drops connections while a page is in the background. Every call here is safe to make twice. */
  private async run<Result>(mode: IDBTransactionMode, work: Work<Result>): Promise<Result> {
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await this.transact(mode, work);
      } catch (error) {
        if ((error as DOMException | null)?.name === 'QuotaExceededError') throw error;
        await new Promise((resolve) => setTimeout(resolve, delayMs));
      }
    }
    return this.transact(mode, work);
  }

  private async transact<Result>(mode: IDBTransactionMode, work: Work<Result>): Promise<Result> {
    const database = (this.database ??= this.open());
    try {
      const transaction = (await database).transaction('entries', mode, { durability: this.durability });
      const request = work(transaction.objectStore('entries'));
      transaction.commit();
      return await new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
      });
    } catch (error) {
      if (this.database === database) this.database = undefined;
      database.then((connection) => connection.close()).catch(() => {});
      throw error;
    }
  }

  private open(): Promise<IDBDatabase> {
    return new Promise((resolve, reject) => {
      const request = indexedDB.open(`robot-parts-${this.name}`);
      request.onupgradeneeded = () => request.result.createObjectStore('entries');
      request.onsuccess = () => resolve(request.result);
      request.onerror = () => reject(request.error);
    });
  }
}
