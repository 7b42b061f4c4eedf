import { createNavigationContainerRef, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import type { RouteParams, ScreenName } from './routes';
import { SCREENS } from './screens';
import { ACCOUNT_SCREENS, SIGNED_OUT_SCREENS, TABS } from './tabs';

/** For navigating from outside a screen, as a toast does. */
export const navigationRef = createNavigationContainerRef<RouteParams>();

const pathsOf = (names: ScreenName[]): Record<string, string> =>
  Object.fromEntries(names.map((name) => [name, SCREENS[name].path]));

const tabPaths = Object.fromEntries(
  TABS.map(({ name, path, screens }) => [
    name,
    { path, initialRouteName: screens[0], screens: pathsOf(screens) },
  ]),
);

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  config: {
    path: Platform.OS === 'web' ? 'app' : undefined,
    initialRouteName: 'Home',
    screens: {
      ...pathsOf([...SIGNED_OUT_SCREENS, ...ACCOUNT_SCREENS, 'SignInLink']),
      Home: { screens: tabPaths },
    },
  },
};
