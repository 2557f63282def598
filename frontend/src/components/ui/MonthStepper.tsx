import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row, Stack } from './Stack';
import { formatMonth, shiftMonth } from '../../utils/time';

interface MonthStepperProps {
  /** `YYYY-MM`. */
  month: string;
  maxMonth?: string;
  onChange(month: string): void;
}

export function MonthStepper({ month, maxMonth, onChange }: MonthStepperProps) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        background="surface"
        label={t('common.datePicker.previousMonth')}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <Stack isFlexible>
        <AppText variant="heading" align="center" aria-live="polite">
          {formatMonth(month)}
        </AppText>
      </Stack>
      <IconButton
        icon="chevron-forward"
        background="surface"
        label={t('common.datePicker.nextMonth')}
        isDisabled={maxMonth !== undefined && month >= maxMonth}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
    </Row>
  );
}
