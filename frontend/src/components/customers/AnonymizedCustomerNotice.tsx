import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui';

/** Replaces the profile of a customer who was deleted, or merged into `mergedIntoId`. */
export function AnonymizedCustomerNotice({ mergedIntoId }: { mergedIntoId: string | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!mergedIntoId) {
    return (
      <EmptyState
        illustration="person-remove"
        title={t('customers.detail.anonymizedTitle')}
        message={t('customers.detail.anonymizedMessage')}
      />
    );
  }
  return (
    <EmptyState
      illustration="people"
      title={t('customerMerge.mergedTitle')}
      message={t('customerMerge.mergedMessage')}
      action={{
        label: t('customers.detail.openProfile'),
        onPress: () =>
          navigation.dispatch(StackActions.replace('CustomerDetail', { customerId: mergedIntoId })),
      }}
    />
  );
}
