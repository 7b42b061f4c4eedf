import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { confirmDiscard, useUnsavedWork } from './unsavedWork';

/** While a screen has unsaved changes, asks before it is left, or its browser tab is closed. */
export function useLeaveGuard(unsaved: boolean): void {
  const navigation = useNavigation();
  useUnsavedWork(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void confirmDiscard().then((discard) => discard && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);
}
