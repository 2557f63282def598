import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listRolesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { RoleForm } from '../../components/organization/roles/RoleForm';
import {
  BlockSkeleton,
  EmptyState,
  PendingScreen,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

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
    return <PendingScreen query={query} skeleton={<BlockSkeleton heights={[76, 208, 208]} />} />;
  }
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState illustration="key" title={t('roles.deleted')} message={t('errors.not_found')} />
    </Screen>
  );
}
