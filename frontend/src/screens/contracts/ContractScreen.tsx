import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ContractDetail } from '../../api/generated';
import { getContractOptions } from '../../api/generated/@tanstack/react-query.gen';
import {
  AppText,
  BlockSkeleton,
  Button,
  Card,
  getCurrentData,
  IconButton,
  PendingScreen,
  type QueryState,
  Screen,
  ScreenHeader,
  Stack,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import { useDocumentActions } from '../../hooks/useDocumentActions';
import { radius, spacing } from '../../theme';
import { formatSigningTime } from '../../utils/contracts/signatures';
import { buildContractDocument } from '../../utils/documents/contract';

export function ContractScreen({ route }: StaticScreenProps<{ contractId: string }>) {
  const { path } = useBranch();
  const query = useQuery(
    getContractOptions({ path: { ...path, contract_id: route.params.contractId } }),
  );
  const contract = getCurrentData(query);
  if (!contract) {
    return <PendingScreen query={query} skeleton={<BlockSkeleton heights={[32, 280, 160]} />} />;
  }
  return <LoadedContractScreen contract={contract} query={query} />;
}

function LoadedContractScreen({
  contract,
  query,
}: {
  contract: ContractDetail;
  query: QueryState;
}) {
  const { t } = useTranslation();
  const { brand, branch } = contract;
  const actions = useDocumentActions(() => buildContractDocument(contract), { brand, branch });
  const printButton = (
    <IconButton
      icon="print-outline"
      label={t('contracts.print')}
      isDisabled={actions.isPrinting}
      onPress={actions.printDocument}
    />
  );
  const shareButton = (
    <Button
      icon="share-outline"
      label={t('documents.sharePdf')}
      isLoading={actions.isSharing}
      onPress={actions.sharePdf}
    />
  );

  return (
    <Screen header={<ScreenHeader action={printButton} />} footer={shareButton} query={query}>
      <AppText role="heading" variant="title">
        {contract.title}
      </AppText>
      <Card>
        <AppText selectable>{contract.text}</AppText>
      </Card>
      <Card>
        <View style={styles.signatureFrame}>
          <Image
            accessibilityLabel={t('contracts.signing.signature')}
            source={contract.signature_image}
            cachePolicy="memory"
            contentFit="contain"
            style={styles.signature}
          />
        </View>
        <Stack align="center">
          <AppText weight="semiBold" align="center">
            {contract.signer_name}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant">
            {formatSigningTime(contract, branch.timezone)}
          </AppText>
          <AppText variant="small" color="onSurfaceVariant" align="center">
            {t(`contracts.origins.${contract.origin}`)}
          </AppText>
        </Stack>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The stored signature is black on white.
  signatureFrame: { padding: spacing.md, borderRadius: radius.field, backgroundColor: 'white' },
  signature: { height: 80 },
});
