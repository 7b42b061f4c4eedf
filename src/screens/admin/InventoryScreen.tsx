import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { searchFor } from '@/domain/common/search';
import { joinDetails } from '@/domain/common/wording';
import { AddBinSheet } from '@/src/components/inventory/AddBinSheet';
import { AddItemSheet } from '@/src/components/inventory/AddItemSheet';
import { itemRows, rowsByBin, type InventoryRow } from '@/src/components/inventory/inventoryRows';
import { ItemRow } from '@/src/components/inventory/ItemRow';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { positionKey, useGrowingList } from '@/src/hooks/common/useGrowingList';
import { useRemembered } from '@/src/hooks/common/useRemembered';
import { useBins, useCountedItems } from '@/src/hooks/inventory/useStock';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

const SCREENFUL = 6;

export default function InventoryScreen({ navigation }: ScreenProps<'Inventory'>): ReactElement {
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<'item' | 'bin' | null>(null);
  const [boxChoice, chooseBoxMode] = useRemembered('boxMode');
  const boxMode = boxChoice !== null;
  const rows = useInventoryRows(search, boxMode);
  const list = useGrowingList(rows, JSON.stringify([search, boxMode]), SCREENFUL);
  const open = useCallback(
    (itemId: string) => navigation.navigate('InventoryItem', { itemId }),
    [navigation],
  );
  const close = (): void => setSheet(null);

  const renderRow = ({ item: row }: { item: InventoryRow }): ReactElement =>
    'heading' in row ? (
      <SectionLabel className="pt-2">{joinDetails(row.heading, row.empty && 'Empty')}</SectionLabel>
    ) : (
      <ItemRow item={row.item} inBin={row.inBin} onOpen={open} />
    );

  return (
    <>
      <ListPage
        {...list}
        keyExtractor={positionKey}
        renderItem={renderRow}
        onRefresh={pullToRefresh}
        ListHeaderComponent={
          <View className="gap-2">
            <SearchInput label="Search by name or SKU" value={search} onChange={setSearch} />
            <Toggle label="Box mode" value={boxMode} onChange={(on) => chooseBoxMode(on ? 'on' : null)} />
          </View>
        }
        ListEmptyComponent={
          search ? (
            <EmptyState
              icon={SearchX}
              title="No items match"
              message="Try fewer words, or add it as a new item."
            />
          ) : (
            <EmptyState
              icon={Package}
              title="No items yet"
              message="Add one here, or match parts to the catalog under Admin, Ordering."
            />
          )
        }
        footer={
          <View className="flex-row gap-3">
            {boxMode && (
              <Button
                label="Add bin"
                icon={Plus}
                variant="outline"
                className="flex-1"
                onPress={() => setSheet('bin')}
              />
            )}
            <Button label="Add item" icon={Plus} className="flex-1" onPress={() => setSheet('item')} />
          </View>
        }
      />
      {sheet === 'item' && <AddItemSheet onAdded={open} onClose={close} />}
      {sheet === 'bin' && <AddBinSheet onClose={close} />}
    </>
  );
}

function useInventoryRows(search: string, boxMode: boolean): InventoryRow[] {
  const items = useCountedItems();
  const bins = useBins();
  const catalog = useTeamView((view) => view.catalogItems);
  return useMemo(() => {
    const matches = searchFor(search);
    const found = items.filter(({ name, catalogItemId }) => {
      const listing = catalog.get(catalogItemId ?? '');
      return matches(name, listing?.sku, listing?.vendor);
    });
    return boxMode ? rowsByBin(found, bins, search === '') : itemRows(found);
  }, [items, bins, catalog, search, boxMode]);
}
