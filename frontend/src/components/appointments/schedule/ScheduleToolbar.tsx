import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';
import {
  type DateSelectionProps,
  DayStrip,
  IconButton,
  MonthButton,
  Row,
  SegmentedControl,
  Stack,
} from '../../ui';

const SCHEDULE_VIEWS = ['list', 'calendar', 'day'] as const;

export type ScheduleView = (typeof SCHEDULE_VIEWS)[number];

interface ScheduleToolbarProps {
  view: ScheduleView;
  dateSelection: DateSelectionProps;
  onChangeView(view: ScheduleView): void;
  onOpenOptions(): void;
}

export function ScheduleToolbar({
  view,
  dateSelection,
  onChangeView,
  onOpenOptions,
}: ScheduleToolbarProps) {
  const { t } = useTranslation();
  const options = SCHEDULE_VIEWS.map((value) => ({ value, label: t(`schedule.views.${value}`) }));
  return (
    <Stack gap="sm" style={[styles.toolbar, view === 'calendar' && styles.aboveCalendar]}>
      <Row style={styles.controls}>
        <MonthButton {...dateSelection} />
        <Row isFlexible justify="flex-end" style={styles.toggleArea}>
          <Stack isFlexible style={styles.toggle}>
            <SegmentedControl options={options} value={view} onChange={onChangeView} />
          </Stack>
        </Row>
        <IconButton
          icon="options-outline"
          label={t('appointments.schedule.options')}
          onPress={onOpenOptions}
        />
      </Row>
      {view !== 'calendar' && <DayStrip {...dateSelection} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.page },
  aboveCalendar: { paddingBottom: spacing.sm },
  // Aligns the icon, and not its touch target, with the page margin.
  controls: { marginRight: -spacing.md },
  toggleArea: { paddingLeft: spacing.sm },
  toggle: { maxWidth: 204 },
});
