import { memo, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import type { CountedItemView } from '@/src/hooks/inventory/useStock';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';
import { StockFigures } from './StockFigures';

interface Props {
  item: CountedItemView;
  /** In box mode, how many the row's bin holds. */
  inBin?: number;
  onOpen: (itemId: string) => void;
}

export const ItemRow = memo(function ItemRow({ item, inBin, onOpen }: Props): ReactElement {
  const listing = useTeamView((view) => view.catalogItems.get(item.catalogItemId ?? ''));
  return (
    <Card flush>
      <Pressable role="button" onPress={() => onOpen(item.id)} className="gap-2 p-4 active:bg-sunken">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text variant="strong">{item.name}</Text>
            {listing && (
              <Text variant="small" tone="muted">
                {joinDetails(listing.vendor, listing.sku)}
              </Text>
            )}
          </View>
          {item.queued && <QueuedClock />}
          {inBin !== undefined && <Badge label={`${inBin} in bin`} />}
        </View>
        <StockFigures item={item} size="heading" />
      </Pressable>
    </Card>
  );
});
