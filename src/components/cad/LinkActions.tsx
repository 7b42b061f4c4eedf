import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { cadCalls } from '@/domain/api/cad';
import type { CadLink, IfMatching } from '@/domain/cad/cadLinks';
import { counted } from '@/domain/common/wording';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { toLink, useBomFile } from '@/src/hooks/cad/useBomUpload';
import { AssemblySheet } from './AssemblySheet';
import { MatchAnswers } from './MatchAnswers';
import { PreviewSheet } from './preview/PreviewSheet';

/** What can be done with a link now: answer its question, cancel its sync, or give it a new BOM. */
export function LinkActions({ link }: { link: CadLink }): ReactElement {
  const { id, name, kind, matchesLinkId, wouldRemove } = link;
  const [pasting, setPasting] = useState(false);
  const upload = useBomFile();
  const sync = useAction((query: { ifMatching?: IfMatching; removeMost?: 'true' }) =>
    saveOnline(cadCalls.sync, { params: { id }, query }),
  );
  const cancel = useAction(() => saveOnline(cadCalls.cancelSync, { params: { id } }));
  const action = (label: string) =>
    ({ label, spokenLabel: `${label}: ${name}`, size: 'small', variant: 'quiet' }) as const;
  const cancelButton = (
    <Button
      key="cancel"
      {...action('Cancel sync')}
      guarded
      busy={cancel.isPending}
      onPress={() => cancel.mutate()}
    />
  );

  function buttons(): ReactElement {
    if (link.lastSyncStatus === 'running') return cancelButton;
    if (matchesLinkId) return <MatchAnswers onAnswer={(ifMatching) => sync.mutate({ ifMatching })} />;
    if (wouldRemove) {
      return (
        <>
          {cancelButton}
          <Button
            {...action(`Remove ${counted(wouldRemove, 'part')}`)}
            variant="danger"
            guarded={String(wouldRemove)}
            busy={sync.isPending}
            onPress={() => sync.mutate({ removeMost: 'true' })}
          />
        </>
      );
    }
    return (
      <>
        {kind === 'cloud' && (
          <Button
            {...action('Sync')}
            icon={RefreshCw}
            guarded
            busy={sync.isPending}
            onPress={() => sync.mutate({})}
          />
        )}
        {/* A cloud link that has parts takes a file too, for when the year's calls have run out. */}
        {link.partCount > 0 && (
          <Button {...action(kind === 'cloud' ? 'Use a file' : 'Replace file')} onPress={upload.pick} />
        )}
        <Button
          {...action(kind === 'cloud' ? 'Change link' : 'Use Onshape')}
          onPress={() => setPasting(true)}
        />
      </>
    );
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">{buttons()}</View>
      {upload.file && <PreviewSheet destination={toLink(id)} file={upload.file} onClose={upload.drop} />}
      {pasting && (
        <AssemblySheet
          destination={toLink(id)}
          note={`The assembly takes the place of ${name}. Parts that are in both keep their progress.`}
          onClose={() => setPasting(false)}
        />
      )}
    </>
  );
}
