import { useMemo } from 'react';
import type { Machine } from '@/domain/machines';
import { useTeamView } from '../stores/team';

/** The team's machines, by name. */
export function useMachines(): Machine[] {
  const machines = useTeamView((view) => view.machines);
  return useMemo(() => [...machines.values()].sort((a, b) => a.name.localeCompare(b.name)), [machines]);
}
