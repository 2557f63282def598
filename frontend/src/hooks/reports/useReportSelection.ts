import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportGroup } from '../../api/generated';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import {
  describeOwnScope,
  listReportGroups,
  listReportScopes,
  type ReportScope,
} from '../../utils/reports/access';
import { getMonth } from '../../utils/time';
import { useOpenBranch } from '../auth/useOpenBranch';
import { useToday } from '../useNow';

const MONTH_PATTERN = /^\d{4}-(0[1-9]|1[0-2])$/;

/** The params of the `Reports` route. They can come from a link, so any of them may be invalid. */
export type ReportParams = { group?: ReportGroup; month?: string };

export interface ReportSelection {
  groups: ReportGroup[];
  group: ReportGroup;
  scopes: ReportScope[];
  scope: ReportScope;
  month: string;
  ownScopeNotice: string | undefined;
  /** The argument of each report's generated query options. */
  request: { path: { branch_id: string }; query: { month: string; branch_ids?: string[] } };
  setGroup(group: ReportGroup): void;
  setScope(scope: ReportScope): void;
  setMonth(month: string): void;
  /** Shows the same report for one branch, which becomes the current one. */
  showBranch(branch: { id: string; name: string }): void;
}

/** Tracks which report is shown. Returns undefined if the user may see none. */
export function useReportSelection(params: ReportParams = {}): ReportSelection | undefined {
  const { t } = useTranslation();
  const currentBranch = useBranch();
  const memberships = useAccount().account?.memberships ?? [];
  const { showToast } = useFeedback();
  const openBranch = useOpenBranch();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(params.month?.match(MONTH_PATTERN)?.[0] ?? currentMonth);
  const [chosenGroup, setGroup] = useState(params.group);
  const [chosenScope, setScope] = useState<ReportScope>();

  const groups = listReportGroups(currentBranch);
  const group = groups.find((candidate) => candidate === chosenGroup) ?? groups[0];
  if (!group) {
    return undefined;
  }

  // Each group has its own sets of branches, so a choice carries over to the closest one.
  const scopes = listReportScopes(group, currentBranch, memberships);
  const fallbackScope = (chosenScope?.branchIds && scopes[1]) ?? scopes[0];
  const scope = scopes.find(({ label }) => label === chosenScope?.label) ?? fallbackScope;
  const coveredIds = scope.branchIds ?? [currentBranch.branch.id];

  return {
    groups,
    group,
    scopes,
    scope,
    month,
    ownScopeNotice: describeOwnScope(
      group,
      memberships.filter(({ branch }) => coveredIds.includes(branch.id)),
    ),
    request: { path: currentBranch.path, query: { month, branch_ids: scope.branchIds } },
    setGroup,
    setScope,
    setMonth,
    showBranch({ id, name }) {
      openBranch(id, { name: 'Reports', params: { group, month } });
      if (id !== currentBranch.branch.id) {
        showToast({ title: t('notifications.switchedBranch', { branch: name }) });
      }
    },
  };
}
