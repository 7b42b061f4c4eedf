import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { choicesOf, Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import { ownProgress } from '@/domain/parts/myParts';
import { useMyPartsFilter } from '@/src/hooks/myParts/useMyParts';
import { useAllParts } from '@/src/hooks/part/useAllParts';
import { useMachines } from '@/src/hooks/part/useMachines';
import { useRobots } from '@/src/hooks/part/useRobots';
import { useTeamView } from '@/src/stores/team';

export function MyPartsHeader(): ReactElement {
  const { robotId, machineId, chooseRobot, chooseMachine } = useMyPartsFilter();
  const robots = useRobots();
  const machines = useMachines();

  return (
    <View className="gap-3">
      <OwnProgress robotId={robotId} />
      <View className="flex-row flex-wrap gap-2">
        <Filter label="Robot" anyLabel="All robots" choices={robots} value={robotId} onChange={chooseRobot} />
        <Filter
          label="Machine"
          anyLabel="All machines"
          choices={machines}
          value={machineId}
          onChange={chooseMachine}
        />
      </View>
    </View>
  );
}

function OwnProgress({ robotId }: { robotId: string | null }): ReactElement {
  const userId = useTeamView((view) => view.viewer.userId);
  const parts = useAllParts();
  const { done, total } = useMemo(
    () => ownProgress(parts.values(), userId, robotId),
    [parts, userId, robotId],
  );
  return (
    <HeroCard label="Your progress">
      <Text tone="muted">
        <Text variant="figure">{done}</Text> of {counted(total, 'step')} done
      </Text>
      <ProgressBar label="Your steps done" percent={total > 0 ? (100 * done) / total : 0} />
    </HeroCard>
  );
}

interface FilterProps {
  label: string;
  anyLabel: string;
  choices: { id: string; name: string }[];
  value: string | null;
  onChange: (id: string | null) => void;
}

function Filter({ anyLabel, choices, ...select }: FilterProps): ReactElement | null {
  if (choices.length === 0) return null;
  return <Select appearance="chip" options={choicesOf(choices, anyLabel)} {...select} />;
}
