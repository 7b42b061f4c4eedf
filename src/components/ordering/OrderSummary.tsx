import Share from 'lucide-react-native/icons/share';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { HeroCard } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import { describeCost, orderOf, orderText } from '@/domain/inventory/order';
import { toastFailure } from '@/src/hooks/api/useAction';
import { useCountedStock } from '@/src/hooks/inventory/useStock';
import { shareText } from '@/src/lib/shareText';
import { useTeamView } from '@/src/stores/team';
import { OrderSheet } from './OrderSheet';

export function OrderSummary(): ReactElement {
  const [reading, setReading] = useState(false);
  const { items, unmatched } = useCountedStock();
  const catalog = useTeamView((view) => view.catalogItems);
  const order = useMemo(() => orderOf(items, catalog, unmatched), [items, catalog, unmatched]);
  const count = order.lines.length + order.unlisted.length;
  const share = (): void => void shareText(orderText(order), 'to-buy.txt').catch(toastFailure);

  return (
    <HeroCard label="To buy">
      <Text variant="figure">{count > 0 ? counted(count, 'item') : 'Nothing'}</Text>
      {count > 0 && (
        <>
          <Text tone="muted">Total: {describeCost(order)}</Text>
          <View className="mt-1 flex-row gap-3">
            <Button label="Show list" className="flex-1" onPress={() => setReading(true)} />
            <Button
              label="Export"
              spokenLabel="Export list"
              icon={Share}
              variant="outline"
              className="flex-1"
              onPress={share}
            />
          </View>
        </>
      )}
      {reading && <OrderSheet order={order} onExport={share} onClose={() => setReading(false)} />}
    </HeroCard>
  );
}
