import { useEffect } from 'react';
import { teamCalls } from '@/domain/api/teams';
import { currentAccount } from '@/src/stores/account';
import { useTeamId } from '@/src/stores/team';
import { useRead, type Read } from '../api/useRead';

/** Asked for again when the join code is replaced, whoever replaces it. */
export function useJoinLink(joinCode: string): Read<typeof teamCalls.joinLink> {
  const query = { origin: currentAccount().serverUrl };
  const link = useRead(teamCalls.joinLink, { params: { id: useTeamId() }, query });
  const { refetch } = link;
  useEffect(() => void refetch({ cancelRefetch: false }), [joinCode, refetch]);
  return link;
}
