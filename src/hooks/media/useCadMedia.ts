import { useEffect } from 'react';
import { cadCalls } from '@/domain/api/cad';
import type { MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Has the server fetch one of a part's files from cloud CAD. It can take as long as an export does. */
export async function fetchFromCad(partId: string, kind: MediaKind): Promise<Part> {
  return connection().api(cadCalls.fetchMedia, { params: { id: partId, kind } });
}

/** Asks for the thumbnail of a part that someone has opened. Never for a list: each one costs a scarce call. */
export function useCadThumbnail(part: Pick<Part, 'id' | 'inCloudCad' | 'thumbnailKey'> | undefined): void {
  const offline = useTeam((state) => state.offline);
  const partId = part?.inCloudCad && !part.thumbnailKey && !offline ? part.id : undefined;
  useEffect(() => {
    // It arrives with the team's changes; if it doesn't, the placeholder stays.
    if (partId) fetchFromCad(partId, 'thumbnail').catch(() => {});
  }, [partId]);
}
