import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RehireSheet } from './RehireSheet';
import type { EmployeeDetail } from '../../../api/generated';
import { cancelDepartureMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { ListRow, RowGroup } from '../../ui';

/** Ending an employment, and the two ways back. For the employee's home branch. */
export function DepartureActions({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, employee: ownRecord } = useBranch();
  const { showError, showToast } = useFeedback();
  const [isRehiring, setIsRehiring] = useState(false);
  const cancellation = useMutation({
    ...cancelDepartureMutation(),
    onSuccess: ({ name }) => showToast({ title: t('employment.departure.cancelled', { name }) }),
    onError: showError,
  });
  const hasLeft = employee.status === 'left';
  const isLeaving = !hasLeft && employee.last_day !== null;

  if (!employee.is_editable || employee.is_default_merchant || employee.id === ownRecord.id) {
    return null;
  }
  return (
    <>
      <RowGroup>
        {hasLeft && (
          <ListRow
            icon="person-add-outline"
            title={t('employment.rehire.action')}
            onPress={() => setIsRehiring(true)}
          />
        )}
        {isLeaving && (
          <ListRow
            icon="arrow-undo-outline"
            title={t('employment.departure.cancel')}
            subtitle={t('employment.departure.cancelHint')}
            hasChevron={false}
            isDisabled={cancellation.isPending}
            onPress={() => cancellation.mutate({ path: { ...path, employee_id: employee.id } })}
          />
        )}
        {!hasLeft && (
          <ListRow
            icon="person-remove-outline"
            title={t(isLeaving ? 'employment.departure.change' : 'employment.departure.title')}
            titleColor="error"
            onPress={() => navigation.navigate('Departure', { employeeId: employee.id })}
          />
        )}
      </RowGroup>
      {isRehiring && <RehireSheet employee={employee} onClose={() => setIsRehiring(false)} />}
    </>
  );
}
