import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../sync/ports';
import { FileFolder } from './fileFolder';

const QUEUE = 'queue/';

export const queueStorage: KeyValueStore = {
  keys: async (prefix) =>
    (await AsyncStorage.getAllKeys())
      .filter((key) => key.startsWith(QUEUE + prefix))
      .map((key) => key.slice(QUEUE.length)),
  get: (key) => AsyncStorage.getItem(QUEUE + key),
  set: (key, value) => AsyncStorage.setItem(QUEUE + key, value),
  remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => QUEUE + key)),
};

/** In files: a large team outgrows Android's AsyncStorage, at 2 MB a value and 6 MB in all. */
export const copyStorage: KeyValueStore = new FileFolder('copies');
