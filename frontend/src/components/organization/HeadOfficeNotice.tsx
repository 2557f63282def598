import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { Banner } from '../ui';

/** Explains why head-office data cannot be changed, and who can change it. */
export function HeadOfficeNotice() {
  const { t } = useTranslation();
  const { brand, default_merchant_name } = useBranch();
  return (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title={t('business.headOffice.title')}
      message={t('business.headOffice.message', { name: default_merchant_name, brand: brand.name })}
    />
  );
}
