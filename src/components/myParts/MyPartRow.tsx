import { memo, useCallback, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useLagging } from '@/src/hooks/useLagging';
import { currentView, useTeam } from '@/src/stores/team';
import { PriorityBadge, RemovedBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';
import { NextStepActions } from './NextStepActions';
import { ProgressAhead } from './ProgressAhead';
import { RowProgress } from './RowProgress';
import type { Shop } from './shop';

interface Props {
  partId: string;
  shop: Shop;
  /** Rows in the ready group keep their button's place even once there is nothing to press. */
  withActions: boolean;
  onOpen: (partId: string) => void;
}

/**
 * A tap's own frame only uncovers `ProgressAhead`, and the rest follows. The buttons can lag
 * safely: a tap names its step, so one on a button that is out of date finishes no other.
 */
export const MyPartRow = memo(function MyPartRow({
  partId,
  shop,
  withActions,
  onOpen,
}: Props): ReactElement | null {
  const ownPart = useCallback(() => currentView().parts.get(partId), [partId]);
  const part = useLagging(useTeam, ownPart);
  if (!part) return null;
  return (
    // On the web, a rounded clip would cost every paint of the list.
    <Card
      flush
      className="unlayered web:overflow-visible web:[contain:layout]"
      testID={`part-${part.partNumber}`}
    >
      <Pressable
        role="link"
        onPress={() => onOpen(partId)}
        className="gap-3 rounded-2xl p-4 active:bg-sunken"
      >
        <View className="flex-row items-center gap-3">
          <Thumbnail mediaKey={part.thumbnailKey} size={56} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Text variant="small" tone="muted" className="shrink">
                {part.partNumber}
              </Text>
              <PriorityBadge priority={part.priority} />
              {part.blocked && <StatusBadge status="blocked" />}
              <RemovedBadge part={part} />
            </View>
            <Text variant="heading">{part.name}</Text>
          </View>
          <Text variant="heading" tone="muted">
            ×{part.quantity}
          </Text>
        </View>
        <View className="web:!relative">
          <RowProgress part={part} shop={shop} fixedHeight={withActions} />
          {withActions && <ProgressAhead part={part} shop={shop} />}
        </View>
      </Pressable>
      {withActions && <NextStepActions part={part} shop={shop} />}
    </Card>
  );
});
