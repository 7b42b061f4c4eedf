import { confirm } from '@/components/ui/confirm';
import { counted } from '@/domain/common/wording';
import type { Step } from '@/domain/parts/parts';

/** Asked when saving, not when the step is taken off the list: someone may finish it in between. */
export async function confirmRemovingFinished(leftOut: readonly Step[]): Promise<boolean> {
  const steps = leftOut.filter(({ status }) => status === 'done');
  if (steps.length === 0) return true;
  const names = [...new Set(steps.map(({ name }) => name))].join(', ');
  return confirm({
    title: `Remove ${counted(steps.length, 'finished step')}?`,
    message: `Already done: ${names}. The work stays in the team’s history, but no longer counts toward progress.`,
    action: 'Remove and save',
    destructive: true,
  });
}
