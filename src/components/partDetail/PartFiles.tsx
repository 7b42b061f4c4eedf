import Box from 'lucide-react-native/icons/box';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import type { Part } from '@/domain/parts/parts';
import { usePartFile, type PartFileKind } from '@/src/hooks/media/usePartFile';

const FILES = {
  drawing: { title: 'Drawing', format: 'PDF', icon: FileText },
  cadFile: { title: 'CAD file', format: 'STEP', icon: Box },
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
  const { title, format, icon } = FILES[kind];
  const { available, busy, download } = usePartFile(part, kind);
  return (
    <ListRow
      icon={icon}
      title={title}
      detail={available ? format : 'None yet'}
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
