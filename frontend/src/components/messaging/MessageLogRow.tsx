import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '../../api/generated';
import { ListRow } from '../ui';

/** Opens the messages to `customer`, or all of the branch's. */
export function MessageLogRow({ customer }: { customer?: CustomerSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const params = customer && { customerId: customer.id, customerName: customer.name };
  return (
    <ListRow
      icon="chatbubbles-outline"
      title={t('messaging.log.title')}
      onPress={() => navigation.navigate('MessageLog', params)}
    />
  );
}
