import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListTree from 'lucide-react-native/icons/list-tree';
import Package from 'lucide-react-native/icons/package';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Glyph } from '@/components/ui/icon';
import { ranksAtLeast, type Role } from '@/domain/teams/roles';
import { PANEL } from './panel';
import type { ScreenName, TabName } from './routes';
import { SCREENS } from './screens';

export interface Tab {
  name: TabName;
  path: string;
  icon: Glyph;
  /** Its stack. The first screen names the tab, and decides which roles see it. */
  screens: [ScreenName, ...ScreenName[]];
}

const PART_SCREENS = ['PartDetail', 'Drawing', 'PartEdit'] as const;

const BOM_TAB: Tab = {
  name: 'BomTab',
  path: 'bom',
  icon: ListTree,
  screens: ['Bom', ...PART_SCREENS, 'CadLink'],
};

const APP_TABS: Tab[] = [
  { name: 'MyPartsTab', path: 'my-parts', icon: Wrench, screens: ['MyParts', ...PART_SCREENS] },
  BOM_TAB,
  {
    name: 'DashboardTab',
    path: 'dashboard',
    icon: ChartColumn,
    screens: ['Dashboard', ...PART_SCREENS, 'CadLink', 'Machines', 'Members'],
  },
  { name: 'InventoryTab', path: 'inventory', icon: Package, screens: ['Inventory', 'InventoryItem'] },
  {
    name: 'AdminTab',
    path: 'admin',
    icon: Settings,
    screens: ['Admin', 'Analytics', 'Members', 'Machines', 'CadLink', 'Ordering', ...PART_SCREENS],
  },
];

/** The BOM, under the name of the tab that a notification opens its part in, so that works here too. */
export const PANEL_TAB: Tab = { ...BOM_TAB, name: 'MyPartsTab', path: '' };

export const TABS: Tab[] = PANEL ? [PANEL_TAB] : APP_TABS;

export const canOpen = (role: Role, screen: ScreenName): boolean =>
  ranksAtLeast(role, SCREENS[screen].needs ?? 'member');

export const SIGNED_OUT_SCREENS: ScreenName[] = ['SignIn', 'CreateAccount', 'EmailLink'];

/** These open over the tabs, and work with no team open. */
export const ACCOUNT_SCREENS: ScreenName[] = ['TeamPicker', 'Account', 'Notifications', 'Queue'];

/** Opened by a link, whoever is signed in. They stay on screen while that changes. */
export const LINK_SCREENS: ScreenName[] = ['SignInLink', 'Join'];
