import { screen, userEvent } from '@testing-library/react-native';

import { ClockSlots } from './ClockSlots';
import { renderScreen } from '../../../../test/render';

test.each([
  [4, 'slot2'],
  [6, 'slot4'],
])('in %s-punch mode, clocking out before %s records that slot', async (clockMode, nextKind) => {
  const onPunch = jest.fn();
  const state = { status: 'onShift', dayPunches: [], nextKind, canClockOutEarly: true };
  await renderScreen(<ClockSlots state={state} clockMode={clockMode} onPunch={onPunch} />);

  await userEvent.press(screen.getByRole('button', { name: 'Clock out, not punched yet' }));

  expect(onPunch.mock.calls).toEqual([[nextKind, { isEarlyClockOut: true }]]);
});
