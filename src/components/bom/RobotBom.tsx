import ListFilter from 'lucide-react-native/icons/list-filter';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { SearchInput } from '@/components/ui/search-input';
import { EmptyState } from '@/components/ui/states';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import { isManager } from '@/domain/teams/roles';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useBom } from '@/src/hooks/bom/useBom';
import { useSelection } from '@/src/hooks/bom/useSelection';
import { useTeamView } from '@/src/stores/team';
import { RobotSelect } from '../RobotSelect';
import { AddPartSheet } from './AddPartSheet';
import { BomFilters } from './BomFilters';
import { BomList } from './BomList';
import { SelectionBar } from './SelectionBar';

interface Props {
  robotId: string;
  onOpenPart: (partId: string) => void;
  onOpenCadLink: () => void;
}

export function RobotBom({ robotId, onOpenPart, onOpenCadLink }: Props): ReactElement {
  const canEdit = useTeamView(({ viewer }) => isManager(viewer.role));
  const bom = useBom(robotId);
  const selection = useSelection();
  const selectedIds = canEdit ? selection.ids : null;
  const [adding, setAdding] = useState(false);
  const addPart = (): void => setAdding(true);

  const header = (
    <View className="gap-3">
      <RobotSelect />
      <SearchInput label="Search name or number" value={bom.search} onChange={bom.setSearch} />
      <BomFilters subsystems={bom.subsystems} facets={bom.facets} onChange={bom.setFacets} />
      <View className="min-h-11 flex-row flex-wrap items-center gap-2">
        <Text aria-live="polite" variant="strong" className="grow">
          {counted(bom.shownIds.size, 'part')}
        </Text>
        {canEdit && !selectedIds && (
          <View className="flex-row gap-2">
            <Button label="Select" size="small" variant="outline" onPress={selection.start} />
            <Button
              label="Add"
              spokenLabel="Add a part"
              icon={Plus}
              size="small"
              variant="outline"
              onPress={addPart}
            />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <>
      {bom.subsystems.length > 0 ? (
        <BomList
          sections={bom.shown}
          query={JSON.stringify([bom.search, bom.facets])}
          selectedIds={selectedIds}
          onPressPart={selectedIds ? selection.toggle : onOpenPart}
          header={header}
          empty={
            <EmptyState icon={ListFilter} title="No parts match">
              <Button label="Show all parts" variant="outline" onPress={bom.showAll} />
            </EmptyState>
          }
          footer={
            selectedIds && <SelectionBar robotId={robotId} selection={selection} shownIds={bom.shownIds} />
          }
        />
      ) : (
        <Page onRefresh={pullToRefresh}>
          <RobotSelect />
          <EmptyState
            icon={ListTree}
            title="This robot has no parts yet"
            message={
              canEdit ? 'Link its CAD, or upload a BOM file.' : 'They show up once a mentor links its CAD.'
            }
          >
            {canEdit && <Button label="Open CAD Link" onPress={onOpenCadLink} />}
            {canEdit && <Button label="Add a part" variant="plain" onPress={addPart} />}
          </EmptyState>
        </Page>
      )}
      {adding && (
        <AddPartSheet
          robotId={robotId}
          subsystems={bom.subsystems}
          onAdded={onOpenPart}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
