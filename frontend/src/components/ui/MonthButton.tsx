import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { DatePickerSheet } from './DatePickerSheet';
import type { DateSelectionProps } from './DayStrip';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { joinPhrases } from '../../utils/text';
import { formatDate } from '../../utils/time';

/** Names the month of the selected date, and opens the date picker. */
export function MonthButton(selection: DateSelectionProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const monthName = formatDate(selection.date, 'monthTitle');
  const title = t('common.datePicker.title');

  return (
    <>
      <Touchable
        aria-label={joinPhrases(monthName, title)}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <AppText variant="heading">{monthName}</AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isPickerOpen && (
        <DatePickerSheet {...selection} title={title} onClose={() => setIsPickerOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
