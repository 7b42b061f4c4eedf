import { useShallow } from 'zustand/react/shallow';
import { standingOf, type Standing } from '@/domain/parts/myParts';
import { nameOf } from '@/domain/teams/teams';
import { useTeamView } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';

export interface MyPart {
  part: PartView;
  standing: Standing;
  /** Whoever has the next step, when that isn't the viewer. */
  waitingOn: string | null;
  machineName: string | undefined;
}

/** One row's part and where it stands. It renders again only for a change to that part, or to the names around it. */
export function useMyPart(partId: string): MyPart | undefined {
  const { part, viewer, members, machines } = useTeamView(
    useShallow(({ parts, viewer, members, machines }) => ({
      part: parts.get(partId),
      viewer,
      members,
      machines,
    })),
  );
  if (!part) return undefined;
  const standing = standingOf(part, viewer.userId);
  return {
    part,
    standing,
    waitingOn: standing.kind === 'waitingOnOther' ? nameOf(members, standing.step.assigneeId) : null,
    machineName: 'step' in standing ? machines.get(standing.step.machineId ?? '')?.name : undefined,
  };
}
