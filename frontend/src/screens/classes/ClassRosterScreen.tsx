import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getClassSessionOptions } from '../../api/generated/@tanstack/react-query.gen';
import { ClassCancellationSheet } from '../../components/classes/ClassCancellationSheet';
import { ClassCompletionSheet } from '../../components/classes/ClassCompletionSheet';
import { ClassEditorSheet } from '../../components/classes/ClassEditorSheet';
import { ClassSummary } from '../../components/classes/ClassSummary';
import { EnrollmentButton } from '../../components/classes/EnrollmentButton';
import { SeatSection } from '../../components/classes/SeatSection';
import { WaitlistSection } from '../../components/classes/WaitlistSection';
import {
  ActionTiles,
  BlockSkeleton,
  Button,
  EmptyState,
  getCurrentData,
  PendingScreen,
  Row,
  Screen,
  ScreenHeader,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { getClassValues } from '../../hooks/classes/useClassForm';
import { useNow } from '../../hooks/useNow';
import { isOpenEntry } from '../../utils/appointments/scheduleEntry';
import { isOpenStatus } from '../../utils/appointments/status';
import { getClassState, isClassFull } from '../../utils/classes/classState';
import { shiftDate } from '../../utils/time';

export function ClassRosterScreen({ route }: StaticScreenProps<{ classSessionId: string }>) {
  const { t } = useTranslation();
  const { path, timezone, hasPermission } = useBranch();
  const now = useNow();
  const query = useQuery(
    getClassSessionOptions({ path: { ...path, class_session_id: route.params.classSessionId } }),
  );
  const [openSheet, setOpenSheet] = useState<'edit' | 'repeat' | 'complete' | 'cancel'>();
  const closeSheet = () => setOpenSheet(undefined);

  const classSession = getCurrentData(query);
  if (!classSession) {
    return (
      <PendingScreen
        title={t('classes.title')}
        query={query}
        skeleton={<BlockSkeleton heights={[220, 104, 220]} />}
      />
    );
  }

  const { seats, is_cancelled: isCancelled } = classSession;
  const activeSeats = seats.filter(({ status }) => status !== 'cancelled');
  const cancelledSeats = seats.filter(({ status }) => status === 'cancelled');
  const hasEnded = getClassState(classSession, now) === 'ended';
  // An attendee can be recorded afterwards, but nobody waits for a class that has ended.
  const canEnroll = !isCancelled && !(hasEnded && isClassFull(classSession));
  const canComplete =
    now >= new Date(classSession.start_at) && seats.some(({ status }) => isOpenStatus(status));
  const values = getClassValues(classSession, timezone);
  const dateAfterSeries = shiftDate(values.date, { weeks: classSession.later_session_count + 1 });
  const editButton = (
    <TextButton label={t('common.actions.edit')} onPress={() => setOpenSheet('edit')} />
  );
  const footer = (canEnroll || canComplete) && (
    <Row gap="sm">
      {canEnroll && (
        <EnrollmentButton
          classSession={classSession}
          variant={canComplete || hasEnded ? 'secondary' : 'primary'}
        />
      )}
      {canComplete && (
        <Button
          label={t('classes.completion.action')}
          isFlexible
          onPress={() => setOpenSheet('complete')}
        />
      )}
    </Row>
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={classSession.service_name}
          action={isCancelled ? undefined : editButton}
        />
      }
      footer={footer}
      query={query}
    >
      <ClassSummary classSession={classSession} />
      {activeSeats.length === 0 && !isCancelled && (
        <EmptyState
          illustration="people"
          title={t('classes.roster.emptyTitle')}
          message={t('classes.roster.emptyMessage')}
        />
      )}
      <SeatSection title={t('classes.roster.title')} seats={activeSeats} />
      <WaitlistSection classSession={classSession} />
      <SeatSection title={t('classes.roster.cancelledSeats')} seats={cancelledSeats} />
      <ActionTiles
        actions={[
          {
            label: t('classes.roster.repeat'),
            icon: 'repeat-outline',
            onPress: () => setOpenSheet('repeat'),
          },
          isOpenEntry(classSession) &&
            hasPermission('appointments_cancel') && {
              label: t('classes.cancellation.action'),
              icon: 'close-circle-outline',
              onPress: () => setOpenSheet('cancel'),
            },
        ]}
      />
      {openSheet === 'edit' && (
        <ClassEditorSheet classSession={classSession} onClose={closeSheet} />
      )}
      {openSheet === 'repeat' && (
        <ClassEditorSheet
          draft={{ ...values, date: dateAfterSeries, isWeekly: true }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'complete' && (
        <ClassCompletionSheet classSession={classSession} onClose={closeSheet} />
      )}
      {openSheet === 'cancel' && (
        <ClassCancellationSheet classSession={classSession} onClose={closeSheet} />
      )}
    </Screen>
  );
}
