import { PayslipScreen } from '../../screens/payroll/PayslipScreen';
import { SettlementScreen } from '../../screens/payroll/SettlementScreen';
import { requireAccess } from '../screenLayouts';

export const payrollRoutes = {
  Payslip: {
    screen: PayslipScreen,
    linking: 'payslip',
    layout: requireAccess({ module: 'payroll', permissions: ['payslips_own', 'salaries_manage'] }),
  },
  Settlement: {
    screen: SettlementScreen,
    linking: 'settlement',
    layout: requireAccess({ module: 'payroll', permissions: ['settlements_lock'] }),
  },
};
