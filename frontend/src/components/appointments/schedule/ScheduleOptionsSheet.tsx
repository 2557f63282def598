import { useTranslation } from 'react-i18next';

import { AppointmentStatus } from '../../../api/generated';
import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import type { ColumnMode } from '../../../utils/appointments/gridLayout';
import {
  EMPTY_FILTER,
  isFilterActive,
  type ScheduleFilter,
} from '../../../utils/appointments/scheduleFilter';
import { toggleItem } from '../../../utils/lists';
import { EmployeeAvatar } from '../../identity/EmployeeAvatar';
import { Chip, ChoiceRow, FilterSheetFooter, Grid, RowGroup, Section, Sheet } from '../../ui';

interface ScheduleOptionsSheetProps {
  filter: ScheduleFilter;
  /** Undefined in a view without columns. */
  columnMode: ColumnMode | undefined;
  onChangeFilter(filter: ScheduleFilter): void;
  onChangeColumnMode(columnMode: ColumnMode): void;
  onClose(): void;
}

/** Each choice applies at once. */
export function ScheduleOptionsSheet({
  filter,
  columnMode,
  onChangeFilter,
  onChangeColumnMode,
  onClose,
}: ScheduleOptionsSheetProps) {
  const { t } = useTranslation();
  const staff = useBookableStaff();
  const { staff_ids, statuses } = filter;

  const footer = (
    <FilterSheetFooter
      isFilterActive={isFilterActive(filter)}
      onClear={() => onChangeFilter(EMPTY_FILTER)}
      onClose={onClose}
    />
  );

  return (
    <Sheet title={t('appointments.schedule.options')} footer={footer} onClose={onClose}>
      {columnMode && (
        <Section title={t('appointments.schedule.columns')}>
          <Grid columnCount={2}>
            <Chip
              label={t('appointments.schedule.byStaff')}
              isSelected={columnMode === 'staff'}
              onPress={() => onChangeColumnMode('staff')}
            />
            <Chip
              label={t('appointments.schedule.byResource')}
              isSelected={columnMode === 'resource'}
              onPress={() => onChangeColumnMode('resource')}
            />
          </Grid>
        </Section>
      )}
      <Section title={t('schedule.filter.status')}>
        <Grid columnCount={3}>
          {Object.values(AppointmentStatus).map((status) => (
            <Chip
              key={status}
              role="checkbox"
              label={t(`appointments.status.${status}`)}
              isSelected={statuses.includes(status)}
              onPress={() => onChangeFilter({ staff_ids, statuses: toggleItem(statuses, status) })}
            />
          ))}
        </Grid>
      </Section>
      {staff.length > 1 && (
        <Section title={t('schedule.filter.staff')}>
          <RowGroup>
            {staff.map(({ id, name }) => (
              <ChoiceRow
                key={id}
                role="checkbox"
                title={name}
                leading={<EmployeeAvatar employeeId={id} name={name} size={32} />}
                isSelected={staff_ids.includes(id)}
                onPress={() => onChangeFilter({ statuses, staff_ids: toggleItem(staff_ids, id) })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
