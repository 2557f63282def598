import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBookableStaff } from '../../../hooks/appointments/useBookableStaff';
import { radius, spacing, useColors } from '../../../theme';
import type { ScheduleFilter } from '../../../utils/appointments/scheduleFilter';
import { getFirstName } from '../../../utils/names';
import { joinDetails } from '../../../utils/text';
import { AppText, Icon, IconButton, Row, Stack } from '../../ui';

/** Stays in view while a filter is active, so that hidden appointments are not taken for free time. */
export function FilterSummary({ filter, onClear }: { filter: ScheduleFilter; onClear(): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const staffNames = useBookableStaff()
    .filter(({ id }) => filter.staff_ids.includes(id))
    .map(({ name }) => getFirstName(name));
  const statusNames = filter.statuses.map((status) => t(`appointments.status.${status}`));
  const summary = joinDetails(staffNames.join(', '), statusNames.join(', '));

  return (
    <Row gap="sm" style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <Icon name="funnel-outline" size={16} color="onPrimaryContainer" />
      <Stack isFlexible>
        <AppText variant="small" weight="medium" color="onPrimaryContainer" numberOfLines={1}>
          {t('schedule.filter.summary', { summary })}
        </AppText>
      </Stack>
      <IconButton
        icon="close"
        color="onPrimaryContainer"
        label={t('schedule.filter.clear')}
        onPress={onClear}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.page,
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.field,
  },
});
