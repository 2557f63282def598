import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { BalanceStatePill } from './BalanceStatePill';
import type { BalanceSummary } from '../../../api/generated';
import { formatUsesLeft, formatValidity } from '../../../utils/sales/prepaid';
import { AppText, HeroCard, HeroPerson, Stack } from '../../ui';

export function BalanceHero({ balance }: { balance: BalanceSummary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const holder = (
    <HeroPerson
      name={balance.customer_name}
      description={t('customers.detail.openProfile')}
      hasChevron
      onPress={() => navigation.navigate('CustomerDetail', { customerId: balance.customer_id })}
    />
  );
  return (
    <HeroCard label={balance.name} badge={<BalanceStatePill balance={balance} />} footer={holder}>
      <Stack>
        <AppText variant="display" color="onHero">
          {formatUsesLeft(balance)}
        </AppText>
        {balance.state !== 'used_up' && (
          <AppText color="onHeroVariant">{formatValidity(balance)}</AppText>
        )}
      </Stack>
    </HeroCard>
  );
}
