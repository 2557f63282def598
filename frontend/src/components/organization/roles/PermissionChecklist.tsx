import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReportGroup, type RoleRequest } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import { toggleItem } from '../../../utils/lists';
import {
  listGroupPermissions,
  PERMISSION_GROUPS,
  togglePermission,
} from '../../../utils/organization/permissions';
import { ChoiceRow, RowGroup, Section } from '../../ui';

interface PermissionChecklistProps {
  control: Control<RoleRequest, unknown, RoleRequest>;
  isReadOnly: boolean;
}

/** What the user lacks at this branch is shown, but cannot be ticked. */
export function PermissionChecklist({ control, isReadOnly }: PermissionChecklistProps) {
  const { t } = useTranslation();
  const { hasPermission, report_groups: ownReportGroups } = useBranch();
  const { field: permissions } = useController({ control, name: 'permissions' });
  const { field: reportGroups } = useController({ control, name: 'report_groups' });

  return (
    <>
      {PERMISSION_GROUPS.map((group) => (
        <Section key={group} title={t(`roles.groups.${group}`)}>
          <RowGroup>
            {listGroupPermissions(group).map((permission) => (
              <ChoiceRow
                key={permission}
                role="checkbox"
                title={t(`roles.permissions.${permission}`)}
                isSelected={permissions.value.includes(permission)}
                isDisabled={!hasPermission(permission)}
                onPress={
                  isReadOnly
                    ? undefined
                    : () => permissions.onChange(togglePermission(permissions.value, permission))
                }
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('organization.modules.reports.name')}>
        <RowGroup>
          {Object.values(ReportGroup).map((reportGroup) => (
            <ChoiceRow
              key={reportGroup}
              role="checkbox"
              title={t(`roles.reportGroups.${reportGroup}`)}
              isSelected={reportGroups.value.includes(reportGroup)}
              isDisabled={!ownReportGroups.includes(reportGroup)}
              onPress={
                isReadOnly
                  ? undefined
                  : () => reportGroups.onChange(toggleItem(reportGroups.value, reportGroup))
              }
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
