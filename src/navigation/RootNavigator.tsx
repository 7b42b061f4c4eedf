import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { PALETTES } from '@/components/ui/palette';
import { usePalette } from '@/components/ui/theme';
import { usePanelTeam } from '../hooks/cad/usePanel';
import { useNotificationToasts } from '../hooks/notifications/useNotificationToasts';
import { useSession } from '../stores/session';
import { useTeam } from '../stores/team';
import { HeaderActions } from './HeaderActions';
import { HomeTabs } from './HomeTabs';
import { linking, navigationRef } from './linking';
import { Stack, STACK_PROPS, stackScreen } from './stack';
import { ACCOUNT_SCREENS, LINK_SCREENS, SIGNED_OUT_SCREENS } from './tabs';

export function RootNavigator(): ReactElement {
  const signedIn = useSession(({ user }) => user !== null);
  const teamId = useTeam(({ team }) => team?.id);
  const theme = useNavigationTheme();
  useNotificationToasts();
  usePanelTeam();

  return (
    <NavigationContainer ref={navigationRef} linking={linking} theme={theme}>
      <Stack.Navigator {...STACK_PROPS}>
        {!signedIn && SIGNED_OUT_SCREENS.map((name) => stackScreen(name, { headerShown: name !== 'SignIn' }))}
        {signedIn && teamId && (
          // Keyed by team, so that the next team doesn't open on this one's screens.
          <Stack.Screen
            navigationKey={teamId}
            name="Home"
            component={HomeTabs}
            options={{ headerShown: false }}
          />
        )}
        {signedIn && (
          // Keyed by team, so that opening or closing one also closes these.
          <Stack.Group navigationKey={teamId ?? 'none'}>
            {ACCOUNT_SCREENS.map((name) =>
              stackScreen(
                name,
                name === 'TeamPicker' && !teamId ? { headerRight: () => <HeaderActions /> } : {},
              ),
            )}
          </Stack.Group>
        )}
        {LINK_SCREENS.map((name) => stackScreen(name))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const palette = usePalette();
  return useMemo(() => {
    const { ink, ground, hairline, danger } = palette;
    const colors = {
      primary: ink,
      text: ink,
      background: ground,
      card: ground,
      border: hairline,
      notification: danger,
    };
    return { ...DefaultTheme, dark: palette === PALETTES.dark, colors };
  }, [palette]);
}
