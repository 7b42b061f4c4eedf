import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { CLASSIFICATION_LABELS } from '@/domain/parts/parts';
import type { PartView } from '@/src/sync/teamView';
import { PriorityBadge, QueuedClock, RemovedBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';

interface Props {
  part: PartView;
  /** A subsystem's rows join into one card. */
  first: boolean;
  last: boolean;
  /** Undefined unless parts are being selected. */
  selected: boolean | undefined;
  onPress: (partId: string) => void;
}

export const BomRow = memo(function BomRow({ part, first, last, selected, onPress }: Props): ReactElement {
  const corners = `${first ? 'rounded-t-2xl border-t' : ''} ${last ? 'rounded-b-2xl' : ''}`;
  return (
    <Pressable
      testID={`bom-${part.partNumber}`}
      role={selected === undefined ? 'link' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress(part.id)}
      className={`flex-row items-center gap-3 border-x border-b border-hairline bg-card px-4 py-3 active:bg-sunken ${corners}`}
    >
      {selected === undefined ? (
        <Thumbnail mediaKey={part.thumbnailKey} size={44} />
      ) : (
        <View className="h-11 w-11 items-center justify-center">
          <Icon as={selected ? SquareCheck : Square} tone={selected ? 'ink' : 'muted'} size={26} />
        </View>
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{part.name}</Text>
        <Text variant="small" tone="muted">
          {`${part.partNumber} · ×${part.quantity}${part.subsystemIds.length > 1 ? ' on the whole robot' : ''}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5 pt-0.5">
          <StatusBadge status={part.status} />
          {part.classification !== 'custom' && <Badge label={CLASSIFICATION_LABELS[part.classification]} />}
          <PriorityBadge priority={part.priority} />
          <RemovedBadge part={part} />
          {part.queued && <QueuedClock />}
        </View>
      </View>
    </Pressable>
  );
});
