import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { Text } from '@/components/ui/text';
import { teamCalls } from '@/domain/api/teams';
import { formatCode } from '@/domain/teams/teams';
import { saveOnline, useAction } from '@/src/hooks/api/useAction';
import { useJoinLink } from '@/src/hooks/teams/useJoinLink';
import { useTeamId, useTeamView } from '@/src/stores/team';
import { QrCode, QrCodePlace } from './QrCode';
import { shareCode } from './shareCode';

export function JoinCodeCard({ joinCode }: { joinCode: string }): ReactElement {
  const teamId = useTeamId();
  const isAdmin = useTeamView(({ viewer }) => viewer.role === 'admin');
  const replacement = useAction(() => saveOnline(teamCalls.replaceJoinCode, { params: { id: teamId } }));
  const replace = async (): Promise<void> => {
    const message = 'The old code stops working. Members, invites and waiting requests stay as they are.';
    if (await confirm({ title: 'Replace the join code?', message, action: 'Replace' })) replacement.mutate();
  };

  return (
    <HeroCard label="Join code">
      <Text selectable variant="figure">
        {formatCode(joinCode)}
      </Text>
      <Text variant="small" tone="muted">
        Anyone who scans or types this can ask to join.
      </Text>
      <JoinQrCode joinCode={joinCode} />
      <View className="flex-row flex-wrap gap-2 pt-1">
        <Button
          label="Share"
          spokenLabel="Share join code"
          icon={Share}
          size="small"
          variant="outline"
          onPress={() => shareCode(joinCode)}
        />
        {isAdmin && (
          <Button
            label="Replace"
            spokenLabel="Replace join code"
            icon={RefreshCw}
            size="small"
            variant="plain"
            busy={replacement.isPending}
            onPress={() => void replace()}
          />
        )}
      </View>
    </HeroCard>
  );
}

/** The code above it still works where this can't be loaded. */
function JoinQrCode({ joinCode }: { joinCode: string }): ReactElement | null {
  const { data: link, isError } = useJoinLink(joinCode);
  if (link) return <QrCode link={link} label="QR code of the join link" />;
  return isError ? null : <QrCodePlace />;
}
