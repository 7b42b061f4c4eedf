import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Page } from '@/components/ui/page';
import { Burndown } from '@/src/components/analytics/Burndown';
import { rangeOf, type RangeChoice } from '@/src/components/analytics/ranges';
import { RangeSelect } from '@/src/components/analytics/RangeSelect';
import { Throughput } from '@/src/components/analytics/Throughput';
import { Loaded } from '@/src/components/Loaded';
import { NoRobotPrompt } from '@/src/components/NoRobotPrompt';
import { RobotSelect } from '@/src/components/RobotSelect';
import { useAnalytics } from '@/src/hooks/analytics/useAnalytics';
import { useChosenRobot } from '@/src/hooks/part/useRobots';

export default function AnalyticsScreen(): ReactElement {
  const [robot] = useChosenRobot();
  if (robot) return <RobotAnalytics robotId={robot.id} />;
  return (
    <Page>
      <NoRobotPrompt />
    </Page>
  );
}

function RobotAnalytics({ robotId }: { robotId: string }): ReactElement {
  const [choice, choose] = useState<RangeChoice>(14);
  const query = useAnalytics(robotId, rangeOf(choice));
  return (
    <Page onRefresh={query.refetch}>
      <RobotSelect />
      <RangeSelect value={choice} onChange={choose} />
      {query.isRefetchError && (
        <Callout tone="waiting" icon={CloudOff}>
          These figures may be out of date. {query.error.message}
        </Callout>
      )}
      <Loaded query={query}>
        {({ burndown, ...throughput }) => (
          <>
            <Burndown days={burndown} />
            <Throughput {...throughput} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
