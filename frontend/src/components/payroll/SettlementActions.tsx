import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LockMonthSheet } from './LockMonthSheet';
import type { EmployeeSettlement } from '../../api/generated';
import {
  sendPayslipsMutation,
  unlockMonthMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatMonth } from '../../utils/time';
import { ReasonSheet } from '../attendance/ReasonSheet';
import { AppText, Button } from '../ui';

export function SettlementActions({
  month,
  employees,
}: {
  month: string;
  employees: EmployeeSettlement[];
}) {
  const { t } = useTranslation();
  const { path: branchPath, hasPermission } = useBranch();
  const { showError, showToast } = useFeedback();
  const [openSheet, setOpenSheet] = useState<'lock' | 'unlock'>();
  const sending = useMutation({
    ...sendPayslipsMutation(),
    onSuccess: () => showToast({ title: t('payroll.settlement.sent') }),
    onError: showError,
  });
  const unlocking = useMutation(unlockMonthMutation());
  const path = { ...branchPath, month };
  const monthName = formatMonth(month, 'month');
  const unlockLabel = t('payroll.settlement.unlock', { month: monthName });
  const hasUnsentPayslips = employees.some(({ status }) => status === 'estimate');
  const closeSheet = () => setOpenSheet(undefined);

  const unlockAction = hasPermission('settlements_unlock') ? (
    <Button
      variant="secondary"
      icon="lock-open-outline"
      label={unlockLabel}
      onPress={() => setOpenSheet('unlock')}
    />
  ) : (
    <AppText color="onSurfaceVariant" align="center">
      {t('attendance.lockedNotice')}
    </AppText>
  );

  return (
    <>
      {hasUnsentPayslips && (
        <Button
          label={t('payroll.settlement.send')}
          isLoading={sending.isPending}
          onPress={() => sending.mutate({ path })}
        />
      )}
      {employees.some(({ is_locked }) => is_locked) && unlockAction}
      {employees.some(({ is_locked }) => !is_locked) && (
        <Button
          variant={hasUnsentPayslips ? 'secondary' : 'primary'}
          icon="lock-closed-outline"
          label={t('payroll.settlement.review', { month: monthName })}
          onPress={() => setOpenSheet('lock')}
        />
      )}
      {openSheet === 'lock' && (
        <LockMonthSheet month={month} employees={employees} onClose={closeSheet} />
      )}
      {openSheet === 'unlock' && (
        <ReasonSheet
          title={unlockLabel}
          message={t('payroll.settlement.unlockMessage')}
          submitLabel={unlockLabel}
          onSubmit={(reason) => unlocking.mutateAsync({ path, body: { reason } })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
