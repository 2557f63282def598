import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getAccountOptions,
  listOnboardingDocumentsOptions,
  signOnboardingDocumentMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { DeleteAccountButton } from '../../components/auth/DeleteAccountButton';
import { LanguageRow } from '../../components/auth/LanguageRow';
import { PrivacyPolicyButton } from '../../components/auth/PrivacyPolicyButton';
import { SignedInUserRow } from '../../components/auth/SignedInUserRow';
import { OnboardingHeader } from '../../components/contracts/OnboardingHeader';
import { OnboardingSteps } from '../../components/contracts/OnboardingSteps';
import { SigningSheet } from '../../components/contracts/SigningSheet';
import { BlockSkeleton, Button, QueryView, RowGroup, Screen, Section } from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';

/** It stays open after the last signature has made the employee active, for the photo. */
export function OnboardingScreen() {
  const { t } = useTranslation();
  const { path, employee } = useBranch();
  const queryClient = useQueryClient();
  const documentsOptions = listOnboardingDocumentsOptions({ path });
  const query = useQuery(documentsOptions);
  const signing = useMutation({
    ...signOnboardingDocumentMutation(),
    onSuccess: (documents) => queryClient.setQueryData(documentsOptions.queryKey, documents),
  });
  const [openTemplateId, setOpenTemplateId] = useState<string>();
  const nextDocument = query.data?.find((document) => !document.is_signed);
  const openNextDocument = () => setOpenTemplateId(nextDocument?.template_id);

  const primaryButton = nextDocument ? (
    <Button label={t('contracts.signing.open')} onPress={openNextDocument} />
  ) : (
    <IdCardButton />
  );

  return (
    <Screen header={<OnboardingHeader />} footer={query.data && primaryButton} query={query}>
      <QueryView query={query} skeleton={<BlockSkeleton heights={[140, 120, 96]} />}>
        {(documents) => <OnboardingSteps documents={documents} onOpenNext={openNextDocument} />}
      </QueryView>
      <Section title={t('account.title')}>
        <RowGroup>
          <SignedInUserRow />
          <LanguageRow />
        </RowGroup>
      </Section>
      <PrivacyPolicyButton />
      <DeleteAccountButton />
      {nextDocument?.draft && nextDocument.template_id === openTemplateId && (
        <SigningSheet
          draft={nextDocument.draft}
          defaultName={employee.name}
          onSign={(signature, idempotency_key) =>
            signing.mutateAsync({
              path,
              body: { template_id: openTemplateId, signature, idempotency_key },
            })
          }
          onClose={() => setOpenTemplateId(undefined)}
        />
      )}
    </Screen>
  );
}

function IdCardButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { employee } = useBranch();
  // The other screens exist only once the account reports the employee as active.
  const accountQuery = useQuery({ ...getAccountOptions(), refetchOnMount: 'always' });
  const isActive = employee.status === 'active';

  function openCard(): void {
    navigation.reset({
      routes: [{ name: 'Tabs' }, { name: 'IdCard', params: { employeeId: employee.id } }],
    });
  }

  return (
    <Button
      label={t('contracts.onboarding.getCard')}
      isLoading={!isActive && accountQuery.isFetching}
      onPress={isActive ? openCard : accountQuery.refetch}
    />
  );
}
