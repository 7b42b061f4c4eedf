import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Button, IconButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { toast } from '@/components/ui/toast';
import { mediaCalls } from '@/domain/api/media';
import { inMegabytes, LIMITS } from '@/domain/common/limits';
import { describeFormats, formatsOf, MEDIA_KEY_FIELDS, type MediaKind } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { saveOnline, toastFailure, useAction } from '@/src/hooks/api/useAction';
import { pickFile, type PickedFile } from '@/src/lib/pickFile';
import { DrawingLinkRow } from './DrawingLinkRow';

const TITLES: Record<MediaKind, string> = { thumbnail: 'Thumbnail', drawing: 'Drawing', cadFile: 'CAD file' };

export function PartUploads({ part }: { part: Part }): ReactElement {
  return (
    <RowGroup>
      <UploadRow part={part} kind="thumbnail" />
      <UploadRow part={part} kind="drawing" />
      <DrawingLinkRow part={part} />
      <UploadRow part={part} kind="cadFile" />
    </RowGroup>
  );
}

function UploadRow({ part, kind }: { part: Part; kind: MediaKind }): ReactElement {
  const title = TITLES[kind];
  const params = { id: part.id, kind };
  const hasFile = part[MEDIA_KEY_FIELDS[kind]] !== null;
  const upload = useAction((file: PickedFile) =>
    saveOnline(mediaCalls.upload, { params, form: file.toForm() }),
  );
  const removal = useAction(() => saveOnline(mediaCalls.remove, { params }));

  const choose = async (): Promise<void> => {
    const file = await pickFile(Object.values(formatsOf(kind)).flatMap(({ extensions }) => extensions));
    if (!file) return;
    if (file.size > LIMITS.mediaBytes)
      throw new Error(`${file.name} is over the limit of ${inMegabytes(LIMITS.mediaBytes)}.`);
    upload.mutate(file, { onSuccess: () => toast({ message: `${title} saved.` }) });
  };
  const remove = async (): Promise<void> => {
    const message = `Nobody will be able to open this file for ${part.partNumber}.`;
    if (await confirm({ title: `Remove ${title}?`, message, action: 'Remove', destructive: true }))
      removal.mutate();
  };

  const verb = hasFile ? 'Replace' : 'Upload';
  return (
    <ListRow
      title={title}
      detail={hasFile ? 'Saved' : describeFormats(kind)}
      trailing={
        <>
          {hasFile && (
            <IconButton
              icon={Trash}
              label={`Remove ${title}`}
              tone="danger"
              disabled={removal.isPending}
              onPress={() => void remove()}
            />
          )}
          <Button
            label={verb}
            spokenLabel={`${verb} ${title}`}
            size="small"
            variant="quiet"
            busy={upload.isPending}
            onPress={() => void choose().catch(toastFailure)}
          />
        </>
      }
    />
  );
}
