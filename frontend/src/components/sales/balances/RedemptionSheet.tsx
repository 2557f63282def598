import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentSummary, BalanceSummary } from '../../../api/generated';
import { listCustomerAppointmentsOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useCatalog } from '../../../hooks/catalog/useCatalog';
import { useServiceCoverage } from '../../../hooks/sales/useServiceCoverage';
import { AppointmentEditorSheet } from '../../appointments/editor/AppointmentEditorSheet';
import { VisitRow } from '../../customers/VisitRow';
import { AppText, Button, ListSkeleton, QueryView, RowGroup, Sheet } from '../../ui';

/** Leads to the checkout of a visit that `balance` can pay for. */
export function RedemptionSheet({
  balance,
  onClose,
}: {
  balance: BalanceSummary;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path } = useBranch();
  const coversService = useServiceCoverage();
  const coveredService = useCatalog().data?.activeServices.find(({ id }) =>
    coversService(balance, id),
  );
  const customer = { id: balance.customer_id, name: balance.customer_name };
  const query = useQuery(
    listCustomerAppointmentsOptions({
      path: { ...path, customer_id: customer.id },
      query: { subset: 'unpaid' },
    }),
  );
  const [isBooking, setIsBooking] = useState(false);

  function openCheckout(appointmentId: string): void {
    onClose();
    navigation.navigate('Checkout', { appointmentId, balanceId: balance.id });
  }

  function renderVisits({ items }: { items: AppointmentSummary[] }) {
    const visits = items.filter(({ service_id }) => coversService(balance, service_id));
    return (
      <>
        <AppText color="onSurfaceVariant">
          {visits.length > 0
            ? t('prepaid.redemption.hint', { name: balance.name })
            : t('prepaid.redemption.noVisits', { name: customer.name })}
        </AppText>
        <RowGroup>
          {visits.map((visit) => (
            <VisitRow key={visit.id} appointment={visit} onPress={() => openCheckout(visit.id)} />
          ))}
        </RowGroup>
      </>
    );
  }

  return (
    <Sheet
      title={t('prepaid.redemption.title')}
      footer={
        <Button
          variant="secondary"
          label={t('prepaid.redemption.book')}
          onPress={() => setIsBooking(true)}
        />
      }
      onClose={onClose}
    >
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderVisits}
      </QueryView>
      {isBooking && (
        <AppointmentEditorSheet
          mode="new"
          draft={{ customer, service_id: coveredService?.id ?? null }}
          onClose={() => setIsBooking(false)}
        />
      )}
    </Sheet>
  );
}
