import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/confirm';
import { useAction } from '@/src/hooks/api/useAction';

interface Props {
  label: string;
  name: string;
  verb?: 'Remove' | 'Delete';
  /** What goes with it, and what stays. */
  consequences: string;
  remove: () => Promise<unknown>;
  /** Not called once the button has gone, so it can't close a sheet that was opened since. */
  onRemoved?: () => void;
}

export function RemoveButton({
  label,
  name,
  verb = 'Remove',
  consequences,
  remove,
  onRemoved,
}: Props): ReactElement {
  const removal = useAction(remove);
  const ask = async (): Promise<void> => {
    const question = { title: `${verb} ${name}?`, message: consequences, action: verb, destructive: true };
    if (await confirm(question)) removal.mutate(undefined, { onSuccess: onRemoved });
  };
  return <Button label={label} variant="danger" busy={removal.isPending} onPress={() => void ask()} />;
}
