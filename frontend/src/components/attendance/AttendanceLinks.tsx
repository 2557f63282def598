import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { MenuSection } from '../organization/MenuSection';
import { ListRow, RowGroup } from '../ui';

export function OwnAttendanceLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();
  return (
    <RowGroup>
      {canUse('requests_own', 'attendance') && (
        <ListRow
          icon="document-text-outline"
          title={t('attendance.requests.title')}
          onPress={() => navigation.navigate('AttendanceRequests')}
        />
      )}
      {canUse('punches_own', 'attendance') && (
        <ListRow
          icon="calendar-outline"
          title={t('attendance.month.ownTitle')}
          onPress={() => navigation.navigate('Attendance')}
        />
      )}
      {canUse('payslips_own', 'payroll') && (
        <ListRow
          icon="wallet-outline"
          title={t('payroll.payslip.ownTitle')}
          onPress={() => navigation.navigate('Payslip')}
        />
      )}
    </RowGroup>
  );
}

/** The rows of the More tab. Without a Clock tab, they include the user's own. */
export function AttendanceMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse } = useBranch();
  return (
    <>
      {!canUse('punches_own', 'attendance') && <OwnAttendanceLinks />}
      <MenuSection title={t('organization.settings.team')}>
        {canUse('requests_approve', 'attendance') && (
          <ListRow
            icon="checkmark-done-outline"
            title={t('attendance.approvals.title')}
            onPress={() => navigation.navigate('Approvals')}
          />
        )}
        {canUse('appointments_all', 'appointments') && (
          <ListRow
            icon="medkit-outline"
            title={t('reassignment.leave.title')}
            onPress={() => navigation.navigate('LeaveReassignment')}
          />
        )}
        {canUse('punches_edit', 'attendance') && (
          <ListRow
            icon="time-outline"
            title={t('attendance.team.title')}
            onPress={() => navigation.navigate('TeamAttendance')}
          />
        )}
        {canUse('settlements_lock', 'payroll') && (
          <ListRow
            icon="lock-closed-outline"
            title={t('payroll.settlement.title')}
            subtitle={t('payroll.settlement.hint')}
            onPress={() => navigation.navigate('Settlement')}
          />
        )}
      </MenuSection>
    </>
  );
}
