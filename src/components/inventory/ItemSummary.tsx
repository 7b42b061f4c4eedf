import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { joinDetails } from '@/domain/common/wording';
import { describePrice } from '@/domain/inventory/order';
import type { CountedItemView } from '@/src/hooks/inventory/useStock';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';
import { AdjustSheet } from './AdjustSheet';
import { StockFigures } from './StockFigures';

export function ItemSummary({ item }: { item: CountedItemView }): ReactElement {
  const listing = useTeamView((view) => view.catalogItems.get(item.catalogItemId ?? ''));
  const [direction, setDirection] = useState<'Add' | 'Take' | null>(null);
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="title" className="flex-1">
            {item.name}
          </Text>
          {item.queued && <QueuedClock />}
        </View>
        <Text tone="muted">
          {listing
            ? joinDetails(listing.vendor, listing.sku, describePrice(listing))
            : 'Not linked to the catalog'}
        </Text>
      </View>
      <HeroCard
        label={item.required > 0 ? `Stock · ${item.required.toLocaleString('en-US')} required` : 'Stock'}
      >
        <StockFigures item={item} size="figure" />
      </HeroCard>
      <View className="flex-row gap-3">
        <Button
          label="Take stock"
          icon={Minus}
          variant="outline"
          className="flex-1"
          disabled={item.onHand === 0}
          onPress={() => setDirection('Take')}
        />
        <Button label="Add stock" icon={Plus} className="flex-1" onPress={() => setDirection('Add')} />
      </View>
      {direction && <AdjustSheet itemId={item.id} direction={direction} onClose={() => setDirection(null)} />}
    </>
  );
}
