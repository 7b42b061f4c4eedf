import {
  createNavigationContainerRef,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Platform } from 'react-native';
import { useSession } from '../stores/session';
import { useTeam } from '../stores/team';
import { PANEL } from './panel';
import type { RouteParams, ScreenName } from './routes';
import { SCREENS } from './screens';
import { ACCOUNT_SCREENS, LINK_SCREENS, SIGNED_OUT_SCREENS, TABS } from './tabs';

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

const WEB_ROOT = PANEL ? 'app/panel' : 'app';

const withoutQuery = (path: string): string => path.replace(/\?.*/, '');

/** Every address in the side panel keeps the document that it was opened on, so a reload does too. */
const keepingQuery = (query: string): Partial<LinkingOptions<RouteParams>> => ({
  getStateFromPath: (path, config) => getStateFromPath(withoutQuery(path), config),
  getPathFromState: (state, config) => withoutQuery(getPathFromState(state, config)) + query,
});

/** The screen at the bottom of the stack. */
export function startScreen(): 'SignIn' | 'TeamPicker' | 'Home' {
  if (!useSession.getState().user) return 'SignIn';
  return useTeam.getState().team ? 'Home' : 'TeamPicker';
}

export const linking: LinkingOptions<RouteParams> = {
  prefixes: [createURL('/')],
  ...(PANEL && keepingQuery(PANEL.query)),
  config: {
    path: Platform.OS === 'web' ? WEB_ROOT : undefined,
    // Read once the session is restored, so that a screen opened by its address has somewhere to go back to.
    get initialRouteName() {
      return startScreen();
    },
    screens: {
      ...pathsOf([...SIGNED_OUT_SCREENS, ...ACCOUNT_SCREENS, ...LINK_SCREENS]),
      Home: { screens: tabPaths },
    },
  },
};
