import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail } from '../../../api/generated';
import { Icon, ListRow, RowGroup } from '../../ui';

/** Bookings that are still with the employee, who will not be there for them. */
export function UncoveredBookingRows({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      {employee.uncovered_bookings.map(({ branch_id, branch_name, booking_count, first_date }) => (
        <ListRow
          key={branch_id}
          leading={<Icon name="alert-circle" color="warning" />}
          title={t('reassignment.uncovered', { count: booking_count })}
          subtitle={t('reassignment.uncoveredFrom', { branch: branch_name, date: first_date })}
          onPress={() =>
            navigation.navigate('Reassignment', {
              branchId: branch_id,
              staffId: employee.id,
              firstDate: first_date,
            })
          }
        />
      ))}
    </RowGroup>
  );
}
