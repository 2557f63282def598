import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getLinkRoute } from './linkRoutes';
import type { NotificationReference } from '../../api/generated';
import { markNotificationReadMutation } from '../../api/generated/@tanstack/react-query.gen';
import { useAccount } from '../../contexts/AccountContext';
import { useFeedback } from '../../contexts/FeedbackContext';

/** Returns a function that marks a notification as read and shows its record at its branch. */
export function useOpenNotification(): (notification: NotificationReference) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, currentMembership } = useAccount();
  const { showToast } = useFeedback();
  // A failure only leaves the notification unread, so it is not reported.
  const { mutate: markRead } = useMutation(markNotificationReadMutation());

  return ({ id, branch_id: branchId, link }) => {
    if (!account?.memberships.some(({ branch }) => branch.id === branchId)) {
      showToast({ title: t('errors.branch_access_denied'), isError: true });
      return;
    }
    markRead({ path: { notification_id: id } });

    const route = getLinkRoute(link);
    if (branchId !== currentMembership?.branch.id) {
      navigation.reset({ routes: [{ name: 'BranchRedirect', params: { branchId, link } }] });
    } else if (route?.name === 'Tabs') {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    } else if (route) {
      navigation.dispatch(StackActions.push(route.name, route.params));
    }
  };
}
