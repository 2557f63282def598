import { act, screen, userEvent } from '@testing-library/react-native';
import { View } from 'react-native';

import { CheckInScanScreen } from './CheckInScanScreen';
import { buildAppointment } from '../../../test/builders';
import { renderScreen } from '../../../test/render';
import { buildRefusal, dropConnection, stubServer } from '../../../test/server';

const CODE = 'ABCDE23456';

function acceptCheckIn() {
  return { data: { ...buildAppointment('08:30', '09:30'), checked_in_at: '2027-03-02T00:00:00Z' } };
}

async function renderScanner(permission = 'granted') {
  const scanner = {
    requestPermission: jest.fn().mockResolvedValue(permission),
    openSettings: jest.fn(),
    Preview: (props) => <View testID="camera" {...props} />,
  };
  const clock = { time: 0, getNow: () => new Date(clock.time) };
  await renderScreen(<CheckInScanScreen />, { adapters: { scanner, clock } });
  return { scanner, clock };
}

/** Reports all `texts` within one tick. */
function reportScans(...texts) {
  const { onScan } = screen.getByTestId('camera').props;
  return act(async () => texts.forEach((text) => onScan(text)));
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

test('five reports of one code in one tick make one request and one message', async () => {
  const requests = stubServer(acceptCheckIn);
  await renderScanner();

  await reportScans(CODE, CODE, CODE, CODE, CODE);

  expect(await screen.findAllByText('Checked in at 08:00')).toHaveLength(1);
  expect(requests).toHaveLength(1);
});

test('a code that stays in view is not sent again', async () => {
  const requests = stubServer(acceptCheckIn);
  const { clock } = await renderScanner();

  for (const time of [0, 1500, 3000, 4500]) {
    clock.time = time;
    await reportScans(CODE);
  }

  await screen.findByText('Checked in at 08:00');
  expect(requests).toHaveLength(1);
});

test('the next customer’s code is sent at once', async () => {
  const requests = stubServer(acceptCheckIn);
  await renderScanner();

  await reportScans(CODE);
  await reportScans('FGHJK789AB');

  await screen.findByText('Checked in at 08:00');
  expect(requests).toHaveLength(2);
});

test('a foreign QR code is refused without a request', async () => {
  const requests = stubServer(acceptCheckIn);
  await renderScanner();

  await reportScans('WIFI:S:Studio;T:WPA;P:secret;;');

  expect(screen.getByText('Code not recognized')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test.each([
  ['check_in_other_branch', { branch: 'Old Town' }, 'This booking is at Old Town.'],
  [
    'check_in_too_early',
    { date: '2027-03-02', time: '09:00' },
    'Too early. Check-in opens at 09:00 on 2 March.',
  ],
])('the refusal %s is worded with its details', async (code, params, expectedMessage) => {
  stubServer(() => buildRefusal(code, params));
  await renderScanner();

  await reportScans(CODE);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a scan that lost its connection can be retried', async () => {
  stubServer(dropConnection);
  await renderScanner();
  await reportScans(CODE);
  await screen.findByText('No connection, try again');
  stubServer(acceptCheckIn);

  await pressButton('Try again');

  expect(await screen.findByText('Checked in at 08:00')).toBeOnTheScreen();
});

test('a denied camera starts once it is allowed', async () => {
  const { scanner } = await renderScanner('denied');
  scanner.requestPermission.mockResolvedValue('granted');

  await pressButton('Allow the camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a camera that cannot be asked for again leads to Settings', async () => {
  const { scanner } = await renderScanner('blocked');

  await pressButton('Open Settings');

  expect(scanner.openSettings).toHaveBeenCalled();
});

test('the torch button turns the torch on', async () => {
  await renderScanner();

  await pressButton('Turn the torch on');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});
