/** One IndexedDB database holding one table, for the web twins. A call resolves once its transaction has committed. */
export class BrowserTable<Value> {
  private database?: Promise<IDBDatabase>;

  constructor(private readonly name: string) {}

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

  private async run<Result>(
    mode: IDBTransactionMode,
    work: (table: IDBObjectStore) => { result: Result },
  ): Promise<Result> {
    try {
      const transaction = (await (this.database ??= this.open())).transaction('entries', mode);
      const request = work(transaction.objectStore('entries'));
      transaction.commit();
      return await new Promise((resolve, reject) => {
        transaction.oncomplete = () => resolve(request.result);
        transaction.onabort = () => reject(transaction.error);
      });
    } catch (error) {
      // Safari drops connections while a page is in the background: open a new one next time.
      this.database = undefined;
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
