import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { Module, Permission } from '../api/generated';
import { EmptyState, Screen, ScreenHeader } from '../components/ui';
import { type CurrentBranch, useBranch } from '../contexts/BranchContext';

export interface AccessRequirement {
  module?: Module;
  /** Any one of these is enough. */
  permissions?: Permission[];
}

export function isAccessible(
  branch: CurrentBranch,
  { module, permissions }: AccessRequirement,
): boolean {
  return (
    (!module || branch.hasModule(module)) &&
    (!permissions || permissions.some(branch.hasPermission))
  );
}

/** Explains why a screen is unavailable. A link, or a change of role, can lead to one. */
export function AccessGuard({
  requirement,
  children,
}: PropsWithChildren<{ requirement: AccessRequirement }>) {
  const { t } = useTranslation();
  const currentBranch = useBranch();
  const branch = currentBranch.branch.name;

  if (isAccessible(currentBranch, requirement)) {
    return children;
  }
  return (
    <Screen header={<ScreenHeader />}>
      {isAccessible(currentBranch, { module: requirement.module }) ? (
        <EmptyState
          illustration="lock-closed"
          title={t('common.states.noPermissionTitle')}
          message={t('common.states.noPermissionMessage', { branch })}
        />
      ) : (
        <EmptyState
          illustration="toggle"
          title={t('errors.module_disabled')}
          message={t('common.states.moduleDisabledMessage', { branch })}
        />
      )}
    </Screen>
  );
}
