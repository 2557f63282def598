import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listRolesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EmptyState, PendingScreen, Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { RoleForm } from '../../components/organization/roles/RoleForm';

/** Without `roleId` it creates a role. */
export function RoleScreen({ route }: StaticScreenProps<{ roleId: string } | undefined>) {
  const roleId = route.params?.roleId;
  const { t } = useTranslation();
  const query = useQuery(listRolesOptions({ path: useBranch().path }));
  const role = query.data?.find(({ id }) => id === roleId);

  if (role || !roleId) {
    return <RoleForm role={role} />;
  }
  if (!query.data) {
    return <PendingScreen query={query} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState illustration="key" title={t('roles.deleted')} message={t('errors.not_found')} />
    </Screen>
  );
}
