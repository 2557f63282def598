import { useTranslation } from 'react-i18next';

import type { ClockViewProps } from './ClockHero';
import type { PunchKind } from '../../../api/generated';
import { useBranch } from '../../../contexts/BranchContext';
import type { DisplayedPunch } from '../../../utils/attendance/clockState';
import { OVERTIME_KINDS, SLOT_KINDS } from '../../../utils/attendance/punchRules';
import { getPunchLabel } from '../../../utils/attendance/text';
import { formatTime } from '../../../utils/time';
import { AppText, Button, Icon, ListRow, Row, RowGroup, StatusPill } from '../../ui';

/** The day's slots and overtime punches, and the overtime buttons. */
export function ClockSlots({ state, clockMode, onPunch }: ClockViewProps) {
  const { t } = useTranslation();
  const { dayPunches, nextKind, canClockOutEarly, earlyClockOut } = state;
  const isOnOvertime = state.status === 'onOvertime';
  const overtimePunches = dayPunches.filter(({ kind }) => OVERTIME_KINDS.includes(kind));
  const slotKinds = SLOT_KINDS.slice(0, clockMode);
  const lastKind = slotKinds.at(-1);

  function handleSlotPress(kind: PunchKind): void {
    if (kind === lastKind && canClockOutEarly && nextKind) {
      onPunch(nextKind, { isEarlyClockOut: true });
    } else {
      onPunch(kind);
    }
  }

  /** An early clock-out is shown in the last row, whichever slot stores it. */
  function renderSlot(kind: PunchKind) {
    const label = getPunchLabel(kind, clockMode);
    const punch = dayPunches.find(
      (candidate) => (candidate === earlyClockOut ? lastKind : candidate.kind) === kind,
    );
    if (punch) {
      return <RecordedPunchRow key={kind} label={label} punch={punch} />;
    }
    return earlyClockOut ? (
      <ListRow
        key={kind}
        leading={<Icon name="remove-circle-outline" color="outline" />}
        title={label}
        titleColor="onSurfaceVariant"
        detail={t('attendance.clock.skipped')}
      />
    ) : (
      <ListRow
        key={kind}
        aria-label={t('attendance.clock.emptySlot', { label })}
        leading={<Icon name="ellipse-outline" color="outline" />}
        title={label}
        titleColor="onSurfaceVariant"
        hasChevron={false}
        onPress={() => handleSlotPress(kind)}
      />
    );
  }

  return (
    <>
      <RowGroup>
        {slotKinds.map(renderSlot)}
        {overtimePunches.map((punch) => (
          <RecordedPunchRow
            key={`${punch.kind} ${punch.punched_at}`}
            label={t(
              punch.kind === 'ot_start'
                ? 'attendance.clock.overtimeStarted'
                : 'attendance.clock.overtimeEnded',
            )}
            punch={punch}
          />
        ))}
      </RowGroup>
      <Row gap="sm">
        <Button
          variant="secondary"
          isFlexible
          isCompact
          label={t('attendance.punchKinds.ot_start')}
          isDisabled={isOnOvertime}
          onPress={() => onPunch('ot_start')}
        />
        <Button
          variant="secondary"
          isFlexible
          isCompact
          label={t('attendance.punchKinds.ot_end')}
          isDisabled={!isOnOvertime}
          onPress={() => onPunch('ot_end')}
        />
      </Row>
      {overtimePunches.length > 0 && (
        <AppText variant="small" color="onSurfaceVariant">
          {t('attendance.clock.overtimeHint')}
        </AppText>
      )}
    </>
  );
}

function RecordedPunchRow({ label, punch }: { label: string; punch: DisplayedPunch }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={
        punch.isPending ? (
          <Icon name="cloud-upload-outline" color="warning" />
        ) : (
          <Icon name="checkmark-circle" color="success" />
        )
      }
      title={label}
      trailing={
        punch.isPending && <StatusPill tone="warning" label={t('attendance.clock.pending')} />
      }
      value={formatTime(punch.punched_at, useBranch().timezone)}
    />
  );
}
