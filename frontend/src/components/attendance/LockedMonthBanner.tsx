import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function LockedMonthBanner() {
  const { t } = useTranslation();
  return <Banner tone="neutral" icon="lock-closed-outline" title={t('attendance.lockedNotice')} />;
}
