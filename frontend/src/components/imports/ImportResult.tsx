import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../api/generated';
import { describeAdditions, hasAdditions } from '../../utils/imports/summary';
import { Banner, Button, EmptyState, Screen, ScreenHeader } from '../ui';

export function ImportResult({
  summary,
  onRestart,
}: {
  summary: ImportSummary;
  onRestart(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <>
      <Button
        label={t('imports.result.showCustomers')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Customers' }, { pop: true })}
      />
      <Button variant="secondary" label={t('imports.restart')} onPress={onRestart} />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('imports.title')} />} footer={footer}>
      <EmptyState
        illustration="checkmark-circle"
        title={t('imports.result.title')}
        message={
          hasAdditions(summary)
            ? t('imports.result.message', { additions: describeAdditions(summary) })
            : t('imports.nothingNew')
        }
      />
      {summary.invalid_row_count > 0 && (
        <Banner
          tone="warning"
          title={t('imports.result.skipped', { count: summary.invalid_row_count })}
        />
      )}
    </Screen>
  );
}
