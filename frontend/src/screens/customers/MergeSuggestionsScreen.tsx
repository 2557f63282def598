import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CustomerMergeSuggestion, CustomerSummary } from '../../api/generated';
import { listMergeSuggestionsOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  AppText,
  Avatar,
  EmptyState,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { formatPhone } from '../../utils/phone';
import { joinDetails, preventWrapping } from '../../utils/text';

export function MergeSuggestionsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, brand } = useBranch();
  const query = useQuery(listMergeSuggestionsOptions({ path }));

  function describePhone({ phone }: CustomerSummary): string {
    return phone
      ? preventWrapping(formatPhone(phone, brand.phone_region))
      : t('customerMerge.noPhone');
  }

  function renderSuggestion({ customer, duplicate }: CustomerMergeSuggestion) {
    const match = t('customerMerge.suggestions.looksLike', {
      customer: joinDetails(customer.name, describePhone(customer)),
    });
    return (
      <ListRow
        key={duplicate.id}
        leading={<Avatar name={duplicate.name} />}
        title={duplicate.name}
        subtitle={`${describePhone(duplicate)}\n${match}`}
        onPress={() =>
          navigation.navigate('CustomerMerge', {
            customerId: customer.id,
            duplicateId: duplicate.id,
          })
        }
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('customerMerge.suggestions.title')} />} query={query}>
      <QueryView query={query}>
        {(suggestions) =>
          suggestions.length > 0 ? (
            <>
              <AppText color="onSurfaceVariant">{t('customerMerge.suggestions.hint')}</AppText>
              <RowGroup>{suggestions.map(renderSuggestion)}</RowGroup>
            </>
          ) : (
            <EmptyState
              illustration="people"
              title={t('customerMerge.suggestions.emptyTitle')}
              message={t('customerMerge.suggestions.emptyMessage')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
