import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Row } from './Stack';

export interface StepperRowProps {
  title: string;
  value: number;
  onChange(value: number): void;
  min: number;
  max: number;
  step?: number;
  formatValue?(value: number): string;
}

export function StepperRow({
  title,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperRowProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title}
      trailing={
        <Row gap="sm">
          <IconButton
            icon="remove"
            label={t('common.actions.decrease', { label: title })}
            background="surfaceVariant"
            isDisabled={value <= min}
            onPress={() => onChange(Math.max(min, value - step))}
          />
          <AppText variant="heading" align="center" aria-live="polite" style={styles.value}>
            {formatValue(value)}
          </AppText>
          <IconButton
            icon="add"
            label={t('common.actions.increase', { label: title })}
            background="surfaceVariant"
            isDisabled={value >= max}
            onPress={() => onChange(Math.min(max, value + step))}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 24 },
});
