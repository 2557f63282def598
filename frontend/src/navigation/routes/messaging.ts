import { ChannelSettingsScreen } from '../../screens/messaging/ChannelSettingsScreen';
import { MessageDetailScreen } from '../../screens/messaging/MessageDetailScreen';
import { MessageLogScreen } from '../../screens/messaging/MessageLogScreen';
import { requireAccess } from '../screenLayouts';

const layout = requireAccess({ module: 'messaging', permissions: ['messages_send'] });

export const messagingRoutes = {
  MessageLog: { screen: MessageLogScreen, linking: 'messages', layout },
  MessageDetail: { screen: MessageDetailScreen, linking: 'messages/:messageId', layout },
  ChannelSettings: {
    screen: ChannelSettingsScreen,
    linking: 'settings/messaging',
    layout: requireAccess({ module: 'messaging', permissions: ['settings_edit'] }),
  },
};
