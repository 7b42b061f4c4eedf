import ListFilter from 'lucide-react-native/icons/list-filter';
import ListTree from 'lucide-react-native/icons/list-tree';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import type { Facets } from '@/domain/parts/bom';
import type { Robot } from '@/domain/parts/robots';
import { isManager } from '@/domain/teams/roles';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useBom } from '@/src/hooks/bom/useBom';
import { useSelection } from '@/src/hooks/bom/useSelection';
import { useTeamView } from '@/src/stores/team';
import { RobotSelect } from '../RobotSelect';
import { AddPartSheet } from './AddPartSheet';
import { BomList } from './BomList';
import { BomToolbar } from './BomToolbar';
import { ExportButton } from './ExportButton';
import { SelectionBar } from './SelectionBar';

interface Props {
  robot: Robot;
  /** The filters that another screen has asked for. */
  asked: Partial<Facets> | undefined;
  onOpenPart: (partId: string) => void;
  onOpenCadLink: () => void;
}

export function RobotBom({ robot, asked, onOpenPart, onOpenCadLink }: Props): ReactElement {
  const robotId = robot.id;
  const canEdit = useTeamView(({ viewer }) => isManager(viewer.role));
  const bom = useBom(robotId, asked);
  const selection = useSelection();
  const selectedIds = canEdit ? selection.ids : null;
  const [adding, setAdding] = useState(false);
  const addPart = (): void => setAdding(true);

  const header = (
    <BomToolbar bom={bom}>
      {!selectedIds && <ExportButton robot={robot} />}
      {canEdit && !selectedIds && (
        <>
          <Button label="Select" size="small" variant="outline" onPress={selection.start} />
          <Button
            label="Add"
            spokenLabel="Add a part"
            icon={Plus}
            size="small"
            variant="outline"
            onPress={addPart}
          />
        </>
      )}
    </BomToolbar>
  );

  return (
    <>
      {!bom.isEmpty ? (
        <BomList
          // Starts at the top again, where the new filter shows.
          key={bom.timesAsked}
          bom={bom}
          selectedIds={selectedIds}
          onPressPart={selectedIds ? selection.toggle : onOpenPart}
          header={header}
          empty={
            <EmptyState icon={ListFilter} title="No parts match">
              <Button label="Show all parts" variant="outline" onPress={() => bom.showOnly({})} />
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
