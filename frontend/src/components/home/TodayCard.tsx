import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary, TodayAppointments } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { useNow } from '../../hooks/useNow';
import { formatAttendeeName, getCheckInOpeningTime } from '../../utils/appointments/checkIn';
import { getFirstName } from '../../utils/names';
import { preventWrapping } from '../../utils/text';
import { formatDate, formatDuration, formatTime, getMinutesBetween } from '../../utils/time';
import { CheckInButton } from '../appointments/CheckInButton';
import { AppText, Button, HeroCard, HeroPerson, HeroStats } from '../ui';

export function TodayCard({
  date,
  appointments,
}: {
  date: string;
  appointments: TodayAppointments;
}) {
  const { t } = useTranslation();
  const [nextAppointment] = appointments.upcoming;
  const footer = nextAppointment ? (
    <NextAppointment key={nextAppointment.id} appointment={nextAppointment} />
  ) : (
    <AppText color="onHeroVariant">
      {t(appointments.total_count === 0 ? 'home.noneBooked' : 'home.noneLeft')}
    </AppText>
  );

  return (
    <HeroCard label={formatDate(date, 'long')} footer={footer}>
      <HeroStats
        stats={[
          { label: t('home.counts.total'), value: appointments.total_count },
          { label: t('home.counts.checkedIn'), value: appointments.checked_in_count },
          { label: t('home.counts.completed'), value: appointments.completed_count },
          { label: t('home.counts.noShow'), value: appointments.no_show_count },
        ]}
      />
    </HeroCard>
  );
}

function NextAppointment({ appointment }: { appointment: AppointmentSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timezone, hasPermission } = useBranch();
  const now = useNow();
  const canCheckIn =
    hasPermission('appointments_check_in') && now >= getCheckInOpeningTime(appointment);
  const minutesUntilStart = getMinutesBetween(now, appointment.start_at);
  const { class_session_id: classSessionId } = appointment;
  const isLate = minutesUntilStart < 0 && classSessionId === null;
  const startedKey = isLate ? 'home.nextLate' : 'home.nextNow';
  const description = t(minutesUntilStart > 0 ? 'home.nextIn' : startedKey, {
    time: formatTime(appointment.start_at, timezone),
    staff: getFirstName(appointment.staff_name),
    duration: preventWrapping(formatDuration(Math.abs(minutesUntilStart))),
  });

  if (classSessionId !== null) {
    const openRoster = () => navigation.navigate('ClassRoster', { classSessionId });
    return (
      <HeroPerson
        icon="people-outline"
        name={appointment.service_name}
        description={description}
        onPress={openRoster}
      >
        <Button variant="onHero" isCompact label={t('home.openRoster')} onPress={openRoster} />
      </HeroPerson>
    );
  }
  return (
    <HeroPerson
      name={formatAttendeeName(appointment)}
      description={description}
      onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
    >
      {canCheckIn && <CheckInButton appointment={appointment} variant="onHero" isCompact />}
    </HeroPerson>
  );
}
