import { useCallback, type ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { RobotBom } from '@/src/components/bom/RobotBom';
import { NoRobotPrompt } from '@/src/components/NoRobotPrompt';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { usePanelRobot } from '@/src/hooks/cad/usePanel';
import { useChosenRobot } from '@/src/hooks/part/useRobots';
import type { ScreenProps } from '@/src/navigation/routes';

export default function BomScreen({ navigation }: ScreenProps<'Bom'>): ReactElement {
  const [robot, chooseRobot] = useChosenRobot();
  usePanelRobot(chooseRobot);
  const openPart = useCallback(
    (partId: string) => navigation.navigate('PartDetail', { partId }),
    [navigation],
  );

  if (!robot) {
    return (
      <Page onRefresh={pullToRefresh}>
        <NoRobotPrompt />
      </Page>
    );
  }
  // Keyed, so that one robot's filters and selection never apply to another.
  return (
    <RobotBom
      key={robot.id}
      robotId={robot.id}
      onOpenPart={openPart}
      onOpenCadLink={() => navigation.navigate('CadLink')}
    />
  );
}
