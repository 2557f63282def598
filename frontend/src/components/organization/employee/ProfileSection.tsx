import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileSheet } from './ProfileSheet';
import type { EmployeeDetail } from '../../../api/generated';
import { resendInvitationMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { ListRow, RowGroup, Section, ValueRow } from '../../ui';

export function ProfileSection({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, hasModule } = useBranch();
  const { showError, showToast } = useFeedback();
  const [isEditing, setIsEditing] = useState(false);
  const invitation = useMutation({
    ...resendInvitationMutation(),
    onSuccess: () =>
      showToast({ title: t('employment.invitation.sent', { email: employee.email }) }),
    onError: showError,
  });
  const hasRoleHere = employee.role_names.length > 0;
  const editAction = {
    label: t('common.actions.edit'),
    accessibilityLabel: t('employment.editProfile'),
    onPress: () => setIsEditing(true),
  };

  return (
    <Section title={t('employment.profile')} action={employee.is_editable ? editAction : undefined}>
      <RowGroup>
        <ValueRow
          label={t('organization.employees.email')}
          value={employee.email || t('account.deletion.deleted')}
        />
        {hasRoleHere && employee.email !== '' && !employee.has_signed_in && (
          <ListRow
            title={t('employment.invitation.resend')}
            titleColor="primary"
            subtitle={t('employment.invitation.pending')}
            hasChevron={false}
            isDisabled={invitation.isPending}
            onPress={() => invitation.mutate({ path: { ...path, employee_id: employee.id } })}
          />
        )}
        {hasRoleHere && (
          <ValueRow
            label={t('organization.employees.bookable')}
            value={t(employee.is_bookable ? 'employment.yes' : 'employment.no')}
          />
        )}
        {hasRoleHere && employee.is_bookable && hasModule('appointments') && (
          <ListRow
            title={t('availability.staff.title')}
            subtitle={t('availability.staff.hint')}
            onPress={() => navigation.navigate('StaffAvailability', { employeeId: employee.id })}
          />
        )}
      </RowGroup>
      {isEditing && <ProfileSheet employee={employee} onClose={() => setIsEditing(false)} />}
    </Section>
  );
}
