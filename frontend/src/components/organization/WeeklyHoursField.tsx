import { useState } from 'react';
import { type FieldErrors, type FieldValues, useController } from 'react-hook-form';

import type { DayHours } from '../../api/generated';
import {
  formatBreak,
  formatDayHours,
  formatWeekday,
  type HoursOwner,
  WEEKDAYS,
} from '../../utils/organization/weeklyHours';
import type { FieldBinding } from '../form';
import { ListRow, RowGroup } from '../ui';
import { DayHoursSheet, type DayHoursValues } from './DayHoursSheet';

function getDayErrorMessage(errors: FieldErrors<DayHours> | undefined): string | undefined {
  return errors?.close_minute?.message ?? errors?.breaks?.find?.(Boolean)?.message;
}

export function WeeklyHoursField<Values extends FieldValues>({
  control,
  name,
  owner = 'branch',
  isReadOnly,
}: FieldBinding<Values, DayHours[]> & { owner?: HoursOwner; isReadOnly?: boolean }) {
  const { field, fieldState } = useController({ control, name });
  const [editedWeekday, setEditedWeekday] = useState<number>();
  const weeklyHours: DayHours[] = field.value;
  // For an array value, react-hook-form nests the errors by index.
  const dayErrors = fieldState.error as FieldErrors<DayHours>[] | undefined;

  function saveDay({ isOpen, appliesToAllDays, ...editedDay }: DayHoursValues): void {
    const otherDays = weeklyHours
      .filter(({ weekday }) => weekday !== editedDay.weekday)
      .map((day) => (isOpen && appliesToAllDays ? { ...editedDay, weekday: day.weekday } : day));
    const openDays = isOpen ? [...otherDays, editedDay] : otherDays;
    field.onChange(openDays.sort((first, second) => first.weekday - second.weekday));
    setEditedWeekday(undefined);
  }

  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => {
          const index = weeklyHours.findIndex((day) => day.weekday === weekday);
          return (
            <ListRow
              key={weekday}
              title={formatWeekday(weekday)}
              subtitle={weeklyHours[index]?.breaks.map(formatBreak).join('\n')}
              errorMessage={getDayErrorMessage(dayErrors?.[index])}
              detail={formatDayHours(weeklyHours[index], owner)}
              onPress={isReadOnly ? undefined : () => setEditedWeekday(weekday)}
            />
          );
        })}
      </RowGroup>
      {editedWeekday !== undefined && (
        <DayHoursSheet
          owner={owner}
          weekday={editedWeekday}
          day={weeklyHours.find(({ weekday }) => weekday === editedWeekday)}
          onSave={saveDay}
          onClose={() => setEditedWeekday(undefined)}
        />
      )}
    </>
  );
}
