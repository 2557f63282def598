import { useTranslation } from 'react-i18next';

import { useAccount } from '../../contexts/AccountContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useSession } from '../../contexts/SessionContext';
import { Avatar, ListRow, TextButton } from '../ui';

export function SignedInUserRow() {
  const { t } = useTranslation();
  const { account, currentMembership } = useAccount();
  const { confirmAction } = useFeedback();
  const { signOut } = useSession();
  const employeeName = (currentMembership ?? account?.memberships[0])?.employee.name;
  const title = employeeName ?? account?.email ?? t('auth.signIn.appName');

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.signOut.title'),
      message: t('auth.signOut.message'),
      confirmLabel: t('auth.signOut.action'),
    });
    if (isConfirmed) {
      await signOut();
    }
  }

  return (
    <ListRow
      leading={<Avatar name={title} />}
      title={title}
      subtitle={employeeName && account?.email}
      trailing={<TextButton label={t('auth.signOut.action')} onPress={confirmSignOut} />}
    />
  );
}
