import type { StaticScreenProps } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  confirmPayslipMutation,
  getPayslipOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { PayslipDetails, type PayslipProps } from '../../components/payroll/PayslipDetails';
import {
  BlockSkeleton,
  Button,
  EmptyState,
  IconButton,
  MonthStepper,
  QueryView,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { useToday } from '../../hooks/useNow';
import { buildPayslipDocument } from '../../utils/documents/payslip';
import { formatMonth, getMonth } from '../../utils/time';

/** Without parameters it shows the user's current month. */
export function PayslipScreen({
  route,
}: StaticScreenProps<{ employeeId?: string; month?: string } | undefined>) {
  const { t } = useTranslation();
  const { path, employee } = useBranch();
  const currentMonth = getMonth(useToday());
  const [month, setMonth] = useState(route.params?.month ?? currentMonth);
  const employeeId = route.params?.employeeId ?? employee.id;
  const isOwn = employeeId === employee.id;
  const query = useQuery(getPayslipOptions({ path: { ...path, employee_id: employeeId, month } }));
  const payslip = query.data;
  const title = isOwn
    ? t('payroll.payslip.ownTitle')
    : (payslip?.employee_name ?? t('payroll.payslip.title'));

  return (
    <Screen
      header={
        <ScreenHeader
          title={title}
          action={
            payslip?.calculation && (
              <ShareButton payslip={payslip} calculation={payslip.calculation} />
            )
          }
        />
      }
      footer={
        isOwn &&
        payslip?.status === 'unconfirmed' &&
        payslip.version !== null && <ConfirmButton month={month} version={payslip.version} />
      }
      query={query}
    >
      <MonthStepper month={month} maxMonth={currentMonth} onChange={setMonth} />
      <QueryView query={query} skeleton={<BlockSkeleton heights={[192, 164, 60]} />}>
        {(data) =>
          data.calculation ? (
            <PayslipDetails payslip={data} calculation={data.calculation} />
          ) : (
            <EmptyState
              illustration="wallet"
              title={t('payroll.payslip.emptyTitle')}
              message={t('payroll.payslip.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ShareButton({ payslip, calculation }: PayslipProps) {
  const { t } = useTranslation();
  const { sharePdf, isSharing } = useDocumentActions(() =>
    buildPayslipDocument(payslip, calculation),
  );
  return (
    <IconButton
      icon="share-outline"
      label={t('documents.sharePdf')}
      isDisabled={isSharing}
      onPress={sharePdf}
    />
  );
}

function ConfirmButton({ month, version }: { month: string; version: number }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const confirmation = useMutation({
    ...confirmPayslipMutation(),
    onError: useFeedback().showError,
  });
  return (
    <Button
      label={t('payroll.payslip.confirm', { month: formatMonth(month, 'month') })}
      isLoading={confirmation.isPending}
      onPress={() => confirmation.mutate({ path: { ...path, month }, body: { version } })}
    />
  );
}
