import { useQuery } from '@tanstack/react-query';

import { getAttendanceMonthOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export function useAttendanceMonth(employeeId: string, month: string) {
  const { path } = useBranch();
  return useQuery(getAttendanceMonthOptions({ path: { ...path, employee_id: employeeId, month } }));
}
