import type { ComponentType } from 'react';
import type { Role } from '@/domain/teams/roles';
import SignInScreen from '../screens/auth/SignInScreen';
import MyPartsScreen from '../screens/member/MyPartsScreen';
import PartDetailScreen from '../screens/member/PartDetailScreen';
import QueueScreen from '../screens/member/QueueScreen';
import { lazyScreen } from './lazyScreen';
import type { ScreenName } from './routes';

interface Screen {
  title: string;
  /** Its part of the web address. */
  path: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any -- each screen types its own route
  component: ComponentType<any> & { preload?: () => void };
  needs?: Role;
}

const screen = (title: string, path: string, component: Screen['component'], needs?: Role): Screen => ({
  title,
  path,
  component,
  needs,
});

const managed = (title: string, path: string, load: Parameters<typeof lazyScreen>[0]): Screen =>
  screen(title, path, lazyScreen(load), 'mentor');

/** The core loop loads with the app; the rest load apart, which keeps the first load small. */
export const SCREENS: Record<ScreenName, Screen> = {
  SignIn: screen('Sign in', 'sign-in', SignInScreen),
  CreateAccount: screen(
    'Create account',
    'create-account',
    lazyScreen(() => import('../screens/auth/CreateAccountScreen')),
  ),
  EmailLink: screen(
    'Forgot password',
    'email-link',
    lazyScreen(() => import('../screens/auth/EmailLinkScreen')),
  ),
  SignInLink: screen(
    'Sign in',
    'sign-in-link',
    lazyScreen(() => import('../screens/auth/SignInLinkScreen')),
  ),
  Join: screen(
    'Join a team',
    'join',
    lazyScreen(() => import('../screens/auth/JoinScreen')),
  ),
  TeamPicker: screen(
    'Your teams',
    'teams',
    lazyScreen(() => import('../screens/auth/TeamPickerScreen')),
  ),
  Account: screen(
    'Account',
    'account',
    lazyScreen(() => import('../screens/member/AccountScreen')),
  ),
  Notifications: screen(
    'Notifications',
    'notifications',
    lazyScreen(() => import('../screens/member/NotificationsScreen')),
  ),
  Queue: screen('Waiting changes', 'waiting', QueueScreen),
  MyParts: screen('My Parts', '', MyPartsScreen),
  Bom: screen(
    'BOM',
    '',
    lazyScreen(() => import('../screens/member/BomScreen')),
  ),
  Dashboard: screen(
    'Dashboard',
    '',
    lazyScreen(() => import('../screens/member/DashboardScreen')),
  ),
  PartDetail: screen('Part', 'part/:partId', PartDetailScreen),
  Drawing: screen(
    'Drawing',
    'part/:partId/drawing',
    lazyScreen(() => import('../screens/member/DrawingScreen')),
  ),
  PartEdit: managed('Edit part', 'part/:partId/edit', () => import('../screens/admin/PartEditScreen')),
  Inventory: managed('Inventory', '', () => import('../screens/admin/InventoryScreen')),
  InventoryItem: managed('Item', 'item/:itemId', () => import('../screens/admin/InventoryItemScreen')),
  Admin: managed('Admin', '', () => import('../screens/admin/AdminScreen')),
  Analytics: managed('Analytics', 'analytics', () => import('../screens/admin/AnalyticsScreen')),
  Members: managed('Members', 'members', () => import('../screens/admin/MembersScreen')),
  Machines: managed('Machines', 'machines', () => import('../screens/admin/MachinesScreen')),
  CadLink: managed('CAD Link', 'cad-link', () => import('../screens/admin/CadLinkScreen')),
  Ordering: managed('Ordering', 'ordering', () => import('../screens/admin/OrderingScreen')),
};
