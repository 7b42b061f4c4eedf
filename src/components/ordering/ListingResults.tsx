import type { ReactElement, ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { CatalogItem } from '@/domain/inventory/catalog';
import { describeListing } from '@/domain/inventory/order';
import { useCatalogSearch } from '@/src/hooks/ordering/useCatalogSearch';
import { Loaded } from '../Loaded';

interface Props {
  search: string;
  /** Puts the likeliest listings for this part first. */
  partId?: string;
  trailingOf: (listing: CatalogItem) => ReactNode;
  onChoose: (listing: CatalogItem) => void;
}

export function ListingResults({ search, partId, trailingOf, onChoose }: Props): ReactElement {
  return (
    <Loaded query={useCatalogSearch(search, partId)}>
      {({ items, total }) => (
        <>
          {items.length > 0 && (
            <RowGroup>
              {items.map((listing) => (
                <ListRow
                  key={listing.id}
                  title={listing.name}
                  detail={describeListing(listing)}
                  trailing={trailingOf(listing)}
                  onPress={() => onChoose(listing)}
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
        </>
      )}
    </Loaded>
  );
}
