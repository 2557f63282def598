import { act, renderHook } from '@testing-library/react-native';

import { CANCEL_CHOICE, useReassignmentChoices } from './useReassignmentChoices';
import { buildAppointment } from '../../../test/builders';

function buildBooking(overrides = {}) {
  return {
    record: buildAppointment('10:00', '11:00'),
    free_staff_ids: ['theo', 'priya'],
    suggested_staff_id: 'theo',
    is_cancellable: true,
    ...overrides,
  };
}

test('an untouched booking goes to the suggested colleague', () => {
  const { result } = renderHook(useReassignmentChoices);

  expect(result.current.buildReassignments([buildBooking()])).toMatchObject([{ staff_id: 'theo' }]);
});

test('cancelling all skips a paid booking', () => {
  const bookings = [
    buildBooking(),
    buildBooking({ record: buildAppointment('14:00', '15:00'), is_cancellable: false }),
  ];
  const { result } = renderHook(useReassignmentChoices);

  act(() => result.current.applyChoice(bookings, CANCEL_CHOICE));

  expect(result.current.buildReassignments(bookings)).toMatchObject([
    { staff_id: null },
    { staff_id: 'theo' },
  ]);
});

test('a chosen colleague who is no longer free is not sent', () => {
  const { result } = renderHook(useReassignmentChoices);

  act(() => result.current.applyChoice([buildBooking()], 'priya'));

  expect(result.current.buildReassignments([buildBooking({ free_staff_ids: ['theo'] })])).toEqual(
    [],
  );
});
