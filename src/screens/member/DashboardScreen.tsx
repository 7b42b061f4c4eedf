import { useNavigation } from '@react-navigation/native';
import ListTree from 'lucide-react-native/icons/list-tree';
import { useCallback, useMemo, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState } from '@/components/ui/states';
import { progressOf } from '@/domain/parts/progress';
import { isManager } from '@/domain/teams/roles';
import { CompletionHero } from '@/src/components/dashboard/CompletionHero';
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
  const canLink = useTeamView(({ viewer }) => isManager(viewer.role));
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
  return (
    <>
      <RobotSelect />
      <CompletionHero progress={progress} />
      {parts.length === 0 ? (
        <EmptyState
          icon={ListTree}
          title="This robot has no parts yet"
          message="They arrive when a mentor or admin links its CAD."
        >
          {canLink && <Button label="Open CAD Link" onPress={() => navigation.navigate('CadLink')} />}
        </EmptyState>
      ) : (
        <>
          <StatusChart counts={progress.partsByStatus} />
          <RecentCompletions parts={parts} onOpen={openPart} />
        </>
      )}
    </>
  );
}
