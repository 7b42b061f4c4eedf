import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { toast } from '@/components/ui/toast';
import { accountCalls } from '@/domain/api/accounts';
import { LINK_SPENT } from '@/domain/teams/accounts';
import { ChoosePassword } from '@/src/components/account/ChoosePassword';
import {
  FirstLinkWarning,
  OpenInAppButton,
  serverOfLink,
  UnusableLink,
} from '@/src/components/account/linkParts';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { signedOutApi } from '@/src/components/auth/signedOutApi';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { isProblem } from '@/src/lib/api/problem';
import { navigationRef, startScreen } from '@/src/navigation/linking';
import type { ScreenProps } from '@/src/navigation/routes';
import { signIn } from '@/src/stores/account';
import { deviceId, setPreferences } from '@/src/stores/preferences';
import { useSession } from '@/src/stores/session';

/** Nothing happens until a press, so a mail scanner that opens the link doesn't use it up. */
export default function SignInLinkScreen({ navigation, route }: ScreenProps<'SignInLink'>): ReactElement {
  const user = useSession((session) => session.user);
  const { token, ...params } = route.params ?? {};
  const { server, fault } = serverOfLink(params.server);
  const isFromAdmin = params.for === 'password';
  const { mutate, isPending, data: session, error } = useMutation({ mutationFn: signInWithLink });
  const asksForPassword = session && (isFromAdmin || !session.hasPassword);

  const leave = useCallback(() => navigation.reset({ routes: [{ name: startScreen() }] }), [navigation]);
  useEffect(() => {
    if (!session || asksForPassword) return;
    leave();
    toast({
      message: 'Signed in. You can set a new password under Account.',
      action: { label: 'Open', onPress: () => navigationRef.navigate('Account') },
    });
  }, [session, asksForPassword, leave]);

  if (asksForPassword) return <ChoosePassword hasPassword={session.hasPassword} onDone={leave} />;
  if (!token || !server) return <UnusableLink fault={fault} onLeave={leave} />;
  if (isProblem(error, 'refused') && error.code === LINK_SPENT) {
    const askAgain = (): void => {
      setPreferences({ serverUrl: server });
      navigation.reset({ routes: [{ name: 'SignIn' }, { name: 'EmailLink' }] });
    };
    return (
      <AuthColumn title="This link no longer works" subtitle={error.message}>
        {!user && <Button label="Get a new link" onPress={askAgain} />}
        <Button label="Cancel" variant="plain" size="small" onPress={leave} />
      </AuthColumn>
    );
  }
  return (
    <AuthColumn title="Your link is ready" subtitle={`It signs you in to ${new URL(server).host}.`}>
      {user && (
        <Text variant="small" tone="muted" className="text-center">
          {user.displayName} is signed in here, and will be signed out first.
        </Text>
      )}
      {!isFromAdmin && <FirstLinkWarning />}
      <SubmitButton
        label="Sign in"
        submit={() => mutate({ server, token })}
        busy={isPending}
        failure={error?.message}
      />
      <OpenInAppButton path="sign-in-link" params={{ ...params, token }} />
      <Button label="Cancel" variant="plain" size="small" onPress={leave} />
    </AuthColumn>
  );
}

async function signInWithLink({
  server,
  token,
}: {
  server: string;
  token: string;
}): Promise<{ hasPassword: boolean }> {
  const session = await signedOutApi(server)(accountCalls.redeemLink, {
    body: { token, deviceId: deviceId() },
  });
  await signIn(server, session);
  return session;
}
