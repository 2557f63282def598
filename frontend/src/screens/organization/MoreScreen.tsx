import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SETTINGS_PERMISSIONS } from './SettingsScreen';
import { BranchHeader } from '../../components/app/BranchHeader';
import { AttendanceMenu } from '../../components/attendance/AttendanceLinks';
import { SignedInUserRow } from '../../components/auth/SignedInUserRow';
import { IdCardRow } from '../../components/identity/IdCardRow';
import { MessageLogRow } from '../../components/messaging/MessageLogRow';
import { MenuSection } from '../../components/organization/MenuSection';
import { AppText, ListRow, Row, Screen, TextButton } from '../../components/ui';
import { BookingCodeRow } from '../../components/visitors/BookingCodeRow';
import { useBranch } from '../../contexts/BranchContext';
import { listReportGroups } from '../../utils/reports/access';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { branch, canUse, hasModule, hasPermission } = useBranch();
  const hasReports = listReportGroups(useBranch()).length > 0;

  return (
    <Screen header={<BranchHeader />}>
      <Row justify="space-between">
        <AppText role="heading" variant="title">
          {t('common.tabs.more')}
        </AppText>
        {SETTINGS_PERMISSIONS.some(hasPermission) && (
          <TextButton
            icon="settings-outline"
            label={t('organization.settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        )}
      </Row>
      <MenuSection title={t('organization.more.sales')}>
        {canUse('orders_checkout', 'checkout') && (
          <ListRow
            icon="receipt-outline"
            title={t('sales.orders.title')}
            onPress={() => navigation.navigate('Orders')}
          />
        )}
        {canUse('cash_reconcile', 'checkout') && (
          <ListRow
            icon="cash-outline"
            title={t('cashReconciliation.title')}
            onPress={() => navigation.navigate('CashReconciliation')}
          />
        )}
        {hasReports && (
          <ListRow
            icon="stats-chart-outline"
            title={t('reports.title')}
            onPress={() => navigation.navigate('Reports')}
          />
        )}
      </MenuSection>
      <AttendanceMenu />
      <MenuSection title={t('customers.title')}>
        {hasPermission('customers_merge') && (
          <ListRow
            icon="git-merge-outline"
            title={t('customerMerge.suggestions.title')}
            onPress={() => navigation.navigate('MergeSuggestions')}
          />
        )}
        {canUse('messages_send', 'messaging') && <MessageLogRow />}
        {hasModule('visitor_booking') && <BookingCodeRow />}
      </MenuSection>
      <MenuSection title={t('organization.more.personal')}>
        <SignedInUserRow />
        <IdCardRow />
        <ListRow
          icon="person-circle-outline"
          title={t('account.title')}
          onPress={() => navigation.navigate('Account')}
        />
        <ListRow
          icon="swap-horizontal-outline"
          title={t('auth.branches.switch')}
          detail={branch.name}
          onPress={() => navigation.navigate('SwitchBranch')}
        />
      </MenuSection>
    </Screen>
  );
}
