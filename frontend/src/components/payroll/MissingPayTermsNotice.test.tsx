import { screen, userEvent } from '@testing-library/react-native';

import { MissingPayTermsNotice } from './MissingPayTermsNotice';
import { renderScreen } from '../../../test/render';

const PAYSLIP = { employee_id: 'jonas', month: '2027-02', is_locked: false };

test('new terms start in the month of the payslip', async () => {
  await renderScreen(<MissingPayTermsNotice payslip={PAYSLIP} />);

  await userEvent.press(screen.getByRole('button', { name: 'Set pay' }));

  expect(await screen.findByRole('button', { name: 'Save from February 2027' })).toBeOnTheScreen();
});

test('a role without the permission cannot set pay', async () => {
  await renderScreen(<MissingPayTermsNotice payslip={PAYSLIP} />, {
    membership: { permissions: ['payslips_own'] },
  });

  expect(screen.queryByRole('button', { name: 'Set pay' })).toBeNull();
});
