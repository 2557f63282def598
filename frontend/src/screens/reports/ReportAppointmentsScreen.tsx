import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary } from '../../api/generated';
import { listAppointmentsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AppointmentRow } from '../../components/appointments/AppointmentRow';
import { EmptyState, PagedList, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import type { AppointmentFilter } from '../../hooks/reports/useRecordLinks';
import { useDaySections } from '../../hooks/useDaySections';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { type AppointmentSubject, formatAppointmentSubject } from '../../utils/reports/text';

/** The appointments behind a figure of a report. */
export function ReportAppointmentsScreen({
  route,
}: StaticScreenProps<{ filter: AppointmentFilter; subject?: AppointmentSubject }>) {
  const { t } = useTranslation();
  const { filter, subject } = route.params;
  const title = subject ? formatAppointmentSubject(subject) : t('reports.appointments.figure');
  const { path } = useBranch();
  const query = usePagedQuery(listAppointmentsInfiniteOptions({ path, query: filter }));
  const buildSections = useDaySections((appointment: AppointmentSummary) => appointment.start_at);

  return (
    <Screen header={<ScreenHeader title={title} />} query={query} isScrollable={false}>
      <PagedList
        query={query}
        buildSections={buildSections}
        renderRow={(appointment) => <AppointmentRow appointment={appointment} />}
        emptyState={
          <EmptyState
            illustration="calendar"
            title={t('common.states.noResultsTitle')}
            message={t('reports.appointments.noMatches')}
          />
        }
      />
    </Screen>
  );
}
