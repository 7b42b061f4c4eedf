import SearchX from 'lucide-react-native/icons/search-x';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Section } from '@/components/ui/card';
import { ListPage } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { optionsFrom, Select } from '@/components/ui/select';
import { EmptyState } from '@/components/ui/states';
import { searchFor } from '@/domain/common/search';
import { byName } from '@/domain/inventory/inventory';
import type { Part } from '@/domain/parts/parts';
import { BoughtPartRow } from '@/src/components/ordering/BoughtPartRow';
import { CatalogActions } from '@/src/components/ordering/CatalogActions';
import { LINK_STATUS_LABELS, linkStatus, type LinkStatus } from '@/src/components/ordering/linkStatus';
import { MatchSheet } from '@/src/components/ordering/MatchSheet';
import { OrderSummary } from '@/src/components/ordering/OrderSummary';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useGrowingList } from '@/src/hooks/common/useGrowingList';
import { useItemsByPart, usePartsToSource } from '@/src/hooks/inventory/useStock';
import { useTeamView } from '@/src/stores/team';

const SCREENFUL = 5;
const STATUS_OPTIONS = [{ value: null, label: 'All parts' }, ...optionsFrom(LINK_STATUS_LABELS)];

export default function OrderingScreen(): ReactElement {
  const [search, setSearch] = useState('');
  const [status, setStatus] = useState<LinkStatus | null>(null);
  const [matching, setMatching] = useState<Part | null>(null);
  const parts = usePartsToSource();
  const links = useTeamView((view) => view.catalogLinks);
  const itemOf = useItemsByPart();
  const sorted = useMemo(() => [...parts].sort(byName), [parts]);
  const shown = useMemo(() => {
    const matches = searchFor(search);
    return sorted.filter(
      ({ id, name, partNumber, cadPartNumber, vendor }) =>
        (!status || linkStatus(links.get(id), itemOf.has(id)) === status) &&
        matches(name, partNumber, cadPartNumber, vendor),
    );
  }, [sorted, links, itemOf, search, status]);
  const list = useGrowingList(shown, JSON.stringify([search, status]), SCREENFUL);

  return (
    <>
      <ListPage
        {...list}
        renderItem={({ item }) => (
          <BoughtPartRow part={item} item={itemOf.get(item.id)} onMatch={setMatching} />
        )}
        onRefresh={pullToRefresh}
        ListHeaderComponent={
          <View className="gap-3">
            <OrderSummary />
            <CatalogActions />
            {parts.length > 0 && (
              <Section label={`COTS and hardware · ${shown.length}`}>
                <SearchInput label="Search parts" value={search} onChange={setSearch} />
                <Select
                  appearance="chip"
                  label="Link status"
                  options={STATUS_OPTIONS}
                  value={status}
                  onChange={setStatus}
                />
              </Section>
            )}
          </View>
        }
        ListEmptyComponent={
          parts.length > 0 ? (
            <EmptyState icon={SearchX} title="No parts match" message="Try another search or status." />
          ) : (
            <EmptyState
              icon={ShoppingCart}
              title="No parts to order"
              message="Link CAD to an active robot, and its COTS and hardware parts show up here."
            />
          )
        }
      />
      {matching && <MatchSheet part={matching} onClose={() => setMatching(null)} />}
    </>
  );
}
