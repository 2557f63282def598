import { BalanceDetailScreen } from '../../screens/sales/BalanceDetailScreen';
import { ProgramsScreen, TicketsScreen } from '../../screens/sales/PrepaidScreens';
import { PREPAID_ACCESS } from '../../utils/sales/prepaid';
import { requireAccess } from '../screenLayouts';

export const prepaidRoutes = {
  Programs: {
    screen: ProgramsScreen,
    linking: 'programs',
    layout: requireAccess(PREPAID_ACCESS.program),
  },
  Tickets: {
    screen: TicketsScreen,
    linking: 'tickets',
    layout: requireAccess(PREPAID_ACCESS.ticket),
  },
  // The module depends on the balance's kind, so the server's refusal reports a disabled one.
  BalanceDetail: {
    screen: BalanceDetailScreen,
    linking: 'balances/:balanceId',
    layout: requireAccess({ permissions: ['customers_own'] }),
  },
};
