import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect, useReducer } from 'react';
import { AppState } from 'react-native';

/** A number that changes whenever the user has looked away from this screen, and a way to change it now. */
export function useVisit(): [number, () => void] {
  const navigation = useNavigation();
  const [visit, startOver] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    const stopFocus = navigation.addListener('focus', startOver);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && startOver());
    return () => {
      stopFocus();
      appState.remove();
    };
  }, [navigation]);
  // Deferred as the parts are, so that a new visit is never laid out from the last one's.
  return [useDeferredValue(visit), startOver];
}
