import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { ListRow } from '../ui';

/** Without `employeeId`, it opens the user's own card. */
export function IdCardRow({ employeeId }: { employeeId?: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employee, hasModule } = useBranch();
  const colleagueTitle = t(
    hasModule('contracts') ? 'identity.card.withDocuments' : 'identity.card.title',
  );
  return (
    <ListRow
      icon="id-card-outline"
      title={employeeId ? colleagueTitle : t('identity.card.ownTitle')}
      onPress={() => navigation.navigate('IdCard', { employeeId: employeeId ?? employee.id })}
    />
  );
}
