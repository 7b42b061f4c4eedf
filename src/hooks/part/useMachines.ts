import { useMemo } from 'react';
import { naturalOrder } from '@/domain/common/collections';
import type { Machine } from '@/domain/parts/machines';
import { useTeamView } from '@/src/stores/team';

/** The team's machines, by name. */
export function useMachines(): Machine[] {
  const machines = useTeamView((view) => view.machines);
  return useMemo(
    () => [...machines.values()].sort((a, b) => naturalOrder.compare(a.name, b.name)),
    [machines],
  );
}
