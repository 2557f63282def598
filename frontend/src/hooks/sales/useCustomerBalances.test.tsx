import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useSessionsLeftText } from './useCustomerBalances';
import { buildBalance } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { stubServer } from '../../../test/server';

const CATALOG = { services: [{ id: 'training', service_key: 'training-key' }], resources: [] };
const BALANCES = [
  buildBalance({ uses_left: 1, service_keys: [] }),
  buildBalance({ uses_left: 3, service_keys: ['training-key'] }),
  buildBalance({ uses_left: 5, service_keys: ['stretch-key'] }),
];

function SessionsLeft({ serviceId }) {
  return <Text>{useSessionsLeftText('hana', serviceId)}</Text>;
}

beforeEach(() => {
  stubServer(({ url }) => ({ data: url.includes('catalog') ? CATALOG : { items: BALANCES } }));
});

test('only balances that cover the service are counted', async () => {
  await renderScreen(<SessionsLeft serviceId="training" />);

  expect(await screen.findByText('4 sessions left')).toBeOnTheScreen();
});

test('every balance is counted until a service is chosen', async () => {
  await renderScreen(<SessionsLeft serviceId={null} />);

  expect(await screen.findByText('9 sessions left')).toBeOnTheScreen();
});
