import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ContractRow } from './ContractRow';
import { CustomerSigningSheet } from './CustomerSigningSheet';
import type { ContractSummary } from '../../api/generated';
import { listCustomerContractsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { Button, EmptyState, ListSkeleton, QueryView, RowGroup } from '../ui';

export function CustomerContracts({ customer }: { customer: { id: string; name: string } }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const query = useQuery(
    listCustomerContractsOptions({ path: { ...path, customer_id: customer.id } }),
  );
  const [isSigning, setIsSigning] = useState(false);
  const signAction = { label: t('contracts.customer.sign'), onPress: () => setIsSigning(true) };

  function renderContracts(contracts: ContractSummary[]) {
    if (contracts.length === 0) {
      return (
        <EmptyState
          illustration="document-text"
          title={t('contracts.customer.emptyTitle')}
          message={t('contracts.customer.emptyMessage')}
          action={signAction}
        />
      );
    }
    return (
      <>
        <RowGroup>
          {contracts.map((contract) => (
            <ContractRow key={contract.id} contract={contract} />
          ))}
        </RowGroup>
        <Button icon="create-outline" {...signAction} />
      </>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {renderContracts}
      </QueryView>
      {isSigning && (
        <CustomerSigningSheet
          customerId={customer.id}
          customerName={customer.name}
          onClose={() => setIsSigning(false)}
        />
      )}
    </>
  );
}
