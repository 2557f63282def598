import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getBusinessHoursOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useCatalog } from '../../hooks/catalog/useCatalog';
import { summarizeWeeklyHours } from '../../utils/organization/weeklyHours';
import { ListRow, RowGroup, Section } from '../ui';
import { BookingCodeRow } from '../visitors/BookingCodeRow';

export function BranchSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { path, branch, hasModule } = useBranch();
  const catalog = useCatalog().data;
  const hours = useQuery(getBusinessHoursOptions({ path })).data;

  return (
    <Section title={branch.name}>
      <RowGroup>
        <ListRow
          icon="location-outline"
          title={t('business.branch.title')}
          onPress={() => navigation.navigate('BranchProfile')}
        />
        <ListRow
          icon="pricetags-outline"
          title={t('catalog.services.title')}
          detail={catalog?.activeServices.length.toString()}
          onPress={() => navigation.navigate('Services')}
        />
        <ListRow
          icon="cube-outline"
          title={t('catalog.resources.title')}
          detail={catalog?.activeResources.length.toString()}
          onPress={() => navigation.navigate('Resources')}
        />
        <ListRow
          icon="time-outline"
          title={t('organization.hours.title')}
          detail={hours && summarizeWeeklyHours(hours.weekly_hours)}
          onPress={() => navigation.navigate('BusinessHours')}
        />
        <ListRow
          icon="calendar-clear-outline"
          title={t('availability.closures.title')}
          onPress={() => navigation.navigate('Closures')}
        />
        {hasModule('visitor_booking') && <BookingCodeRow />}
        {hasModule('messaging') && (
          <ListRow
            icon="chatbubble-outline"
            title={t('messaging.settings.title')}
            onPress={() => navigation.navigate('ChannelSettings')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
