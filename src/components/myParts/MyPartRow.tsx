import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useTeamView } from '@/src/stores/team';
import type { PartView } from '@/src/sync/teamView';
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

function identityOf(part: PartView | undefined) {
  if (!part) return undefined;
  const { thumbnailKey, partNumber, name, quantity, priority, blocked, removedFromCad } = part;
  return { thumbnailKey, partNumber, name, quantity, priority, blocked, removedFromCad };
}

/** Reads only what a mark never changes, so a tap renders just this row's progress and buttons. */
export const MyPartRow = memo(function MyPartRow({
  partId,
  withActions,
  onOpen,
}: Props): ReactElement | null {
  const part = useTeamView(useShallow((view) => identityOf(view.parts.get(partId))));
  if (!part) return null;
  return (
    <Card flush className="web:[contain:content]" testID={`part-${part.partNumber}`}>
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
        <RowProgress partId={partId} fixedHeight={withActions} />
      </Pressable>
      {withActions && (
        <View className="flex-row gap-2 px-4 pb-4">
          <NextStepActions partId={partId} />
        </View>
      )}
    </Card>
  );
});
