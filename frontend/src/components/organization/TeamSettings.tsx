import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Permission } from '../../api/generated';
import { listEmployeesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { ListRow, RowGroup, Section, StatusPill } from '../ui';

/** Each of these opens a row of the section. */
export const TEAM_PERMISSIONS: Permission[] = ['employees_edit', 'roles_edit', 'audit_log_view'];

export function TeamSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, hasPermission } = useBranch();
  const { data: employees = [] } = useQuery({
    ...listEmployeesOptions({ path }),
    enabled: hasPermission('employees_edit'),
  });
  const onboardingCount = employees.filter(({ status }) => status === 'onboarding').length;

  return (
    <Section title={t('organization.settings.team')}>
      <RowGroup>
        {hasPermission('employees_edit') && (
          <ListRow
            icon="people-outline"
            title={t('organization.employees.title')}
            trailing={
              onboardingCount > 0 && (
                <StatusPill
                  tone="warning"
                  label={t('employment.onboardingCount', { count: onboardingCount })}
                />
              )
            }
            onPress={() => navigation.navigate('Employees')}
          />
        )}
        {hasPermission('roles_edit') && (
          <ListRow
            icon="key-outline"
            title={t('roles.title')}
            onPress={() => navigation.navigate('Roles')}
          />
        )}
        {hasPermission('audit_log_view') && (
          <ListRow
            icon="reader-outline"
            title={t('audit.title')}
            onPress={() => navigation.navigate('AuditLog')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
