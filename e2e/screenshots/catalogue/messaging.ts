import { blockPush } from '../../support/push';
import { getFirstItem } from '../records';
import { chainSteps, expectText, openAs, openNewBusiness } from '../steps';
import type { AreaCatalogue } from '../types';

export const messagingScreens = {
  ChannelSettings: {
    open: openAs('Owner', '/settings/messaging'),
    expectedText: 'Message log',
    requestPath: '/message-channel',
    needsPermission: true,
    empty: {
      open: chainSteps(openNewBusiness('/settings/messaging'), ({ page }) =>
        page.getByRole('radio', { name: 'No channel', checked: true }).waitFor(),
      ),
      expectedText: 'No channel',
    },
  },
  MessageLog: {
    open: openAs('Owner', '/messages'),
    expectedText: /refused/,
    requestPath: '/messages',
    needsPermission: true,
    empty: { open: openNewBusiness('/messages'), expectedText: 'No messages yet' },
  },
  MessageDetail: {
    open: openAs(
      'Owner',
      async (actor) => `/messages/${(await getFirstItem(actor, '/messages?status=failed')).id}`,
    ),
    expectedText: 'Send again',
    requestPath: '/messages/*',
    needsPermission: true,
  },
  Notifications: {
    open: openAs('Manager', '/notifications'),
    expectedText: 'Today',
    requestPath: '/notifications',
    empty: { open: openNewBusiness('/notifications'), expectedText: 'Nothing new' },
    extras: [
      {
        'push-denied': chainSteps(
          ({ phone }) => blockPush(phone),
          expectText('Open phone settings'),
        ),
      },
    ],
  },
} satisfies AreaCatalogue;
