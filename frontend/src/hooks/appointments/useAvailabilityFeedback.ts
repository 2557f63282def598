import { useState } from 'react';

import type { AffectedAppointmentsResponse } from '../../api/generated';
import { useFeedback } from '../../contexts/FeedbackContext';

/**
 * Ends an edit of hours, blocked time or closures. If it left bookings in unavailable time,
 * `affected` holds them for an `AffectedAppointmentsSheet`. Otherwise `onDone` runs.
 */
export function useAvailabilityFeedback(onDone: () => void) {
  const { showToast } = useFeedback();
  const [affected, setAffected] = useState<AffectedAppointmentsResponse>();

  function reportSaved(result: AffectedAppointmentsResponse, toastTitle: string): void {
    if (result.affected_appointments.length + result.affected_class_sessions.length > 0) {
      setAffected(result);
    } else {
      showToast({ title: toastTitle });
      onDone();
    }
  }

  return { affected, reportSaved };
}
