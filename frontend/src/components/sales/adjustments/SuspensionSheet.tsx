import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { suspendProgramMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zSuspensionRequest } from '../../../api/generated/zod.gen';
import { type BalanceSheetProps, useBalanceChange } from '../../../hooks/sales/useBalanceChange';
import { useAppForm } from '../../../hooks/useAppForm';
import { useToday } from '../../../hooks/useNow';
import { countDays } from '../../../utils/dateRange';
import { formatDate, shiftDate } from '../../../utils/time';
import { DateRangeField, FormSheet, TextField } from '../../form';
import { Banner } from '../../ui';

const DEFAULT_DAY_COUNT = 14;

const suspensionSchema = zSuspensionRequest
  .pick({ idempotency_key: true, reason: true })
  .extend({ dates: zSuspensionRequest.pick({ first_date: true, last_date: true }) });

export function SuspensionSheet({ balance, onClose }: BalanceSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { path, defaultValues, closeWithToast } = useBalanceChange({ balance, onClose });
  const suspension = useMutation(suspendProgramMutation());
  const { control, submission } = useAppForm({
    schema: suspensionSchema,
    defaultValues: {
      ...defaultValues,
      dates: { first_date: today, last_date: shiftDate(today, { days: DEFAULT_DAY_COUNT - 1 }) },
    },
    async onSubmit({ dates, ...values }) {
      await suspension.mutateAsync({ path, body: { ...values, ...dates } });
      closeWithToast(t('balanceAdjustment.suspension.done'));
    },
  });
  const dayCount = countDays(useWatch({ control, name: 'dates' }));
  const expiresOn = shiftDate(balance.expires_on, { days: dayCount });

  return (
    <FormSheet
      title={t('balanceAdjustment.suspension.title')}
      submitLabel={t('balanceAdjustment.suspension.submit', { count: dayCount })}
      submission={submission}
      onClose={onClose}
    >
      <DateRangeField
        control={control}
        name="dates"
        firstLabel={t('availability.firstDay')}
        lastLabel={t('availability.lastDay')}
        minDate={today}
      />
      <Banner
        tone="primary"
        icon="snow-outline"
        title={t('balanceAdjustment.newExpiry', { date: formatDate(expiresOn, 'dayMonthYear') })}
        message={t('balanceAdjustment.suspension.hint')}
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
