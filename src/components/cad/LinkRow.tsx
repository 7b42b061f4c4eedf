import Cloud from 'lucide-react-native/icons/cloud';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cadCalls } from '@/domain/api/cad';
import type { CadLink, IfMatching } from '@/domain/cad/cadLinks';
import { counted } from '@/domain/common/wording';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { useBomUpload } from '@/src/hooks/cad/useBomUpload';
import { AssemblySheet } from './AssemblySheet';
import { MatchAnswers } from './MatchAnswers';
import { SyncStatus } from './SyncStatus';
import { UploadOutcome } from './UploadOutcome';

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

function LinkActions({ link }: { link: CadLink }): ReactElement {
  const { name, kind, matchesLinkId } = link;
  const destination = { call: cadCalls.sync, id: link.id };
  const [pasting, setPasting] = useState(false);
  const upload = useBomUpload(destination);
  const sync = useAction((ifMatching: IfMatching | undefined) =>
    saveOnline(cadCalls.sync, { params: { id: link.id }, query: { ifMatching } }),
  );
  const running = sync.isPending || link.lastSyncStatus === 'running';
  const action = (label: string) =>
    ({ label, spokenLabel: `${label}: ${name}`, size: 'small', variant: 'quiet' }) as const;

  return (
    <>
      <UploadOutcome upload={upload} />
      <View className="flex-row flex-wrap gap-2">
        {matchesLinkId ? (
          <MatchAnswers size="small" onAnswer={sync.mutate} />
        ) : (
          <>
            {kind === 'cloud' && (
              <Button
                {...action('Sync')}
                icon={RefreshCw}
                busy={running}
                onPress={() => sync.mutate(undefined)}
              />
            )}
            {/* A cloud link that has parts takes a file too, for when the year's calls have run out. */}
            {link.partCount > 0 && (
              <Button
                {...action(kind === 'cloud' ? 'Use a file' : 'Replace file')}
                busy={upload.busy}
                disabled={running}
                onPress={upload.pick}
              />
            )}
            <Button
              {...action(kind === 'cloud' ? 'Change link' : 'Use Onshape')}
              disabled={running}
              onPress={() => setPasting(true)}
            />
          </>
        )}
      </View>
      {pasting && (
        <AssemblySheet
          destination={destination}
          note={`The assembly takes the place of ${name}. Parts that are in both keep their progress.`}
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}
