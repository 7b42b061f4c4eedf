import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import { cadFormat, FILE_FORMATS, MEDIA_KEY_FIELDS, type FileFormat } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { ApiProblem } from '@/src/lib/api/problem';
import { ShareRefused } from '@/src/lib/media/sharing';
import { connection } from '@/src/stores/account';
import { useTeam, useTeamId } from '@/src/stores/team';
import { StorageFailure } from '@/src/sync/storageFailure';
import { fetchFromCad, isInCad, isOutdated } from './useCadMedia';

export type PartFileKind = 'drawing' | 'cadFile';

export const formatOf = (part: Part, kind: PartFileKind): FileFormat =>
  kind === 'drawing' ? FILE_FORMATS.drawing.pdf : cadFormat(part.cadFileFormat);

/** The part with its newest file. One that may be out of date serves when cloud CAD can't be reached. */
async function withNewestFile(part: Part, kind: PartFileKind): Promise<Part> {
  if (!part[MEDIA_KEY_FIELDS[kind]]) return fetchFromCad(part.id, kind);
  if (!isOutdated(part, kind) || useTeam.getState().offline) return part;
  return fetchFromCad(part.id, kind).catch(() => part);
}

function causeOf(error: Error): string {
  if (error instanceof ApiProblem || error instanceof ShareRefused) return ` ${error.message}`;
  return new StorageFailure(error).isFull ? ' This device’s storage is full.' : '';
}

/** Saves a part's drawing or CAD file on the device and hands it to the share sheet, from cloud CAD if need be. */
export function usePartFile(
  part: Part,
  kind: PartFileKind,
): { available: boolean; busy: boolean; download: () => void } {
  const teamId = useTeamId();
  const field = MEDIA_KEY_FIELDS[kind];
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const newest = await withNewestFile(part, kind);
      const { extensions, mimeType } = formatOf(newest, kind);
      if (isOutdated(newest, kind))
        toast({ message: 'This file may be out of date. The part has changed in CAD.' });
      await connection()
        .mediaOf(teamId)
        .handOver(newest[field] ?? '', part.partNumber + extensions[0], mimeType);
    },
    onError: (error) => toast({ message: `Could not save file.${causeOf(error)}`, tone: 'danger' }),
  });
  return { available: part[field] !== null || isInCad(part, kind), busy: isPending, download: mutate };
}
