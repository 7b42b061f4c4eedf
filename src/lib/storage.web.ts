import type { KeyValueStore } from '../sync/ports';
import { BrowserTable } from './indexedDb';

// Not localStorage, which holds 5 MB and reaches the disk seconds after it returns.
// Two databases, so that saving a large copy never delays a tap.
export const queueStorage: KeyValueStore = new BrowserTable<string>('queue', 'strict');
// Strict too, since the queue forgets a tap once the saved copy has it.
export const copyStorage: KeyValueStore = new BrowserTable<string>('copies', 'strict');
