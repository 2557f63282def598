import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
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

export function EmployeesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const query = useQuery(listEmployeesOptions({ path }));
  const rolesQuery = useQuery(listRolesOptions({ path }));
  const [isAdding, setIsAdding] = useState(false);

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
        onPress={() => navigation.navigate('Employee', { employeeId: id })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('organization.employees.title')} />}
      fab={{ label: t('organization.employees.add'), onPress: () => setIsAdding(true) }}
      query={query}
    >
      <QueryView query={query}>
        {(employees) => <RowGroup>{employees.map(renderEmployee)}</RowGroup>}
      </QueryView>
      {isAdding && <EmployeeSheet rolesQuery={rolesQuery} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
}
