import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import { MEDIA_KEY_FIELDS } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { ApiProblem } from '@/src/lib/api/problem';
import { connection } from '@/src/stores/account';
import { useTeamId } from '@/src/stores/team';
import { fetchFromCad } from './useCadMedia';

const FORMATS = {
  drawing: { extension: 'pdf', mimeType: 'application/pdf' },
  cadFile: { extension: 'step', mimeType: 'model/step' },
};
export type PartFileKind = keyof typeof FORMATS;

/** Saves a part's drawing or CAD file on the device and hands it to the share sheet, from cloud CAD if need be. */
export function usePartFile(
  part: Part,
  kind: PartFileKind,
): { available: boolean; busy: boolean; download: () => void } {
  const teamId = useTeamId();
  const field = MEDIA_KEY_FIELDS[kind];
  const isInCad = kind === 'drawing' ? part.drawingUrl !== null : part.inCloudCad;
  const { extension, mimeType } = FORMATS[kind];
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      const key = part[field] ?? (await fetchFromCad(part.id, kind))[field];
      await connection()
        .mediaOf(teamId)
        .handOver(key ?? '', `${part.partNumber}.${extension}`, mimeType);
    },
    onError: (error) => {
      const cause = error instanceof ApiProblem ? ` ${error.message}` : '';
      toast({ message: `Could not save file.${cause}`, tone: 'danger' });
    },
  });
  return { available: part[field] !== null || isInCad, busy: isPending, download: mutate };
}
