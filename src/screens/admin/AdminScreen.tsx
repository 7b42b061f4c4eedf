import ChartLine from 'lucide-react-native/icons/chart-line';
import Drill from 'lucide-react-native/icons/drill';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { Badge } from '@/components/ui/badge';
import { HeroCard } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { DeleteTeamSheet, RenameTeamSheet } from '@/src/components/teams/teamSettingsSheets';
import { useRoster } from '@/src/hooks/teams/useRoster';
import type { ScreenProps } from '@/src/navigation/routes';
import { SCREENS } from '@/src/navigation/screens';
import { useTeam, useTeamView } from '@/src/stores/team';

const LINKS = [
  { screen: 'Analytics', icon: ChartLine, detail: 'Burndown, cycle times and throughput' },
  { screen: 'Members', icon: Users, detail: 'Roles, invites and join requests' },
  { screen: 'Machines', icon: Drill, detail: 'What your shop makes parts on' },
  { screen: 'CadLink', icon: Link, detail: 'Robots and their parts lists' },
  { screen: 'Ordering', icon: ShoppingCart, detail: 'Catalog matches and what to buy' },
] as const;

export default function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement | null {
  const team = useTeam((state) => state.team);
  const isAdmin = useTeamView(({ viewer }) => viewer.role === 'admin');
  const asking = useRoster().data?.joinRequests.length ?? 0;
  const [sheet, setSheet] = useState<'rename' | 'delete' | null>(null);
  const close = (): void => setSheet(null);
  if (!team) return null;
  return (
    <Page>
      <HeroCard label={`Team ${team.number}`}>
        <Text variant="title">{team.name}</Text>
      </HeroCard>
      <RowGroup>
        {LINKS.map(({ screen, ...row }) => (
          <ListRow
            key={screen}
            {...row}
            title={SCREENS[screen].title}
            trailing={
              screen === 'Members' && asking > 0 && <Badge label={`${asking} asking`} tone="waiting" />
            }
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
      {isAdmin && (
        <RowGroup>
          <ListRow icon={Pencil} title="Rename team" onPress={() => setSheet('rename')} />
          <ListRow icon={Trash} title="Delete team" onPress={() => setSheet('delete')} />
        </RowGroup>
      )}
      {sheet === 'rename' && <RenameTeamSheet team={team} onClose={close} />}
      {sheet === 'delete' && <DeleteTeamSheet team={team} onClose={close} />}
    </Page>
  );
}
