import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { sessionSchema, signInSchema } from '@/domain/accounts';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { PasswordField, TextField } from '@/src/components/form/fields';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { PlainHttpNote } from '@/src/components/queue/PlainHttpNote';
import { useSchemaForm, useSubmit } from '@/src/hooks/useForm';
import { createApi } from '@/src/lib/api/client';
import { FIXED_SERVER_URL } from '@/src/lib/serverAddress';
import { signIn } from '@/src/stores/account';

export default function SignInScreen(): ReactElement {
  const form = useSchemaForm(signInSchema, { email: '', password: '' });
  const submission = useSubmit(form, async (data) => {
    const serverUrl = FIXED_SERVER_URL ?? '';
    await signIn(serverUrl, await createApi(serverUrl)('POST', '/auth/login', sessionSchema, { data }));
  });
  return (
    <AuthColumn title="Robot Parts" subtitle="Sign in to see your parts.">
      <TextField
        control={form.control}
        name="email"
        label="Email"
        icon={Mail}
        inputMode="email"
        autoCapitalize="none"
      />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Sign in" {...submission} />
      <PlainHttpNote />
    </AuthColumn>
  );
}
