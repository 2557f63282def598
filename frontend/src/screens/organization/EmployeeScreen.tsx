import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getEmployeeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmployeeAvatar } from '../../components/identity/EmployeeAvatar';
import { EmployeePhotoField } from '../../components/identity/EmployeePhotoField';
import { IdCardRow } from '../../components/identity/IdCardRow';
import { BranchRolesSection } from '../../components/organization/employee/BranchRolesSection';
import { DepartureActions } from '../../components/organization/employee/DepartureActions';
import { EmployeeStatusPill } from '../../components/organization/employee/EmployeeStatusPill';
import { EmploymentSection } from '../../components/organization/employee/EmploymentSection';
import { ProfileSection } from '../../components/organization/employee/ProfileSection';
import { UncoveredBookingRows } from '../../components/organization/employee/UncoveredBookingRows';
import { PayTermsPrompt } from '../../components/payroll/PayTermsPrompt';
import { PayTermsSection } from '../../components/payroll/PayTermsSection';
import {
  AppText,
  Banner,
  BlockSkeleton,
  ListRow,
  QueryView,
  Row,
  RowGroup,
  Screen,
  ScreenHeader,
  Stack,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

export function EmployeeScreen({ route }: StaticScreenProps<{ employeeId: string }>) {
  const { t } = useTranslation();
  const { path, branch, canUse } = useBranch();
  const canManagePay = canUse('salaries_manage', 'payroll');
  const query = useQuery(
    getEmployeeOptions({ path: { ...path, employee_id: route.params.employeeId } }),
  );

  return (
    <Screen header={<ScreenHeader title={t('employment.employee')} />} query={query}>
      <QueryView query={query} skeleton={<BlockSkeleton heights={[64, 52, 168, 104]} />}>
        {(employee) => (
          <>
            <Row gap="lg">
              {employee.is_editable ? (
                <EmployeePhotoField employeeId={employee.id} name={employee.name} />
              ) : (
                <EmployeeAvatar employeeId={employee.id} name={employee.name} size={64} />
              )}
              <Stack isFlexible gap="xs" align="flex-start">
                <AppText role="heading" variant="title">
                  {employee.name}
                </AppText>
                <AppText color="onSurfaceVariant">
                  {t('identity.card.number', { number: employee.employee_number })}
                </AppText>
                <EmployeeStatusPill employee={employee} />
              </Stack>
            </Row>
            {!employee.is_editable && (
              <Banner tone="neutral" icon="lock-closed-outline" title={t('employment.readOnly')} />
            )}
            <UncoveredBookingRows employee={employee} />
            {canManagePay &&
              employee.home_branch_id === branch.id &&
              employee.status !== 'left' && (
                <PayTermsPrompt employeeId={employee.id} hireDate={employee.hire_date} />
              )}
            <RowGroup>
              <IdCardRow employeeId={employee.id} />
            </RowGroup>
            <ProfileSection employee={employee} />
            {employee.status !== 'left' && <BranchRolesSection employee={employee} />}
            <EmploymentSection employee={employee} />
            {employee.home_branch_id === branch.id ? (
              <>
                <HomeBranchSections employeeId={employee.id} canManagePay={canManagePay} />
                <DepartureActions employee={employee} />
              </>
            ) : (
              <Banner tone="neutral" title={t('employment.managedAtHomeBranch')} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

interface HomeBranchSectionsProps {
  employeeId: string;
  canManagePay: boolean;
}

function HomeBranchSections({ employeeId, canManagePay }: HomeBranchSectionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();

  return (
    <>
      {canManagePay && <PayTermsSection employeeId={employeeId} />}
      <RowGroup>
        {canUse('punches_edit', 'attendance') && (
          <ListRow
            icon="calendar-outline"
            title={t('attendance.month.title')}
            onPress={() => navigation.navigate('Attendance', { employeeId })}
          />
        )}
        {canManagePay && (
          <ListRow
            icon="wallet-outline"
            title={t('payroll.payslip.title')}
            onPress={() => navigation.navigate('Payslip', { employeeId })}
          />
        )}
      </RowGroup>
    </>
  );
}
