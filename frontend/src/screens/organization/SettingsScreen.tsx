import { useTranslation } from 'react-i18next';

import type { Permission } from '../../api/generated';
import { BranchSettings } from '../../components/organization/BranchSettings';
import { BusinessSettings } from '../../components/organization/BusinessSettings';
import { ModuleSwitches } from '../../components/organization/ModuleSwitches';
import { TEAM_PERMISSIONS, TeamSettings } from '../../components/organization/TeamSettings';
import { Screen, ScreenHeader } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

/** Each of these opens a section of the screen. */
export const SETTINGS_PERMISSIONS: Permission[] = ['settings_edit', ...TEAM_PERMISSIONS];

export function SettingsScreen() {
  const { t } = useTranslation();
  const { hasPermission } = useBranch();

  return (
    <Screen header={<ScreenHeader title={t('organization.settings.title')} />}>
      {hasPermission('settings_edit') && <BranchSettings />}
      {TEAM_PERMISSIONS.some(hasPermission) && <TeamSettings />}
      {hasPermission('settings_edit') && <BusinessSettings />}
      {hasPermission('settings_edit') && <ModuleSwitches />}
    </Screen>
  );
}
