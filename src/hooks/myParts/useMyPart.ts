import { useShallow } from 'zustand/react/shallow';
import { standingOf, type Standing } from '@/domain/parts/myParts';
import { isAssignedTo, nextStep } from '@/domain/parts/status';
import { nameOf } from '@/domain/teams/teams';
import { useTeamView } from '@/src/stores/team';
import type { PartView, TeamView } from '@/src/sync/teamView';

export interface MyPart {
  part: PartView;
  standing: Standing;
  /** Why the viewer can't do its next step. Null when they can, or there is none left. */
  holdUp: string | null;
  machineName: string | undefined;
}

/** One row's part and where it stands. It renders again only for a change to that part, or to the names around it. */
export function useMyPart(partId: string): MyPart | undefined {
  const { part, viewer, members, machines, robots } = useTeamView(
    useShallow(({ parts, viewer, members, machines, robots }) => ({
      part: parts.get(partId),
      viewer,
      members,
      machines,
      robots,
    })),
  );
  if (!part) return undefined;
  const standing = standingOf(part, viewer.userId, robots.get(part.robotId));
  return {
    part,
    standing,
    holdUp: describeHoldUp(part, standing, { members, viewer }),
    machineName: machines.get(nextStep(part.steps)?.machineId ?? '')?.name,
  };
}

const HOLD_UPS = {
  ready: null,
  open: null,
  finished: null,
  toReceive: 'Waiting for it to arrive',
  inactive: 'Its robot is no longer active',
  removed: 'Removed from CAD',
  noSteps: 'No steps yet',
  changed: 'Waiting on a mentor to keep or remake it',
};

function describeHoldUp(
  part: PartView,
  standing: Standing,
  { members, viewer }: Pick<TeamView, 'members' | 'viewer'>,
): string | null {
  if (standing.kind === 'waitingOnOther')
    return `${isAssignedTo(part, viewer.userId) ? 'Waiting on' : 'Now with'} ${nameOf(members, standing.personId)}`;
  if (standing.kind === 'blocked') return `Blocked: ${part.blockedReason || 'check with a mentor'}`;
  return HOLD_UPS[standing.kind];
}
