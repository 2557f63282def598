import { screen } from '@testing-library/react-native';

import { RevenueCard } from './RevenueCard';
import { renderScreen } from '../../../../test/render';
import { buildRefusal, stubServer } from '../../../../test/server';

test('a period above the limit says why it has no revenue', async () => {
  stubServer(() => buildRefusal('period_too_long', { max_years: 3 }));

  await renderScreen(<RevenueCard range={{ first_date: '2020-01-01', last_date: '2027-03-02' }} />);

  expect(await screen.findByText('Choose a period of up to 3 years.')).toBeVisible();
});
