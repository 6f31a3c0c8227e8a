import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { CatalogScreen } from '../screens/CatalogScreen';
import { InboxScreen } from '../screens/InboxScreen';
import { MoreScreen } from '../screens/MoreScreen';
import { OrdersScreen } from '../screens/OrdersScreen';
import { OverviewScreen } from '../screens/OverviewScreen';
import { navigatorDefaults } from './navigatorDefaults';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator {...navigatorDefaults} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Overview" component={OverviewScreen} />
      <Tabs.Screen name="Inbox" component={InboxScreen} />
      <Tabs.Screen name="Orders" component={OrdersScreen} />
      <Tabs.Screen name="Catalog" component={CatalogScreen} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
