import { useQueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { DayView } from './DayView';
import { buildAppointment } from '../../../../test/builders';
import { renderScreen } from '../../../../test/render';
import { stubServer } from '../../../../test/server';
import { createChangeBatcher } from '../../../api/invalidation';
import { GUTTER_WIDTH, PIXELS_PER_MINUTE } from '../../../utils/appointments/gridGeometry';
import { EMPTY_FILTER } from '../../../utils/appointments/scheduleFilter';
import { CardFrame } from '../grid/CardFrame';

// Every card renders one frame, so the frame's calls count the cards' renders.
jest.mock('../grid/CardFrame', () => ({ CardFrame: jest.fn(({ children }) => children) }));

const WAIT_OPTIONS = { timeout: 10_000 };
const STAFF = Array.from({ length: 15 }, (_, index) => ({
  id: `staff-${index}`,
  name: `Coach ${index}`,
}));
const APPOINTMENTS = Array.from({ length: 200 }, (_, index) => {
  const hour = 10 + Math.floor(index / STAFF.length);
  return buildAppointment(`${hour}:00`, `${hour}:30`, {
    id: `appointment-${index}`,
    customer_name: `Customer ${index}`,
    staff_id: STAFF[index % STAFF.length].id,
  });
});

/** Renders the day, and returns a function that reports a change of its appointments. */
async function renderBusyDay() {
  const schedule = {
    hours: { weekday: 1, open_minute: 600, close_minute: 1440, breaks: [] },
    staff: STAFF,
    appointments: APPOINTMENTS,
    class_sessions: [],
    unavailable_periods: [],
  };
  stubServer(({ method, data }) => {
    if (method === 'get') {
      return { data: JSON.parse(JSON.stringify(schedule)) };
    }
    const [first, ...others] = APPOINTMENTS;
    const moved = { ...first, ...JSON.parse(data), end_at: '2027-03-02T10:45:00+08:00' };
    schedule.appointments = [...others, moved];
    return { data: moved };
  });
  const captureQueryClient = jest.fn();
  function BusyDay() {
    captureQueryClient(useQueryClient());
    return <DayView date="2027-03-02" filter={EMPTY_FILTER} mode="staff" onBook={jest.fn()} />;
  }
  await renderScreen(<BusyDay />);
  await screen.findByText('Customer 199', {}, WAIT_OPTIONS);
  jest.mocked(CardFrame).mockClear();

  return (appointments) => {
    schedule.appointments = appointments;
    createChangeBatcher(captureQueryClient.mock.lastCall[0]).addChange({ topic: 'appointments' });
  };
}

function getRenderedCustomers() {
  return new Set(jest.mocked(CardFrame).mock.calls.map(([{ label }]) => label.split(',')[0]));
}

test('a drag re-renders no other of 200 cards', async () => {
  await renderBusyDay();
  // The grid starts 30 minutes before the first card.
  const start = { x: GUTTER_WIDTH + 10, y: 40 * PIXELS_PER_MINUTE };
  const translationY = 15 * PIXELS_PER_MINUTE;
  const end = { ...start, y: start.y + translationY, translationY };

  await act(async () =>
    fireGestureHandler(getByGestureTestId('card-drag'), [
      { ...start, state: State.BEGAN },
      { ...start, state: State.ACTIVE },
      end,
      { ...end, state: State.END },
    ]),
  );
  await screen.findByText('Undo', {}, WAIT_OPTIONS);

  expect(getRenderedCustomers()).toEqual(new Set(['Customer 0']));
});

test('an event about one booking re-renders no other of 200 cards', async () => {
  const reportChange = await renderBusyDay();
  const booking = buildAppointment('10:30', '11:00', { staff_id: STAFF[0].id });

  reportChange([booking, ...APPOINTMENTS]);
  await screen.findByText(booking.customer_name, {}, WAIT_OPTIONS);

  expect(getRenderedCustomers()).toEqual(new Set([booking.customer_name]));
});
