import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AccountResponse } from '../../api/generated';
import { getAccountOptions } from '../../api/generated/@tanstack/react-query.gen';
import { BranchList } from '../../components/auth/BranchList';
import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { SignedInUserRow } from '../../components/auth/SignedInUserRow';
import { AppText, EmptyState, QueryView, Screen, ScreenHeader } from '../../components/ui';
import { useAccount } from '../../contexts/AccountContext';
import { spacing } from '../../theme';

export function BranchPickerScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSwitching = useAccount().currentMembership !== undefined;
  const query = useQuery({ ...getAccountOptions(), refetchOnMount: 'always' });

  function renderAccount({ memberships, can_set_up_business, email }: AccountResponse) {
    if (memberships.length > 0) {
      return (
        <>
          <AppText role="heading" variant="display">
            {t('auth.branches.title')}
          </AppText>
          <BranchList memberships={memberships} />
        </>
      );
    }
    return can_set_up_business ? (
      <>
        <EmptyState
          illustration="storefront"
          title={t('auth.branches.welcomeTitle')}
          message={t('auth.branches.welcomeMessage')}
          action={{
            label: t('auth.branches.setUp'),
            onPress: () => navigation.navigate('BusinessSetup'),
          }}
        />
        <AppText variant="small" color="onSurfaceVariant" align="center">
          {t('auth.branches.joinHint', { email })}
        </AppText>
      </>
    ) : (
      <EmptyState
        illustration="mail"
        title={t('auth.branches.notInvitedTitle')}
        message={t('auth.branches.notInvitedMessage', { email })}
        action={{
          label: t('auth.branches.checkAgain'),
          isLoading: query.isFetching,
          onPress: query.refetch,
        }}
      />
    );
  }

  return (
    <Screen
      header={isSwitching ? <ScreenHeader /> : <View style={styles.topSpacer} />}
      footer={<SignedInUserRow />}
      query={query}
    >
      <QueryView query={query}>{renderAccount}</QueryView>
      {query.data?.memberships.length === 0 && <DeleteAccountButton />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  topSpacer: { height: spacing.xl },
});
