import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Holds the session. A read throws while the phone is locked, which is not the same as finding nothing. */
export const keychain = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
