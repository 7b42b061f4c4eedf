import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useMyPart } from '@/src/hooks/myParts/useMyPart';
import { PriorityBadge, RemovedBadge, StatusBadge } from '../part/badges';
import { Thumbnail } from '../part/Thumbnail';
import { NextStepActions } from './NextStepActions';
import { RowProgress } from './RowProgress';

interface Props {
  partId: string;

  /** Rows in the ready group keep their button's place even once there is nothing to press. */
  withActions: boolean;
  onOpen: (partId: string) => void;
}

export const MyPartRow = memo(function MyPartRow({
  partId,
  withActions,
  onOpen,
}: Props): ReactElement | null {
  const mine = useMyPart(partId);
  if (!mine) return null;
  const { part } = mine;

  return (
    <Card flush testID={`part-${part.partNumber}`}>
      <Pressable role="link" onPress={() => onOpen(partId)} className="gap-3 p-4 active:bg-sunken">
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
        <RowProgress {...mine} fixedHeight={withActions} />
      </Pressable>
      {withActions && <NextStepActions {...mine} />}
    </Card>
  );
});
