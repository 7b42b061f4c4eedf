import './global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { UiProvider } from '@/components/ui/provider';
import { toast } from '@/components/ui/toast';
import { ErrorBoundary } from '@/src/components/ErrorBoundary';
import { queryClient } from '@/src/lib/queryClient';
import { keepInstalled } from '@/src/lib/webInstall';
import { BlockedPanel } from '@/src/navigation/BlockedPanel';
import { PANEL } from '@/src/navigation/panel';
import { RootNavigator } from '@/src/navigation/RootNavigator';
import { sessionRestorer } from '@/src/stores/account';
import { usePreferences } from '@/src/stores/preferences';
import { useSession } from '@/src/stores/session';

keepInstalled((restart) =>
  toast({ message: 'A new version is ready.', action: { label: 'Reload', onPress: restart } }),
);

export default function App(): ReactElement {
  const restored = useSession((session) => session.restored);
  const theme = usePreferences((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    sessionRestorer.prompt();
    // Unlocking the phone is what lets a locked keychain answer.
    const appState = AppState.addEventListener('change', () => sessionRestorer.prompt());
    return () => appState.remove();
  }, []);

  return (
    <SafeAreaProvider>
      <QueryClientProvider client={queryClient}>
        <UiProvider scheme={scheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary>
            {PANEL?.storageBlocked ? <BlockedPanel /> : restored && <RootNavigator />}
          </ErrorBoundary>
        </UiProvider>
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}
