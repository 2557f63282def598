import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBranch } from '../../contexts/BranchContext';
import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { listReportGroups } from '../../utils/reports/access';
import { AppointmentEditorSheet } from '../appointments/editor/AppointmentEditorSheet';
import { WalkInSheet } from '../appointments/walkIn/WalkInSheet';
import { ActionTiles } from '../ui';

/** A tile for each enabled module that the user may use. */
export function HomeTiles() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canUse, hasModule } = useBranch();
  const { canOpenScreen } = usePrepaidAccess();
  const hasReports = listReportGroups(useBranch()).length > 0;
  const [isBooking, setIsBooking] = useState(false);
  const [isWalkInOpen, setIsWalkInOpen] = useState(false);

  return (
    <>
      <ActionTiles
        actions={[
          canUse('appointments_own', 'appointments') && {
            label: t('schedule.walkIn.title'),
            icon: 'walk-outline',
            onPress: () => setIsWalkInOpen(true),
          },
          canUse('appointments_own', 'appointments') && {
            label: t('home.book'),
            icon: 'add-circle-outline',
            onPress: () => setIsBooking(true),
          },
          canUse('orders_checkout', 'checkout') && {
            label: t('sales.checkout.title'),
            icon: 'card-outline',
            onPress: () =>
              navigation.navigate(hasModule('appointments') ? 'UnpaidVisits' : 'Orders'),
          },
          canOpenScreen('ticket') && {
            label: t('prepaid.ticket.title'),
            icon: 'ticket-outline',
            onPress: () => navigation.navigate('Tickets'),
          },
          canOpenScreen('program') && {
            label: t('prepaid.program.title'),
            icon: 'ribbon-outline',
            onPress: () => navigation.navigate('Programs'),
          },
          hasReports && {
            label: t('reports.title'),
            icon: 'stats-chart-outline',
            onPress: () => navigation.navigate('Reports'),
          },
        ]}
      />
      {isWalkInOpen && <WalkInSheet onClose={() => setIsWalkInOpen(false)} />}
      {isBooking && <AppointmentEditorSheet mode="new" onClose={() => setIsBooking(false)} />}
    </>
  );
}
