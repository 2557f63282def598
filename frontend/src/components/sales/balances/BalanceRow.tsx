import { useNavigation } from '@react-navigation/native';

import { BalanceStatePill } from './BalanceStatePill';
import type { BalanceSummary } from '../../../api/generated';
import { formatUsesLeft } from '../../../utils/sales/prepaid';
import { AppText, Avatar, ListRow, Stack } from '../../ui';

export function BalanceRow({ balance }: { balance: BalanceSummary }) {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<Avatar name={balance.customer_name} />}
      title={balance.customer_name}
      subtitle={balance.name}
      trailing={
        <Stack align="flex-end" gap="xs">
          <AppText variant="small" weight="semiBold">
            {formatUsesLeft(balance)}
          </AppText>
          <BalanceStatePill balance={balance} />
        </Stack>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('BalanceDetail', { balanceId: balance.id })}
    />
  );
}
