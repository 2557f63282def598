import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { formatLabelValue } from '../../utils/text';
import { AppText, Row } from '../ui';

export function TotalRow({ text, variant }: { text: string; variant: 'display' | 'title' }) {
  const { t } = useTranslation();
  const label = t('sales.total');
  return (
    <Row accessible role="group" aria-label={formatLabelValue(label, text)} gap="md">
      <AppText variant="heading">{label}</AppText>
      <AppText
        variant={variant}
        align="right"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.amount}
      >
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The padding keeps negative letter spacing from clipping the last digit.
  amount: { flex: 1, paddingRight: 2 },
});
