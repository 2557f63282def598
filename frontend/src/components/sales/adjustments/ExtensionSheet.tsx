import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { extendBalanceExpiryMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zExpiryExtensionRequest } from '../../../api/generated/zod.gen';
import { type BalanceSheetProps, useBalanceChange } from '../../../hooks/sales/useBalanceChange';
import { useAppForm } from '../../../hooks/useAppForm';
import { useToday } from '../../../hooks/useNow';
import { formatValidity } from '../../../utils/sales/prepaid';
import { formatDate, shiftDate } from '../../../utils/time';
import { DateField, FormSheet, TextField } from '../../form';
import { AppText } from '../../ui';

export function ExtensionSheet({ balance, onClose }: BalanceSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { path, defaultValues, closeWithToast } = useBalanceChange({ balance, onClose });
  const extension = useMutation(extendBalanceExpiryMutation());
  const baseDate = balance.expires_on < today ? today : balance.expires_on;
  const { control, submission } = useAppForm({
    schema: zExpiryExtensionRequest,
    defaultValues: { ...defaultValues, expires_on: shiftDate(baseDate, { months: 1 }) },
    async onSubmit(body) {
      await extension.mutateAsync({ path, body });
      closeWithToast(t('balanceAdjustment.extension.done'));
    },
  });
  const expiresOn = useWatch({ control, name: 'expires_on' });

  return (
    <FormSheet
      title={t('balanceAdjustment.extension.title')}
      submitLabel={t('balanceAdjustment.extension.submit', {
        date: formatDate(expiresOn, 'dayMonthYear'),
      })}
      submission={submission}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{formatValidity(balance)}</AppText>
      <DateField
        control={control}
        name="expires_on"
        label={t('balanceAdjustment.extension.date')}
        isDateDisabled={(date) => date <= balance.expires_on || date < today}
      />
      <TextField
        control={control}
        name="reason"
        label={t('sales.reason')}
        hint={t('balanceAdjustment.reasonHint')}
      />
    </FormSheet>
  );
}
