import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { describeFailure, type Failure } from '../../api/errors';
import type { AppointmentDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { getFirstName } from '../../utils/names';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { Avatar, Banner, Button, ListRow, RowGroup, StatusPill } from '../ui';

export function CheckInSuccess({ appointment }: { appointment: AppointmentDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone } = useBranch();
  const time = formatTime(appointment.checked_in_at ?? appointment.start_at, timezone);

  return (
    <>
      <Banner tone="success" title={t('checkIn.doneAt', { time })} />
      <RowGroup>
        <ListRow
          leading={<Avatar name={appointment.visitor_name ?? appointment.customer_name} />}
          title={formatAttendeeName(appointment)}
          subtitle={joinDetails(
            formatTime(appointment.start_at, timezone),
            appointment.service_name,
            getFirstName(appointment.staff_name),
          )}
          trailing={
            appointment.payment_status === 'paid' && (
              <StatusPill tone="success" label={t('sales.paymentStatuses.paid')} />
            )
          }
          onPress={() =>
            navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
          }
        />
      </RowGroup>
    </>
  );
}

export function CheckInRefusal({ failure, onRetry }: { failure: Failure; onRetry(): void }) {
  const { t } = useTranslation();
  const { hasPermission } = useBranch();
  const title = describeFailure(failure);

  switch (failure.code) {
    case 'code_not_recognized': {
      const hintKey = hasPermission('appointments_all') ? 'unrecognizedHint' : 'ownCustomersHint';
      return <Banner tone="error" title={title} message={t(`checkIn.scanner.${hintKey}`)} />;
    }
    case 'not_found':
      return (
        <Banner
          tone="error"
          title={t('errors.code_not_recognized')}
          message={t('identity.card.unknown')}
        />
      );
    case 'already_checked_in':
    case 'check_in_too_early':
      return <Banner tone="warning" title={title} />;
    case 'no_connection':
    case 'timeout':
      return (
        <>
          <Banner tone="error" icon="cloud-offline-outline" title={title} />
          <Button label={t('common.actions.tryAgain')} onPress={onRetry} />
        </>
      );
    default:
      return <Banner tone="error" title={title} />;
  }
}
