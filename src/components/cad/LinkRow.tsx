import Cloud from 'lucide-react-native/icons/cloud';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cadCalls } from '@/domain/api/cad';
import type { CadLink } from '@/domain/cad/cadLinks';
import { counted } from '@/domain/common/wording';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { LinkActions } from './LinkActions';
import { SyncStatus } from './SyncStatus';

export function LinkRow({ link }: { link: CadLink }): ReactElement {
  const { id, name, kind, partCount } = link;
  const removal = useAction(() => saveOnline(cadCalls.unlink, { params: { id } }));
  const unlink = async (): Promise<void> => {
    const message =
      'Parts that only this link has are flagged as removed from CAD. They keep their history, and come back if you link them again.';
    if (await confirm({ title: `Unlink ${name}?`, message, action: 'Unlink', destructive: true }))
      removal.mutate();
  };

  return (
    <View className="gap-3 border-t border-hairline p-4">
      <View className="flex-row items-center gap-3">
        <Icon as={kind === 'cloud' ? Cloud : FileSpreadsheet} tone="muted" />
        <View className="flex-1">
          <Text className="font-medium">{name}</Text>
          <Text variant="small" tone="muted">
            {kind === 'cloud' ? 'Onshape' : 'File'} · {counted(partCount, 'part')}
          </Text>
        </View>
        <IconButton
          icon={Unlink}
          label={`Unlink ${name}`}
          tone="muted"
          disabled={removal.isPending}
          onPress={() => void unlink()}
        />
      </View>
      <SyncStatus link={link} />
      <LinkActions link={link} />
    </View>
  );
}
