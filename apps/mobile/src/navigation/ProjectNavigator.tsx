import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { OpenProject } from '../projects/OpenProject';
import { NotAvailable } from '../projects/NotAvailable';
import { ActivityLogScreen } from '../screens/ActivityLogScreen';
import { AdminScreen } from '../screens/AdminScreen';
import { AlertsScreen } from '../screens/AlertsScreen';
import { BusinessHoursScreen } from '../screens/BusinessHoursScreen';
import { ChannelScreen, NewChannelScreen } from '../screens/ChannelScreen';
import { ConversationScreen } from '../screens/ConversationScreen';
import { HandoffRulesScreen } from '../screens/HandoffRulesScreen';
import { InviteScreen } from '../screens/InviteScreen';
import { ItemScreen, NewItemScreen } from '../screens/ItemScreen';
import { JourneysScreen } from '../screens/JourneysScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { OrderScreen } from '../screens/OrderScreen';
import { NewPartnerScreen, PartnerScreen } from '../screens/PartnerScreen';
import { PlatformScreen } from '../screens/PlatformScreen';
import { ProfileScreen } from '../screens/ProfileScreen';
import { ProjectDetailsScreen } from '../screens/ProjectDetailsScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { WebhookScreen } from '../screens/WebhookScreen';
import { useUser } from '../state/queries';
import { navigatorDefaults } from './navigatorDefaults';
import type { ProjectRoutes, ScreenProps } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<ProjectRoutes>();

function forSuperAdmins<Props extends object>(
  Screen: ComponentType<Props>,
): (props: Props) => ReactElement {
  return function SuperAdminScreen(props: Props) {
    return useUser().isSuperAdmin ? <Screen {...props} /> : <NotAvailable />;
  };
}

const screens = (
  <Stack.Navigator {...navigatorDefaults}>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen
      name="Conversation"
      component={ConversationScreen}
      getId={({ params }) => params.id}
    />
    <Stack.Screen name="Order" component={OrderScreen} getId={({ params }) => params.id} />
    <Stack.Screen name="Alerts" component={AlertsScreen} />
    <Stack.Screen name="NewItem" component={NewItemScreen} />
    <Stack.Screen name="Item" component={ItemScreen} />
    <Stack.Screen name="NewPartner" component={NewPartnerScreen} />
    <Stack.Screen name="Partner" component={PartnerScreen} />
    <Stack.Screen name="Journeys" component={JourneysScreen} />
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Notifications" component={NotificationsScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="ProjectDetails" component={forSuperAdmins(ProjectDetailsScreen)} />
    <Stack.Screen name="BusinessHours" component={forSuperAdmins(BusinessHoursScreen)} />
    <Stack.Screen name="HandoffRules" component={forSuperAdmins(HandoffRulesScreen)} />
    <Stack.Screen name="NewChannel" component={forSuperAdmins(NewChannelScreen)} />
    <Stack.Screen name="Channel" component={forSuperAdmins(ChannelScreen)} />
    <Stack.Screen name="Platform" component={forSuperAdmins(PlatformScreen)} />
    <Stack.Screen name="Webhook" component={forSuperAdmins(WebhookScreen)} />
    <Stack.Screen name="Admin" component={forSuperAdmins(AdminScreen)} />
    <Stack.Screen name="Invite" component={forSuperAdmins(InviteScreen)} />
    <Stack.Screen name="ActivityLog" component={forSuperAdmins(ActivityLogScreen)} />
  </Stack.Navigator>
);

export function ProjectNavigator({ route }: ScreenProps<'Project'>): ReactElement {
  const { projectId } = route.params;
  return (
    <OpenProject key={projectId} id={projectId}>
      {screens}
    </OpenProject>
  );
}
