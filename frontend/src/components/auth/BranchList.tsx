import { useTranslation } from 'react-i18next';

import type { Membership } from '../../api/generated';
import { useAccount } from '../../contexts/AccountContext';
import { useOpenBranch } from '../../hooks/auth/useOpenBranch';
import { formatList } from '../../utils/text';
import { BrandLogo, Icon, ListRow, RowGroup, Section, StatusPill } from '../ui';

export function BranchList({ memberships }: { memberships: Membership[] }) {
  const brands = new Map(memberships.map(({ brand }) => [brand.id, brand]));
  return Array.from(brands.values(), (brand) => (
    <Section key={brand.id} title={brand.name}>
      <RowGroup>
        {memberships
          .filter((membership) => membership.brand.id === brand.id)
          .map((membership) => (
            <BranchRow key={membership.branch.id} membership={membership} />
          ))}
      </RowGroup>
    </Section>
  ));
}

function BranchRow({ membership: { brand, branch, role_names } }: { membership: Membership }) {
  const { t } = useTranslation();
  const openBranch = useOpenBranch();
  const isCurrent = useAccount().currentMembership?.branch.id === branch.id;

  return (
    <ListRow
      leading={<BrandLogo brand={brand} />}
      title={branch.name}
      subtitle={formatList(role_names)}
      hasChevron={!isCurrent}
      onPress={() => openBranch(branch.id)}
      trailing={
        <>
          {branch.is_head_office && <StatusPill label={t('auth.branches.headOffice')} />}
          {isCurrent && <Icon name="checkmark-circle" size={24} color="primary" />}
        </>
      }
    />
  );
}
