import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'MyPartsTab' | 'BomTab' | 'DashboardTab' | 'InventoryTab' | 'AdminTab';

export type ScreenParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  EmailLink: undefined;
  SignInLink: { token?: string; server?: string } | undefined;
  TeamPicker: undefined;
  Account: undefined;
  Notifications: undefined;
  Queue: undefined;
  MyParts: undefined;
  Bom: undefined;
  Dashboard: undefined;
  PartDetail: { partId: string };
  PartEdit: { partId: string };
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
