import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { describeListing } from '@/domain/inventory/order';
import type { CountedItemView } from '@/src/hooks/inventory/useStock';
import { useTeamView } from '@/src/stores/team';
import { QueuedClock } from '../part/badges';
import { AdjustSheet } from './AdjustSheet';
import { EditItemSheet } from './EditItemSheet';
import { StockFigures } from './StockFigures';

interface Props {
  item: CountedItemView;
  onRemoved: () => void;
}

export function ItemSummary({ item, onRemoved }: Props): ReactElement {
  const listing = useTeamView((view) => view.catalogItems.get(item.catalogItemId ?? ''));
  const [direction, setDirection] = useState<'Add' | 'Take' | null>(null);
  const [editing, setEditing] = useState(false);
  return (
    <>
      <View className="gap-1">
        <View className="flex-row items-center gap-2">
          <Text variant="title" className="flex-1">
            {item.name}
          </Text>
          {item.queued && <QueuedClock />}
          <IconButton icon={Pencil} label="Edit item" tone="muted" onPress={() => setEditing(true)} />
        </View>
        <Text tone="muted">{listing ? describeListing(listing) : 'Not linked to the catalog'}</Text>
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
      {direction && <AdjustSheet item={item} direction={direction} onClose={() => setDirection(null)} />}
      {editing && <EditItemSheet item={item} onRemoved={onRemoved} onClose={() => setEditing(false)} />}
    </>
  );
}
