import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingSettingsRequest, BookingSettingsResponse } from '../../api/generated';
import {
  getBookingSettingsQueryKey,
  regenerateBookingCodeMutation,
  updateBookingSettingsMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { formatDuration } from '../../utils/time';
import { HeadOfficeNotice } from '../organization/HeadOfficeNotice';
import { ListRow, RowGroup, Section, SelectSheet, Stack, TextButton } from '../ui';

const SLOT_INTERVAL_MINUTES = [5, 10, 15, 20, 30, 45, 60, 90, 120];
const BOOKING_WINDOW_DAYS = [1, 3, 7, 14, 30, 60, 90, 180, 365];

/** The slot interval, the booking window and the replacement of the code. Each saves at once. */
export function BookingSettings({ settings }: { settings: BookingSettingsResponse }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { path, isHeadOfficeLocked } = useBranch();
  const { confirmAction, showError, showToast } = useFeedback();
  const callbacks = {
    onSuccess: (saved: BookingSettingsResponse) =>
      queryClient.setQueryData(getBookingSettingsQueryKey({ path }), saved),
    onError: showError,
  };
  const update = useMutation({ ...updateBookingSettingsMutation(), ...callbacks });
  const regeneration = useMutation({ ...regenerateBookingCodeMutation(), ...callbacks });
  const isDisabled = isHeadOfficeLocked || update.isPending || regeneration.isPending;
  const { slot_interval_minutes, booking_window_days } = settings;

  function saveChange(change: Partial<BookingSettingsRequest>): void {
    update.mutate({ path, body: { slot_interval_minutes, booking_window_days, ...change } });
  }

  async function regenerateCode(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('visitors.code.regenerateTitle'),
      message: t('visitors.code.regenerateMessage'),
      confirmLabel: t('visitors.code.regenerateConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      regeneration.mutate(
        { path },
        { onSuccess: () => showToast({ title: t('visitors.code.regenerated') }) },
      );
    }
  }

  return (
    <Section title={t('visitors.settings.title')}>
      {isHeadOfficeLocked && <HeadOfficeNotice />}
      <RowGroup>
        <NumberSettingRow
          title={t('visitors.settings.slotInterval')}
          value={slot_interval_minutes}
          choices={SLOT_INTERVAL_MINUTES}
          formatValue={formatDuration}
          isDisabled={isDisabled}
          onSelect={(minutes) => saveChange({ slot_interval_minutes: minutes })}
        />
        <NumberSettingRow
          title={t('visitors.settings.bookingWindow')}
          value={booking_window_days}
          choices={BOOKING_WINDOW_DAYS}
          formatValue={(count) => t('visitors.settings.dayCount', { count })}
          isDisabled={isDisabled}
          onSelect={(days) => saveChange({ booking_window_days: days })}
        />
      </RowGroup>
      <Stack align="center">
        <TextButton
          color="error"
          label={t('visitors.code.regenerate')}
          isDisabled={isDisabled}
          onPress={regenerateCode}
        />
      </Stack>
    </Section>
  );
}

interface NumberSettingRowProps {
  title: string;
  value: number;
  choices: number[];
  isDisabled: boolean;
  formatValue(value: number): string;
  onSelect(value: number): void;
}

function NumberSettingRow({
  title,
  value,
  choices,
  isDisabled,
  formatValue,
  onSelect,
}: NumberSettingRowProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={title}
        detail={formatValue(value)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={title}
          options={choices.map((choice) => ({ value: choice, label: formatValue(choice) }))}
          value={value}
          onSelect={onSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
