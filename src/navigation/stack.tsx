import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { OpenTeamChip } from '../components/teams/OpenTeamChip';
import type { RouteParams, ScreenName } from './routes';
import { SCREENS } from './screens';
import { TABS } from './tabs';

export const Stack = createNativeStackNavigator<RouteParams>();

/** What every stack shares. */
export const STACK_PROPS = {
  screenOptions: {
    headerTitleAlign: 'center',
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: 'System', fontSize: 17, fontWeight: '600' },
  } satisfies NativeStackNavigationOptions,
  screenLayout: ({ children }: { children: ReactElement }): ReactElement => (
    <ErrorBoundary>{children}</ErrorBoundary>
  ),
};

export function stackScreen(name: ScreenName, options?: NativeStackNavigationOptions): ReactElement {
  const { title, component } = SCREENS[name];
  const headerLeft = TABS.some(({ screens }) => screens[0] === name) ? () => <OpenTeamChip /> : undefined;
  return (
    <Stack.Screen key={name} name={name} component={component} options={{ title, headerLeft, ...options }} />
  );
}
