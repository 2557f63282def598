import { screen, userEvent } from '@testing-library/react-native';

import { AdjustmentSheet } from './AdjustmentSheet';
import { buildBalance } from '../../../../test/builders';
import { renderScreen } from '../../../../test/render';
import { stubServer } from '../../../../test/server';

test('switching to Remove limits the count to the uses left', async () => {
  const requests = stubServer(() => ({}));
  await renderScreen(
    <AdjustmentSheet balance={buildBalance({ uses_left: 1 })} onClose={jest.fn()} />,
  );
  await userEvent.paste(screen.getByLabelText('Reason'), 'Used on paper');
  await userEvent.press(screen.getByRole('button', { name: 'Increase Uses' }));

  await userEvent.press(screen.getByRole('radio', { name: 'Remove' }));
  await userEvent.press(screen.getByRole('button', { name: 'Remove 1 use' }));

  expect(JSON.parse(requests[0].data).use_change).toBe(-1);
});
