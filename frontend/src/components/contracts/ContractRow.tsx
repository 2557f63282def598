import { useNavigation } from '@react-navigation/native';

import type { ContractSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatSigningTime } from '../../utils/contracts/signatures';
import { joinDetails } from '../../utils/text';
import { ListRow } from '../ui';

export function ContractRow({ contract }: { contract: ContractSummary }) {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="document-text-outline"
      title={contract.title}
      subtitle={joinDetails(
        contract.signer_name,
        formatSigningTime(contract, useBranch().timezone),
      )}
      onPress={() => navigation.navigate('Contract', { contractId: contract.id })}
    />
  );
}
