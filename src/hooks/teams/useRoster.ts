import { teamCalls } from '@/domain/api/teams';
import { useTeamId } from '@/src/stores/team';
import { useKeptFresh } from '../api/useKeptFresh';
import { useRead, type Read } from '../api/useRead';

/** The open team's people, kept fresh because requests to join arrive at any time. */
export function useRoster(): Read<typeof teamCalls.roster> {
  const roster = useRead(teamCalls.roster, { params: { id: useTeamId() } });
  useKeptFresh(roster, roster.data !== undefined);
  return roster;
}
