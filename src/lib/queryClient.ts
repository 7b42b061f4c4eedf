import { focusManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// Always try, and fail with a message: by default a call made offline would hang until netinfo agrees.
export const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});

// Reads are made again on a return to the app, which the library itself notices only in a browser.
focusManager.setEventListener((setFocused) => {
  const appState = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
  return () => appState.remove();
});
