import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { cadAccountSchema, type CadAccount } from '@/domain/cad/cadLinks';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { useRead } from '../server/useRead';

export const cadKeyPath = (teamId: string): string => `/teams/${teamId}/cad-key`;

/** Whether the team has a key, and its calls so far. Read again as syncs end, since each is a call. */
export function useCadAccount(): UseQueryResult<CadAccount> {
  const query = useRead(cadKeyPath(useTeamId()), cadAccountSchema);
  const links = useTeamView((view) => view.cadLinks);
  const { refetch } = query;
  useEffect(() => void refetch(), [links, refetch]);
  return query;
}
