import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { AuthColumn } from '../auth/AuthColumn';
import { SubmitButton } from '../form/SubmitButton';
import { NewPasswordFields, useNewPassword } from './newPassword';

/** Straight after a sign-in link, which stands in for the old password. */
export function ChoosePassword({
  hasPassword,
  onDone,
}: {
  hasPassword: boolean;
  onDone: () => void;
}): ReactElement {
  const { form, submission } = useNewPassword(onDone);
  return (
    <AuthColumn
      title="Choose a new password"
      subtitle={
        hasPassword ? 'You’re signed in.' : 'You’re signed in, and your old password no longer works.'
      }
    >
      <NewPasswordFields form={form} submission={submission} needsCurrentPassword={false} />
      <SubmitButton label="Save" {...submission} />
      <Button label="Not now" variant="plain" size="small" guarded onPress={onDone} />
    </AuthColumn>
  );
}
