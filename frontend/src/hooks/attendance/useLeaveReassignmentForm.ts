import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod/v3';

import {
  applyLeaveReassignmentMutation,
  previewLeaveReassignmentOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zLeaveReassignmentRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { summarizeReassignments } from '../../utils/appointments/reassignment';
import {
  buildDefaultPeriod,
  buildPeriodFields,
  getPeriodInstants,
  leavePeriodSchema,
} from '../../utils/attendance/leavePeriod';
import type { DateRange } from '../../utils/dateRange';
import { useReassignmentChoices } from '../appointments/useReassignmentChoices';
import { type FormSubmission, useAppForm } from '../useAppForm';
import { useIdempotencyKey } from '../useIdempotencyKey';
import { useToday } from '../useNow';

const formSchema = zLeaveReassignmentRequest
  .pick({ idempotency_key: true, staff_id: true, leave_type_id: true, customer_message: true })
  .extend({ period: leavePeriodSchema });

export type LeaveReassignmentParams = { staffId: string; dates: DateRange } | undefined;

export function useLeaveReassignmentForm(params: LeaveReassignmentParams) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, timezone } = useBranch();
  const { confirmAction, showToast } = useFeedback();
  const today = useToday();
  const choices = useReassignmentChoices();
  const update = useMutation({
    ...applyLeaveReassignmentMutation(),
    meta: { topics: ['appointments', 'attendance', 'messaging'] },
  });
  const {
    form,
    control,
    submission: formSubmission,
  } = useAppForm({
    schema: formSchema,
    defaultValues: {
      idempotency_key: useIdempotencyKey(),
      staff_id: params?.staffId ?? '',
      period: buildDefaultPeriod(params?.dates ?? { first_date: today, last_date: today }),
      leave_type_id: null,
      customer_message: '',
    },
    onSubmit: (values): Promise<void> => sendUpdate(values),
  });

  const [staffId, period, message] = useWatch({
    control,
    name: ['staff_id', 'period', 'customer_message'],
  });
  const previewQuery = useQuery({
    ...previewLeaveReassignmentOptions({
      path,
      query: { staff_id: staffId, ...getPeriodInstants(period, timezone) },
    }),
    enabled: staffId !== '',
    staleTime: 0,
  });
  const preview = previewQuery.data;
  const bookings = preview?.branches.flatMap((branch) => branch.bookings) ?? [];
  const reassignments = choices.buildReassignments(bookings);
  const willRecordLeave = preview?.overlapping_leave.length === 0 && preview.leave_types.length > 0;
  const willSendMessage = bookings.length > 0 && message.trim() !== '';

  async function sendUpdate({
    period: submittedPeriod,
    ...values
  }: z.infer<typeof formSchema>): Promise<void> {
    const leave_type_id = willRecordLeave ? values.leave_type_id : null;
    await update.mutateAsync({
      path,
      body: { ...values, ...buildPeriodFields(submittedPeriod), leave_type_id, reassignments },
    });
    navigation.goBack();
    showToast({ title: t('reassignment.leave.done') });
  }

  async function confirmUpdate(): Promise<void> {
    // The schema cannot demand a leave type, because that depends on the preview.
    if (willRecordLeave && !form.getValues('leave_type_id')) {
      form.setError('root', { message: t('reassignment.leave.typeRequired') });
      return;
    }
    form.clearErrors('root');
    const consequences = [
      willRecordLeave && t('reassignment.leave.confirmLeave'),
      summarizeReassignments(reassignments, bookings.length),
      willSendMessage && t('reassignment.leave.confirmMessage'),
    ];
    const isConfirmed = await confirmAction({
      title: t('reassignment.leave.confirmTitle'),
      message: consequences.filter(Boolean).join('\n\n'),
      confirmLabel: t('reassignment.leave.confirm'),
    });
    if (isConfirmed) {
      await formSubmission.submit();
    }
  }

  /** Returns undefined while submitting would change nothing. */
  function getSubmitLabel(): string | undefined {
    const count = reassignments.length;
    if (willRecordLeave) {
      return t('reassignment.leave.submit', { count });
    }
    if (count > 0) {
      return t('reassignment.submit', { count });
    }
    return willSendMessage ? t('reassignment.leave.sendMessage') : undefined;
  }

  const submission: FormSubmission = {
    ...formSubmission,
    submit: confirmUpdate,
    hasUnsavedChanges:
      (choices.hasChoices || willSendMessage) && !formSubmission.isSubmitting && !update.isSuccess,
  };
  return { form, submission, submitLabel: getSubmitLabel(), staffId, previewQuery, choices };
}
