import { create } from 'zustand';
import { COLLECTION_NAMES } from '@/domain/api/changes';
import type { Outdated } from '../lib/api/problem';
import type { TeamView } from '../sync/teamView';
import type { OpenTeam } from './preferences';

interface TeamStore {
  team: OpenTeam | null;
  /** Null until there is a copy of the team on this device. */
  view: TeamView | null;
  offline: boolean;
  outdated: Outdated | null;
}

export const NO_TEAM: TeamStore = { team: null, view: null, offline: false, outdated: null };

export const useTeam = create<TeamStore>(() => NO_TEAM);

// What a screen sees in the instant between its team closing and its own unmounting.
const EMPTY_VIEW = {
  ...Object.fromEntries(COLLECTION_NAMES.map((name) => [name, new Map()])),
  viewer: { userId: '', role: 'member' },
  clockOffsetMs: 0,
  ownMarks: {},
  pendingRobots: [] as TeamView['pendingRobots'],
} as TeamView;

export const currentView = (): TeamView => useTeam.getState().view ?? EMPTY_VIEW;

/** Part of the open team, offline too. Select something that the view holds, and derive from it in `useMemo`. */
export const useTeamView = <Slice>(select: (view: TeamView) => Slice): Slice =>
  useTeam(({ view }) => select(view ?? EMPTY_VIEW));

export const useTeamId = (): string => useTeam(({ team }) => team?.id ?? '');
