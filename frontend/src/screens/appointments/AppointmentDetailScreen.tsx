import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAppointmentOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AppointmentFacts } from '../../components/appointments/AppointmentFacts';
import { AppointmentHero } from '../../components/appointments/AppointmentHero';
import { AppointmentNotes } from '../../components/appointments/AppointmentNotes';
import { CheckInButton } from '../../components/appointments/CheckInButton';
import {
  AppointmentEditorSheet,
  type EditorMode,
} from '../../components/appointments/editor/AppointmentEditorSheet';
import {
  ActionTiles,
  AppText,
  BlockSkeleton,
  Button,
  getCurrentData,
  PendingScreen,
  Row,
  Screen,
  ScreenHeader,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useStatusActions } from '../../hooks/appointments/useStatusActions';
import { useNow } from '../../hooks/useNow';
import { getCheckInOpeningTime } from '../../utils/appointments/checkIn';
import { isOpenStatus } from '../../utils/appointments/status';
import { formatDateTime } from '../../utils/time';

export function AppointmentDetailScreen({ route }: StaticScreenProps<{ appointmentId: string }>) {
  const { appointmentId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, timezone, canUse, hasPermission } = useBranch();
  const now = useNow();
  const query = useQuery(
    getAppointmentOptions({ path: { ...path, appointment_id: appointmentId } }),
  );
  const actions = useStatusActions(appointmentId);
  const [editorMode, setEditorMode] = useState<EditorMode>();
  const title = t('appointments.detail.title');

  const appointment = getCurrentData(query);
  if (!appointment) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[204, 140, 66]} />}
      />
    );
  }

  const { status, class_session_id: classSessionId } = appointment;
  const isSeat = classSessionId !== null;
  const isOpen = isOpenStatus(status);
  const isOverdue = status === 'booked' && now >= new Date(appointment.start_at);
  const canCancel = hasPermission('appointments_cancel');
  const canCheckIn = hasPermission('appointments_check_in');
  const isAwaitingCheckIn = canCheckIn && status === 'booked' && now < new Date(appointment.end_at);
  const checkInOpeningTime = getCheckInOpeningTime(appointment);
  const canComplete = status === 'checked_in' || isOverdue;
  const canRestore = status === 'no_show' || (status === 'cancelled' && canCancel);
  const canCheckOut =
    canUse('orders_checkout', 'checkout') &&
    appointment.payment_status === 'unpaid' &&
    status !== 'cancelled';
  // Checkout also completes the appointment, so it takes the place of "Mark as completed".
  const completionVariant = isAwaitingCheckIn || canRestore ? 'secondary' : 'primary';

  const footer = (canCheckOut || canComplete || canRestore || isAwaitingCheckIn) && (
    <>
      {isAwaitingCheckIn && now < checkInOpeningTime && (
        <AppText variant="small" color="onSurfaceVariant" align="center">
          {t('checkIn.opensAt', { when: formatDateTime(checkInOpeningTime, timezone) })}
        </AppText>
      )}
      <Row gap="sm">
        {canCheckOut && (
          <Button
            variant={completionVariant}
            label={t('sales.checkout.title')}
            isFlexible
            onPress={() => navigation.navigate('Checkout', { appointmentId })}
          />
        )}
        {canComplete && !canCheckOut && (
          <Button
            variant={completionVariant}
            label={t('appointments.detail.complete')}
            isFlexible
            isLoading={actions.isPending}
            onPress={actions.completeAppointment}
          />
        )}
        {canRestore && (
          <Button
            label={t('appointments.detail.restore')}
            isFlexible
            isLoading={actions.isPending}
            onPress={actions.restoreAppointment}
          />
        )}
        {isAwaitingCheckIn && <CheckInButton appointment={appointment} isFlexible />}
      </Row>
    </>
  );
  const editButton = (
    <TextButton label={t('common.actions.edit')} onPress={() => setEditorMode('edit')} />
  );

  return (
    <Screen
      header={<ScreenHeader title={title} action={editButton} />}
      footer={footer}
      query={query}
    >
      <AppointmentHero appointment={appointment} />
      <AppointmentFacts appointment={appointment} />
      <ActionTiles
        actions={[
          isSeat && {
            label: t('classes.roster.open'),
            icon: 'people-outline',
            onPress: () => navigation.navigate('ClassRoster', { classSessionId }, { pop: true }),
          },
          isOpen &&
            !isSeat && {
              label: t('appointments.detail.move'),
              icon: 'swap-horizontal-outline',
              onPress: () => setEditorMode('move'),
            },
          !isSeat && {
            label: t('schedule.copy.action'),
            icon: 'copy-outline',
            onPress: () =>
              navigation.navigate('CopyAppointments', { appointmentIds: [appointmentId] }),
          },
          status === 'checked_in' &&
            canCheckIn && {
              label: t('checkIn.undo'),
              icon: 'arrow-undo-outline',
              onPress: actions.undoCheckIn,
            },
          canComplete &&
            canCheckOut && {
              label: t('appointments.detail.completeShort'),
              icon: 'checkmark-done-outline',
              onPress: actions.completeAppointment,
            },
          isOverdue && {
            label: t('appointments.detail.noShow'),
            icon: 'person-remove-outline',
            onPress: actions.markNoShow,
          },
          isOpen &&
            canCancel && {
              label: t('appointments.detail.cancel'),
              icon: 'close-circle-outline',
              onPress: isSeat
                ? () => actions.cancelSeat(appointment.customer_name)
                : actions.cancelAppointment,
            },
        ]}
      />
      <AppointmentNotes appointment={appointment} />
      {editorMode && (
        <AppointmentEditorSheet
          mode={editorMode}
          appointment={appointment}
          onClose={() => setEditorMode(undefined)}
        />
      )}
    </Screen>
  );
}
