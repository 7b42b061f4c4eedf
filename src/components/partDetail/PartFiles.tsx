import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { MEDIA_KEY_FIELDS } from '@/domain/parts/media';
import type { Part } from '@/domain/parts/parts';
import { isOutdated, useCadFile } from '@/src/hooks/media/useCadMedia';
import { useIsOnDevice } from '@/src/hooks/media/useMedia';
import { formatOf, usePartFile, type PartFileKind } from '@/src/hooks/media/usePartFile';

const FILES = {
  drawing: { title: 'Drawing', icon: FileText },
  cadFile: { title: 'CAD file', icon: Box },
};

export function PartFiles({ part }: { part: Part }): ReactElement {
  return (
    <RowGroup>
      <FileRow part={part} kind="drawing" />
      <FileRow part={part} kind="cadFile" />
    </RowGroup>
  );
}

function FileRow({ part, kind }: { part: Part; kind: PartFileKind }): ReactElement {
  const { title, icon } = FILES[kind];
  const { available, busy, download } = usePartFile(part, kind);
  const whereabouts = useWhereabouts(part, kind);
  useCadFile(part, kind);
  const facts = [formatOf(part, kind).label, whereabouts].filter(Boolean).join(' · ');
  const warning = isOutdated(part, kind) ? '\nMay be out of date' : '';
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={available ? facts + warning : 'None yet'}
      trailing={
        <Button
          label="Download"
          spokenLabel={`Download ${title}`}
          size="small"
          variant="quiet"
          busy={busy}
          disabled={!available}
          onPress={download}
        />
      }
    />
  );
}

function useWhereabouts(part: Part, kind: PartFileKind): string | null {
  const key = part[MEDIA_KEY_FIELDS[kind]];
  const pageKeys = kind === 'drawing' ? part.drawingPageKeys : [];
  const hasFile = useIsOnDevice(key ? [key] : []);
  const hasPages = useIsOnDevice(pageKeys);
  if (hasFile === undefined) return null;
  if (key && hasFile) return 'On this device';
  return pageKeys.length > 0 && hasPages ? 'Only its picture is on this device' : 'Not on this device';
}
