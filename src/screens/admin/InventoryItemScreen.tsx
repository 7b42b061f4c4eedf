import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { figuresOf } from '@/domain/inventory/toBuy';
import { ItemBins } from '@/src/components/inventory/ItemBins';
import { ItemHistory } from '@/src/components/inventory/ItemHistory';
import { ItemReservations } from '@/src/components/inventory/ItemReservations';
import { ItemSummary } from '@/src/components/inventory/ItemSummary';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useRequirements } from '@/src/hooks/inventory/useStock';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function InventoryItemScreen({ route }: ScreenProps<'InventoryItem'>): ReactElement {
  const item = useTeamView((view) => view.inventoryItems.get(route.params.itemId));
  const requirements = useRequirements();
  if (!item) {
    return (
      <EmptyState
        icon={SearchX}
        title="That item isn’t on this team"
        message="Look for it in the Inventory tab."
      />
    );
  }

  const counted = { ...item, ...figuresOf(item, requirements) };
  return (
    <Page onRefresh={pullToRefresh}>
      <ItemSummary item={counted} />
      <ItemReservations item={counted} />
      <ItemBins item={item} />
      <ItemHistory item={item} />
    </Page>
  );
}
