import { useMutation } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useCallback, useEffect, type ReactElement } from 'react';
import appConfig from '@/app.json';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { accountCalls } from '@/domain/api/accounts';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { signedOutApi } from '@/src/components/auth/signedOutApi';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { FIXED_SERVER_URL, serverAddressField } from '@/src/lib/serverAddress';
import { navigationRef, startScreen } from '@/src/navigation/linking';
import type { ScreenProps } from '@/src/navigation/routes';
import { signIn } from '@/src/stores/account';
import { useSession } from '@/src/stores/session';

/** Nothing happens until a press, so a mail scanner that opens the link doesn't use it up. */
export default function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const user = useSession((session) => session.user);
  const token = route.params?.token;
  const { data: server } = serverAddressField.safeParse(FIXED_SERVER_URL ?? route.params?.server);
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: signInWithLink });

  const leave = useCallback(() => navigation.reset({ routes: [{ name: startScreen() }] }), [navigation]);
  useEffect(() => {
    if (isSuccess) leave();
  }, [isSuccess, leave]);

  if (!token || !server) {
    return (
      <AuthColumn title="This link is incomplete" subtitle="Copy the whole link, or ask for a new one.">
        <Button label="Back" onPress={leave} />
      </AuthColumn>
    );
  }
  const appLink = `${appConfig.expo.scheme}://sign-in-link?${new URLSearchParams({ token, server })}`;
  return (
    <AuthColumn title="Your link is ready" subtitle={`It signs you in to ${new URL(server).host}.`}>
      {user && (
        <Text variant="small" tone="muted" className="text-center">
          {user.displayName} is signed in here, and will be signed out first.
        </Text>
      )}
      <SubmitButton
        label="Sign in"
        submit={() => mutate({ server, token })}
        busy={isPending}
        failure={error?.message}
      />
      {FIXED_SERVER_URL && !error && (
        <Button
          label="Open in the phone app"
          variant="outline"
          icon={Smartphone}
          onPress={() => void openURL(appLink)}
        />
      )}
      <Button label="Cancel" variant="plain" size="small" onPress={leave} />
    </AuthColumn>
  );
}

async function signInWithLink({ server, token }: { server: string; token: string }): Promise<void> {
  const session = await signedOutApi(server)(accountCalls.redeemLink, { body: { token } });
  await signIn(server, session);
  toast({
    message: session.hasPassword
      ? 'Signed in. You can set a new password under Account.'
      : 'Signed in. Your old password no longer works: set one under Account.',
    action: { label: 'Open', onPress: () => navigationRef.navigate('Account') },
  });
}
