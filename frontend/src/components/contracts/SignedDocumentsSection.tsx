import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ContractRow } from './ContractRow';
import { getFailure } from '../../api/errors';
import { listEmployeeDocumentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { ListSkeleton, QueryView, RowGroup, Section } from '../ui';

/** Renders nothing without documents, or for a user who does not manage the employee's home branch. */
export function SignedDocumentsSection({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const query = useQuery(
    listEmployeeDocumentsOptions({ path: { ...path, employee_id: employeeId } }),
  );

  if (query.data?.length === 0 || getFailure(query.error).code === 'permission_denied') {
    return null;
  }
  return (
    <Section title={t('contracts.signedDocuments')}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(contracts) => (
          <RowGroup>
            {contracts.map((contract) => (
              <ContractRow key={contract.id} contract={contract} />
            ))}
          </RowGroup>
        )}
      </QueryView>
    </Section>
  );
}
