import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { accountCalls } from '@/domain/api/accounts';
import { signInSchema } from '@/domain/teams/accounts';
import { AddressFields } from '@/src/components/auth/AddressFields';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { signedOutApi, useServerAddress } from '@/src/components/auth/signedOutApi';
import { PasswordField } from '@/src/components/form/fields';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { PlainHttpNote } from '@/src/components/queue/PlainHttpNote';
import { useSchemaForm, useSubmit } from '@/src/hooks/form/useForm';
import { serverAddressField } from '@/src/lib/serverAddress';
import type { ScreenProps } from '@/src/navigation/routes';
import { signIn } from '@/src/stores/account';
import { deviceId, setPreferences } from '@/src/stores/preferences';
import { useSession } from '@/src/stores/session';

const formSchema = signInSchema.extend({ server: serverAddressField });

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const expired = useSession((session) => session.expired);
  const form = useSchemaForm(formSchema, { server: useServerAddress(), email: '', password: '' });
  const submission = useSubmit(form, async ({ server, ...body }) =>
    signIn(
      server,
      await signedOutApi(server)(accountCalls.signIn, { body: { ...body, deviceId: deviceId() } }),
    ),
  );
  const leaveFor = (screen: 'CreateAccount' | 'EmailLink'): void => {
    setPreferences({ serverUrl: form.getValues('server') });
    navigation.navigate(screen);
  };

  return (
    <AuthColumn title="Robot Parts" subtitle="Sign in to see your parts.">
      {expired && (
        <Callout tone="waiting" icon={Clock}>
          Your session has ended. Sign in again, and anything that was waiting will be sent.
        </Callout>
      )}
      <AddressFields control={form.control} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label="Sign in" {...submission} />
      <Button label="Create account" variant="outline" onPress={() => leaveFor('CreateAccount')} />
      <Button label="Forgot password" variant="plain" size="small" onPress={() => leaveFor('EmailLink')} />
      <PlainHttpNote />
    </AuthColumn>
  );
}
