import { useMutation, useQueryClient } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { getCalendarFileUrl } from '../../api/client';
import type { VisitorBooking } from '../../api/generated';
import {
  cancelVisitorBookingMutation,
  getVisitorBookingQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useShareText } from '../../hooks/useShareText';
import { ActionTiles, AppText, Button } from '../ui';

export function BookingActions({ booking }: { booking: VisitorBooking }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { confirmAction, showError } = useFeedback();
  const shareText = useShareText();
  const isWaitlisted = booking.status === 'waitlisted';
  const textGroup = isWaitlisted ? 'waitlist' : 'booking';
  const request = { path: { token: booking.token } };
  const cancellation = useMutation({
    ...cancelVisitorBookingMutation(),
    onSuccess: (cancelledBooking) =>
      queryClient.setQueryData(getVisitorBookingQueryKey(request), cancelledBooking),
    onError: showError,
  });

  async function cancelBooking(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`visitors.${textGroup}.cancelTitle`),
      message: t(`visitors.${textGroup}.cancelMessage`),
      confirmLabel: t(`visitors.${textGroup}.cancelConfirm`),
      cancelLabel: t(`visitors.${textGroup}.keep`),
      isDestructive: true,
    });
    if (isConfirmed) {
      cancellation.mutate(request);
    }
  }

  return (
    <>
      <ActionTiles
        actions={[
          !isWaitlisted && {
            label: t('visitors.booking.addToCalendar'),
            icon: 'calendar-outline',
            // The browser hands the file to the calendar. The iOS share sheet does not offer that.
            onPress: () => openURL(getCalendarFileUrl(booking.token)).catch(showError),
          },
          {
            label: t('visitors.booking.shareLink'),
            icon: 'share-outline',
            onPress: () => shareText(booking.url),
          },
        ]}
      />
      <AppText variant="small" color="onSurfaceVariant" align="center">
        {t(`visitors.${textGroup}.linkHint`)}
      </AppText>
      {booking.can_cancel && (
        <Button
          variant="destructive"
          label={t(`visitors.${textGroup}.cancel`)}
          isLoading={cancellation.isPending}
          onPress={cancelBooking}
        />
      )}
    </>
  );
}
