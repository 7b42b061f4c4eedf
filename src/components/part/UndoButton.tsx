import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { UNDO_WINDOW_MS } from '@/domain/parts/rights';
import { useNow } from '@/src/hooks/common/useNow';
import { formatCountdown } from '@/src/lib/time';

interface Props {
  stepName: string;
  /** By this device's clock. Null when there is no limit. */
  expiresAt: number | null;
  /** Leaves the countdown out, to fit beside another button. */
  compact?: boolean;
  guarded: string;
  onPress: () => void;
}

/** Shows the time left, and goes when it runs out. */
export function UndoButton({ stepName, expiresAt, compact, ...button }: Props): ReactElement | null {
  const now = useNow(expiresAt ?? 0, compact ? 2 * UNDO_WINDOW_MS : 1000);
  if (expiresAt !== null && now >= expiresAt) return null;
  const timeLeft = expiresAt === null || compact ? '' : ` · ${formatCountdown(expiresAt - now)} left`;
  return (
    <Button
      label={`Undo${timeLeft}`}
      spokenLabel={`Undo${timeLeft}: ${stepName}`}
      icon={compact ? undefined : Undo2}
      variant="quiet"
      size={compact ? 'step' : 'small'}
      className={compact ? '' : 'self-start'}
      {...button}
    />
  );
}
