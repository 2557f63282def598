import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DefaultMerchantSheet } from './brand/DefaultMerchantSheet';
import { SettingsCopySheet } from './SettingsCopySheet';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { BrandLogo, ListRow, RowGroup, Section } from '../ui';

/** The settings rows that reach beyond the current branch. */
export function BusinessSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    brand,
    branch,
    default_merchant_name,
    is_default_merchant,
    is_organization_creator,
    hasModule,
  } = useBranch();
  const [openSheet, setOpenSheet] = useState<'copy' | 'defaultMerchant'>();
  const closeSheet = () => setOpenSheet(undefined);
  const copyTargets = (useAccount().account?.memberships ?? []).filter(
    (membership) =>
      membership.brand.id === brand.id &&
      membership.branch.id !== branch.id &&
      membership.permissions.includes('settings_edit'),
  );

  return (
    <Section title={t('organization.settings.business')}>
      <RowGroup>
        <ListRow
          icon="color-palette-outline"
          title={t('business.brand.row')}
          trailing={<BrandLogo brand={brand} size={28} />}
          onPress={() => navigation.navigate('Brand')}
        />
        {hasModule('attendance') && (
          <ListRow
            icon="sunny-outline"
            title={t('attendance.leaveTypes.title')}
            onPress={() => navigation.navigate('LeaveTypes')}
          />
        )}
        {hasModule('contracts') && (
          <ListRow
            icon="document-text-outline"
            title={t('contracts.templates.title')}
            onPress={() => navigation.navigate('Templates')}
          />
        )}
        <ListRow
          icon="shield-checkmark-outline"
          title={t('business.defaultMerchant.title')}
          detail={default_merchant_name}
          onPress={is_default_merchant ? () => setOpenSheet('defaultMerchant') : undefined}
        />
        {copyTargets.length > 0 && (
          <ListRow
            icon="copy-outline"
            title={t('business.copy.title')}
            onPress={() => setOpenSheet('copy')}
          />
        )}
        {is_default_merchant && (
          <ListRow
            icon="storefront-outline"
            title={t('organization.settings.addBranch')}
            onPress={() => navigation.navigate('AddBranch')}
          />
        )}
        {is_organization_creator && (
          <ListRow
            icon="sparkles-outline"
            title={t('organization.settings.addBrand')}
            onPress={() => navigation.navigate('AddBrand')}
          />
        )}
      </RowGroup>
      {openSheet === 'defaultMerchant' && <DefaultMerchantSheet onClose={closeSheet} />}
      {openSheet === 'copy' && (
        <SettingsCopySheet
          targets={copyTargets.map((target) => target.branch)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
