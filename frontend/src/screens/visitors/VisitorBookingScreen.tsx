import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { getVisitorCatalogOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BrandTheme } from '../../components/app/BrandTheme';
import { BookingWizard } from '../../components/visitors/BookingWizard';
import { VisitorPendingScreen } from '../../components/visitors/VisitorPendingScreen';

export function VisitorBookingScreen({
  route,
}: StaticScreenProps<{ bookingCode: string; serviceId?: string }>) {
  const { bookingCode, serviceId } = route.params;
  const query = useQuery({
    ...getVisitorCatalogOptions({ path: { booking_code: bookingCode } }),
    // A cached catalog would hide that the code was replaced or the module switched off.
    gcTime: 0,
  });

  if (!query.data) {
    return <VisitorPendingScreen query={query} />;
  }
  return (
    <BrandTheme brandColor={query.data.brand.primary_color}>
      <BookingWizard
        key={bookingCode}
        bookingCode={bookingCode}
        catalog={query.data}
        initialServiceId={serviceId}
      />
    </BrandTheme>
  );
}
