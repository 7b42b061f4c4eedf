import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { joinDetails } from '@/domain/common/wording';
import { describeStep, type Step } from '@/domain/parts/parts';
import { UNDO_WINDOW_MS } from '@/domain/parts/rights';
import { useNow } from '@/src/hooks/common/useNow';
import { formatCountdown } from '@/src/lib/time';
import { undoMark } from './stepWrites';

interface Props {
  step: Step;
  /** Given in a list of parts, where there is no room for the countdown. */
  partNumber?: string;
  /** By this device's clock. Null when there is no limit. */
  expiresAt: number | null;
  /** What stands in its place once the time has run out. */
  expired: ReactElement;
}

/** Undoes the viewer's own mark. */
export function UndoButton({ step, partNumber, expiresAt, expired }: Props): ReactElement {
  const now = useNow(expiresAt ?? 0, partNumber ? 2 * UNDO_WINDOW_MS : 1000);
  if (expiresAt !== null && now >= expiresAt) return expired;
  const timeLeft = expiresAt === null || partNumber ? undefined : `${formatCountdown(expiresAt - now)} left`;
  return (
    <Button
      label="Undo"
      details={timeLeft ? [step.name, timeLeft] : [step.name]}
      spokenLabel={joinDetails(
        `Undo: ${partNumber ? describeStep(step.name, partNumber) : step.name}`,
        timeLeft,
      )}
      variant="quiet"
      size="tile"
      guarded={step.completionId ?? true}
      onPress={() => undoMark(step)}
    />
  );
}
