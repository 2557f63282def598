import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBranch } from '../../contexts/BranchContext';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { NotificationBell } from '../notifications/NotificationBell';
import { ScanButton } from '../scanner/ScanButton';
import { AppText, BrandLogo, HEADER_HEIGHT, Icon, Row, Stack, Touchable } from '../ui';

/** The header of every tab. */
export function BranchHeader() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { brand, branch } = useBranch();

  return (
    <Row gap="sm" style={styles.header}>
      <Touchable
        aria-label={t('auth.branches.switchFrom', { branch: branch.name })}
        onPress={() => navigation.navigate('SwitchBranch')}
        style={styles.branchButton}
      >
        <BrandLogo brand={brand} size={36} />
        <Stack isFlexible>
          <AppText variant="small" color="onSurfaceVariant" numberOfLines={1}>
            {brand.name}
          </AppText>
          <Row gap="xs">
            <AppText weight="semiBold" numberOfLines={1} style={styles.branchName}>
              {branch.name}
            </AppText>
            <Icon name="chevron-down" size={14} />
          </Row>
        </Stack>
      </Touchable>
      <ScanButton />
      <NotificationBell />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: spacing.page },
  branchButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  branchName: { flexShrink: 1, lineHeight: 18 },
});
