import { screen } from '@testing-library/react-native';

import { ClosuresScreen } from './ClosuresScreen';
import { renderScreen } from '../../../test/render';
import { stubServer } from '../../../test/server';

test('someone who may edit closures sees no head-office notice', async () => {
  stubServer(() => ({ data: [] }));

  await renderScreen(<ClosuresScreen />, { membership: { is_default_merchant: true } });
  await screen.findByText('No closures planned');

  expect(screen.queryByText('Head-office data')).toBeNull();
});
