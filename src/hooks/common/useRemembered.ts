import { useCallback } from 'react';
import { setPreferences, usePreferences } from '@/src/stores/preferences';
import { useTeamId, useTeamView } from '@/src/stores/team';

/** A choice, such as a filter, that this device remembers for this person and team. */
export function useRemembered(name: string): [string | null, (value: string | null) => void] {
  const key = `${useTeamView((view) => view.viewer.userId)}/${useTeamId()}/${name}`;
  const value = usePreferences(({ choices }) => choices[key] ?? null);
  const remember = useCallback(
    (chosen: string | null) =>
      setPreferences({ choices: { ...usePreferences.getState().choices, [key]: chosen } }),
    [key],
  );
  return [value, remember];
}
