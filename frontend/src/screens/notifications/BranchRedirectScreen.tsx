import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationLink } from '../../api/generated';
import { useAccount } from '../../contexts/AccountContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useOpenBranch } from '../../hooks/auth/useOpenBranch';
import { getLinkRoute } from '../../hooks/notifications/linkRoutes';

/**
 * Follows a link into another branch. It is a screen so that it mounts only after the others have
 * closed: a form with unsaved changes asks first, and never ends up at the wrong branch.
 */
export function BranchRedirectScreen({
  route,
}: StaticScreenProps<{ branchId: string; link: NotificationLink }>): null {
  const { branchId, link } = route.params;
  const { t } = useTranslation();
  const { showToast } = useFeedback();
  const membership = useAccount().account?.memberships.find(({ branch }) => branch.id === branchId);
  const openBranch = useOpenBranch();

  const followLink = useEffectEvent(() => {
    openBranch(branchId, getLinkRoute(link));
    showToast({ title: t('notifications.switchedBranch', { branch: membership?.branch.name }) });
  });
  useEffect(() => followLink(), []);

  return null;
}
