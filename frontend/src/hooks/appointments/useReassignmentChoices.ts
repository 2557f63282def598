import { useState } from 'react';

import type { ReassignableBooking, Reassignment } from '../../api/generated';
import { isClassSession } from '../../utils/appointments/scheduleEntry';

export const CANCEL_CHOICE = 'cancel';
export const KEEP_CHOICE = 'keep';

/** A choice is a free colleague's id, `CANCEL_CHOICE` or `KEEP_CHOICE`. */
export function isPossibleChoice(booking: ReassignableBooking, choice: string): boolean {
  if (choice === CANCEL_CHOICE) {
    return booking.is_cancellable;
  }
  return choice === KEEP_CHOICE || booking.free_staff_ids.includes(choice);
}

/** Tracks what happens to each booking. Until the user chooses, that is the server's suggestion. */
export function useReassignmentChoices() {
  const [choicesById, setChoicesById] = useState<Record<string, string>>({});

  function getChoice(booking: ReassignableBooking): string {
    const choice = choicesById[booking.record.id] ?? booking.suggested_staff_id;
    // A refetch can show that the chosen colleague is no longer free.
    return choice && isPossibleChoice(booking, choice) ? choice : KEEP_CHOICE;
  }

  /** Leaves out the bookings for which `choice` is not possible. */
  function applyChoice(bookings: ReassignableBooking[], choice: string): void {
    const entries = bookings
      .filter((booking) => isPossibleChoice(booking, choice))
      .map((booking) => [booking.record.id, choice]);
    setChoicesById({ ...choicesById, ...Object.fromEntries(entries) });
  }

  function buildReassignments(bookings: ReassignableBooking[]): Reassignment[] {
    return bookings
      .filter((booking) => getChoice(booking) !== KEEP_CHOICE)
      .map((booking) => ({
        ...(isClassSession(booking.record)
          ? { class_session_id: booking.record.id }
          : { appointment_id: booking.record.id }),
        version: booking.record.version,
        staff_id: getChoice(booking) === CANCEL_CHOICE ? null : getChoice(booking),
      }));
  }

  return {
    getChoice,
    applyChoice,
    buildReassignments,
    hasChoices: Object.keys(choicesById).length > 0,
  };
}

export type ReassignmentChoices = ReturnType<typeof useReassignmentChoices>;
