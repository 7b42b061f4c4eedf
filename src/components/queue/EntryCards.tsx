import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { toastFailure } from '@/src/hooks/api/useAction';
import { formatMoment } from '@/src/lib/time';
import { connection } from '@/src/stores/account';
import type { Notice, WaitingWrite } from '@/src/sync/writeQueue';

/** A change that the server refused: when it was tapped, what was typed, and why. */
export function NoticeCard({ teamId, notice }: { teamId: string; notice: Notice }): ReactElement {
  const { key, label, write, refusal, typed, canRedo } = notice;
  const answer = (label: string, act: 'discard' | 'redo'): ReactElement => (
    <Button
      label={label}
      spokenLabel={`${label}: ${notice.label}`}
      size="small"
      variant={act === 'redo' ? 'outline' : 'quiet'}
      className="grow"
      guarded={key}
      onPress={() => void connection().sync.team(teamId)[act](key).catch(toastFailure)}
    />
  );
  return (
    <Card flush className="gap-3 p-4">
      <View className="flex-row gap-3">
        <Icon as={CircleAlert} tone="danger" />
        <View className="flex-1 gap-1">
          <Text variant="smallStrong" tone="danger">
            {joinDetails('Not saved', write && `Tapped ${formatMoment(write.tappedAt)}`)}
          </Text>
          <Text variant="strong">{label}</Text>
          {typed ? <Text selectable>“{typed}”</Text> : null}
          <Text variant="small" tone="muted">
            {refusal}
          </Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {canRedo && answer('Do it again', 'redo')}
        {answer('Dismiss', 'discard')}
      </View>
    </Card>
  );
}

interface WaitingProps {
  teamId: string;
  waiting: WaitingWrite;
  /** Why the server keeps failing on it. */
  stuckBecause?: string;
}

export function WaitingCard({ teamId, waiting, stuckBecause }: WaitingProps): ReactElement {
  const { key, label, write } = waiting;
  const discard = async (): Promise<void> => {
    const message = `“${label}” won’t be sent. If it has already reached the server, it stays done.`;
    if (await confirm({ title: 'Discard this change?', message, action: 'Discard', destructive: true }))
      await connection().sync.team(teamId).discard(key).catch(toastFailure);
  };
  return (
    <Card flush className="flex-row items-center gap-3 p-4">
      <Icon as={Clock} tone={stuckBecause ? 'danger' : 'waiting'} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{label}</Text>
        <Text variant="small" tone={stuckBecause ? 'danger' : 'muted'}>
          {stuckBecause
            ? `${stuckBecause} Later changes wait behind this one.`
            : `Waiting since ${formatMoment(write.tappedAt)}`}
        </Text>
      </View>
      <Button
        label="Discard"
        spokenLabel={`Discard: ${label}`}
        size="small"
        variant="quiet"
        onPress={() => void discard()}
      />
    </Card>
  );
}
