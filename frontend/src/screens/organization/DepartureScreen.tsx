import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { DeparturePreview, EmployeeDetail } from '../../api/generated';
import { getEmployeeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { StaffBookingLists } from '../../components/appointments/StaffBookingLists';
import { DateField, SubmitButton, SwitchField } from '../../components/form';
import { EmployeeAvatar } from '../../components/identity/EmployeeAvatar';
import { CustomerHandoverField } from '../../components/organization/employee/CustomerHandoverField';
import {
  BlockSkeleton,
  ListRow,
  ListSkeleton,
  PendingScreen,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDepartureForm } from '../../hooks/organization/useDepartureForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { formatDate } from '../../utils/time';

export function DepartureScreen({ route }: StaticScreenProps<{ employeeId: string }>) {
  const { t } = useTranslation();
  const path = { ...useBranch().path, employee_id: route.params.employeeId };
  const query = useQuery(getEmployeeOptions({ path }));
  return query.data ? (
    <DepartureEditor employee={query.data} />
  ) : (
    <PendingScreen
      title={t('employment.departure.title')}
      query={query}
      skeleton={<BlockSkeleton heights={[72, 76, 60]} />}
    />
  );
}

function DepartureEditor({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const { control, submission, previewQuery, choices, lastDay, hasLastDayPassed, consequence } =
    useDepartureForm(employee);
  useDiscardGuard(submission.hasUnsavedChanges);
  const submitLabel = t('employment.departure.submit', { date: formatDate(lastDay, 'dayMonth') });

  function renderHandover(preview: DeparturePreview) {
    return (
      <>
        {preview.brands.map((customers) => (
          <CustomerHandoverField key={customers.brand_id} control={control} customers={customers} />
        ))}
        <StaffBookingLists preview={preview} choices={choices} />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('employment.departure.title')} />}
      footer={
        previewQuery.data && (
          <SubmitButton submission={submission} submitLabel={submitLabel} isDestructive />
        )
      }
    >
      <ListRow
        leading={<EmployeeAvatar employeeId={employee.id} name={employee.name} size={48} />}
        title={employee.name}
        subtitle={consequence}
      />
      <DateField
        control={control}
        name="last_day"
        label={t('employment.lastDay')}
        isDateDisabled={(date) => date < employee.hire_date}
      />
      {!hasLastDayPassed && (
        <RowGroup>
          <SwitchField
            control={control}
            name="should_end_access_now"
            title={t('employment.departure.endAccessNow')}
            subtitle={t('employment.departure.endAccessNowHint')}
          />
        </RowGroup>
      )}
      <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={4} />}>
        {renderHandover}
      </QueryView>
    </Screen>
  );
}
