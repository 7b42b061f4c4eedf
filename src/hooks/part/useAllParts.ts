import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { currentView, useTeamView } from '@/src/stores/team';
import type { TeamView } from '@/src/sync/teamView';

/** Every part, for totals and lists. They follow a change after its row has, and not at all on a covered screen. */
export function useAllParts(): TeamView['parts'] {
  const inView = useIsFocused();
  const [frozen, freeze] = useState<TeamView['parts'] | null>(null);
  if (inView === (frozen !== null)) freeze(inView ? null : currentView().parts);
  return useDeferredValue(useTeamView((view) => frozen ?? view.parts));
}
