import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../../api/generated';
import { createCustomerMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zCustomerCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { FormSheet, TextField } from '../form';

interface NewCustomerSheetProps {
  /** What was typed in the search field: a name or a phone number. */
  search: string;
  onCreated(customer: CustomerSummary): void;
  onClose(): void;
}

export function NewCustomerSheet({ search, onCreated, onClose }: NewCustomerSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const creation = useMutation(createCustomerMutation());
  const isPhoneSearch = /^[\d\s()+-]+$/.test(search);
  const { form, control, submission } = useAppForm({
    schema: zCustomerCreateRequest,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      name: isPhoneSearch ? '' : search,
      phone: isPhoneSearch ? search : '',
    },
    onSubmit: async (body) => onCreated(await creation.mutateAsync({ path, body })),
  });

  return (
    <FormSheet
      title={t('customers.picker.add')}
      submission={submission}
      submitLabel={t('customers.form.submit')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('customers.form.name')}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t('customers.form.phone')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
