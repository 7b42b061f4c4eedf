import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Tone } from '@/components/ui/palette';
import { Text } from '@/components/ui/text';
import type { CountedItem } from '@/domain/inventory/inventory';

interface Props {
  item: CountedItem;
  size: 'heading' | 'figure';
}

export function StockFigures({ item, size }: Props): ReactElement {
  const quietAtZero = (value: number, tone: Tone): Tone => (value > 0 ? tone : 'muted');
  const figures: [label: string, value: number, tone: Tone][] = [
    ['On hand', item.onHand, 'ink'],
    ['Reserved', item.reserved, quietAtZero(item.reserved, 'ink')],
    ['To buy', item.toBuy, quietAtZero(item.toBuy, 'waiting')],
  ];
  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {figures.map(([label, value, tone]) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          className="grow basis-auto min-w-[28%]"
        >
          <Text variant="label" tone="muted">
            {label}
          </Text>
          <Text variant={size} tone={tone}>
            {value.toLocaleString('en-US')}
          </Text>
        </View>
      ))}
    </View>
  );
}
