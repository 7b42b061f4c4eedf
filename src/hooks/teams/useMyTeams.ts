import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { teamCalls } from '@/domain/api/teams';
import type { MyTeams } from '@/domain/teams/teams';
import { currentAccount } from '@/src/stores/account';
import { loadSavedTeams, saveTeams } from '@/src/stores/savedTeams';
import { useKeptFresh } from '../api/useKeptFresh';
import { useRead } from '../api/useRead';

/** `list` is the server's answer, or until there is one, what this device last heard. */
export function useMyTeams(): { list: MyTeams | null; query: UseQueryResult<MyTeams> } {
  const query = useRead(teamCalls.list, {});
  const saved = useQuery({
    queryKey: ['saved teams'],
    queryFn: () => loadSavedTeams(currentAccount().userId),
  });
  const list = query.data ?? saved.data ?? null;
  useKeptFresh(query, list !== null);

  useEffect(() => {
    // Only a later offline visit misses a list that couldn't be saved.
    if (query.data) saveTeams(currentAccount().userId, query.data).catch(() => {});
  }, [query.data]);
  return { list, query };
}
