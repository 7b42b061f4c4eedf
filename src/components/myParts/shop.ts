import { useShallow } from 'zustand/react/shallow';
import { standingOf, type Standing } from '@/domain/parts/myParts';
import { useTeamView } from '@/src/stores/team';
import { nameOf, type PartView, type TeamView } from '@/src/sync/teamView';

/** What every row needs besides its part. The list reads it once, since each subscription runs on every tap. */
export type Shop = Pick<TeamView, 'viewer' | 'members' | 'machines'>;

export const useShop = (): Shop =>
  useTeamView(useShallow(({ viewer, members, machines }) => ({ viewer, members, machines })));

/** `waitingOn` names whoever has the next step, when that isn't the viewer. */
export function standingIn(shop: Shop, part: PartView): { standing: Standing; waitingOn: string | null } {
  const standing = standingOf(part, shop.viewer.userId);
  const waitingOn =
    standing.kind === 'waitingOnOther' ? nameOf(shop.members, standing.step.assigneeId) : null;
  return { standing, waitingOn };
}
