import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { formatDuration, MINUTES_PER_DAY } from '../../utils/time';
import { type FieldBinding, StepperField } from '../form';

const STEP_MINUTES = 5;

export function DurationField<Values extends FieldValues>(binding: FieldBinding<Values, number>) {
  const { t } = useTranslation();
  return (
    <StepperField
      {...binding}
      title={t('catalog.services.duration')}
      min={STEP_MINUTES}
      max={MINUTES_PER_DAY}
      step={STEP_MINUTES}
      formatValue={formatDuration}
    />
  );
}
