import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { describeFailure } from '../../../api/errors';
import type { ClockResponse } from '../../../api/generated';
import { type QueuedPunch, removeQueuedPunch, setPunchRefusal } from '../../../api/punchQueue';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { getSlotLabel } from '../../../utils/attendance/text';
import { formatDateTime, getLocalTime } from '../../../utils/time';
import { Banner, Button, Card, Row, TextButton } from '../../ui';
import { PunchSheet } from '../PunchSheet';

/** A punch that the server refused. It stays until the user corrects or discards it. */
export function RefusedPunchCard({ punch, clock }: { punch: QueuedPunch; clock: ClockResponse }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { hasPermission, timezone } = useBranch();
  const { confirmAction, showError } = useFeedback();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const removePunch = () => removeQueuedPunch(queryClient, punch).catch(showError);

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('attendance.clock.discardTitle'),
      message: t('attendance.clock.discardMessage'),
      confirmLabel: t('common.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await removePunch();
    }
  }

  return (
    <Card>
      <Banner
        tone="error"
        title={t('attendance.clock.refused', {
          label: getSlotLabel(punch.kind, clock.clock_mode),
          time: formatDateTime(punch.punched_at, timezone),
        })}
        message={punch.refusal && describeFailure(punch.refusal)}
      />
      {hasPermission('requests_own') && (
        <Button
          variant="secondary"
          isCompact
          label={t('attendance.punch.requestCorrection')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      <Row justify="space-around">
        <TextButton
          label={t('common.actions.tryAgain')}
          onPress={() => setPunchRefusal(queryClient, punch, undefined).catch(showError)}
        />
        <TextButton color="error" label={t('common.discard.confirm')} onPress={confirmDiscard} />
      </Row>
      {isCorrecting && (
        <PunchSheet
          mode="request"
          employeeId={punch.employeeId}
          timezone={clock.timezone}
          clockMode={clock.clock_mode}
          punch={{ ...punch, work_date: getLocalTime(punch.punched_at, clock.timezone).date }}
          onSaved={removePunch}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}
