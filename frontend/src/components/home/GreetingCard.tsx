import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { getFirstName } from '../../utils/names';
import { formatList, joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { AppText, HeroCard, ListRow, RowGroup } from '../ui';

/** Heads Home when there is no schedule to show, so that no set of modules and roles leaves it blank. */
export function GreetingCard({ date }: { date: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, employee, role_names, canUse, hasPermission } = useBranch();

  return (
    <>
      <HeroCard label={formatDate(date, 'long')}>
        <AppText role="heading" variant="title" color="onHero">
          {t('home.greeting', { name: getFirstName(employee.name) })}
        </AppText>
        <AppText color="onHeroVariant">{joinDetails(branch.name, formatList(role_names))}</AppText>
      </HeroCard>
      <RowGroup>
        {canUse('punches_own', 'attendance') && (
          <ListRow
            icon="time-outline"
            title={t('home.openClock')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Clock' })}
          />
        )}
        {hasPermission('customers_own') && (
          <ListRow
            icon="search-outline"
            title={t('home.findCustomer')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Customers' })}
          />
        )}
        <ListRow
          icon="person-circle-outline"
          title={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
      </RowGroup>
    </>
  );
}
