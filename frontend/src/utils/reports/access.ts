import { type Membership, type Module, ReportGroup } from '../../api/generated';
import { i18n } from '../../i18n';
import { groupByKey } from '../lists';

/** The module of the records that each report counts. */
const reportModules: Record<ReportGroup, Module> = {
  revenue: 'checkout',
  appointments: 'appointments',
  performance: 'appointments',
  attendance: 'attendance',
};
const MONEY_GROUPS: ReportGroup[] = ['revenue', 'performance'];

/** The branches that a report covers. Without `branchIds` it covers the current branch. */
export interface ReportScope {
  label: string;
  branchIds?: string[];
}

export function listReportGroups({ modules, report_groups }: Membership): ReportGroup[] {
  return Object.values(ReportGroup).filter(
    (group) =>
      report_groups.includes(group) &&
      modules.includes('reports') &&
      modules.includes(reportModules[group]),
  );
}

/** Returns the current branch, then each set of the organization's branches that can be added up. */
export function listReportScopes(
  group: ReportGroup,
  current: Membership,
  memberships: Membership[],
): [ReportScope, ...ReportScope[]] {
  // A user has one employee record in each organization.
  const permitted = memberships.filter(
    (membership) =>
      membership.employee.id === current.employee.id &&
      listReportGroups(membership).includes(group),
  );
  const byCurrency = groupByKey(permitted, ({ brand }) =>
    MONEY_GROUPS.includes(group) ? brand.currency : '',
  );
  const labelKey = byCurrency.size > 1 ? 'reports.currencyBranches' : 'reports.allBranches';
  const combinedScopes = Array.from(byCurrency, ([currency, members]) => ({
    label: i18n.t(labelKey, { count: members.length, currency }),
    branchIds: members.map(({ branch }) => branch.id),
  }));
  return [
    { label: current.branch.name },
    ...combinedScopes.filter(({ branchIds }) => branchIds.length > 1),
  ];
}

/** Says so if, at any of `memberships`, the report counts only the user's own records. */
export function describeOwnScope(
  group: ReportGroup,
  memberships: Membership[],
): string | undefined {
  const permission = group === 'revenue' ? 'customers_all' : 'appointments_all';
  if (
    group === 'attendance' ||
    memberships.every(({ permissions }) => permissions.includes(permission))
  ) {
    return undefined;
  }
  return i18n.t(group === 'revenue' ? 'reports.ownCustomers' : 'reports.ownAppointments');
}
