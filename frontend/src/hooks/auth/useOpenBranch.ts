import { useNavigation } from '@react-navigation/native';

import { useAccount } from '../../contexts/AccountContext';

/** Returns a function that makes a branch the current one and shows its Home. */
export function useOpenBranch(): (branchId: string) => void {
  const navigation = useNavigation();
  const { currentMembership, selectBranch } = useAccount();

  return (branchId) => {
    // Without a current branch there are no tabs yet, and the navigator opens them by itself.
    if (currentMembership) {
      navigation.reset({ routes: [{ name: 'Tabs' }] });
    }
    selectBranch(branchId);
  };
}
