import type { ParseKeys } from 'i18next';

import type { AccessRequirement } from './AccessGuard';
import type { FilledIconName } from '../components/ui';

interface TabDefinition extends AccessRequirement {
  labelKey: ParseKeys;
  icon: FilledIconName;
}

const tabDefinitions = {
  Home: { labelKey: 'common.tabs.home', icon: 'home' },
  Schedule: {
    labelKey: 'common.tabs.schedule',
    icon: 'calendar',
    module: 'appointments',
    permissions: ['appointments_own'],
  },
  Customers: { labelKey: 'customers.title', icon: 'people', permissions: ['customers_own'] },
  Clock: {
    labelKey: 'attendance.clock.tab',
    icon: 'time',
    module: 'attendance',
    permissions: ['punches_own'],
  },
  More: { labelKey: 'common.tabs.more', icon: 'grid' },
} satisfies Record<string, TabDefinition>;

export type TabName = keyof typeof tabDefinitions;

export function getTabDefinition(routeName: string): TabDefinition {
  return tabDefinitions[routeName as TabName];
}
