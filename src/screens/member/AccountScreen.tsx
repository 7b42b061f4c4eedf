import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import LogOut from 'lucide-react-native/icons/log-out';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Section } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { optionsFrom, Select } from '@/components/ui/select';
import { Text } from '@/components/ui/text';
import { DeleteAccountSheet, NameSheet, PasswordSheet } from '@/src/components/account/accountSheets';
import { DiagnosticsRow } from '@/src/components/account/DiagnosticsRow';
import { TeamSection } from '@/src/components/account/TeamSection';
import { ServerAddressRow } from '@/src/components/auth/ServerAddressRow';
import { PlainHttpNote } from '@/src/components/queue/PlainHttpNote';
import { useAccount } from '@/src/hooks/account/useAccount';
import { useSignOut } from '@/src/hooks/account/useSignOut';
import { FIXED_SERVER_URL } from '@/src/lib/serverAddress';
import type { ScreenProps } from '@/src/navigation/routes';
import { setPreferences, usePreferences } from '@/src/stores/preferences';
import { useSession } from '@/src/stores/session';

const THEMES = optionsFrom({ system: 'System', light: 'Light', dark: 'Dark' });

export default function AccountScreen({ navigation }: ScreenProps<'Account'>): ReactElement | null {
  const savedUser = useSession((session) => session.user);
  const account = useAccount();
  const theme = usePreferences((preferences) => preferences.theme);
  const signOut = useSignOut();
  const [sheet, setSheet] = useState<'name' | 'password' | 'delete' | null>(null);
  if (!savedUser) return null;

  const { user = savedUser, needsCurrentPassword = true, soleTeams = [] } = account.data ?? {};
  const sheetProps = { needsCurrentPassword, onClose: () => setSheet(null) };
  const openChecked = (name: 'password' | 'delete'): void => {
    // What these ask for depends on the moment.
    void account.refetch();
    setSheet(name);
  };

  return (
    <Page>
      <View className="gap-1 pb-1">
        <Text variant="title">{user.displayName}</Text>
        <Text tone="muted">{user.email}</Text>
      </View>
      <RowGroup>
        <ListRow icon={UserRound} title="Change name" onPress={() => setSheet('name')} />
        <ListRow icon={Lock} title="Set a new password" onPress={() => openChecked('password')} />
      </RowGroup>
      <TeamSection />
      <Section label="This device">
        <RowGroup>
          <ListRow
            icon={SunMoon}
            title="Theme"
            trailing={
              <View className="w-32">
                <Select
                  label="Theme"
                  options={THEMES}
                  value={theme}
                  onChange={(chosen) => setPreferences({ theme: chosen })}
                />
              </View>
            }
          />
          <ListRow icon={Clock} title="Waiting changes" onPress={() => navigation.navigate('Queue')} />
          {!FIXED_SERVER_URL && <ServerAddressRow />}
          <DiagnosticsRow />
        </RowGroup>
        <PlainHttpNote />
      </Section>
      <View className="gap-3 pt-3">
        <Button label="Sign out" icon={LogOut} variant="outline" guarded onPress={signOut} />
        <Button label="Delete account" variant="danger" onPress={() => openChecked('delete')} />
      </View>
      {sheet === 'name' && <NameSheet user={user} onClose={sheetProps.onClose} />}
      {sheet === 'password' && <PasswordSheet {...sheetProps} />}
      {sheet === 'delete' && <DeleteAccountSheet {...sheetProps} soleTeams={soleTeams} />}
    </Page>
  );
}
