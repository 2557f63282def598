import type { StaticScreenProps } from '@react-navigation/native';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportGroup } from '../../api/generated';
import { AppointmentsReportView } from '../../components/reports/AppointmentsReportView';
import { AttendanceReportView } from '../../components/reports/AttendanceReportView';
import { PerformanceReportView } from '../../components/reports/PerformanceReportView';
import { RevenueReportView } from '../../components/reports/RevenueReportView';
import { EmptyState, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import {
  type ReportParams,
  type ReportSelection,
  useReportSelection,
} from '../../hooks/reports/useReportSelection';

const reportViews: Record<ReportGroup, ComponentType<{ selection: ReportSelection }>> = {
  revenue: RevenueReportView,
  appointments: AppointmentsReportView,
  performance: PerformanceReportView,
  attendance: AttendanceReportView,
};

export function ReportsScreen({ route }: StaticScreenProps<ReportParams | undefined>) {
  const { t } = useTranslation();
  const { branch } = useBranch();
  const selection = useReportSelection(route.params);

  if (!selection) {
    return (
      <Screen header={<ScreenHeader />}>
        <EmptyState
          illustration="lock-closed"
          title={t('common.states.noPermissionTitle')}
          message={t('common.states.noPermissionMessage', { branch: branch.name })}
        />
      </Screen>
    );
  }
  const ReportView = reportViews[selection.group];
  return <ReportView selection={selection} />;
}
