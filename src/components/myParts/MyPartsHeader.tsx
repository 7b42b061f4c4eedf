import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SearchInput } from '@/components/ui/search-input';
import { choicesOf, Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { OwnProgress } from '@/domain/parts/myParts';
import type { MyPartsSummary } from '@/src/hooks/myParts/useMyParts';
import { useMyPartsFilter } from '@/src/hooks/myParts/useMyPartsFilter';
import { useMachines } from '@/src/hooks/part/useMachines';
import { useRobots } from '@/src/hooks/part/useRobots';

interface Props extends MyPartsSummary {
  search: string;
  onSearch: (search: string) => void;
}

export function MyPartsHeader({ progress, readyAt, search, onSearch }: Props): ReactElement {
  return (
    <View className="gap-2">
      <Hero {...progress} />
      <View className="flex-row flex-wrap items-center gap-2">
        <View className="min-w-0 grow basis-36">
          <SearchInput label="Search my parts" placeholder="Search" value={search} onChange={onSearch} />
        </View>
        <View className="max-w-full">
          <MachineFilter readyAt={readyAt} />
        </View>
      </View>
    </View>
  );
}

const Hero = memo(function Hero({ done, total }: OwnProgress): ReactElement {
  return (
    <HeroCard label="Your progress" beside={<RobotFilter />}>
      <Text variant="small" tone="muted">
        {total > 0 ? (
          <>
            <Text variant="strong" className="leading-5">
              {done}
            </Text>{' '}
            of {counted(total, 'step')} done
          </>
        ) : (
          'No steps yet'
        )}
      </Text>
      <ProgressBar label="Your steps done" percent={total > 0 ? (100 * done) / total : 0} />
    </HeroCard>
  );
});

function RobotFilter(): ReactElement | null {
  const { robotId, chooseRobot } = useMyPartsFilter();
  const robots = useRobots().filter(({ active }) => active);
  if (robots.length === 0) return null;
  const options = choicesOf(robots, 'All robots');
  return <Select appearance="chip" label="Robot" options={options} value={robotId} onChange={chooseRobot} />;
}

const MachineFilter = memo(function MachineFilter({ readyAt }: Pick<Props, 'readyAt'>): ReactElement | null {
  const { machineId, chooseMachine } = useMyPartsFilter();
  const machines = useMachines();
  if (machines.length === 0) return null;
  const inAll = [...readyAt.values()].reduce((sum, count) => sum + count, 0);
  const options = choicesOf(machines, 'All machines').map((option) => {
    const count = option.value ? readyAt.get(option.value) : inAll;
    return { ...option, detail: count ? `${count} ready` : 'None ready' };
  });
  return (
    <Select appearance="chip" label="Machine" options={options} value={machineId} onChange={chooseMachine} />
  );
});
