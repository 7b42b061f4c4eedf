import { useMemo, useState } from 'react';
import { byUrgency, groupMyParts, type MyPartsFilter } from '@/domain/parts/myParts';
import type { Part } from '@/domain/parts/parts';
import { useTeamView } from '@/src/stores/team';
import type { TeamView } from '@/src/sync/teamView';
import { useRemembered } from '../common/useRemembered';

type Choose = (id: string | null) => void;

/** A remembered robot or machine that has since been deleted filters nothing. */
export function useMyPartsFilter(): MyPartsFilter & { chooseRobot: Choose; chooseMachine: Choose } {
  const [robotId, chooseRobot] = useRemembered('myPartsRobot');
  const [machineId, chooseMachine] = useRemembered('myPartsMachine');
  return {
    robotId: useTeamView((view) => view.robots.get(robotId ?? '')?.id ?? null),
    machineId: useTeamView((view) => view.machines.get(machineId ?? '')?.id ?? null),
    chooseRobot,
    chooseMachine,
  };
}

export type MyPartIds = Record<'ready' | 'waiting' | 'finished', readonly string[]>;

const NO_PARTS: MyPartIds = { ready: [], waiting: [], finished: [] };

/**
 * The viewer's parts, grouped. Rows must not move under a finger, so within one `visit` the ready group
 * only grows, at its end: a part that is finished or passed on keeps its place until the next visit.
 */
export function useMyPartIds(parts: TeamView['parts'], visit: number): MyPartIds {
  const { robotId, machineId } = useMyPartsFilter();
  const userId = useTeamView((view) => view.viewer.userId);
  const groups = useMemo(() => {
    const { ready, waiting, finished } = groupMyParts(parts.values(), userId, { robotId, machineId });
    const inOrder = (group: Part[]): string[] => group.sort(byUrgency).map(({ id }) => id);
    return { ready: inOrder(ready), waiting: inOrder(waiting), finished: inOrder(finished) };
  }, [parts, userId, robotId, machineId]);

  const layoutKey = [visit, robotId, machineId].join();
  const [shown, setShown] = useState({ layoutKey, ids: NO_PARTS });
  const held = shown.layoutKey === layoutKey ? shown.ids.ready : [];
  const heldIds = new Set(held);
  const idsOf = (group: string[]): string[] => group.filter((id) => !heldIds.has(id));

  const ids = {
    ready: [...held, ...idsOf(groups.ready)],
    waiting: idsOf(groups.waiting),
    finished: idsOf(groups.finished),
  };
  if (shown.layoutKey === layoutKey && JSON.stringify(ids) === JSON.stringify(shown.ids)) return shown.ids;
  setShown({ layoutKey, ids });
  return ids;
}
