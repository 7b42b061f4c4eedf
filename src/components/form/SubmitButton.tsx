import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import type { Submission } from '@/src/hooks/useForm';

/** A form's main button, under the reason that its last save failed. */
export function SubmitButton({ label, submit, busy, failure }: Submission & { label: string }): ReactElement {
  return (
    <>
      {failure ? (
        <Callout tone="danger" icon={CircleAlert}>
          {failure}
        </Callout>
      ) : null}
      <Button label={label} busy={busy} onPress={submit} />
    </>
  );
}
