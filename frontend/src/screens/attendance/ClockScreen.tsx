import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { BranchHeader } from '../../components/app/BranchHeader';
import { OwnAttendanceLinks } from '../../components/attendance/AttendanceLinks';
import { ClockHero } from '../../components/attendance/clock/ClockHero';
import { ClockSlots } from '../../components/attendance/clock/ClockSlots';
import { RefusedPunchCard } from '../../components/attendance/clock/RefusedPunchCard';
import { Banner, BlockSkeleton, Button, QueryView, Screen } from '../../components/ui';
import { useClock } from '../../hooks/attendance/useClock';
import { useNow } from '../../hooks/useNow';
import { buildClockState, type MergedClock } from '../../utils/attendance/clockState';

export function ClockScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const isOnline = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
  const { query, pendingCount, refusedPunches, clockOutTime, recordPunch } = useClock();

  function renderClock(clock: MergedClock) {
    const state = buildClockState(clock, now, clockOutTime);
    const viewProps = { state, clockMode: clock.clock_mode, onPunch: recordPunch };
    return (
      <>
        {!isOnline && (
          <Banner
            tone="warning"
            icon="cloud-offline-outline"
            title={t('attendance.clock.offline', { count: pendingCount })}
          />
        )}
        <ClockHero {...viewProps} />
        {state.isOvernight && (
          <Button
            variant="secondary"
            label={t('attendance.clock.startNewDay')}
            onPress={() => recordPunch('slot1')}
          />
        )}
        {refusedPunches.map((punch) => (
          <RefusedPunchCard key={punch.idempotency_key} punch={punch} clock={clock} />
        ))}
        <ClockSlots {...viewProps} />
      </>
    );
  }

  // Offline, the banner about queued punches replaces the one about the age of the data.
  return (
    <Screen header={<BranchHeader />} query={query} hasStaleDataBanner={isOnline}>
      <QueryView query={query} skeleton={<BlockSkeleton heights={[180, 211, 44]} />}>
        {renderClock}
      </QueryView>
      <OwnAttendanceLinks />
    </Screen>
  );
}
