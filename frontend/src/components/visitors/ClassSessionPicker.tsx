import { useTranslation } from 'react-i18next';

import type { VisitorClassSession } from '../../api/generated';
import { joinDetails } from '../../utils/text';
import { formatTime } from '../../utils/time';
import { ChoiceRow, RowGroup } from '../ui';

interface ClassSessionPickerProps {
  classSessions: VisitorClassSession[];
  timezone: string;
  selectedId?: string | null;
  onSelect(classSession: VisitorClassSession): void;
}

export function ClassSessionPicker({
  classSessions,
  timezone,
  selectedId,
  onSelect,
}: ClassSessionPickerProps) {
  const { t } = useTranslation();
  const describeSeats = (count: number) =>
    count === 0 ? t('classes.visitor.full') : t('classes.seatsLeft', { count });
  return (
    <RowGroup>
      {classSessions.map((classSession) => (
        <ChoiceRow
          key={classSession.id}
          role="radio"
          title={joinDetails(formatTime(classSession.start_at, timezone), classSession.staff_name)}
          subtitle={describeSeats(classSession.free_seat_count)}
          isSelected={classSession.id === selectedId}
          onPress={() => onSelect(classSession)}
        />
      ))}
    </RowGroup>
  );
}
