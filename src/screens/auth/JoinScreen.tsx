import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { teamCalls } from '@/domain/api/teams';
import { joinSchema } from '@/domain/teams/teams';
import { CreateAccountForm } from '@/src/components/account/CreateAccountForm';
import { OpenInAppButton, serverOfLink, UnusableLink } from '@/src/components/account/linkParts';
import { AuthColumn } from '@/src/components/auth/AuthColumn';
import { SubmitButton } from '@/src/components/form/SubmitButton';
import { switchTeam } from '@/src/components/teams/switchTeam';
import { useSignOut } from '@/src/hooks/account/useSignOut';
import { saveOnline } from '@/src/hooks/api/useAction';
import { startScreen } from '@/src/navigation/linking';
import type { ScreenName, ScreenProps } from '@/src/navigation/routes';
import { currentAccount } from '@/src/stores/account';
import { setPreferences } from '@/src/stores/preferences';
import { useSession } from '@/src/stores/session';

/** Where a join code's or an invite's link opens. It stays up through signing up or in, and then uses the code. */
export default function JoinScreen({ navigation, route }: ScreenProps<'Join'>): ReactElement {
  const user = useSession((session) => session.user);
  const signOut = useSignOut();
  const code = joinSchema.safeParse(route.params).data?.code;
  const { server, fault } = serverOfLink(route.params?.server);
  const isElsewhere = user !== null && currentAccount().serverUrl !== server;

  const leave = (to?: ScreenName): void => {
    const names = new Set([startScreen(), to ?? startScreen()]);
    navigation.reset({ routes: [...names].map((name) => ({ name })) });
  };
  const { mutate, isPending, error } = useMutation({
    mutationFn: async (code: string) => {
      const result = await saveOnline(teamCalls.join, { body: { code } });
      if (result.status === 'joined') await switchTeam(result.team);
      // Once the navigator has taken in the change of team.
      setTimeout(() => leave(result.status === 'pending' ? 'TeamPicker' : undefined));
    },
  });

  // Someone who was signed in already presses first, since a shop's tablet may be on another's account.
  const wasSignedOut = useRef(false);
  useEffect(() => {
    if (user && wasSignedOut.current && code && !isElsewhere) mutate(code);
    wasSignedOut.current = !user;
  }, [user, code, isElsewhere, mutate]);

  if (!code || !server) return <UnusableLink fault={fault} onLeave={() => leave()} />;
  if (!user) {
    const signInFirst = (): void => {
      setPreferences({ serverUrl: server });
      navigation.push('SignIn');
    };
    return (
      <AuthColumn title="Join your team" subtitle="Create an account, and the link does the rest.">
        <CreateAccountForm serverUrl={server} submitLabel="Create account and join" />
        <Button label="I have an account" variant="outline" onPress={signInFirst} />
        <OpenInAppButton path="join" params={{ code }} />
      </AuthColumn>
    );
  }
  return (
    <AuthColumn
      title="Join your team"
      subtitle={
        isElsewhere
          ? `This link is for ${new URL(server).host}, and ${user.displayName} is signed in to another server.`
          : `You’re signed in as ${user.displayName}.`
      }
    >
      {!isElsewhere && (
        <SubmitButton label="Join" submit={() => mutate(code)} busy={isPending} failure={error?.message} />
      )}
      <Button label="Use another account" variant="outline" guarded onPress={signOut} />
      <Button label="Cancel" variant="plain" size="small" onPress={() => leave()} />
    </AuthColumn>
  );
}
