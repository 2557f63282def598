/** A visitor has no account, so their phone keeps their bookings, which also works offline. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { VisitorBooking } from '../../api/generated';
import { zVisitorBooking } from '../../api/generated/zod.gen';
import { useAdapters } from '../../contexts/AdaptersContext';
import { useSession } from '../../contexts/SessionContext';
import { useNow } from '../useNow';

const STORAGE_KEY = 'foyer.visitorBookings';

// Earlier app versions stored bookings without `rebooking`.
const storedBookingSchema = zVisitorBooking.extend({
  rebooking: zVisitorBooking.shape.rebooking.default(null),
});

async function loadBookings(): Promise<VisitorBooking[]> {
  const storedText = (await AsyncStorage.getItem(STORAGE_KEY)) ?? '[]';
  return storedBookingSchema.array().safeParse(JSON.parse(storedText)).data ?? [];
}

function isUpcoming(booking: VisitorBooking, now: Date): boolean {
  return ['booked', 'waitlisted'].includes(booking.status) && new Date(booking.end_at) > now;
}

async function storeBooking(booking: VisitorBooking, now: Date): Promise<void> {
  const otherBookings = (await loadBookings()).filter(({ token }) => token !== booking.token);
  const bookings = [...otherBookings, booking]
    .filter((candidate) => isUpcoming(candidate, now))
    .sort((first, second) => Date.parse(first.start_at) - Date.parse(second.start_at));
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(bookings));
}

const savedBookingsOptions = queryOptions({
  queryKey: [STORAGE_KEY],
  queryFn: loadBookings,
  networkMode: 'always',
});

export function useSavedBookings(): VisitorBooking[] {
  const now = useNow();
  const { data: bookings = [] } = useQuery(savedBookingsOptions);
  return bookings.filter((booking) => isUpcoming(booking, now));
}

/** Keeps `booking` on the phone, unless staff are signed in and so act for someone else. */
export function useSaveBooking(booking: VisitorBooking | undefined): void {
  const queryClient = useQueryClient();
  const { clock } = useAdapters();
  const isSignedOut = useSession().token === null;

  useEffect(() => {
    if (booking && isSignedOut) {
      void storeBooking(booking, clock.getNow()).then(() =>
        queryClient.invalidateQueries(savedBookingsOptions),
      );
    }
  }, [booking, clock, isSignedOut, queryClient]);
}
