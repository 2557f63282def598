import type { ApiClient } from './api';
import type { Business } from './business';
import { getInstant } from './environment';

/** Books Ivy Lin through the public route, and returns her confirmation. */
export async function bookAsVisitor(api: ApiClient, { owner, serviceId }: Business, time: string) {
  const { booking_code } = await owner.api.get('/booking-settings');
  return api.post(`/public/branches/${booking_code}/bookings`, {
    service_id: serviceId,
    staff_id: null,
    start_at: getInstant(time),
    name: 'Ivy Lin',
    phone: '0900123456',
  });
}
