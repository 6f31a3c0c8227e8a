import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { AlertFilter, InboxFilter, ItemType, OrderFilter } from '@shopbell/contracts';

export type CatalogSegment = ItemType | 'partner';

export type TabRoutes = {
  Overview: undefined;
  Inbox: { filter?: InboxFilter; channelId?: string; q?: string } | undefined;
  Orders: { status?: OrderFilter } | undefined;
  Catalog: { segment?: CatalogSegment; q?: string } | undefined;
  More: undefined;
};

export type ProjectRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes>;
  Conversation: { id: string };
  Order: { id: string };
  Alerts: { filter?: AlertFilter } | undefined;
  NewItem: { type: ItemType };
  Item: { id: string };
  NewPartner: undefined;
  Partner: { id: string };
  Journeys: undefined;
  Settings: undefined;
  ProjectDetails: undefined;
  BusinessHours: undefined;
  HandoffRules: undefined;
  NewChannel: undefined;
  Channel: { id: string };
  Platform: undefined;
  Webhook: undefined;
  Admin: undefined;
  Invite: undefined;
  ActivityLog: undefined;
  Notifications: undefined;
  Profile: undefined;
};

export type RootRoutes = {
  Projects: undefined;
  NewProject: undefined;
  SigningOut: undefined;
  Project: { projectId: string } & Partial<NavigatorScreenParams<ProjectRoutes>>;
};

type Routes = RootRoutes & ProjectRoutes & TabRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

/** Names are unique across the navigators, and an action rises to the one that knows its name. */
export function useRouter<Name extends keyof Routes>(): NativeStackNavigationProp<Routes, Name> {
  return useNavigation();
}
