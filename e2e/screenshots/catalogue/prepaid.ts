import { getFirstItem } from '../records';
import {
  chainSteps,
  expectText,
  fillField,
  openAs,
  openNewBusiness,
  tapButtons,
  tapFirst,
  tapTab,
} from '../steps';
import type { AreaCatalogue } from '../types';

export const prepaidScreens = {
  Programs: {
    open: openAs('Manager', '/programs'),
    expectedText: / left/,
    requestPath: '/balances',
    needsPermission: true,
    empty: { open: openNewBusiness('/programs'), expectedText: /^No programs/ },
    submitInvalid: chainSteps(
      tapTab('Price list'),
      tapButtons(/ sessions · /),
      fillField('Name', ''),
      tapButtons(/^Save/),
    ),
    extras: [
      {
        orders: tapTab('Orders'),
        'price-list': tapTab('Price list'),
        editor: tapButtons(/ sessions · /),
      },
    ],
  },
  Tickets: {
    open: openAs('Manager', '/tickets'),
    expectedText: / left/,
    requestPath: '/balances',
    needsPermission: true,
    empty: { open: openNewBusiness('/tickets'), expectedText: /^No tickets/ },
  },
  BalanceDetail: {
    open: chainSteps(openAs('Manager', '/tickets'), tapFirst('button', /left (Active|Expires)/)),
    expectedText: 'History',
    requestPath: '/balances/*',
    needsPermission: true,
    submitInvalid: tapButtons('Extend', /^Extend (to|until)/),
    extras: [
      {
        redemption: tapButtons('Redeem'),
        transfer: tapButtons('Close', /^Transfer$/),
        suspended: chainSteps(
          openAs(
            'Manager',
            async (actor) =>
              `/balances/${(await getFirstItem(actor, '/balances?states=suspended')).id}`,
          ),
          expectText('History'),
        ),
        adjustment: tapButtons('Adjust'),
      },
    ],
  },
} satisfies AreaCatalogue;
