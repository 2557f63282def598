import { useMutation } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ClassSessionDetail } from '../../api/generated';
import { completeClassSessionMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zClassCompletionRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../../hooks/useAppForm';
import { formatAttendeeName } from '../../utils/appointments/checkIn';
import { isOpenStatus } from '../../utils/appointments/status';
import { ChecklistField, FormSheet } from '../form';
import { AppText, Avatar, TextButton } from '../ui';

interface ClassCompletionSheetProps {
  classSession: ClassSessionDetail;
  onClose(): void;
}

export function ClassCompletionSheet({ classSession, onClose }: ClassCompletionSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const { showToast } = useFeedback();
  const completion = useMutation(completeClassSessionMutation());
  const { form, control, submission } = useAppForm({
    schema: zClassCompletionRequest,
    defaultValues: { attended_seat_ids: [] },
    async onSubmit(body) {
      await completion.mutateAsync({ path: { ...path, class_session_id: classSession.id }, body });
      showToast({ title: t('classes.completion.done') });
      onClose();
    },
  });
  const attendedIds = useWatch({ control, name: 'attended_seat_ids' });
  const openSeats = classSession.seats.filter(({ status }) => isOpenStatus(status));
  const bookedSeats = openSeats.filter(({ status }) => status === 'booked');
  const noShowCount = bookedSeats.filter(({ id }) => !attendedIds.includes(id)).length;

  function selectAllSeats(): void {
    const seatIds = bookedSeats.map(({ id }) => id);
    form.setValue('attended_seat_ids', seatIds, { shouldDirty: true });
  }

  return (
    <FormSheet
      title={t('classes.completion.action')}
      submission={submission}
      submitLabel={t('classes.completion.submit', {
        attendedCount: openSeats.length - noShowCount,
        count: noShowCount,
      })}
      onClose={onClose}
    >
      <AppText color="onSurfaceVariant">{t('classes.completion.message')}</AppText>
      {bookedSeats.length > 1 && (
        <TextButton
          icon="checkmark-done-outline"
          label={t('classes.completion.selectAll')}
          isDisabled={noShowCount === 0}
          onPress={selectAllSeats}
        />
      )}
      {bookedSeats.length > 0 && (
        <ChecklistField
          control={control}
          name="attended_seat_ids"
          label={t('classes.completion.notCheckedIn')}
          options={bookedSeats.map((seat) => ({
            value: seat.id,
            label: formatAttendeeName(seat),
            leading: <Avatar name={seat.customer_name} size={36} />,
          }))}
        />
      )}
    </FormSheet>
  );
}
