import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useSavedBookings } from '../../hooks/visitors/useSavedBookings';
import { joinDetails } from '../../utils/text';
import { formatDateTime } from '../../utils/time';
import { RowIcon } from '../appointments/editor/SelectRow';
import { BrandLogo, ListRow, RowGroup, Section } from '../ui';

/** The visitor's part of the sign-in screen: their upcoming bookings, and a way to make one. */
export function VisitorEntry() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = useSavedBookings();

  return (
    <Section title={t('visitors.entry.title')}>
      <RowGroup>
        {bookings.map(({ token, brand, branch, service_name, start_at, status }) => (
          <ListRow
            key={token}
            leading={<BrandLogo brand={brand} size={40} />}
            title={formatDateTime(start_at, branch.timezone)}
            subtitle={joinDetails(
              status === 'waitlisted' && t('classes.waitlist.title'),
              service_name,
              branch.name,
            )}
            onPress={() => navigation.navigate('VisitorConfirmation', { token })}
          />
        ))}
        <ListRow
          leading={<RowIcon name="qr-code-outline" />}
          title={t('visitors.entry.book')}
          subtitle={t('visitors.entry.bookHint')}
          onPress={() => navigation.navigate('VisitorScan')}
        />
      </RowGroup>
    </Section>
  );
}
