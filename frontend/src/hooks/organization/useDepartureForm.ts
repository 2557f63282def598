import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DepartureRequest, EmployeeDetail } from '../../api/generated';
import {
  endEmploymentMutation,
  previewDepartureOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zDepartureRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { summarizeReassignments } from '../../utils/appointments/reassignment';
import { useReassignmentChoices } from '../appointments/useReassignmentChoices';
import { type FormSubmission, useAppForm } from '../useAppForm';
import { useToday } from '../useNow';

const departureSchema = zDepartureRequest.omit({ reassignments: true });

export function useDepartureForm({ id, name, last_day: storedLastDay }: EmployeeDetail) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showToast } = useFeedback();
  const today = useToday();
  const path = { ...useBranch().path, employee_id: id };
  const choices = useReassignmentChoices();
  const departure = useMutation(endEmploymentMutation());
  const { control, submission: formSubmission } = useAppForm({
    schema: departureSchema,
    defaultValues: {
      last_day: storedLastDay ?? today,
      should_end_access_now: false,
      customer_handovers: [],
    },
    onSubmit: (values): Promise<void> => sendDeparture(values),
  });

  const [lastDay, shouldEndAccessNow] = useWatch({
    control,
    name: ['last_day', 'should_end_access_now'],
  });
  const previewQuery = useQuery({
    ...previewDepartureOptions({
      path,
      query: { last_day: lastDay, should_end_access_now: shouldEndAccessNow },
    }),
    staleTime: 0,
  });
  const bookings = previewQuery.data?.branches.flatMap((branch) => branch.bookings) ?? [];
  const reassignments = choices.buildReassignments(bookings);
  const hasLastDayPassed = lastDay < today;
  const consequence =
    shouldEndAccessNow || hasLastDayPassed
      ? t('employment.departure.accessEndsNow')
      : t('employment.departure.accessEndsAfter', { date: lastDay });

  async function sendDeparture(values: Omit<DepartureRequest, 'reassignments'>): Promise<void> {
    await departure.mutateAsync({ path, body: { ...values, reassignments } });
    navigation.goBack();
    showToast({ title: t('employment.departure.saved', { name, date: values.last_day }) });
  }

  async function confirmDeparture(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('employment.departure.confirmTitle', { name }),
      message: `${consequence}\n\n${summarizeReassignments(reassignments, bookings.length)}`.trim(),
      confirmLabel: t('employment.departure.title'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await formSubmission.submit();
    }
  }

  const hasUnsavedChoices =
    choices.hasChoices && !formSubmission.isSubmitting && !departure.isSuccess;
  const submission: FormSubmission = {
    ...formSubmission,
    submit: confirmDeparture,
    hasUnsavedChanges: formSubmission.hasUnsavedChanges || hasUnsavedChoices,
  };
  return { control, submission, previewQuery, choices, lastDay, hasLastDayPassed, consequence };
}

export type DepartureForm = ReturnType<typeof useDepartureForm>;
