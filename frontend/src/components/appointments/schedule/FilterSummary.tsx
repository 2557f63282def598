import { useTranslation } from 'react-i18next';

import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import type { ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { getFirstName } from '../../../utils/names';
import { formatList, joinDetails } from '../../../utils/text';
import { FilterBar } from '../../ui';

/** Stays in view while a filter is active, so that hidden appointments are not taken for free time. */
export function FilterSummary({ filter, onClear }: { filter: ScheduleFilter; onClear(): void }) {
  const { t } = useTranslation();
  const staffNames = useBookableStaff()
    .filter(({ id }) => filter.staff_ids.includes(id))
    .map(({ name }) => getFirstName(name));
  const statusNames = filter.statuses.map((status) => t(`appointments.status.${status}`));
  const summary = joinDetails(formatList(staffNames), formatList(statusNames));

  return <FilterBar summary={summary} onClear={onClear} />;
}
