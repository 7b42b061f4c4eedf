import { useCallback, useEffect, type ReactElement } from 'react';
import { Page } from '@/components/ui/page';
import { RobotBom } from '@/src/components/bom/RobotBom';
import { NoRobotPrompt } from '@/src/components/NoRobotPrompt';
import { PendingRobotPage } from '@/src/components/StillDownloading';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { usePanelRobot } from '@/src/hooks/cad/usePanel';
import { useChosenRobot, useIsPending } from '@/src/hooks/part/useRobots';
import type { ScreenProps } from '@/src/navigation/routes';

export default function BomScreen({ navigation, route }: ScreenProps<'Bom'>): ReactElement {
  const [robot, chooseRobot] = useChosenRobot();
  const isPending = useIsPending(robot);
  usePanelRobot(chooseRobot);
  const asked = route.params?.facets;
  // Used once, so that they stay out of the address and don't return with another robot.
  useEffect(() => {
    if (asked) navigation.setParams({ facets: undefined });
  }, [asked, navigation]);
  const openPart = useCallback(
    (partId: string) => navigation.navigate('PartDetail', { partId }),
    [navigation],
  );

  if (isPending) return <PendingRobotPage />;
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
      robot={robot}
      asked={asked}
      onOpenPart={openPart}
      onOpenCadLink={() => navigation.navigate('CadLink')}
    />
  );
}
