import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet } from '@/components/ui/sheet';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { counted, joinDetails } from '@/domain/common/wording';
import { describePrice } from '@/domain/inventory/order';
import type { Part } from '@/domain/parts/parts';
import { useCatalogLink } from '@/src/hooks/ordering/useCatalogLink';
import { useCatalogSearch } from '@/src/hooks/ordering/useCatalogSearch';
import { useTeamView } from '@/src/stores/team';
import { Loaded } from '../Loaded';
import { ListingSheet } from './ListingSheet';

interface Props {
  part: Part;
  onClose: () => void;
}

export function MatchSheet({ part, onClose }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const results = useCatalogSearch(search);
  const isLinked = useTeamView((view) => view.catalogLinks.has(part.id));
  const linking = useCatalogLink(part.id);
  const choose = (catalogItemId: string | null): void => {
    if (!linking.isPending) linking.mutate(catalogItemId, { onSuccess: onClose });
  };
  const isSaving = (catalogItemId: string | null): boolean =>
    linking.isPending && linking.variables === catalogItemId;

  if (adding) return <ListingSheet forPart={part} onClose={onClose} />;
  return (
    <Sheet
      title="Match to the catalog"
      onClose={onClose}
      footer={
        <View className="flex-row gap-3 pt-3">
          {isLinked && (
            <Button
              label="Unlink"
              variant="danger"
              className="flex-1"
              busy={isSaving(null)}
              onPress={() => choose(null)}
            />
          )}
          <Button label="Add new item" variant="quiet" className="flex-1" onPress={() => setAdding(true)} />
        </View>
      }
    >
      <Text tone="muted">{joinDetails(part.name, part.cadPartNumber ?? part.partNumber, part.vendor)}</Text>
      <SearchInput label="Search the catalog" value={search} onChange={setSearch} />
      <Loaded query={results}>
        {({ items, total }) => (
          // Tall whatever it holds, so that the search field stays put while typing.
          <View className="min-h-[520px] gap-4">
            {items.length > 0 && (
              <RowGroup>
                {items.map((item) => (
                  <ListRow
                    key={item.id}
                    title={item.name}
                    detail={joinDetails(item.vendor, item.sku, describePrice(item))}
                    trailing={isSaving(item.id) && <Spinner />}
                    onPress={() => choose(item.id)}
                  />
                ))}
              </RowGroup>
            )}
            {total === 0 && (
              <Text tone="muted">Nothing matches. Try fewer words, or add it as a new item.</Text>
            )}
            {total > items.length && (
              <Text tone="muted">Search to narrow down the {counted(total - items.length, 'other')}.</Text>
            )}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
