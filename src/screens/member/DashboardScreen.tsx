import { useNavigation } from '@react-navigation/native';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import type { Facets } from '@/domain/parts/bom';
import { countNeedingAttention, progressOf } from '@/domain/parts/progress';
import { isManager } from '@/domain/teams/roles';
import { CompletionHero } from '@/src/components/dashboard/CompletionHero';
import { MachineLoads } from '@/src/components/dashboard/MachineLoads';
import { NextToDo } from '@/src/components/dashboard/NextToDo';
import { RecentCompletions } from '@/src/components/dashboard/RecentCompletions';
import { StatusChart } from '@/src/components/dashboard/StatusChart';
import { NoRobotPrompt } from '@/src/components/NoRobotPrompt';
import { RobotSelect } from '@/src/components/RobotSelect';
import { PendingRobotPage } from '@/src/components/StillDownloading';
import { pullToRefresh } from '@/src/hooks/api/useAction';
import { useAllParts } from '@/src/hooks/part/useAllParts';
import { useChosenRobot, useIsPending } from '@/src/hooks/part/useRobots';
import type { Navigation } from '@/src/navigation/routes';
import { useTeamView } from '@/src/stores/team';

export default function DashboardScreen(): ReactElement {
  const [robot] = useChosenRobot();
  if (useIsPending(robot)) return <PendingRobotPage />;
  return (
    <Page onRefresh={pullToRefresh}>{robot ? <RobotDashboard robotId={robot.id} /> : <NoRobotPrompt />}</Page>
  );
}

function RobotDashboard({ robotId }: { robotId: string }): ReactElement {
  const navigation = useNavigation<Navigation>();
  const canPlan = useTeamView(({ viewer }) => isManager(viewer.role));
  const allParts = useAllParts();
  const parts = useMemo(
    () => [...allParts.values()].filter((part) => part.robotId === robotId),
    [allParts, robotId],
  );
  const progress = useMemo(() => progressOf(parts), [parts]);
  const openPart = useCallback(
    (partId: string) => navigation.navigate('PartDetail', { partId }),
    [navigation],
  );
  const openBom = (facets: Partial<Facets>): void =>
    navigation.navigate('Home', {
      screen: 'BomTab',
      params: { screen: 'Bom', params: { facets }, pop: true },
    });
  return (
    <>
      <RobotSelect />
      <CompletionHero
        progress={progress}
        needingAttention={countNeedingAttention(parts)}
        onOpen={(need) => openBom({ need })}
      />
      {parts.length === 0 ? (
        <EmptyState
          icon={ListTree}
          title="This robot has no parts yet"
          message="They arrive when a mentor or admin links its CAD."
        >
          {canPlan && <Button label="Open CAD Link" onPress={() => navigation.navigate('CadLink')} />}
        </EmptyState>
      ) : (
        <>
          {canPlan && <NextToDo parts={parts} onOpenBom={openBom} />}
          <StatusChart counts={progress.partsByStatus} onOpen={(status) => openBom({ status })} />
          <MachineLoads parts={parts} onOpen={(machineId) => openBom({ machineId })} />
          <RecentCompletions parts={parts} onOpen={openPart} />
        </>
      )}
    </>
  );
}
