import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { describeLength } from '@/domain/parts/designChanges';
import type { Part } from '@/domain/parts/parts';
import { PriorityBadge, ProblemBadge, StatusBadge } from '../part/badges';
import { distinctNumber } from '../part/distinctNumber';
import { Thumbnail } from '../part/Thumbnail';

export function PartSummary({ part }: { part: Part }): ReactElement {
  const partNumber = distinctNumber(part);
  return (
    <>
      <View className="flex-row items-center gap-4">
        <Thumbnail mediaKey={part.thumbnailKey} size={72} />
        <View className="flex-1 gap-0.5">
          {partNumber && (
            <Text selectable variant="small" tone="muted">
              {partNumber}
            </Text>
          )}
          <Text role="heading" aria-level={2} variant="title" className="text-xl">
            {part.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-0.5">
            <StatusBadge status={part.status} />
            <PriorityBadge priority={part.priority} />
            <ProblemBadge part={part} brief />
          </View>
        </View>
      </View>
      <Text tone="muted">
        <Text variant="strong">×{part.quantity}</Text>
        {[part.material, describeLength(part), part.description].map((note) => (note ? ` · ${note}` : ''))}
      </Text>
    </>
  );
}
