import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { spacing } from '../../theme';
import { BrandLogo, ListRow, TextButton } from '../ui';

export function OnboardingHeader() {
  const { t } = useTranslation();
  const { account, selectBranch } = useAccount();
  const { brand, branch } = useBranch();
  const hasOtherBranch = account?.memberships.some(
    (membership) => membership.branch.id !== branch.id,
  );

  return (
    <View style={styles.header}>
      <ListRow
        leading={<BrandLogo brand={brand} size={36} />}
        title={brand.name}
        subtitle={branch.name}
        trailing={
          hasOtherBranch && (
            <TextButton label={t('auth.branches.switch')} onPress={() => selectBranch(null)} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.page },
});
