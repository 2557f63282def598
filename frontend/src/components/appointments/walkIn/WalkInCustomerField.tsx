import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../../../api/generated';
import { listCustomersOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import type { WalkInForm } from '../../../hooks/appointments/useWalkInForm';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { formatPhone } from '../../../utils/phone';
import { TextField } from '../../form';
import { Avatar, ListRow, RowGroup, TextButton } from '../../ui';

const SUGGESTION_COUNT = 3;

/** The name of a new customer, with matching existing customers to pick instead. */
export function WalkInCustomerField({ form: { control, setValue } }: { form: WalkInForm }) {
  const { t } = useTranslation();
  const { path, brand, hasPermission } = useBranch();
  const [customerId, name] = useWatch({ control, name: ['customer_id', 'customer_name'] });
  const search = useDebouncedValue(name.trim());
  const isSearching = customerId === null && search !== '' && hasPermission('customers_own');
  const { data: suggestions } = useQuery({
    ...listCustomersOptions({ path, query: { search, limit: SUGGESTION_COUNT } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });

  function selectCustomer(customer: CustomerSummary): void {
    setValue('customer_id', customer.id);
    setValue('customer_name', customer.name);
  }

  if (customerId !== null) {
    return (
      <RowGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={t('schedule.walkIn.existingCustomer')}
          trailing={
            <TextButton
              label={t('schedule.walkIn.changeCustomer')}
              onPress={() => setValue('customer_id', null)}
            />
          }
        />
      </RowGroup>
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="customer_name"
        kind="name"
        label={t('customers.form.name')}
        placeholder={t('schedule.walkIn.namePlaceholder')}
        autoFocus
      />
      {isSearching && (
        <RowGroup>
          {suggestions?.items.map((customer) => (
            <ListRow
              key={customer.id}
              leading={<Avatar name={customer.name} size={32} />}
              title={customer.name}
              detail={customer.phone ? formatPhone(customer.phone, brand.phone_region) : undefined}
              hasChevron={false}
              onPress={() => selectCustomer(customer)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
