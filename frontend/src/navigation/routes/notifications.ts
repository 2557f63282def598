import { BranchRedirectScreen } from '../../screens/notifications/BranchRedirectScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';

export const notificationRoutes = {
  Notifications: { screen: NotificationsScreen, linking: 'notifications' },
  BranchRedirect: { screen: BranchRedirectScreen, options: { animation: 'none' as const } },
};
