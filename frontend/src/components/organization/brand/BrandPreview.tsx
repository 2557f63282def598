import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useBranch } from '../../../contexts/BranchContext';
import { radius, spacing, useColors } from '../../../theme';
import { AppText, BrandLogo, HeroCard, Row, Stack, StatusPill } from '../../ui';

/** Samples of the parts that take a brand's color. Render it inside a `BrandTheme`. */
export function BrandPreview(logoProps: ComponentProps<typeof BrandLogo>) {
  const { t } = useTranslation();
  const colors = useColors();
  const { branch } = useBranch();
  const samples = (
    <Row aria-hidden gap="sm" justify="space-between">
      <StatusPill tone="primary" label={t('appointments.status.booked')} />
      <View style={[styles.button, { backgroundColor: colors.primary }]}>
        <AppText weight="semiBold" color="onPrimary">
          {t('checkIn.action')}
        </AppText>
      </View>
    </Row>
  );

  return (
    <HeroCard label={t('business.brand.preview')} footer={samples}>
      <Row gap="lg">
        <BrandLogo {...logoProps} size={56} />
        <Stack isFlexible>
          <AppText variant="title" color="onHero" numberOfLines={2}>
            {logoProps.brand.name}
          </AppText>
          <AppText color="onHeroVariant">{branch.name}</AppText>
        </Stack>
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xl, paddingVertical: spacing.sm, borderRadius: radius.pill },
});
