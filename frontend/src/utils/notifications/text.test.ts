import { describeNotification, formatUnreadCount } from './text';

test('a notification’s date is formatted for the reader', () => {
  const params = {
    customer_name: 'Hana Sato',
    service_name: 'Yoga',
    date: '2027-03-02',
    time: '10:00',
  };

  expect(describeNotification({ kind: 'appointment_booked', params }).body).toBe(
    'Hana Sato · Yoga\nTue 2 Mar, 10:00',
  );
});

test('a kind from a newer server asks for an update', () => {
  expect(describeNotification({ kind: 'future_kind', params: {} }).body).toBe(
    'Update Foyer to read it.',
  );
});

test('the unread count stops at 99+', () => {
  expect([99, 100].map(formatUnreadCount)).toEqual(['99', '99+']);
});
