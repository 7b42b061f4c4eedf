import { confirm } from '@/components/ui/confirm';
import { counted } from '@/domain/common/wording';
import { signOut } from '@/src/stores/account';
import { countWaiting, useQueues } from '@/src/stores/queue';
import { toastFailure } from '../api/useAction';

/** Signs out, asking first when writes are still waiting. */
export function useSignOut(): () => void {
  const waiting = useQueues(countWaiting);
  const ask = (): Promise<boolean> =>
    confirm({
      title: `${counted(waiting, 'change')} not sent yet`,
      message:
        'They stay on this device, and are sent the next time you sign in here. Your team won’t see them until then.',
      action: 'Sign out anyway',
    });
  const leave = async (): Promise<void> => {
    if (waiting === 0 || (await ask())) await signOut();
  };
  return () => void leave().catch(toastFailure);
}
