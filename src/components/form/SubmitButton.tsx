import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import type { Submission } from '@/src/hooks/form/useForm';

interface Props extends Omit<Submission, 'dirty'> {
  label: string;
  destructive?: boolean;
}

/** A form's main button, under the reason that its last save failed. */
export function SubmitButton({ label, destructive, submit, busy, failure }: Props): ReactElement {
  return (
    <>
      {failure ? (
        <Callout tone="danger" icon={CircleAlert}>
          {failure}
        </Callout>
      ) : null}
      <Button label={label} variant={destructive ? 'danger' : 'primary'} busy={busy} onPress={submit} />
    </>
  );
}
