import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/useNow';
import { MIN_TOUCH_SIZE, radius, spacing, useColors } from '../../theme';
import { joinPhrases } from '../../utils/text';
import { formatDate, formatMonth, getMonth, shiftMonth } from '../../utils/time';
import { AppText, Icon, SelectSheet, Touchable } from '../ui';

const LISTED_MONTH_COUNT = 60;
/** Leaves the header's title its room on a narrow phone. */
const MAX_FONT_SCALE = 1.3;

export function MonthMenu({ month, onChange }: { month: string; onChange(month: string): void }) {
  const { t } = useTranslation();
  const colors = useColors();
  const currentMonth = getMonth(useToday());
  const [isOpen, setIsOpen] = useState(false);
  const title = t('reports.chooseMonth');
  const monthName = formatDate(`${month}-01`, 'monthTitle');

  function listOptions() {
    return Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => {
      const value = shiftMonth(currentMonth, -index);
      return { value, label: formatMonth(value) };
    });
  }

  return (
    <>
      <Touchable
        aria-label={joinPhrases(monthName, title)}
        onPress={() => setIsOpen(true)}
        style={[
          styles.button,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
      >
        <AppText weight="medium" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {monthName}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isOpen && (
        <SelectSheet
          title={title}
          options={listOptions()}
          value={month}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radius.field,
  },
});
