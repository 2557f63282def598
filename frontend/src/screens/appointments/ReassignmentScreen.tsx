import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ReassignmentOptions } from '../../api/generated';
import {
  listReassignmentOptionsOptions,
  reassignAppointmentsMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { ReassignmentList } from '../../components/appointments/ReassignmentList';
import { Button, EmptyState, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useReassignmentChoices } from '../../hooks/appointments/useReassignmentChoices';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { summarizeReassignments } from '../../utils/appointments/reassignment';

/** `branchId` need not be the current branch. Without dates, all upcoming bookings are listed. */
type ReassignmentParams = {
  branchId: string;
  staffId: string;
  firstDate?: string;
  lastDate?: string;
};

export function ReassignmentScreen({ route }: StaticScreenProps<ReassignmentParams>) {
  const { branchId, staffId, firstDate, lastDate } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError, showToast } = useFeedback();
  const currentMembership = useBranch();
  const { branch } =
    useAccount().account?.memberships.find((membership) => membership.branch.id === branchId) ??
    currentMembership;
  const path = { branch_id: branchId };
  const query = useQuery(
    listReassignmentOptionsOptions({
      path,
      query: { staff_id: staffId, first_date: firstDate, last_date: lastDate },
    }),
  );
  const update = useMutation({
    ...reassignAppointmentsMutation(),
    // An employee's record counts their uncovered bookings.
    meta: { topics: ['appointments', 'employees'] },
    onSuccess() {
      navigation.goBack();
      showToast({ title: t('reassignment.done') });
    },
    onError: showError,
  });
  const choices = useReassignmentChoices();
  useDiscardGuard(choices.hasChoices && !update.isPending && !update.isSuccess);
  const bookings = query.data?.bookings ?? [];
  const reassignments = choices.buildReassignments(bookings);
  const submitLabel = t('reassignment.submit', { count: reassignments.length });

  async function confirmUpdate(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reassignment.confirmTitle'),
      message: summarizeReassignments(reassignments, bookings.length),
      confirmLabel: submitLabel,
    });
    if (isConfirmed) {
      update.mutate({ path, body: { reassignments } });
    }
  }

  function renderOptions(options: ReassignmentOptions) {
    return options.bookings.length > 0 ? (
      <ReassignmentList
        {...options}
        title={t('reassignment.atBranch', { branch: branch.name })}
        timezone={branch.timezone}
        choices={choices}
      />
    ) : (
      <EmptyState
        illustration="calendar"
        title={t('reassignment.emptyTitle')}
        message={t('reassignment.emptyMessage')}
      />
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('reassignment.title')} />}
      footer={
        reassignments.length > 0 && (
          <Button label={submitLabel} isLoading={update.isPending} onPress={confirmUpdate} />
        )
      }
      query={query}
    >
      <QueryView query={query}>{renderOptions}</QueryView>
    </Screen>
  );
}
