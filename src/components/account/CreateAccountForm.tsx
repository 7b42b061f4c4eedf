import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { accountCalls } from '@/domain/api/accounts';
import { registerSchema } from '@/domain/teams/accounts';
import { AddressFields } from '@/src/components/auth/AddressFields';
import { signedOutApi } from '@/src/components/auth/signedOutApi';
import { PasswordField, TextField } from '@/src/components/form/fields';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { serverAddressField } from '@/src/lib/serverAddress';
import { signIn } from '@/src/stores/account';
import { deviceId } from '@/src/stores/preferences';

const formSchema = registerSchema.extend({ server: serverAddressField });

export function CreateAccountForm({
  serverUrl,
  submitLabel,
}: {
  serverUrl: string;
  submitLabel: string;
}): ReactElement {
  const form = useSchemaForm(formSchema, {
    server: serverUrl,
    displayName: '',
    email: '',
    password: '',
  });
  const submission = useSubmit(form, async ({ server, ...body }) =>
    signIn(
      server,
      await signedOutApi(server)(accountCalls.register, { body: { ...body, deviceId: deviceId() } }),
    ),
  );
  return (
    <>
      <TextField
        control={form.control}
        name="displayName"
        label="Name"
        hint="As your teammates know you."
        icon={UserRound}
        autoCapitalize="words"
        autoComplete="name"
      />
      <AddressFields control={form.control} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint="At least 8 characters."
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={submitLabel} {...submission} />
    </>
  );
}
