import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VisitorBranch, VisitorBrand } from '../../api/generated';
import { spacing } from '../../theme';
import { AppText, BrandLogo, HEADER_HEIGHT, IconButton, ProgressBar, Row, Stack } from '../ui';

interface VisitorHeaderProps {
  brand: VisitorBrand;
  branch: VisitorBranch;
  step?: { number: number; total: number };
  onBack(): void;
}

export function VisitorHeader({ brand, branch, step, onBack }: VisitorHeaderProps) {
  const { t } = useTranslation();
  return (
    <>
      <Row style={styles.header}>
        <IconButton icon="chevron-back" label={t('common.actions.back')} onPress={onBack} />
        <Row isFlexible gap="md">
          <BrandLogo brand={brand} size={36} />
          <Stack isFlexible>
            <AppText weight="semiBold" numberOfLines={1}>
              {brand.name}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
              {branch.name}
            </AppText>
          </Stack>
          {step && (
            <AppText variant="small" color="onSurfaceVariant">
              {t('visitors.step', step)}
            </AppText>
          )}
        </Row>
      </Row>
      {step && (
        <View style={styles.progress}>
          <ProgressBar progress={step.number / step.total} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingLeft: spacing.sm, paddingRight: spacing.page },
  progress: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
});
