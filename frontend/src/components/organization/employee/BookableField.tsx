import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type FieldBinding, SwitchField } from '../../form';
import { RowGroup } from '../../ui';

export function BookableField<Values extends FieldValues>(binding: FieldBinding<Values, boolean>) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <SwitchField
        {...binding}
        title={t('organization.employees.bookable')}
        subtitle={t('organization.employees.bookableHint')}
      />
    </RowGroup>
  );
}
