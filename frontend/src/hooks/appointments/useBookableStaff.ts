import { useQuery } from '@tanstack/react-query';

import type { StaffMember } from '../../api/generated';
import { listBookableStaffOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

/** Returns the staff whom the user may book. The list is empty until it has loaded. */
export function useBookableStaff(): StaffMember[] {
  return useQuery(listBookableStaffOptions({ path: useBranch().path })).data ?? [];
}
