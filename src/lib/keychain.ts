import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

// iOS keeps keychain items after an uninstall, which would open a shared iPad on the last person's account.
const WRITTEN_BY_THIS_INSTALL = 'keychainWritten';

/** Holds the session. A read throws while the phone is locked, which is not the same as finding nothing. */
export const keychain = {
  async read(): Promise<string | null> {
    return (await AsyncStorage.getItem(WRITTEN_BY_THIS_INSTALL))
      ? SecureStore.getItemAsync(KEY, OPTIONS)
      : null;
  },
  async write(value: string): Promise<void> {
    await SecureStore.setItemAsync(KEY, value, OPTIONS);
    await AsyncStorage.setItem(WRITTEN_BY_THIS_INSTALL, 'yes');
  },
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
