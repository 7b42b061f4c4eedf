import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { CadLink, SyncResult } from '@/domain/cad/cadLinks';
import { formatMoment } from '@/src/lib/time';
import { PartChangeLists } from './PartChangeLists';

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
  if (link.matchesLinkId || link.wouldRemove) {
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
      {link.lastSyncResult && <LastResult link={link} result={link.lastSyncResult} />}
    </View>
  );
}

function LastResult({ link, result }: { link: CadLink; result: SyncResult }): ReactElement {
  const [open, setOpen] = useState(false);
  const parts = link.lastSyncParts;
  const hasNames = parts && Object.values(parts).some((list) => list.length > 0);
  return (
    <>
      <Text variant="small" tone="muted">
        {describeResult(result)}
      </Text>
      {hasNames && (
        <Button
          label="See which"
          spokenLabel={`See which parts changed: ${link.name}`}
          size="small"
          variant="plain"
          onPress={() => setOpen(true)}
        />
      )}
      {open && parts && (
        <Sheet title={`Last sync of ${link.name}`} onClose={() => setOpen(false)}>
          <PartChangeLists
            parts={parts}
            counts={result}
            labels={{ added: 'Added', changed: 'Changed', removed: 'Removed' }}
          />
        </Sheet>
      )}
    </>
  );
}
