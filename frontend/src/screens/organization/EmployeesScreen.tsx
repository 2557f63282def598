import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeResponse } from '../../api/generated';
import {
  listEmployeesOptions,
  listRolesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { EmployeeSheet } from '../../components/organization/EmployeeSheet';
import {
  Avatar,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useItemEditor } from '../../hooks/useItemEditor';

export function EmployeesScreen() {
  const { t } = useTranslation();
  const { path } = useBranch();
  const query = useQuery(listEmployeesOptions({ path }));
  const rolesQuery = useQuery(listRolesOptions({ path }));
  const editor = useItemEditor<EmployeeResponse>();

  function renderEmployee(employee: EmployeeResponse) {
    const { id, name, status, role_ids } = employee;
    const roles = rolesQuery.data?.filter((role) => role_ids.includes(role.id));
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} />}
        title={name}
        subtitle={roles?.map((role) => role.name).join(', ')}
        trailing={
          status !== 'active' && (
            <StatusPill tone="warning" label={t(`organization.employees.status.${status}`)} />
          )
        }
        onPress={() => editor.open(employee)}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('organization.employees.title')} />}
      fab={{ label: t('organization.employees.add'), onPress: editor.open }}
      query={query}
    >
      <QueryView query={query}>
        {(employees) => <RowGroup>{employees.map(renderEmployee)}</RowGroup>}
      </QueryView>
      {editor.isOpen && (
        <EmployeeSheet employee={editor.item} rolesQuery={rolesQuery} onClose={editor.close} />
      )}
    </Screen>
  );
}
