import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import { DayChart } from './DayChart';
import type { RevenueReport } from '../../api/generated';
import { spacing } from '../../theme';
import type { DateRange } from '../../utils/dateRange';
import { formatPercent, formatPeriod } from '../../utils/reports/text';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AppText, Card, ListRow, Stack } from '../ui';

type Comparison = Pick<RevenueReport, 'previous_period' | 'change_percent'>;

interface SummaryCardProps {
  title: string;
  scopeLabel: string;
  valueText: string;
  comparison: Comparison;
  /** At least one. `size` only sets the height of the day's bar. */
  days: { date: string; size: number; valueText: string }[];
  formatAxisValue(size: number): string;
  getDayLink?(range: DateRange): (() => void) | undefined;
}

/** A report's main figure, its change, and a chart of its days. */
export function SummaryCard({
  title,
  scopeLabel,
  valueText,
  comparison,
  days,
  formatAxisValue,
  getDayLink,
}: SummaryCardProps) {
  const { t } = useTranslation();
  const sizes = days.map(({ size }) => size);
  const highestIndex = sizes.indexOf(Math.max(...sizes));
  const [selectedIndex = highestIndex, setSelectedIndex] = useState<number>();
  const day = days[selectedIndex]!;
  const dayName = formatDate(day.date, 'short');

  return (
    <Card style={styles.card}>
      <Stack>
        <AppText variant="label" color="onSurfaceVariant">
          {t('reports.headline', { figure: title, scope: scopeLabel })}
        </AppText>
        <AppText variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {valueText}
        </AppText>
        <ChangeText {...comparison} />
      </Stack>
      <DayChart
        values={sizes}
        dayCount={getDaysInMonth(parseISO(day.date))}
        selectedIndex={selectedIndex}
        selectionText={joinDetails(dayName, day.valueText)}
        formatAxisValue={formatAxisValue}
        onSelect={setSelectedIndex}
      />
      <Stack>
        <Divider bold />
        <ListRow
          title={dayName}
          subtitle={selectedIndex === highestIndex ? t('reports.highestDay') : undefined}
          value={day.valueText}
          onPress={getDayLink?.({ first_date: day.date, last_date: day.date })}
        />
      </Stack>
    </Card>
  );
}

function ChangeText({ change_percent: percent, previous_period }: Comparison) {
  const { t } = useTranslation();
  const period = formatPeriod(previous_period);
  if (percent === null) {
    return (
      <AppText variant="small" color="onSurfaceVariant">
        {t('reports.noComparison', { period })}
      </AppText>
    );
  }
  return (
    <AppText variant="small" color="onSurfaceVariant">
      <Trans
        i18nKey="reports.comparedWith"
        values={{ period, change: `${percent < 0 ? '−' : '+'}${formatPercent(Math.abs(percent))}` }}
        components={{
          change: (
            <AppText variant="small" weight="semiBold" color={percent < 0 ? 'error' : 'success'} />
          ),
        }}
      />
    </AppText>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: spacing.page, paddingBottom: 0 } });
