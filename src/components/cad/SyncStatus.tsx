import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Callout } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { CadLink, SyncResult } from '@/domain/cad/cadLinks';
import { formatMoment } from '@/src/lib/time';

function describeResult({ added, changed, removed }: SyncResult): string {
  if (added + changed + removed === 0) return 'Nothing changed';
  return Object.entries({ added, changed, removed })
    .map(([verb, count]) => `${count.toLocaleString('en-US')} ${verb}`)
    .join(', ');
}

/** A link's running sync, or how its last one ended. */
export function SyncStatus({ link }: { link: CadLink }): ReactElement {
  const when = link.lastSyncAt ? formatMoment(link.lastSyncAt) : '';
  if (link.lastSyncStatus === 'running') return <Badge label="Syncing…" tone="progress" icon={RefreshCw} />;
  if (link.matchesLinkId) {
    return (
      <Callout tone="waiting" icon={TriangleAlert}>
        {link.lastSyncError}
      </Callout>
    );
  }
  if (link.lastSyncStatus === 'error') {
    return (
      <Callout tone="danger" icon={CircleAlert}>
        Sync failed, {when}. {link.lastSyncError}
      </Callout>
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <Badge label={`Synced ${when}`} tone="done" icon={CircleCheck} />
      {link.lastSyncResult && (
        <Text variant="small" tone="muted">
          {describeResult(link.lastSyncResult)}
        </Text>
      )}
    </View>
  );
}
