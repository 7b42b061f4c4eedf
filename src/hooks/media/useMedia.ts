import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { isAssignedTo } from '@/domain/parts/status';
import { connection } from '@/src/stores/account';
import { useTeam, useTeamId, useTeamView } from '@/src/stores/team';
import type { TeamView } from '@/src/sync/teamView';
import { useAllParts } from '../part/useAllParts';

/** A local address for a picture, or nothing while there is none to be had. */
export function useMediaUri(key: string | null): string | null | undefined {
  const teamId = useTeamId();
  const offline = useTeam((state) => state.offline);
  return useQuery({
    // Asked again on reconnecting, in case it failed before.
    queryKey: ['media', teamId, key, offline],
    queryFn: ({ signal }) =>
      connection()
        .mediaOf(teamId)
        .pictureUri(key ?? '', signal),
    enabled: key !== null,
    staleTime: 'static',
    placeholderData: (previous, query) => (query?.queryKey[2] === key ? previous : undefined),
  }).data;
}

/** Thumbnails first: they are small, and on show. */
function ownMediaKeys(parts: TeamView['parts'], userId: string): string[] {
  const own = [...parts.values()].filter(
    (part) => (part.thumbnailKey ?? part.drawingKey) && isAssignedTo(part, userId),
  );
  return [...own.map((part) => part.thumbnailKey), ...own.map((part) => part.drawingKey)].filter(
    (key) => key !== null,
  );
}

/** Keeps the thumbnails and drawings of the viewer's own parts on the device, for a pit with no signal. */
export function useMediaPrefetch(): void {
  const teamId = useTeamId();
  const offline = useTeam((state) => state.offline);
  const parts = useAllParts();
  const userId = useTeamView((view) => view.viewer.userId);
  // As text, so that the effect runs again only when the keys do change.
  const wantedKeys = useMemo(() => ownMediaKeys(parts, userId).join(), [parts, userId]);

  useEffect(() => {
    const { view } = useTeam.getState();
    if (offline || !view) return;
    const inUse = [...view.parts.values()].flatMap((part) => [
      part.thumbnailKey,
      part.drawingKey,
      part.cadFileKey,
    ]);
    // Losing the connection changes `offline`, and regaining it runs this again.
    connection()
      .mediaOf(teamId)
      .stock(ownMediaKeys(view.parts, userId), new Set(inUse))
      .catch(() => {});
  }, [teamId, offline, userId, wantedKeys]);
}
