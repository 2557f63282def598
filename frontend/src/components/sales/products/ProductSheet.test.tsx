import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { ProductSheet } from './ProductSheet';
import { renderScreen } from '../../../../test/render';
import { stubServer } from '../../../../test/server';

test.each([
  ['0', 'Enter at least 1.'],
  ['1001', 'Enter at most 1000.'],
  ['2.5', 'Check this entry.'],
])('%s sessions are refused with "%s"', async (text, expectedMessage) => {
  stubServer(() => ({ data: [] }));
  await renderScreen(<ProductSheet kind="program" onClose={jest.fn()} />);

  fireEvent.changeText(screen.getByLabelText('Sessions'), text);
  await userEvent.press(screen.getByRole('button', { name: 'Add program' }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a whole price is edited without decimals', async () => {
  const product = {
    name: '10 cuts',
    price: '9000.00',
    use_count: 10,
    validity_days: 90,
    service_keys: [],
  };
  stubServer(() => ({ data: [] }));

  await renderScreen(<ProductSheet kind="program" product={product} onClose={jest.fn()} />);

  expect(await screen.findByLabelText('Price')).toHaveDisplayValue('9000');
});
