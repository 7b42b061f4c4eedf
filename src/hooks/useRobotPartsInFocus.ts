import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTeamView } from '../stores/team';
import type { PartView } from '../sync/teamView';

/** A robot's parts, held still while the screen is behind another, so that a tap elsewhere costs it nothing. */
export function useRobotPartsInFocus(robotId: string): PartView[] {
  const focused = useIsFocused();
  const live = useTeamView((view) => (focused ? view.parts : null));
  const [held, hold] = useState(live);
  if (live && live !== held) hold(live);
  return useMemo(
    () => [...(held?.values() ?? [])].filter((part) => part.robotId === robotId),
    [held, robotId],
  );
}
