import { useTranslation } from 'react-i18next';

import { useAccount } from '../../contexts/AccountContext';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { EmployeeAvatar } from '../identity/EmployeeAvatar';
import { Avatar, ListRow, TextButton } from '../ui';

export function SignedInUserRow() {
  const { t } = useTranslation();
  const { account, currentMembership } = useAccount();
  const confirmSignOut = useSignOut();
  const employeeName = (currentMembership ?? account?.memberships[0])?.employee.name;
  const title = employeeName ?? account?.email ?? t('auth.signIn.appName');

  return (
    <ListRow
      leading={
        currentMembership ? (
          <EmployeeAvatar employeeId={currentMembership.employee.id} name={title} />
        ) : (
          <Avatar name={title} />
        )
      }
      title={title}
      subtitle={employeeName && account?.email}
      trailing={<TextButton label={t('auth.signOut.action')} onPress={confirmSignOut} />}
    />
  );
}
