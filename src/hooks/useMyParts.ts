import { useMemo, useState } from 'react';
import { byUrgency, groupMyParts, standingOf, type MyPartsFilter, type Standing } from '@/domain/myParts';
import type { Part } from '@/domain/parts';
import { useTeamView } from '../stores/team';
import { nameOf, type PartView } from '../sync/teamView';
import { useAllParts } from './useAllParts';
import { useRemembered } from './useRemembered';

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
export function useMyPartIds(visit: number): MyPartIds {
  const { robotId, machineId } = useMyPartsFilter();
  const parts = useAllParts();
  const userId = useTeamView((view) => view.viewer.userId);
  const groups = useMemo(
    () => groupMyParts(parts.values(), userId, { robotId, machineId }),
    [parts, userId, robotId, machineId],
  );

  const layoutKey = [visit, robotId, machineId].join();
  const [shown, setShown] = useState({ layoutKey, ids: NO_PARTS });
  const held = shown.layoutKey === layoutKey ? shown.ids.ready : [];
  const heldIds = new Set(held);
  const idsOf = (group: Part[]): string[] =>
    group
      .filter(({ id }) => !heldIds.has(id))
      .sort(byUrgency)
      .map(({ id }) => id);

  const ids = {
    ready: [...held, ...idsOf(groups.ready)],
    waiting: idsOf(groups.waiting),
    finished: idsOf(groups.finished),
  };
  if (shown.layoutKey === layoutKey && JSON.stringify(ids) === JSON.stringify(shown.ids)) return shown.ids;
  setShown({ layoutKey, ids });
  return ids;
}

export interface PartStanding {
  part: PartView;
  standing: Standing;
  /** The name of whoever has the next step, when that isn't the viewer. */
  waitingOn: string | null;
}

export function useStanding(partId: string): PartStanding | null {
  const part = useTeamView((view) => view.parts.get(partId));
  const userId = useTeamView((view) => view.viewer.userId);
  const members = useTeamView((view) => view.members);
  if (!part) return null;
  const standing = standingOf(part, userId);
  const waitingOn = standing.kind === 'waitingOnOther' ? nameOf(members, standing.step.assigneeId) : null;
  return { part, standing, waitingOn };
}
