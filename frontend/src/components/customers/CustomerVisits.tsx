import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { VisitRow } from './VisitRow';
import { listCustomerAppointmentsInfiniteOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { buildMonthSections } from '../../utils/monthSections';
import { EmptyState, PagedList } from '../ui';

export interface CustomerListTabProps {
  customerId: string;
  header: ReactElement;
}

export function CustomerVisits({ customerId, header }: CustomerListTabProps) {
  const { t } = useTranslation();
  const { path, branch, timezone } = useBranch();
  const query = usePagedQuery(
    listCustomerAppointmentsInfiniteOptions({ path: { ...path, customer_id: customerId } }),
  );

  return (
    <PagedList
      query={query}
      header={header}
      buildSections={(visits) => buildMonthSections(visits, (visit) => visit.start_at, timezone)}
      renderRow={(appointment) => <VisitRow appointment={appointment} />}
      emptyState={
        <EmptyState
          illustration="calendar"
          title={t('customers.visits.emptyTitle')}
          message={t('customers.visits.emptyMessage', { branch: branch.name })}
        />
      }
    />
  );
}
