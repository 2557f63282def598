import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CoachField } from './CoachField';
import { DuplicatePhoneWarning } from './DuplicatePhoneWarning';
import type { CustomerSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { type CustomerFormOptions, useCustomerForm } from '../../hooks/customers/useCustomerForm';
import { FormSheet, TextField } from '../form';
import { TextButton } from '../ui';

interface CustomerSheetProps extends CustomerFormOptions {
  /** Offers the customers with the same phone number in place of a new one. */
  onSelectDuplicate?(customer: CustomerSummary): void;
  onClose(): void;
}

export function CustomerSheet({ onSelectDuplicate, onClose, ...formOptions }: CustomerSheetProps) {
  const { customer } = formOptions;
  const { t } = useTranslation();
  const { hasPermission } = useBranch();
  const { form, control, submission } = useCustomerForm(formOptions);
  const [hasAllFields, setHasAllFields] = useState(customer !== undefined);
  const placeholder = t('common.optional');

  return (
    <FormSheet
      title={t(customer ? 'customers.form.editTitle' : 'customers.picker.add')}
      submission={submission}
      submitLabel={t(customer ? 'common.actions.save' : 'customers.form.submit')}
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
        placeholder={placeholder}
      />
      <DuplicatePhoneWarning
        control={control}
        customerId={customer?.id}
        onSelect={onSelectDuplicate}
      />
      {hasAllFields ? (
        <>
          <TextField
            control={control}
            name="email"
            kind="email"
            label={t('customers.form.email')}
            placeholder={placeholder}
          />
          {hasPermission('customers_all') && <CoachField control={control} customer={customer} />}
          <TextField
            control={control}
            name="notes"
            kind="multiline"
            label={t('customers.form.notes')}
            placeholder={t('customers.form.notesPlaceholder')}
          />
        </>
      ) : (
        <TextButton
          icon="add"
          label={t('customers.form.moreDetails')}
          onPress={() => setHasAllFields(true)}
        />
      )}
    </FormSheet>
  );
}
