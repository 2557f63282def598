import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listApprovalCountsOptions,
  listApprovalsInfiniteOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { RequestRow } from '../../components/attendance/requests/RequestRow';
import {
  BrandLogo,
  EmptyState,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  SegmentedControl,
  Stack,
} from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { useOpenBranch } from '../../hooks/auth/useOpenBranch';
import { usePagedQuery } from '../../hooks/usePagedQuery';

const TABS = ['pending', 'decided'] as const;

export function ApprovalsScreen() {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const [tab, setTab] = useState<(typeof TABS)[number]>('pending');
  const query = usePagedQuery(
    listApprovalsInfiniteOptions({ path, query: { is_pending: tab === 'pending' } }),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('attendance.approvals.title')} />}
      query={query}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          <Stack gap="md">
            <SegmentedControl
              options={TABS.map((value) => ({
                value,
                label: t(`attendance.approvals.tabs.${value}.name`),
              }))}
              value={tab}
              onChange={setTab}
            />
            {tab === 'pending' && <OtherBranchApprovals />}
          </Stack>
        }
        buildSections={(items) =>
          items.length > 0 ? [{ key: tab, title: branch.name, items }] : []
        }
        renderRow={(request) => <RequestRow request={request} hasEmployee />}
        emptyState={
          <EmptyState
            illustration="checkmark-done-circle"
            title={t(`attendance.approvals.tabs.${tab}.emptyTitle`)}
            message={t('attendance.approvals.emptyMessage', { branch: branch.name })}
          />
        }
      />
    </Screen>
  );
}

/** A request is decided at its employee's home branch, so each row switches to that branch. */
function OtherBranchApprovals() {
  const { t } = useTranslation();
  const { path } = useBranch();
  const memberships = useAccount().account?.memberships ?? [];
  const openBranch = useOpenBranch();
  const { data: counts = [] } = useQuery(listApprovalCountsOptions({ path }));
  const countsByBranchId = new Map(counts.map((row) => [row.branch_id, row.pending_count]));
  const otherMemberships = memberships.filter(
    ({ branch }) => branch.id !== path.branch_id && countsByBranchId.has(branch.id),
  );

  if (otherMemberships.length === 0) {
    return null;
  }
  return (
    <Section title={t('attendance.approvals.otherBranches')}>
      <RowGroup>
        {otherMemberships.map(({ brand, branch }) => (
          <ListRow
            key={branch.id}
            leading={<BrandLogo brand={brand} size={40} />}
            title={branch.name}
            subtitle={t('attendance.approvals.count', {
              count: countsByBranchId.get(branch.id) ?? 0,
            })}
            onPress={() => openBranch(branch.id, { name: 'Approvals', params: undefined })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
