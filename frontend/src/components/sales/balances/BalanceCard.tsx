import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BalanceStatePill } from './BalanceStatePill';
import type { BalanceSummary } from '../../../api/generated';
import { usePrepaidAccess } from '../../../hooks/sales/usePrepaidAccess';
import { spacing } from '../../../theme';
import { formatUsesLeft, formatValidity } from '../../../utils/sales/prepaid';
import { AppText, Card, ProgressBar, Row, Stack, TextButton, Touchable } from '../../ui';

export function BalanceCard({
  balance,
  onTransfer,
}: {
  balance: BalanceSummary;
  onTransfer(): void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canTransfer } = usePrepaidAccess();
  const { name, uses_left, uses_total } = balance;
  const isActive = balance.state === 'active';
  const openBalance = () => navigation.navigate('BalanceDetail', { balanceId: balance.id });

  return (
    <Card>
      <Touchable onPress={openBalance} style={styles.summary}>
        <Row gap="md">
          <Stack isFlexible>
            <AppText weight="medium" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="small" color="onSurfaceVariant">
              {isActive ? formatValidity(balance) : formatUsesLeft(balance)}
            </AppText>
          </Stack>
          {isActive ? (
            <Row gap="xs" align="baseline">
              <AppText variant="title">{uses_left}</AppText>
              <AppText color="onSurfaceVariant">
                {t('prepaid.balance.ofTotal', { uses_total })}
              </AppText>
            </Row>
          ) : (
            <BalanceStatePill balance={balance} />
          )}
        </Row>
        <ProgressBar progress={Math.min(1, uses_left / uses_total)} />
      </Touchable>
      {canTransfer(balance) && (
        <Row gap="xl" style={styles.actions}>
          <TextButton label={t('prepaid.transfer.action')} onPress={onTransfer} />
          <TextButton label={t('prepaid.balance.history')} onPress={openBalance} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  actions: { marginTop: -spacing.sm, marginBottom: -spacing.md },
});
