import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cadCalls } from '@/domain/api/cad';
import type { CadAccount } from '@/domain/cad/cadLinks';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { useRead } from '../api/useRead';

/** Whether the team has a key, and its calls so far. Read again as syncs end, since each is a call. */
export function useCadAccount(): UseQueryResult<CadAccount> {
  const query = useRead(cadCalls.account, { params: { id: useTeamId() } });
  const links = useTeamView((view) => view.cadLinks);
  const { refetch } = query;
  useEffect(() => void refetch(), [links, refetch]);
  return query;
}
