import { useQuery } from '@tanstack/react-query';

import { listCustomerTemplatesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';

export function useCustomerTemplates() {
  const { path, hasModule } = useBranch();
  return useQuery({ ...listCustomerTemplatesOptions({ path }), enabled: hasModule('contracts') });
}
