import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { IconButton } from '../ui';

export function ScanButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useBranch().canUse('appointments_check_in', 'appointments') ? (
    <IconButton
      icon="scan-outline"
      background="surface"
      label={t('checkIn.scanner.open')}
      onPress={() => navigation.navigate('CheckInScan')}
    />
  ) : null;
}
