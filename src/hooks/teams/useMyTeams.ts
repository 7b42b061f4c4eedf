import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { teamCalls } from '@/domain/api/teams';
import { describeTeam, type MyTeams } from '@/domain/teams/teams';
import { connection, currentAccount } from '@/src/stores/account';
import { loadSavedTeams, saveTeams } from '@/src/stores/savedTeams';
import { useTeam } from '@/src/stores/team';
import { useRead } from '../api/useRead';

/** `list` is the server's answer, or until there is one, what this device last heard. */
export function useMyTeams(): { list: MyTeams | null; query: UseQueryResult<MyTeams> } {
  const query = useRead(teamCalls.list, {});
  const saved = useQuery({
    queryKey: ['saved teams'],
    queryFn: () => loadSavedTeams(currentAccount().userId),
  });
  const list = query.data ?? saved.data ?? null;

  useEffect(() => {
    if (!query.data) return;
    // Only a later offline visit misses a list that couldn't be saved.
    saveTeams(currentAccount().userId, query.data).catch(() => {});
    followRename(query.data);
  }, [query.data]);
  return { list, query };
}

function followRename({ teams }: MyTeams): void {
  const { team: open } = useTeam.getState();
  const listed = teams.find(({ id }) => id === open?.id);
  if (open && listed && describeTeam(listed) !== describeTeam(open)) connection().openTeam(listed);
}
