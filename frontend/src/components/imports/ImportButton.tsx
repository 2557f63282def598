import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { TextButton } from '../ui';

export function ImportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasPermission } = useBranch();
  if (!hasPermission('data_import') || !hasPermission('customers_all')) {
    return null;
  }
  return (
    <TextButton label={t('imports.title')} onPress={() => navigation.navigate('CustomerImport')} />
  );
}
