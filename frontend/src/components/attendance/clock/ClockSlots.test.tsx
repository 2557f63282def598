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

test('punched overtime says that it needs a request', async () => {
  const dayPunches = [{ kind: 'ot_start', punched_at: '2027-03-02T10:00:00Z' }];
  const state = { status: 'onOvertime', dayPunches };

  await renderScreen(<ClockSlots state={state} clockMode={4} onPunch={jest.fn()} />);

  expect(screen.getByText(/paid once you request it/)).toBeOnTheScreen();
});
