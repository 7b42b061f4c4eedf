import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { SearchInput } from '@/components/ui/search-input';
import { Sheet } from '@/components/ui/sheet';
import type { CatalogItem } from '@/domain/inventory/catalog';
import { ListingResults } from './ListingResults';
import { ListingSheet } from './ListingSheet';

/** The team's catalog, to add to and correct. */
export function CatalogSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');
  const [form, setForm] = useState<{ listing?: CatalogItem } | null>(null);
  if (form) return <ListingSheet {...form} onClose={() => setForm(null)} />;
  return (
    <Sheet
      title="Catalog"
      onClose={onClose}
      footer={
        <Button
          label="Add new item"
          icon={Plus}
          variant="quiet"
          className="mt-3"
          onPress={() => setForm({})}
        />
      }
    >
      <SearchInput label="Search the catalog" value={search} onChange={setSearch} />
      {/* Tall whatever it holds, so that the search field stays put while typing. */}
      <View className="min-h-[520px] gap-4">
        <ListingResults
          search={search}
          trailingOf={({ builtIn }) => builtIn && <Badge label="Starter" />}
          onChoose={(listing) => setForm({ listing })}
        />
      </View>
    </Sheet>
  );
}
