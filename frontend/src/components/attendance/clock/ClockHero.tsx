import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PunchKind } from '../../../api/generated';
import type { PunchOptions } from '../../../hooks/attendance/useClock';
import { spacing, type Tone } from '../../../theme';
import type { ClockState, ShiftStatus } from '../../../utils/attendance/clockState';
import { getClockOutLabel, getPunchLabel } from '../../../utils/attendance/text';
import { formatDate, formatDuration } from '../../../utils/time';
import { AppText, Button, HeroCard, Row, StatusPill, TextButton } from '../../ui';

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
  onPunch(kind: PunchKind, options?: PunchOptions): void;
}

export function ClockHero({ state, clockMode, onPunch }: ClockViewProps) {
  const { t } = useTranslation();
  const [isGuardActive, setIsGuardActive] = useState(false);
  const { status, nextKind, canClockOutEarly } = state;

  useEffect(() => {
    if (isGuardActive) {
      const timer = setTimeout(() => setIsGuardActive(false), DOUBLE_TAP_GUARD_MS);
      return () => clearTimeout(timer);
    }
  }, [isGuardActive]);

  function handlePunch(kind: PunchKind, options?: PunchOptions): void {
    setIsGuardActive(true);
    onPunch(kind, options);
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
      {nextKind && status !== 'finished' && (
        <Row gap="sm" align="stretch" style={styles.buttons}>
          <Button
            variant="onHero"
            isFlexible
            label={
              canClockOutEarly
                ? t('attendance.punchKinds.slot2')
                : getPunchLabel(nextKind, clockMode)
            }
            isDisabled={isGuardActive}
            onPress={() => handlePunch(nextKind)}
          />
          {canClockOutEarly && (
            <Button
              variant="onHero"
              isFlexible
              label={getClockOutLabel()}
              isDisabled={isGuardActive}
              onPress={() => handlePunch(nextKind, { isEarlyClockOut: true })}
            />
          )}
        </Row>
      )}
      {(status === 'onBreak' || status === 'finished') && (
        <AppText variant="small" color="onHeroVariant">
          {t(`attendance.clock.hints.${status}`)}
        </AppText>
      )}
      {nextKind && status === 'finished' && (
        <Row>
          <TextButton
            icon="log-in-outline"
            color="onHero"
            label={t('attendance.clock.clockInAgain')}
            isDisabled={isGuardActive}
            onPress={() => handlePunch(nextKind)}
          />
        </Row>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({ buttons: { marginTop: spacing.xs } });
