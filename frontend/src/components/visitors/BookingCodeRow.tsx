import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../ui';

export function BookingCodeRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="qr-code-outline"
      title={t('visitors.code.title')}
      onPress={() => navigation.navigate('BookingCode')}
    />
  );
}
