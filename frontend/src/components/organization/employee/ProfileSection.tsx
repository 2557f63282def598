import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail } from '../../../api/generated';
import { listRolesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { ListRow, RowGroup, Section, ValueRow } from '../../ui';
import { EmployeeSheet } from '../EmployeeSheet';

export function ProfileSection({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch, hasModule } = useBranch();
  const rolesQuery = useQuery(listRolesOptions({ path }));
  const [isEditing, setIsEditing] = useState(false);
  const roles = rolesQuery.data?.filter(({ id }) => employee.role_ids.includes(id)) ?? [];

  return (
    <Section
      title={t('employment.profile')}
      action={{
        label: t('common.actions.edit'),
        accessibilityLabel: t('employment.editProfile'),
        onPress: () => setIsEditing(true),
      }}
    >
      <RowGroup>
        <ValueRow label={t('organization.employees.email')} value={employee.email} />
        <ValueRow
          label={t('organization.employees.roles', { branch: branch.name })}
          value={roles.map(({ name }) => name).join(', ')}
        />
        <ValueRow
          label={t('organization.employees.bookable')}
          value={t(employee.is_bookable ? 'employment.yes' : 'employment.no')}
        />
        {employee.is_bookable && hasModule('appointments') && (
          <ListRow
            title={t('availability.staff.title')}
            subtitle={t('availability.staff.hint')}
            onPress={() => navigation.navigate('StaffAvailability', { employeeId: employee.id })}
          />
        )}
      </RowGroup>
      {isEditing && (
        <EmployeeSheet
          employee={employee}
          rolesQuery={rolesQuery}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Section>
  );
}
