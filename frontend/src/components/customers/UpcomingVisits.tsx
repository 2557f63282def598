import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { VisitRow } from './VisitRow';
import { listCustomerAppointmentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { AppText, ListSkeleton, QueryView, RowGroup, Section } from '../ui';

const VISIBLE_COUNT = 3;

export function UpcomingVisits({ customerId, onSeeAll }: { customerId: string; onSeeAll(): void }) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const query = useQuery(
    listCustomerAppointmentsOptions({
      path: { ...path, customer_id: customerId },
      query: { subset: 'upcoming', limit: VISIBLE_COUNT },
    }),
  );
  const seeAllAction = { label: t('customers.detail.seeAll'), onPress: onSeeAll };

  return (
    <Section
      title={t('customers.detail.upcoming')}
      action={query.data?.next_cursor ? seeAllAction : undefined}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText color="onSurfaceVariant">
              {t('customers.detail.noUpcoming', { branch: branch.name })}
            </AppText>
          ) : (
            <RowGroup>
              {items.map((appointment) => (
                <VisitRow key={appointment.id} appointment={appointment} />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
