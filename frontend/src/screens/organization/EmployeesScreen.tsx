import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EmployeeResponse } from '../../api/generated';
import { listEmployeesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmployeeAvatar } from '../../components/identity/EmployeeAvatar';
import { EmployeeStatusPill } from '../../components/organization/employee/EmployeeStatusPill';
import { InvitationSheet } from '../../components/organization/employee/InvitationSheet';
import {
  Button,
  EmptyState,
  ListRow,
  NoResults,
  QueryView,
  RowList,
  Screen,
  ScreenHeader,
  SearchField,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { formatList, joinDetails } from '../../utils/text';

export function EmployeesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch } = useBranch();
  const query = useQuery(listEmployeesOptions({ path }));
  const [search, setSearch] = useState('');
  const [isInviting, setIsInviting] = useState(false);
  const inviteAction = {
    label: t('organization.employees.add'),
    onPress: () => setIsInviting(true),
  };

  const employeeCount = query.data?.length ?? 0;
  const matches = (query.data ?? []).filter(({ name, email, employee_number }) =>
    `${name} ${email} ${employee_number}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const sections = [
    {
      key: 'current',
      title: branch.name,
      items: matches.filter(({ status }) => status !== 'left'),
    },
    {
      key: 'former',
      title: t('employment.list.former'),
      items: matches.filter(({ status }) => status === 'left'),
    },
  ];
  const emptyState = search ? (
    <NoResults search={search} />
  ) : (
    <EmptyState
      illustration="people"
      title={t('employment.list.emptyTitle')}
      message={t('employment.list.emptyMessage')}
      action={inviteAction}
    />
  );

  function renderEmployee(employee: EmployeeResponse) {
    return (
      <ListRow
        leading={<EmployeeAvatar employeeId={employee.id} name={employee.name} />}
        title={employee.name}
        subtitle={joinDetails(
          formatList(employee.role_names),
          t('employment.list.number', { number: employee.employee_number }),
        )}
        trailing={<EmployeeStatusPill employee={employee} />}
        onPress={() => navigation.navigate('Employee', { employeeId: employee.id })}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('organization.employees.title')} />}
      fab={employeeCount > 1 ? inviteAction : undefined}
      footer={employeeCount === 1 && <Button {...inviteAction} />}
      query={query}
      isScrollable={false}
    >
      <RowList
        header={
          <SearchField
            placeholder={t('employment.list.search')}
            value={search}
            onChange={setSearch}
          />
        }
        sections={sections.filter(({ items }) => items.length > 0)}
        getKey={({ id }) => id}
        renderRow={renderEmployee}
        emptyState={<QueryView query={query}>{() => emptyState}</QueryView>}
        refetch={query.refetch}
      />
      {isInviting && <InvitationSheet onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}
