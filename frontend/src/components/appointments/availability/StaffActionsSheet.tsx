import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockedTimeSheet } from './BlockedTimeSheet';
import { useBranch } from '../../../contexts/BranchContext';
import { ListRow, RowGroup, Sheet } from '../../ui';
import type { StaffColumn } from '../grid/ColumnHeaders';

interface StaffActionsSheetProps {
  staff: StaffColumn;
  date: string;
  onClose(): void;
}

export function StaffActionsSheet({ staff, date, onClose }: StaffActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useBranch();
  const [isBlocking, setIsBlocking] = useState(false);

  function openAvailability(): void {
    onClose();
    navigation.navigate('StaffAvailability', { employeeId: staff.id });
  }

  if (isBlocking) {
    return (
      <BlockedTimeSheet target={{ staff_id: staff.id, date, minute: null }} onClose={onClose} />
    );
  }
  return (
    <Sheet title={staff.name} onClose={onClose}>
      <RowGroup>
        <ListRow
          icon="remove-circle-outline"
          title={t('availability.blockedTime.newTitle')}
          subtitle={t('availability.blockedTime.hint')}
          onPress={() => setIsBlocking(true)}
        />
        {hasPermission('employees_edit') && (
          <ListRow
            icon="time-outline"
            title={t('availability.staff.title')}
            subtitle={t('availability.staff.hint')}
            onPress={openAvailability}
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
