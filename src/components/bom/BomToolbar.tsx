import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SearchInput } from '@/components/ui/search-input';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { BomView } from '@/src/hooks/bom/useBom';
import { RobotSelect } from '../RobotSelect';
import { BomFilters } from './BomFilters';
import { ColumnHeadings } from './BomTable';
import { useIsTable } from './layout';

/** All that stands over the BOM's rows. `children` are its buttons. */
export function BomToolbar({ bom, children }: PropsWithChildren<{ bom: BomView }>): ReactElement {
  const isTable = useIsTable();
  const search = (
    <SearchInput label="Search name, number or material" value={bom.search} onChange={bom.setSearch} />
  );
  const filters = (
    <BomFilters subsystems={bom.subsystems} facets={bom.facets} onChange={bom.setFacets} folds={!isTable} />
  );
  const count = (
    <Text aria-live="polite" variant="strong" className="grow">
      {counted(bom.shownIds.size, 'part')}
    </Text>
  );
  const buttons = <View className="max-w-full flex-row flex-wrap gap-2">{children}</View>;

  if (isTable) {
    return (
      <View className="gap-2 border-b border-hairline bg-ground pt-3">
        <View className="flex-row items-center gap-3">
          <View className="w-64">
            <RobotSelect />
          </View>
          <View className="flex-1">{search}</View>
          <View className="min-w-24 items-center">{count}</View>
          {buttons}
        </View>
        {filters}
        <ColumnHeadings />
      </View>
    );
  }
  return (
    <View className="gap-3">
      <RobotSelect />
      {search}
      {filters}
      <View className="min-h-11 flex-row flex-wrap items-center gap-2">
        {count}
        {buttons}
      </View>
    </View>
  );
}
