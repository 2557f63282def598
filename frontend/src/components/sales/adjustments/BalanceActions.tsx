import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustmentSheet } from './AdjustmentSheet';
import { ExtensionSheet } from './ExtensionSheet';
import { SuspensionSheet } from './SuspensionSheet';
import type { BalanceSummary } from '../../../api/generated';
import { endProgramSuspensionMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useToday } from '../../../hooks/useNow';
import { isUsableBalance } from '../../../utils/sales/prepaid';
import { countRemainingSuspensionDays } from '../../../utils/sales/suspensions';
import { formatDate, shiftDate } from '../../../utils/time';
import { ActionTiles } from '../../ui';

export function BalanceActions({ balance }: { balance: BalanceSummary }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'suspension' | 'extension' | 'adjustment'>();
  const remainingDayCount = countRemainingSuspensionDays(balance, useToday());
  const hasSuspension = remainingDayCount > 0;
  const canSuspend = balance.kind === 'program' && isUsableBalance(balance) && !hasSuspension;
  const suspensionEnd = useMutation({
    ...endProgramSuspensionMutation(),
    onSuccess: () => showToast({ title: t('balanceAdjustment.suspensionEnd.done') }),
    onError: showError,
  });

  async function confirmSuspensionEnd(): Promise<void> {
    const expiresOn = shiftDate(balance.expires_on, { days: -remainingDayCount });
    const isConfirmed = await confirmAction({
      title: t('balanceAdjustment.suspensionEnd.title'),
      message: t('balanceAdjustment.suspensionEnd.message', {
        count: remainingDayCount,
        date: formatDate(expiresOn, 'dayMonthYear'),
      }),
      confirmLabel: t('balanceAdjustment.suspensionEnd.action'),
    });
    if (isConfirmed) {
      suspensionEnd.mutate({ path: { ...path, balance_id: balance.id } });
    }
  }

  const sheetProps = { balance, onClose: () => setOpenSheet(undefined) };
  return (
    <>
      <ActionTiles
        actions={[
          canSuspend && {
            label: t('balanceAdjustment.suspension.action'),
            icon: 'snow-outline',
            onPress: () => setOpenSheet('suspension'),
          },
          hasSuspension && {
            label: t('balanceAdjustment.suspensionEnd.action'),
            icon: 'play-outline',
            onPress: confirmSuspensionEnd,
          },
          balance.state !== 'used_up' && {
            label: t('balanceAdjustment.extension.action'),
            icon: 'calendar-outline',
            onPress: () => setOpenSheet('extension'),
          },
          {
            label: t('balanceAdjustment.adjustment.action'),
            icon: 'options-outline',
            onPress: () => setOpenSheet('adjustment'),
          },
        ]}
      />
      {openSheet === 'suspension' && <SuspensionSheet {...sheetProps} />}
      {openSheet === 'extension' && <ExtensionSheet {...sheetProps} />}
      {openSheet === 'adjustment' && <AdjustmentSheet {...sheetProps} />}
    </>
  );
}
