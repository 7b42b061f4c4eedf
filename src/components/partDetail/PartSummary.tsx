import Ban from 'lucide-react-native/icons/ban';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import type { Part } from '@/domain/parts/parts';
import { PriorityBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';

export function PartSummary({ part }: { part: Part }): ReactElement {
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Thumbnail mediaKey={part.thumbnailKey} size={96} />
        <View className="flex-1 gap-1">
          <Text selectable variant="small" tone="muted">
            {part.partNumber}
          </Text>
          <Text role="heading" aria-level={2} variant="title" className="text-xl">
            {part.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2 pt-0.5">
            <StatusBadge status={part.status} />
            <PriorityBadge priority={part.priority} />
          </View>
        </View>
      </View>
      <Text tone="muted">
        <Text variant="strong">×{part.quantity}</Text>
        {[part.material, part.description].map((note) => (note ? ` · ${note}` : ''))}
      </Text>
      {part.blocked && (
        <Callout tone="danger" icon={Ban}>
          This part is blocked. Check with a mentor before you work on it.
        </Callout>
      )}
      {part.removedFromCad && (
        <Callout tone="waiting" icon={TriangleAlert}>
          Removed from CAD. The robot may no longer need this part.
        </Callout>
      )}
    </>
  );
}
