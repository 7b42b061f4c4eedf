import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { figuresOf } from '@/domain/inventory/toBuy';
import { ItemBins } from '@/src/components/inventory/ItemBins';
import { ItemHistory } from '@/src/components/inventory/ItemHistory';
import { ItemReservations } from '@/src/components/inventory/ItemReservations';
import { ItemSummary } from '@/src/components/inventory/ItemSummary';
import { ItemWorking } from '@/src/components/inventory/ItemWorking';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useDemand } from '@/src/hooks/inventory/useStock';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function InventoryItemScreen({
  route,
  navigation,
}: ScreenProps<'InventoryItem'>): ReactElement {
  const item = useTeamView((view) => view.inventoryItems.get(route.params.itemId));
  const demand = useDemand();
  if (!item) {
    return (
      <EmptyState
        icon={SearchX}
        title="That item isn’t in the inventory"
        message="It may have been removed, or merged with another. Look in the Inventory tab."
      />
    );
  }

  const counted = { ...item, ...figuresOf(item, demand) };
  return (
    <Page onRefresh={pullToRefresh}>
      <ItemSummary item={counted} onRemoved={() => navigation.popTo('Inventory')} />
      <ItemWorking item={counted} />
      <ItemReservations item={counted} />
      <ItemBins item={item} />
      <ItemHistory item={item} />
    </Page>
  );
}
