import { useMemo, useState } from 'react';
import {
  groupMyParts,
  isAtMachine,
  ownProgress,
  readyByMachine,
  workedOnSince,
  type OwnProgress,
} from '@/domain/parts/myParts';
import type { Part } from '@/domain/parts/parts';
import { isAssignedTo } from '@/domain/parts/status';
import { useTeamView } from '@/src/stores/team';
import { useAllParts } from '../part/useAllParts';
import { holdPlaces, NO_ROWS, type RowIds } from './holdPlaces';
import { useMyPartsFilter } from './useMyPartsFilter';

export interface MyPartsSummary {
  progress: OwnProgress;
  readyAt: ReadonlyMap<string | null, number>;
}

interface MyPartsView {
  ids: RowIds;
  summary: MyPartsSummary;
  /** Whether any active robot has a part of the viewer's, whatever the filters. */
  hasParts: boolean;
}

export const startOfToday = (): number => new Date().setHours(0, 0, 0, 0);

const idsOf = (parts: Part[]): string[] => parts.map(({ id }) => id);

/** What My Parts lists under the present filters. Its rows keep their places until the next `visit`. */
export function useMyParts(visit: number): MyPartsView {
  const parts = useAllParts();
  const robots = useTeamView((view) => view.robots);
  const userId = useTeamView((view) => view.viewer.userId);
  const { robotId, machineId } = useMyPartsFilter();
  const midnight = startOfToday();

  const { ids, ...totals } = useMemo((): MyPartsView => {
    const active = [...parts.values()].filter((part) => robots.get(part.robotId)?.active);
    const chosen = robotId ? active.filter((part) => part.robotId === robotId) : active;
    const groups = groupMyParts(chosen, userId);
    const atMachine = (group: Part[]): string[] =>
      idsOf(machineId ? group.filter((part) => isAtMachine(part, machineId)) : group);
    return {
      ids: {
        ready: atMachine(groups.ready),
        open: atMachine(groups.open),
        waiting: atMachine(groups.waiting),
        finished: atMachine(groups.finished),
        today: idsOf(workedOnSince(chosen, userId, midnight, machineId)),
      },
      summary: { progress: ownProgress(chosen, userId), readyAt: readyByMachine(groups) },
      hasParts: active.some((part) => isAssignedTo(part, userId)),
    };
  }, [parts, robots, userId, robotId, machineId, midnight]);

  return { ids: useHeldPlaces(ids, [visit, robotId, machineId].join()), ...totals };
}

function useHeldPlaces(latest: RowIds, layoutKey: string): RowIds {
  const [held, setHeld] = useState({ layoutKey, from: latest, ids: latest });
  if (held.from === latest && held.layoutKey === layoutKey) return held.ids;
  const ids = holdPlaces(held.layoutKey === layoutKey ? held.ids : NO_ROWS, latest);
  setHeld({ layoutKey, from: latest, ids });
  return ids;
}
