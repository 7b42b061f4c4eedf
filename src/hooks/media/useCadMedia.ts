import { useQuery } from '@tanstack/react-query';
import { cadCalls } from '@/domain/api/cad';
import { MEDIA_KEY_FIELDS, type MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { connection } from '@/src/stores/account';
import { useTeam } from '@/src/stores/team';

/** Has the server fetch one of a part's files from cloud CAD. It can take as long as an export does. */
export async function fetchFromCad(partId: string, kind: MediaKind): Promise<Part> {
  return connection().api(cadCalls.fetchMedia, { params: { id: partId, kind } });
}

export const isInCad = (part: Part, kind: MediaKind): boolean =>
  kind === 'drawing' ? part.drawingUrl !== null : part.inCloudCad;

export const isOutdated = (part: Part, kind: MediaKind): boolean => part.outdatedFiles.includes(kind);

/** A CAD file that nobody has asked for yet waits for Download. */
const isDue = (part: Part, kind: MediaKind): boolean =>
  isOutdated(part, kind) || (kind !== 'cadFile' && isInCad(part, kind) && !part[MEDIA_KEY_FIELDS[kind]]);

/**
 * Asks cloud CAD for an open part's file that is missing or may be out of date. It arrives with the team's
 * changes. Never for a list: each one costs scarce calls. Returns why it couldn't be had.
 */
export function useCadFile(part: Part | undefined, kind: MediaKind): Error | null {
  const offline = useTeam((state) => state.offline);
  const enabled = part !== undefined && !offline && isDue(part, kind);
  const { error } = useQuery({
    queryKey: ['cadMedia', part?.id, kind, part?.[MEDIA_KEY_FIELDS[kind]], part?.drawingUrl],
    queryFn: () => fetchFromCad(part?.id ?? '', kind),
    enabled,
    refetchOnWindowFocus: false,
  });
  return enabled ? error : null;
}

export function useCadThumbnail(part: Part | undefined): void {
  useCadFile(part, 'thumbnail');
}
