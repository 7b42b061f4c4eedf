import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { cadCalls } from '@/domain/api/cad';
import { CALL_BUDGET, callsTowardBudget, type CadAccount } from '@/domain/cad/cadLinks';
import { counted } from '@/domain/common/wording';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { formatMoment } from '@/src/lib/time';
import { useTeamId } from '@/src/stores/team';
import { KeySheet } from './KeySheet';

export function KeyCard({ account: { keySavedAt, callsThisYear } }: { account: CadAccount }): ReactElement {
  const teamId = useTeamId();
  const [entering, setEntering] = useState(false);
  const close = (): void => setEntering(false);
  const removal = useAction(() => saveOnline(cadCalls.removeKey, { params: { id: teamId } }));
  const remove = async (): Promise<void> => {
    const message = 'Onshape links stop syncing until a key is entered. Parts and progress stay.';
    if (await confirm({ title: 'Remove the API key?', message, action: 'Remove', destructive: true }))
      removal.mutate();
  };

  return (
    <Card>
      <View>
        <Text variant="strong">{keySavedAt ? 'API key saved' : 'No API key'}</Text>
        <Text variant="small" tone="muted">
          {keySavedAt
            ? formatMoment(keySavedAt)
            : 'With one, you can sync straight from Onshape and get thumbnails and STEP files. Uploads work without it.'}
        </Text>
      </View>
      {(keySavedAt !== null || callsThisYear > 0) && <CallCount calls={callsThisYear} />}
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={keySavedAt ? 'Replace key' : 'Enter key'}
          size="small"
          variant="quiet"
          onPress={() => setEntering(true)}
        />
        {keySavedAt && (
          <Button
            label="Remove key"
            size="small"
            variant="plain"
            busy={removal.isPending}
            onPress={() => void remove()}
          />
        )}
      </View>
      {entering && <KeySheet onClose={close} onSaved={close} />}
    </Card>
  );
}

function describeBudget(calls: number): string {
  if (calls >= CALL_BUDGET.files)
    return 'Thumbnails and downloads have stopped, to keep the rest for syncing.';
  if (calls >= CALL_BUDGET.thumbnail)
    return 'New thumbnails have stopped, to keep the rest for syncing and downloads.';
  return 'A sync or a thumbnail takes one.';
}

function CallCount({ calls }: { calls: number }): ReactElement {
  const spent = callsTowardBudget(calls);
  return (
    <View className="gap-1.5">
      <Text variant="smallStrong">{counted(calls, 'call')} in the last year</Text>
      <ProgressBar label="Share of a free plan’s calls used" percent={(spent / CALL_BUDGET.yearly) * 100} />
      <Text variant="small" tone={spent >= CALL_BUDGET.thumbnail ? 'waiting' : 'muted'}>
        Free and education plans allow {CALL_BUDGET.yearly.toLocaleString('en-US')}. {describeBudget(spent)}
      </Text>
    </View>
  );
}
