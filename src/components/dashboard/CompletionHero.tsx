import type { ReactElement } from 'react';
import { View } from 'react-native';
import { HeroCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { Need } from '@/domain/parts/bom';
import type { Progress } from '@/domain/parts/progress';
import { FigureLink } from '../charts/FigureLink';

interface Props {
  progress: Progress;
  needingAttention: number;
  onOpen: (need: Need) => void;
}

export function CompletionHero({ progress, needingAttention, onOpen }: Props): ReactElement {
  const { percent, stepsDone, stepCount, customWithoutSteps } = progress;
  const link = (need: Need, count: number, words: string): ReactElement | false =>
    count > 0 && (
      <FigureLink onPress={() => onOpen(need)}>
        <Text variant="smallStrong" tone="waiting">
          {words}
        </Text>
      </FigureLink>
    );
  return (
    <HeroCard label="Completion">
      <Text tone="muted">
        <Text variant="figure">{percent}%</Text> by quantity
      </Text>
      <ProgressBar label="Robot completion" percent={percent} />
      <Text variant="small" tone="muted">
        {stepsDone.toLocaleString('en-US')} of {counted(stepCount, 'step')} done
      </Text>
      {customWithoutSteps + needingAttention > 0 && (
        <View className="-mb-3">
          {link(
            'steps',
            customWithoutSteps,
            `${counted(customWithoutSteps, 'custom part has', 'custom parts have')} no steps yet`,
          )}
          {link(
            'attention',
            needingAttention,
            `${counted(needingAttention, 'part needs', 'parts need')} attention`,
          )}
        </View>
      )}
    </HeroCard>
  );
}
