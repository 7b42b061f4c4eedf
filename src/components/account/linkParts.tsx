import { openURL } from 'expo-linking';
import Info from 'lucide-react-native/icons/info';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import appConfig from '@/app.json';
import { Callout } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { FIXED_SERVER_URL, serverAddressField } from '@/src/lib/serverAddress';
import { AuthColumn } from '../auth/AuthColumn';

/** The server that a link is for, or why this device can't use it. The web app's own always is. */
export function serverOfLink(named: string | undefined): { server?: string; fault?: string } {
  const { data: server, error } = serverAddressField.safeParse(FIXED_SERVER_URL ?? named);
  return { server, fault: named && error?.issues[0]?.message };
}

export function UnusableLink({ fault, onLeave }: { fault?: string; onLeave: () => void }): ReactElement {
  return (
    <AuthColumn
      title={fault ? 'This link can’t be used here' : 'This link is incomplete'}
      subtitle={fault || 'Copy the whole link, or ask for a new one.'}
    >
      <Button label="Back" onPress={onLeave} />
    </AuthColumn>
  );
}

/** On the web, hands the link that opened this screen to the phone app. */
export function OpenInAppButton({
  path,
  params,
}: {
  path: string;
  params: Record<string, string>;
}): ReactElement | null {
  if (!FIXED_SERVER_URL) return null;
  const appLink = `${appConfig.expo.scheme}://${path}?${new URLSearchParams({ ...params, server: FIXED_SERVER_URL })}`;
  return (
    <Button
      label="Open in the phone app"
      variant="outline"
      icon={Smartphone}
      onPress={() => void openURL(appLink)}
    />
  );
}

export const FirstLinkWarning = (): ReactElement => (
  <Callout tone="muted" icon={Info}>
    The first emailed link that you use clears your old password and signs your other devices out. You’ll
    choose a new password straight after.
  </Callout>
);
