import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { isConnectionError } from '../../api/errors';
import type { VisitorBooking, VisitorRebooking } from '../../api/generated';
import { getVisitorBookingOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BrandTheme } from '../../components/app/BrandTheme';
import { AppointmentStatusPill } from '../../components/appointments/AppointmentRow';
import { TimeHero } from '../../components/appointments/TimeHero';
import {
  AppText,
  Banner,
  Button,
  QrCodeCard,
  RowGroup,
  Screen,
  StatusPill,
  ValueRow,
} from '../../components/ui';
import { BookingActions } from '../../components/visitors/BookingActions';
import { VisitorHeader } from '../../components/visitors/VisitorHeader';
import { VisitorPendingScreen } from '../../components/visitors/VisitorPendingScreen';
import { useExitVisitorScreen } from '../../hooks/visitors/useExitVisitorScreen';
import { useSaveBooking, useSavedBookings } from '../../hooks/visitors/useSavedBookings';

/** A visitor receives no events, and keeps this screen open while staff scan its code. */
const REFETCH_INTERVAL_MS = 30_000;

/** The confirmation of a new booking, and the screen behind its private link. */
export function VisitorConfirmationScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const exitScreen = useExitVisitorScreen();
  const query = useQuery({
    ...getVisitorBookingOptions({ path: { token } }),
    refetchInterval: ({ state }) =>
      state.data && isUpcoming(state.data) ? REFETCH_INTERVAL_MS : false,
  });
  const savedBooking = useSavedBookings().find((candidate) => candidate.token === token);
  useSaveBooking(query.data);

  const wasRefused = query.isError && !isConnectionError(query.error);
  const booking = query.data ?? (wasRefused ? undefined : savedBooking);
  if (!booking) {
    return <VisitorPendingScreen query={query} />;
  }
  return (
    <BrandTheme brandColor={booking.brand.primary_color}>
      <Screen
        header={<VisitorHeader brand={booking.brand} branch={booking.branch} onBack={exitScreen} />}
        footer={
          !isUpcoming(booking) &&
          booking.rebooking && <RebookingButton rebooking={booking.rebooking} />
        }
        query={query}
      >
        <BookingSummary booking={booking} />
      </Screen>
    </BrandTheme>
  );
}

function getBookingState({ status, has_ended }: VisitorBooking) {
  return ['booked', 'waitlisted'].includes(status) && has_ended ? 'ended' : status;
}

function isUpcoming(booking: VisitorBooking): boolean {
  return ['booked', 'waitlisted'].includes(getBookingState(booking));
}

function RebookingButton({ rebooking }: { rebooking: VisitorRebooking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = { bookingCode: rebooking.booking_code, serviceId: rebooking.service_id };
  return (
    <Button
      label={t('visitors.booking.bookAgain')}
      onPress={() => navigation.dispatch(StackActions.replace('VisitorBooking', params))}
    />
  );
}

function BookingSummary({ booking }: { booking: VisitorBooking }) {
  const { t } = useTranslation();
  const { brand, branch, status, check_in_code: code } = booking;
  const state = getBookingState(booking);
  const badge =
    status === 'waitlisted' ? (
      <StatusPill tone="warning" label={t('visitors.waitlist.status')} />
    ) : (
      <AppointmentStatusPill status={status} />
    );

  return (
    <>
      <AppText role="heading" variant="title">
        {t(`visitors.booking.title.${state}`)}
      </AppText>
      <TimeHero
        appointment={booking}
        timezone={branch.timezone}
        currency={brand.currency}
        badge={badge}
      />
      {state === 'waitlisted' && (
        <Banner
          tone="warning"
          icon="hourglass-outline"
          title={t('classes.visitor.position', { position: booking.waitlist_position })}
          message={t('classes.visitor.waitlistHint')}
        />
      )}
      {state === 'booked' && code !== null && (
        <QrCodeCard
          text={code}
          code={code}
          size={144}
          label={t('checkIn.code.title')}
          hint={t('checkIn.code.hint')}
        />
      )}
      <RowGroup>
        <ValueRow label={t('visitors.details.name')} value={booking.visitor_name} />
        <ValueRow label={t('visitors.booking.staff')} value={booking.staff_name} />
        <ValueRow label={t('visitors.booking.address')} value={branch.address || branch.name} />
      </RowGroup>
      {isUpcoming(booking) && <BookingActions booking={booking} />}
      {!isUpcoming(booking) && state !== 'checked_in' && !booking.rebooking && (
        <AppText color="onSurfaceVariant">{t('visitors.booking.bookAgainHint')}</AppText>
      )}
    </>
  );
}
