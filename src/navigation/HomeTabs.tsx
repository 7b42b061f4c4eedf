import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Fragment, useEffect, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { SafeAreaInsetsContext, SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/button';
import { Page } from '@/components/ui/page';
import { EmptyState, Skeleton } from '@/components/ui/states';
import { SyncStrip } from '../components/queue/SyncStrip';
import { useMediaPrefetch } from '../hooks/media/useMedia';
import { OUTDATED_ADVICE } from '../lib/api/problem';
import { connection } from '../stores/account';
import { useTeam, useTeamView } from '../stores/team';
import { HeaderActions } from './HeaderActions';
import { PANEL } from './panel';
import type { ScreenName, TabParams } from './routes';
import { SCREENS } from './screens';
import { Stack, STACK_PROPS, stackScreen } from './stack';
import { TabBar } from './TabBar';
import { ACCOUNT_SCREENS, canOpen, PANEL_TAB, TABS, type Tab } from './tabs';
import { TabScene } from './TabScene';

const Tabs = createBottomTabNavigator<TabParams>();

/** These take the tab bar's room too. */
const FULL_SCREEN: string[] = ['Drawing'] satisfies ScreenName[];

export function HomeTabs(): ReactElement {
  const teamId = useTeam(({ team, view }) => view && team?.id);
  if (!teamId) return <AwaitingFirstCopy />;
  return (
    <Fragment key={teamId}>
      <TeamTabs />
      <MediaPrefetch />
    </Fragment>
  );
}

/** Apart from the tabs, since it renders whenever the signal comes or goes. */
function MediaPrefetch(): null {
  useMediaPrefetch();
  return null;
}

function TeamTabs(): ReactElement {
  const role = useTeamView((view) => view.viewer.role);
  const [firstTab] = useState<Tab['name']>(() =>
    useTeam.getState().view?.robots.size ? 'MyPartsTab' : 'DashboardTab',
  );

  // Over plain HTTP no service worker holds the other screens, so fetch them while there is a connection.
  useEffect(() => {
    const names: ScreenName[] = [...ACCOUNT_SCREENS, ...TABS.flatMap(({ screens }) => screens)];
    const preload = (): void =>
      names.forEach((name) => canOpen(role, name) && SCREENS[name].component.preload?.());
    const timer = setTimeout(preload, 2000);
    return () => clearTimeout(timer);
  }, [role]);

  return (
    <Tabs.Navigator
      initialRouteName={PANEL ? PANEL_TAB.name : firstTab}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <BottomBar {...props} />}
    >
      {TABS.filter(({ screens }) => canOpen(role, screens[0])).map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name}>
          {() => (
            <TabScene>
              <TabStack tab={tab} />
            </TabScene>
          )}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

function BottomBar(props: BottomTabBarProps): ReactElement | null {
  const tab = props.state.routes[props.state.index];
  if (tab && FULL_SCREEN.includes(getFocusedRouteNameFromRoute(tab) ?? '')) return null;
  return PANEL ? <SyncStrip /> : <TabBar {...props} />;
}

function TabStack({ tab: { screens } }: { tab: Tab }): ReactElement {
  const role = useTeamView((view) => view.viewer.role);
  const [first, ...rest] = screens;
  return (
    <Stack.Navigator
      {...STACK_PROPS}
      screenLayout={({ route, children }) =>
        STACK_PROPS.screenLayout({
          children: FULL_SCREEN.includes(route.name) ? children : <AboveTabBar>{children}</AboveTabBar>,
        })
      }
    >
      {stackScreen(first, { headerRight: () => <HeaderActions /> })}
      {rest.filter((name) => canOpen(role, name)).map((name) => stackScreen(name))}
    </Stack.Navigator>
  );
}

/** The tab bar already keeps these screens clear of the home bar. */
function AboveTabBar({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const aboveTabBar = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={aboveTabBar}>{children}</SafeAreaInsetsContext>;
}

function AwaitingFirstCopy(): ReactElement {
  const offline = useTeam((state) => state.offline);
  const outdated = useTeam((state) => state.outdated);
  return (
    <SafeAreaView edges={['top']} style={{ flex: 1 }}>
      <Page>
        {offline || outdated ? (
          <EmptyState
            icon={CloudOff}
            title={outdated ? 'This team needs an update to load' : 'Connect once to load this team'}
            message={outdated ? OUTDATED_ADVICE[outdated] : 'After that it opens with no signal.'}
          >
            <Button label="Try again" onPress={() => connection().sync.nudge()} />
            <Button label="Choose another team" variant="plain" onPress={() => connection().closeTeam()} />
          </EmptyState>
        ) : (
          <Skeleton />
        )}
      </Page>
    </SafeAreaView>
  );
}
