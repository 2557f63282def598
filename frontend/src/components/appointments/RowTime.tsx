import { useBranch } from '../../contexts/BranchContext';
import { formatDate, formatMinute, getLocalTime } from '../../utils/time';
import { AppText, Stack } from '../ui';

/** The start time that leads a row of the schedule. */
export function RowTime({ startAt, hasDate }: { startAt: string; hasDate?: boolean }) {
  const { date, minute } = getLocalTime(startAt, useBranch().timezone);
  return (
    <Stack>
      <AppText weight="semiBold">{formatMinute(minute)}</AppText>
      {hasDate && (
        <AppText variant="small" color="onSurfaceVariant">
          {formatDate(date, 'dayMonth')}
        </AppText>
      )}
    </Stack>
  );
}
