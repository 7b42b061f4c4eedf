import { useMutation } from '@tanstack/react-query';
import { toast } from '@/components/ui/toast';
import { MEDIA_KEY_FIELDS } from '@/domain/media';
import type { Part } from '@/domain/parts';
import { ApiProblem } from '../lib/api/problem';
import { connection } from '../stores/account';
import { useTeamId } from '../stores/team';

const FORMATS = {
  drawing: { extension: 'pdf', mimeType: 'application/pdf' },
  cadFile: { extension: 'step', mimeType: 'model/step' },
};
export type PartFileKind = keyof typeof FORMATS;

/** Saves a part's drawing or CAD file on the device and hands it to the share sheet. */
export function usePartFile(
  part: Part,
  kind: PartFileKind,
): { available: boolean; busy: boolean; download: () => void } {
  const teamId = useTeamId();
  const key = part[MEDIA_KEY_FIELDS[kind]];
  const { extension, mimeType } = FORMATS[kind];
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      connection()
        .mediaOf(teamId)
        .handOver(key ?? '', `${part.partNumber}.${extension}`, mimeType),
    onError: (error) => {
      const cause = error instanceof ApiProblem ? ` ${error.message}` : '';
      toast({ message: `Could not save file.${cause}`, tone: 'danger' });
    },
  });
  return { available: key !== null, busy: isPending, download: mutate };
}
