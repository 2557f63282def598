import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttendanceRequestDetail } from '../../../api/generated';
import {
  decideRequestMutation,
  withdrawRequestMutation,
} from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { Button, Row } from '../../ui';
import { ReasonSheet } from '../ReasonSheet';

export function getAvailableActions(request: AttendanceRequestDetail, employeeId: string) {
  const isPending = request.status === 'pending' && !request.is_locked;
  const isApproved = request.status === 'approved' && !request.is_locked;
  return {
    canDecide: isPending && request.can_decide,
    canWithdraw: isPending && request.employee_id === employeeId,
    canCancel: isApproved && request.can_decide && request.kind !== 'correction',
  };
}

export function RequestActions({ request }: { request: AttendanceRequestDetail }) {
  const { t } = useTranslation();
  const { path: branchPath, employee } = useBranch();
  const { confirmAction, showError } = useFeedback();
  const decision = useMutation(decideRequestMutation());
  const withdrawal = useMutation({ ...withdrawRequestMutation(), onError: showError });
  const [statusToConfirm, setStatusToConfirm] = useState<'rejected' | 'cancelled'>();
  const { canDecide, canWithdraw, canCancel } = getAvailableActions(request, employee.id);
  const path = { ...branchPath, request_id: request.id };

  const approveRequest = () =>
    decision.mutate({ path, body: { status: 'approved', note: '' } }, { onError: showError });

  async function confirmWithdrawal(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('attendance.requests.withdrawTitle'),
      message: t('attendance.requests.withdrawMessage'),
      confirmLabel: t('attendance.requests.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) {
      withdrawal.mutate({ path });
    }
  }

  return (
    <>
      {canDecide && (
        <Row gap="sm">
          <Button
            variant="destructive"
            isFlexible
            label={t('attendance.approvals.reject')}
            onPress={() => setStatusToConfirm('rejected')}
          />
          <Button
            isFlexible
            label={t('attendance.approvals.approve')}
            isLoading={decision.isPending}
            onPress={approveRequest}
          />
        </Row>
      )}
      {canWithdraw && (
        <Button
          variant="secondary"
          label={t('attendance.requests.withdraw')}
          isLoading={withdrawal.isPending}
          onPress={confirmWithdrawal}
        />
      )}
      {canCancel && (
        <Button
          variant="secondary"
          label={t('attendance.approvals.cancelled.action')}
          onPress={() => setStatusToConfirm('cancelled')}
        />
      )}
      {statusToConfirm && (
        <ReasonSheet
          isOptional
          title={t(`attendance.approvals.${statusToConfirm}.action`)}
          message={t(`attendance.approvals.${statusToConfirm}.message`, {
            name: request.employee_name,
          })}
          submitLabel={t(`attendance.approvals.${statusToConfirm}.action`)}
          onSubmit={(note) =>
            decision.mutateAsync({ path, body: { status: statusToConfirm, note } })
          }
          onClose={() => setStatusToConfirm(undefined)}
        />
      )}
    </>
  );
}
