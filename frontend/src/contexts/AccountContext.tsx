import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useMemo, useRef, useState } from 'react';

import { BranchContext, buildCurrentBranch } from './BranchContext';
import { loadBranchId, storeBranchId } from './branchStorage';
import { createRequiredContext } from './createRequiredContext';
import { useSession } from './SessionContext';
import type { AccountResponse, Membership } from '../api/generated';
import { getAccountOptions } from '../api/generated/@tanstack/react-query.gen';
import { removeBranchData } from '../api/persistence';

interface Account {
  account: AccountResponse | undefined;
  /** Undefined until a branch is chosen, and again once the role there is lost. */
  currentMembership: Membership | undefined;
  /** Null returns to the branch picker. */
  selectBranch(branchId: string | null): void;
}

const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
export { useAccount };

function useLostBranchCleanup(account: AccountResponse | undefined): void {
  const queryClient = useQueryClient();
  const previousBranchIds = useRef<string[]>([]);

  useEffect(() => {
    const branchIds = account?.memberships.map(({ branch }) => branch.id) ?? [];
    const lostBranchIds = previousBranchIds.current.filter((id) => !branchIds.includes(id));
    previousBranchIds.current = branchIds;
    if (lostBranchIds.length > 0) {
      removeBranchData(queryClient, lostBranchIds);
    }
  }, [account, queryClient]);
}

/** Renders nothing until the stored branch can be resolved, so that a deep link finds its screen. */
export function AccountProvider({ children }: PropsWithChildren) {
  const isSignedIn = useSession().token !== null;
  const isRestoring = useIsRestoring();
  const { data, isLoading } = useQuery({ ...getAccountOptions(), enabled: isSignedIn });
  const [branchId, setBranchId] = useState<string | null>();

  // Read again after a sign-out, which clears the stored branch.
  useEffect(() => void loadBranchId().then(setBranchId), [isSignedIn]);

  const account = isSignedIn ? data : undefined;
  useLostBranchCleanup(account);
  const currentMembership = account?.memberships.find(({ branch }) => branch.id === branchId);
  const currentBranch = useMemo(
    () => (currentMembership ? buildCurrentBranch(currentMembership) : null),
    [currentMembership],
  );
  const value = useMemo<Account>(
    () => ({
      account,
      currentMembership,
      selectBranch(newBranchId) {
        setBranchId(newBranchId);
        void storeBranchId(newBranchId);
      },
    }),
    [account, currentMembership],
  );

  if (isRestoring || branchId === undefined || (branchId !== null && isLoading)) {
    return null;
  }
  return (
    <AccountContext value={value}>
      <BranchContext value={currentBranch}>{children}</BranchContext>
    </AccountContext>
  );
}
