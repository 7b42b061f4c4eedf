import CircleCheck from 'lucide-react-native/icons/circle-check';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/button';
import { ListPage } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import { SectionLabel } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { searchFor } from '@/domain/common/search';
import { joinDetails } from '@/domain/common/wording';
import { isUnsorted, type Bin, type UnmatchedNeed } from '@/domain/inventory/inventory';
import { AddItemSheet } from '@/src/components/inventory/AddItemSheet';
import { BinSheet } from '@/src/components/inventory/BinSheet';
import {
  itemRows,
  rowsByBin,
  unmatchedRows,
  type InventoryRow,
} from '@/src/components/inventory/inventoryRows';
import { ItemRow } from '@/src/components/inventory/ItemRow';
import { UnmatchedRow } from '@/src/components/inventory/UnmatchedRow';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { positionKey, useGrowingList } from '@/src/hooks/common/useGrowingList';
import { useRemembered } from '@/src/hooks/common/useRemembered';
import { useBins, useCountedStock } from '@/src/hooks/inventory/useStock';
import type { ScreenProps } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

const SCREENFUL = 6;

type OpenSheet = { form: 'item'; need?: UnmatchedNeed } | { form: 'bin'; bin?: Bin };

export default function InventoryScreen({ navigation }: ScreenProps<'Inventory'>): ReactElement {
  const [search, setSearch] = useState('');
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [onlyToBuy, setOnlyToBuy] = useState(false);
  const [boxChoice, chooseBoxMode] = useRemembered('boxMode');
  const boxMode = boxChoice !== null;
  const rows = useInventoryRows(search, boxMode, onlyToBuy);
  const list = useGrowingList(rows, JSON.stringify([search, boxMode, onlyToBuy]), SCREENFUL);
  const open = useCallback(
    (itemId: string) => navigation.navigate('InventoryItem', { itemId }),
    [navigation],
  );
  const close = (): void => setSheet(null);

  const renderRow = ({ item: row }: { item: InventoryRow }): ReactElement => {
    if ('item' in row) return <ItemRow item={row.item} inBin={row.inBin} onOpen={open} />;
    if ('need' in row)
      return <UnmatchedRow need={row.need} onAdd={(need) => setSheet({ form: 'item', need })} />;
    const { heading, empty, bin } = row;
    return (
      <View className="-mb-2 min-h-11 flex-row items-center gap-2">
        <SectionLabel className="flex-1">{joinDetails(heading, empty && 'Empty')}</SectionLabel>
        {bin && !isUnsorted(bin) && (
          <IconButton
            icon={Pencil}
            label={`Edit ${heading}`}
            tone="muted"
            onPress={() => setSheet({ form: 'bin', bin })}
          />
        )}
      </View>
    );
  };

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
            <Toggle label="Only what is to buy" value={onlyToBuy} onChange={setOnlyToBuy} />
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
          ) : onlyToBuy ? (
            <EmptyState
              icon={CircleCheck}
              title="Nothing to buy"
              message="Every bought part on an active robot is Received or in stock."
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
                onPress={() => setSheet({ form: 'bin' })}
              />
            )}
            <Button
              label="Add item"
              icon={Plus}
              className="flex-1"
              onPress={() => setSheet({ form: 'item' })}
            />
          </View>
        }
      />
      {sheet?.form === 'item' && <AddItemSheet forNeed={sheet.need} onAdded={open} onClose={close} />}
      {sheet?.form === 'bin' && <BinSheet bin={sheet.bin} onClose={close} />}
    </>
  );
}

function useInventoryRows(search: string, boxMode: boolean, onlyToBuy: boolean): InventoryRow[] {
  const { items, unmatched } = useCountedStock();
  const bins = useBins();
  const catalog = useTeamView((view) => view.catalogItems);
  return useMemo(() => {
    const matches = searchFor(search);
    const found = items.filter(({ name, catalogItemId, toBuy }) => {
      const listing = catalog.get(catalogItemId ?? '');
      return (toBuy > 0 || !onlyToBuy) && matches(name, listing?.sku, listing?.vendor);
    });
    const rows = boxMode ? rowsByBin(found, bins, search === '' && !onlyToBuy) : itemRows(found);
    if (!onlyToBuy) return rows;
    return [
      ...rows,
      ...unmatchedRows(unmatched.filter((need) => matches(need.name, need.partNumber, need.vendor))),
    ];
  }, [items, unmatched, bins, catalog, search, boxMode, onlyToBuy]);
}
