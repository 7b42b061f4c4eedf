import 'react-native-gesture-handler/jestSetup';
import { NativeModules } from 'react-native';
import { installPhoneNetwork } from './phoneNetwork';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

// The library's own stand-in has no notch and no system bars, which hides anything that lies under them.
jest.mock('react-native-safe-area-context', () => {
  const standIn = jest.requireActual('react-native-safe-area-context/jest/mock').default;
  const initialMetrics =
    process.env.EXPO_OS === 'ios'
      ? { frame: { x: 0, y: 0, width: 393, height: 852 }, insets: { top: 59, bottom: 34, left: 0, right: 0 } }
      : {
          frame: { x: 0, y: 0, width: 360, height: 800 },
          insets: { top: 24, bottom: 48, left: 0, right: 0 },
        };
  return {
    ...standIn,
    initialWindowMetrics: initialMetrics,
    SafeAreaProvider: (props) => standIn.SafeAreaProvider({ ...props, initialMetrics }),
  };
});

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: jest.fn(async (key) => items.get(key) ?? null),
    setItemAsync: async (key, value) => void items.set(key, value),
    deleteItemAsync: async (key) => void items.delete(key),
  };
});
// The preset's stand-in for the older API writes nothing. This one shares the newer one's files.
jest.mock('expo-file-system/legacy', () => ({
  async writeAsStringAsync(uri, text, options) {
    await Promise.resolve();
    new (jest.requireActual('expo-file-system').File)(uri).write(text, options);
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ createURL: () => 'robotparts://' }));

// The preset's stand-in takes a callback, where React Native now expects a promise.
Object.defineProperty(NativeModules, 'ImageLoader', {
  value: {
    getSize: async () => (process.env.EXPO_OS === 'ios' ? [2200, 1700] : { width: 2200, height: 1700 }),
  },
});

// There is no signal until a test names a server that is in reach.
installPhoneNetwork();

// The whole app runs here on real timers, so updates between a test's own steps are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
