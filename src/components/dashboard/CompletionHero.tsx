import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { counted } from '@/domain/common/wording';
import type { Progress } from '@/domain/parts/progress';

export function CompletionHero({ progress }: { progress: Progress }): ReactElement {
  const { percent, stepsDone, stepCount, customWithoutSteps } = progress;
  return (
    <HeroCard label="Completion">
      <Text tone="muted">
        <Text variant="figure">{percent}%</Text> by quantity
      </Text>
      <ProgressBar label="Robot completion" percent={percent} />
      <Text variant="small" tone="muted">
        {stepsDone.toLocaleString('en-US')} of {counted(stepCount, 'step')} done
      </Text>
      {customWithoutSteps > 0 && (
        <Text variant="smallStrong" tone="waiting">
          {counted(customWithoutSteps, 'custom part has', 'custom parts have')} no steps yet
        </Text>
      )}
    </HeroCard>
  );
}
