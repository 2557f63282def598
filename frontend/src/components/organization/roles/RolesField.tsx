import { useQuery } from '@tanstack/react-query';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { listRolesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { summarizeRole } from '../../../utils/organization/permissions';
import { ChecklistField, type FieldBinding } from '../../form';
import { ListSkeleton, QueryView } from '../../ui';

/** The roles that the user may grant at `branch`. */
export function RolesField<Values extends FieldValues>({
  branch,
  ...binding
}: FieldBinding<Values, string[]> & { branch: { id: string; name: string } }) {
  const { t } = useTranslation();
  const query = useQuery(listRolesOptions({ path: { branch_id: branch.id } }));
  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={4} />}>
      {(roles) => (
        <ChecklistField
          {...binding}
          label={t('organization.employees.roles', { branch: branch.name })}
          hint={roles.every((role) => role.is_grantable) ? undefined : t('roles.someHidden')}
          options={roles
            .filter((role) => role.is_grantable)
            .map((role) => ({
              value: role.id,
              label: role.name,
              description: summarizeRole(role),
            }))}
        />
      )}
    </QueryView>
  );
}
