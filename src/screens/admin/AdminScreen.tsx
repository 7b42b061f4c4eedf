import ChartLine from 'lucide-react-native/icons/chart-line';
import Drill from 'lucide-react-native/icons/drill';
import Link from 'lucide-react-native/icons/link';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { HeroCard } from '@/components/ui/card';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import type { ScreenProps } from '@/src/navigation/routes';
import { SCREENS } from '@/src/navigation/screens';
import { useTeam } from '@/src/stores/team';

const LINKS = [
  { screen: 'Analytics', icon: ChartLine, detail: 'Burndown, cycle times and throughput' },
  { screen: 'Members', icon: Users, detail: 'Roles, invites and join requests' },
  { screen: 'Machines', icon: Drill, detail: 'What your shop makes parts on' },
  { screen: 'CadLink', icon: Link, detail: 'Robots and their parts lists' },
  { screen: 'Ordering', icon: ShoppingCart, detail: 'Catalog matches and what to buy' },
] as const;

export default function AdminScreen({ navigation }: ScreenProps<'Admin'>): ReactElement {
  const team = useTeam((state) => state.team);
  return (
    <Page>
      {team && (
        <HeroCard label={`Team ${team.number}`}>
          <Text variant="title">{team.name}</Text>
        </HeroCard>
      )}
      <RowGroup>
        {LINKS.map(({ screen, ...row }) => (
          <ListRow
            key={screen}
            {...row}
            title={SCREENS[screen].title}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
