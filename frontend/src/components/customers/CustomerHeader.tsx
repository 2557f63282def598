import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CustomerDetail } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { usePhoneCall } from '../../hooks/customers/usePhoneCall';
import { usePrepaidAccess } from '../../hooks/sales/usePrepaidAccess';
import { getFirstName } from '../../utils/names';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { AppointmentEditorSheet } from '../appointments/editor/AppointmentEditorSheet';
import { ComposeSheet } from '../messaging/ComposeSheet';
import { SaleSheet } from '../sales/products/SaleSheet';
import { ActionTiles, AppText, Avatar, Row, Stack } from '../ui';

/** A longer name takes smaller type, so that its words are not split on a small phone. */
const MAX_TITLE_LENGTH = 28;

/** A customer's identity and the actions that start from it. */
export function CustomerHeader({
  customer: { id, name, phone, coach_name },
}: {
  customer: CustomerDetail;
}) {
  const { t } = useTranslation();
  const { brand, canUse } = useBranch();
  const { canSell } = usePrepaidAccess();
  const startCall = usePhoneCall();
  const [openSheet, setOpenSheet] = useState<'booking' | 'sale' | 'message'>();
  const closeSheet = () => setOpenSheet(undefined);
  const details = joinDetails(
    phone && formatPhone(phone, brand.phone_region),
    coach_name && t('customers.detail.coach', { name: getFirstName(coach_name) }),
  );

  return (
    <>
      <Row gap="lg">
        <Avatar name={name} size={64} />
        <Stack isFlexible>
          <AppText
            role="heading"
            variant={name.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
            numberOfLines={3}
          >
            {name}
          </AppText>
          {details !== '' && (
            <AppText color="onSurfaceVariant" selectable>
              {details}
            </AppText>
          )}
        </Stack>
      </Row>
      <ActionTiles
        actions={[
          canUse('appointments_own', 'appointments') && {
            label: t('customers.detail.book'),
            icon: 'add-circle-outline',
            onPress: () => setOpenSheet('booking'),
          },
          canSell && {
            label: t('customers.detail.sell'),
            icon: 'pricetag-outline',
            onPress: () => setOpenSheet('sale'),
          },
          canUse('messages_send', 'messaging') && {
            label: t('messaging.compose.action'),
            icon: 'chatbubble-outline',
            onPress: () => setOpenSheet('message'),
          },
          phone !== null && {
            label: t('customers.detail.call'),
            icon: 'call-outline',
            onPress: () => startCall(phone),
          },
        ]}
      />
      {openSheet === 'booking' && (
        <AppointmentEditorSheet
          mode="new"
          draft={{ customer: { id, name } }}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'sale' && <SaleSheet customerId={id} onClose={closeSheet} />}
      {openSheet === 'message' && <ComposeSheet customer={{ id, name }} onClose={closeSheet} />}
    </>
  );
}
