import { useMemo } from 'react';
import { compareRobots, type Robot } from '@/domain/parts/robots';
import { useTeamView } from '@/src/stores/team';
import { useRemembered } from '../common/useRemembered';

export function useRobots(): Robot[] {
  const robots = useTeamView((view) => view.robots);
  return useMemo(() => [...robots.values()].sort(compareRobots), [robots]);
}

/** The robot that the one-robot screens share. Undefined only when the team has none. */
export function useChosenRobot(): [Robot | undefined, (robotId: string) => void] {
  const robots = useRobots();
  const [chosenId, choose] = useRemembered('robot');
  return [robots.find(({ id }) => id === chosenId) ?? robots[0], choose];
}

/** Whether this robot's parts have yet to reach the device. */
export const useIsPending = (robot: Robot | undefined): boolean =>
  useTeamView(({ pendingRobots }) => pendingRobots.includes(robot?.id ?? ''));
