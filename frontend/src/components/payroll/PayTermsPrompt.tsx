import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayTermsSheet } from './PayTermsSheet';
import { listPayTermsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useToday } from '../../hooks/useNow';
import { buildNewTerms } from '../../utils/payroll/payTerms';
import { formatDate, getMonth } from '../../utils/time';
import { ListRow, RowGroup } from '../ui';

/** Asks for an employee's first pay terms. It renders nothing once they have some. */
export function PayTermsPrompt({ employeeId, hireDate }: { employeeId: string; hireDate: string }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const currentMonth = getMonth(useToday());
  const query = useQuery(listPayTermsOptions({ path: { ...path, employee_id: employeeId } }));
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      {query.data?.length === 0 && (
        <RowGroup>
          <ListRow
            icon="wallet-outline"
            title={t('payroll.terms.none')}
            titleColor="warning"
            subtitle={t('payroll.terms.noneHint', { date: formatDate(hireDate, 'dayMonthYear') })}
            onPress={() => setIsEditing(true)}
          />
        </RowGroup>
      )}
      {isEditing && (
        <PayTermsSheet
          employeeId={employeeId}
          terms={buildNewTerms(undefined, currentMonth)}
          isStored={false}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
