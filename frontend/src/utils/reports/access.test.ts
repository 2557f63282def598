import { listReportGroups, listReportScopes } from './access';
import { buildMembership } from '../../../test/builders';

function buildBranch(name, currency = 'TWD', overrides = {}) {
  const { branch, brand } = buildMembership();
  return buildMembership({
    branch: { ...branch, id: name, name },
    brand: { ...brand, currency },
    report_groups: ['revenue', 'appointments'],
    ...overrides,
  });
}

function listScopeLabels(group, memberships) {
  return listReportScopes(group, memberships[0], memberships).map(({ label }) => label);
}

const MIXED_BRANCHES = [
  buildBranch('Central'),
  buildBranch('Riverside'),
  buildBranch('Soho', 'USD'),
];

test('a report is hidden while the module of its records is off', () => {
  const membership = buildBranch('Central', 'TWD', { modules: ['reports', 'appointments'] });

  expect(listReportGroups(membership)).toEqual(['appointments']);
});

test('revenue adds up only the branches of one currency', () => {
  expect(listScopeLabels('revenue', MIXED_BRANCHES)).toEqual(['Central', '2 branches in TWD']);
});

test('appointments add up across currencies', () => {
  expect(listScopeLabels('appointments', MIXED_BRANCHES)).toEqual(['Central', 'All 3 branches']);
});

test.each([
  ['without the report group', { report_groups: [] }],
  ['of another organization', { employee: { ...buildMembership().employee, id: 'other' } }],
])('a branch %s is not offered', (_description, overrides) => {
  const memberships = [buildBranch('Central'), buildBranch('Riverside', 'TWD', overrides)];

  expect(listScopeLabels('revenue', memberships)).toEqual(['Central']);
});
