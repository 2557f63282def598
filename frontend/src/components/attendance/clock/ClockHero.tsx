import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PunchKind } from '../../../api/generated';
import type { Tone } from '../../../theme';
import type { ClockState, ShiftStatus } from '../../../utils/attendance/clockState';
import { getPunchLabel } from '../../../utils/attendance/text';
import { formatDate, formatDuration } from '../../../utils/time';
import { AppText, Button, HeroCard, StatusPill } from '../../ui';

/** The button changes to the next punch at once, which a double tap would otherwise record. */
const DOUBLE_TAP_GUARD_MS = 2000;

const statusTones: Record<ShiftStatus, Tone> = {
  notStarted: 'neutral',
  onShift: 'success',
  onBreak: 'warning',
  onOvertime: 'success',
  finished: 'neutral',
};

export interface ClockViewProps {
  state: ClockState;
  clockMode: number;
  onPunch(kind: PunchKind): void;
}

export function ClockHero({ state, clockMode, onPunch }: ClockViewProps) {
  const { t } = useTranslation();
  const [isGuardActive, setIsGuardActive] = useState(false);
  const { status, nextKind } = state;

  useEffect(() => {
    if (isGuardActive) {
      const timer = setTimeout(() => setIsGuardActive(false), DOUBLE_TAP_GUARD_MS);
      return () => clearTimeout(timer);
    }
  }, [isGuardActive]);

  function handlePunch(kind: PunchKind): void {
    setIsGuardActive(true);
    onPunch(kind);
  }

  return (
    <HeroCard
      label={
        state.isOvernight
          ? t('attendance.clock.shiftOf', { date: formatDate(state.workDate, 'short') })
          : t('attendance.clock.workedToday')
      }
      badge={
        <StatusPill tone={statusTones[status]} label={t(`attendance.clock.status.${status}`)} />
      }
    >
      <AppText variant="display" color="onHero">
        {formatDuration(state.workedMinutes)}
      </AppText>
      {nextKind && (
        <Button
          variant="onHero"
          label={getPunchLabel(nextKind, clockMode)}
          isDisabled={isGuardActive}
          onPress={() => handlePunch(nextKind)}
        />
      )}
      {(status === 'onBreak' || status === 'finished') && (
        <AppText variant="small" color="onHeroVariant">
          {t(`attendance.clock.hints.${status}`)}
        </AppText>
      )}
    </HeroCard>
  );
}
