import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import type { UnmatchedNeed } from '@/domain/inventory/inventory';

interface Props {
  need: UnmatchedNeed;
  onAdd: (need: UnmatchedNeed) => void;
}

/** Something to buy that has no inventory item yet. */
export function UnmatchedRow({ need, onAdd }: Props): ReactElement {
  const source = joinDetails(need.vendor, need.partNumber);
  return (
    <Card flush role="group" aria-label={need.name} className="gap-2 p-4">
      <View>
        <Text variant="strong">{need.name}</Text>
        {source !== '' && (
          <Text variant="small" tone="muted">
            {source}
          </Text>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View>
          <Badge label={`${need.toBuy} to buy`} tone="waiting" />
        </View>
        <Button
          label="Add as item"
          spokenLabel={`Add as item: ${need.name}`}
          variant="quiet"
          size="small"
          onPress={() => onAdd(need)}
        />
      </View>
    </Card>
  );
}
