import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listSignedInDevicesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { DeviceRow } from '../../components/auth/DeviceRow';
import { LanguageRow } from '../../components/auth/LanguageRow';
import { OwnNameSheet } from '../../components/auth/OwnNameSheet';
import { PrivacyPolicyButton } from '../../components/auth/PrivacyPolicyButton';
import { EmployeePhotoField } from '../../components/identity/EmployeePhotoField';
import {
  AppText,
  ListRow,
  ListSkeleton,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
  Stack,
} from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { useSignOut } from '../../hooks/auth/useSignOut';

export function AccountScreen() {
  const { t } = useTranslation();
  const { account } = useAccount();
  const { employee } = useBranch();
  const confirmSignOut = useSignOut();
  const devicesQuery = useQuery(listSignedInDevicesOptions());
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen header={<ScreenHeader title={t('account.title')} />} query={devicesQuery}>
      <Stack align="center" gap="xs">
        <EmployeePhotoField employeeId={employee.id} name={employee.name} size={88} />
        <AppText role="heading" variant="title" align="center">
          {employee.name}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {account?.email}
        </AppText>
      </Stack>
      <RowGroup>
        <ListRow
          icon="person-outline"
          title={t('organization.employees.name')}
          detail={employee.name}
          onPress={() => setIsEditingName(true)}
        />
        <LanguageRow />
      </RowGroup>
      <Section title={t('account.devices.title')}>
        <QueryView query={devicesQuery} skeleton={<ListSkeleton rowCount={2} />}>
          {(devices) => (
            <RowGroup>
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      <RowGroup>
        <ListRow
          icon="log-out-outline"
          title={t('auth.signOut.action')}
          titleColor="error"
          hasChevron={false}
          onPress={confirmSignOut}
        />
      </RowGroup>
      <PrivacyPolicyButton />
      <DeleteAccountButton />
      {isEditingName && <OwnNameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
