import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBusinessDayOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BusinessDayTotals } from '../../components/sales/reconciliation/BusinessDayTotals';
import { CashCountForm } from '../../components/sales/reconciliation/CashCountForm';
import { ReconciliationSection } from '../../components/sales/reconciliation/ReconciliationSection';
import {
  BlockSkeleton,
  Button,
  PendingScreen,
  Screen,
  ScreenHeader,
  TextButton,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useToday } from '../../hooks/useNow';

export function CashReconciliationScreen({
  route,
}: StaticScreenProps<{ date?: string } | undefined>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  // Held in state, so that a count that runs past midnight stays with its day.
  const [defaultDate] = useState(useToday());
  const path = { ...useBranch().path, business_date: route.params?.date ?? defaultDate };
  const query = useQuery({ ...getBusinessDayOptions({ path }), staleTime: 0 });
  const [isRecounting, setIsRecounting] = useState(false);
  const day = query.data;
  const title = t('cashReconciliation.title');

  async function showSavedCount(): Promise<void> {
    await query.refetch();
    setIsRecounting(false);
    showToast({ title: t('cashReconciliation.done') });
  }

  if (!day) {
    return (
      <PendingScreen
        title={title}
        query={query}
        skeleton={<BlockSkeleton heights={[140, 180, 160]} />}
      />
    );
  }
  const header = (
    <ScreenHeader
      title={title}
      action={
        <TextButton
          label={t('cashReconciliation.history.title')}
          onPress={() => navigation.navigate('ReconciliationHistory')}
        />
      }
    />
  );
  if (!day.is_reconciled || isRecounting) {
    // Each count needs empty fields and its own idempotency key.
    const formKey = `${day.business_date} ${day.reconciliations.length}`;
    return (
      <CashCountForm
        key={formKey}
        day={day}
        header={header}
        query={query}
        onSaved={showSavedCount}
      />
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <Button
          variant="secondary"
          label={t('cashReconciliation.recount')}
          onPress={() => setIsRecounting(true)}
        />
      }
      query={query}
    >
      <BusinessDayTotals day={day} />
      <ReconciliationSection
        title={t('cashReconciliation.drawer')}
        reconciliations={day.reconciliations.slice(0, 1)}
      />
      <ReconciliationSection
        title={t('cashReconciliation.earlierCounts')}
        reconciliations={day.reconciliations.slice(1)}
      />
    </Screen>
  );
}
