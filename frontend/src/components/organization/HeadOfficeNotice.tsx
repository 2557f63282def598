import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { Banner } from '../ui';

/** Explains why the current branch's profile, hours and modules cannot be changed, if so. */
export function HeadOfficeNotice() {
  const { t } = useTranslation();
  return useBranch().isHeadOfficeLocked ? (
    <Banner
      tone="neutral"
      icon="lock-closed-outline"
      title={t('auth.branches.headOffice')}
      message={t('errors.default_merchant_required')}
    />
  ) : null;
}
