import { useQuery } from '@tanstack/react-query';

import { getRegionalOptionsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { SetupWizard } from '../../components/organization/SetupWizard';
import { BlockSkeleton, PendingScreen } from '../../components/ui';
import type { SetupKind } from '../../hooks/organization/useSetupForm';

function SetupScreen({ kind }: { kind: SetupKind }) {
  const query = useQuery(getRegionalOptionsOptions());
  return query.data ? (
    <SetupWizard kind={kind} options={query.data} />
  ) : (
    <PendingScreen query={query} skeleton={<BlockSkeleton heights={[48, 76, 76, 76]} />} />
  );
}

export function BusinessSetupScreen() {
  return <SetupScreen kind="business" />;
}

export function AddBrandScreen() {
  return <SetupScreen kind="brand" />;
}

export function AddBranchScreen() {
  return <SetupScreen kind="branch" />;
}
