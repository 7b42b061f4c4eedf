import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Facets } from '@/domain/parts/bom';

export type TabName = 'MyPartsTab' | 'BomTab' | 'DashboardTab' | 'InventoryTab' | 'AdminTab';

export type ScreenParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  EmailLink: undefined;
  /** `for` is "password" on a link that was made to replace a forgotten one. */
  SignInLink: { token?: string; server?: string; for?: string } | undefined;
  Join: { code?: string; server?: string } | undefined;
  TeamPicker: undefined;
  Account: undefined;
  Notifications: undefined;
  Queue: undefined;
  /** `fromNotification` is its id: each one clears the filters, so that what it announced is on show. */
  MyParts: { fromNotification?: number } | undefined;
  Bom: { facets?: Partial<Facets> } | undefined;
  Dashboard: undefined;
  PartDetail: { partId: string };
  PartEdit: { partId: string };
  Drawing: { partId: string };
  Inventory: undefined;
  InventoryItem: { itemId: string };
  Admin: undefined;
  Analytics: undefined;
  Members: undefined;
  Machines: undefined;
  CadLink: undefined;
  Ordering: undefined;
};
export type ScreenName = keyof ScreenParams;

export type TabParams = Record<TabName, NavigatorScreenParams<ScreenParams> | undefined>;
export type RouteParams = ScreenParams & { Home: NavigatorScreenParams<TabParams> | undefined };

export type Navigation = NativeStackNavigationProp<RouteParams>;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<RouteParams, Name>;
