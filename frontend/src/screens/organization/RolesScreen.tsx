import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RoleResponse } from '../../api/generated';
import { listRolesOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  AppText,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  StatusPill,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { summarizeRole } from '../../utils/organization/permissions';

export function RolesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, brand } = useBranch();
  const query = useQuery(listRolesOptions({ path }));
  const addAction = { label: t('roles.add'), onPress: () => navigation.navigate('Role') };

  function renderRoles(roles: RoleResponse[]) {
    if (roles.length === 0) {
      return (
        <EmptyState
          illustration="key"
          title={t('roles.emptyTitle')}
          message={t('roles.emptyMessage')}
          action={addAction}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {roles.map((role) => (
            <ListRow
              key={role.id}
              title={role.name}
              subtitle={summarizeRole(role)}
              trailing={
                <StatusPill label={t('roles.employeeCount', { count: role.employee_count })} />
              }
              onPress={() => navigation.navigate('Role', { roleId: role.id })}
            />
          ))}
        </RowGroup>
        <AppText variant="small" color="onSurfaceVariant">
          {t('roles.description', { brand: brand.name })}
        </AppText>
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('roles.title')} />}
      fab={query.data?.length ? addAction : undefined}
      query={query}
    >
      <QueryView query={query}>{renderRoles}</QueryView>
    </Screen>
  );
}
