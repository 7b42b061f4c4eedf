import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { currentView, useTeam } from '../stores/team';
import type { TeamView } from '../sync/teamView';
import { AFTER_PAINT_MS } from './useSettled';

/**
 * Every part, for totals and lists. Going through thousands mustn't delay a tap, so this follows a moment
 * behind, and not at all while its screen is covered. A row reads its own part with `useTeamView`.
 */
export function useAllParts(): TeamView['parts'] {
  const navigation = useContext(NavigationContext);
  const [parts, setParts] = useState(() => currentView().parts);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const catchUp = (): void => {
      timer = undefined;
      if (navigation?.isFocused() ?? true) setParts(currentView().parts);
    };
    const catchUpSoon = (): void => void (timer ??= setTimeout(catchUp, AFTER_PAINT_MS));
    const stopStore = useTeam.subscribe(catchUpSoon);
    const stopFocus = navigation?.addListener('focus', catchUp);
    catchUpSoon();
    return () => {
      clearTimeout(timer);
      stopStore();
      stopFocus?.();
    };
  }, [navigation]);
  return parts;
}
