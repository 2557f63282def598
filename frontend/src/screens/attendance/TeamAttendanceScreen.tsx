import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listTeamAttendanceOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmployeeTotalsRow } from '../../components/attendance/EmployeeTotalsRow';
import { AttendanceExportButton } from '../../components/exports/ExportButtons';
import {
  EmptyState,
  MonthStepper,
  QueryView,
  RowList,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useToday } from '../../hooks/useNow';
import { getMonth } from '../../utils/time';

export function TeamAttendanceScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch } = useBranch();
  const [month, setMonth] = useState(getMonth(useToday()));
  const query = useQuery(listTeamAttendanceOptions({ path: { ...path, month } }));
  const items = query.data ?? [];

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('attendance.team.title')}
          action={items.length > 0 && <AttendanceExportButton month={month} />}
        />
      }
      query={query}
      isScrollable={false}
    >
      <RowList
        header={<MonthStepper month={month} onChange={setMonth} />}
        sections={
          items.length > 0
            ? [{ key: month, title: t('attendance.team.basedAt', { branch: branch.name }), items }]
            : []
        }
        getKey={(employee) => employee.employee_id}
        renderRow={(employee) => (
          <EmployeeTotalsRow
            employee={employee}
            onPress={() =>
              navigation.navigate('Attendance', { employeeId: employee.employee_id, month })
            }
          />
        )}
        emptyState={
          <QueryView query={query}>
            {() => (
              <EmptyState
                illustration="people"
                title={t('attendance.team.emptyTitle')}
                message={t('attendance.team.emptyMessage', { branch: branch.name })}
              />
            )}
          </QueryView>
        }
        refetch={query.refetch}
      />
    </Screen>
  );
}
