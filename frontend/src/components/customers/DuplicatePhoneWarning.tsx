import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CustomerListRow } from './CustomerListRow';
import type { CustomerSummary } from '../../api/generated';
import { listCustomersWithPhoneOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import type { CustomerForm } from '../../hooks/customers/useCustomerForm';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Banner, RowGroup } from '../ui';

interface DuplicatePhoneWarningProps extends Pick<CustomerForm, 'control'> {
  /** The customer being edited, who is not their own duplicate. */
  customerId?: string;
  onSelect?(customer: CustomerSummary): void;
}

export function DuplicatePhoneWarning({
  control,
  customerId,
  onSelect,
}: DuplicatePhoneWarningProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const phone = useDebouncedValue(useWatch({ control, name: 'phone' }).trim());
  const { data: matches = [] } = useQuery({
    ...listCustomersWithPhoneOptions({ path, query: { phone } }),
    enabled: phone !== '',
  });
  const duplicates = matches.filter(({ id }) => id !== customerId);

  if (duplicates.length === 0) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        title={t('customers.duplicates.title', { count: duplicates.length })}
        message={t('customers.duplicates.message')}
      />
      <RowGroup>
        {duplicates.map((customer) => (
          <CustomerListRow key={customer.id} customer={customer} onSelect={onSelect} />
        ))}
      </RowGroup>
    </>
  );
}
