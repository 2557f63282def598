import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { AccessGuard } from './AccessGuard';
import { TabBar } from './TabBar';
import { getTabDefinition, type TabName } from './tabDefinitions';
import { ScreenErrorBoundary } from '../components/app/ScreenErrorBoundary';
import { PushHandler } from '../components/notifications/PushHandler';
import { ScheduleScreen } from '../screens/appointments/ScheduleScreen';
import { ClockScreen } from '../screens/attendance/ClockScreen';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { MoreScreen } from '../screens/organization/MoreScreen';

export const Tabs = createBottomTabNavigator({
  layout: ({ children }) => <PushHandler>{children}</PushHandler>,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screenLayout: ({ route, children }) => (
    <ScreenErrorBoundary>
      <AccessGuard requirement={getTabDefinition(route.name)}>{children}</AccessGuard>
    </ScreenErrorBoundary>
  ),
  screens: {
    Home: { screen: HomeScreen, linking: 'home' },
    Schedule: { screen: ScheduleScreen, linking: 'schedule' },
    Customers: { screen: CustomersScreen, linking: 'customers' },
    Clock: { screen: ClockScreen, linking: 'clock' },
    More: { screen: MoreScreen, linking: 'more' },
  } satisfies Record<TabName, unknown>,
});
