import { useMemo } from 'react';
import type { Machine } from '@/domain/parts/machines';
import { useTeamView } from '@/src/stores/team';

/** The team's machines, by name. */
export function useMachines(): Machine[] {
  const machines = useTeamView((view) => view.machines);
  return useMemo(() => [...machines.values()].sort((a, b) => a.name.localeCompare(b.name)), [machines]);
}
