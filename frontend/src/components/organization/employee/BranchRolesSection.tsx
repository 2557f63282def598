import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchRolesSheet } from './BranchRolesSheet';
import type { EmployeeBranch, EmployeeDetail, Membership } from '../../../api/generated';
import { useAccount } from '../../../contexts/AccountContext';
import { useBranch } from '../../../contexts/BranchContext';
import { formatList } from '../../../utils/text';
import { ListRow, RowGroup, Section, SelectSheet } from '../../ui';

export function BranchRolesSection({ employee }: { employee: EmployeeDetail }) {
  const { t } = useTranslation();
  const ownEmployeeId = useBranch().employee.id;
  const memberships = useAccount().account?.memberships ?? [];
  const [editedMembership, setEditedMembership] = useState<Membership>();
  const [isChoosingBranch, setIsChoosingBranch] = useState(false);

  // A user has one employee id in each organization.
  const managedMemberships = memberships.filter(
    (membership) =>
      membership.employee.id === ownEmployeeId && membership.permissions.includes('employees_edit'),
  );
  const unassignedMemberships = managedMemberships.filter(
    ({ branch }) => !employee.branches.some(({ id }) => id === branch.id),
  );
  const findMembership = (branchId: string) =>
    managedMemberships.find(({ branch }) => branch.id === branchId);

  function renderBranch({ id, name, role_names }: EmployeeBranch) {
    const membership = findMembership(id);
    return (
      <ListRow
        key={id}
        title={name}
        detail={formatList(role_names) || t('employment.roles.none')}
        onPress={membership && (() => setEditedMembership(membership))}
      />
    );
  }

  return (
    <Section title={t('roles.title')}>
      <RowGroup>
        {employee.branches.map(renderBranch)}
        {unassignedMemberships.length > 0 && (
          <ListRow
            icon="add"
            title={t('employment.roles.addBranch')}
            titleColor="primary"
            hasChevron={false}
            onPress={() => setIsChoosingBranch(true)}
          />
        )}
      </RowGroup>
      {isChoosingBranch && (
        <SelectSheet
          title={t('employment.roles.addBranch')}
          options={unassignedMemberships.map(({ brand, branch }) => ({
            value: branch.id,
            label: branch.name,
            description: brand.name,
          }))}
          value={undefined}
          onSelect={(branchId) => setEditedMembership(findMembership(branchId))}
          onClose={() => setIsChoosingBranch(false)}
        />
      )}
      {editedMembership && (
        <BranchRolesSheet
          employee={employee}
          membership={editedMembership}
          onClose={() => setEditedMembership(undefined)}
        />
      )}
    </Section>
  );
}
