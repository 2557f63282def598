import { useQuery } from '@tanstack/react-query';

import { buildClockOptions } from '../../api/punchQueue';
import { useAccount } from '../../contexts/AccountContext';
import { useBranch } from '../../contexts/BranchContext';
import { usePunchSync } from '../../hooks/attendance/usePunchSync';

/** Mounted beside the navigator, so that punches are sent whichever screen is open. */
export function PunchSync() {
  const { account, currentMembership } = useAccount();
  usePunchSync(account?.user_id);
  return currentMembership?.employee.status === 'active' ? <ClockPreloader /> : null;
}

/** Keeps the clock loaded, so that it works offline even if its tab was never opened. */
function ClockPreloader(): null {
  const { branch, employee, canUse } = useBranch();
  useQuery({
    ...buildClockOptions(employee.id, branch.id),
    enabled: canUse('punches_own', 'attendance'),
  });
  return null;
}
