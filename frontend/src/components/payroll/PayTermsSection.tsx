import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PayTermsSheet } from './PayTermsSheet';
import type { PayTermsResponse } from '../../api/generated';
import { listPayTermsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useToday } from '../../hooks/useNow';
import { formatHours } from '../../utils/attendance/text';
import { formatMoney } from '../../utils/money';
import { buildNewTerms } from '../../utils/payroll/payTerms';
import { formatMonth, getMonth } from '../../utils/time';
import { ListRow, ListSkeleton, QueryView, RowGroup, Section } from '../ui';

export function PayTermsSection({ employeeId }: { employeeId: string }) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const currentMonth = getMonth(useToday());
  const query = useQuery(listPayTermsOptions({ path: { ...path, employee_id: employeeId } }));
  const editor = useItemEditor<PayTermsResponse>();

  function renderTerms(terms: PayTermsResponse) {
    return (
      <ListRow
        key={terms.first_month}
        title={t('payroll.terms.from', { month: formatMonth(terms.first_month) })}
        subtitle={t('payroll.terms.summary', {
          days: terms.working_weekdays.length,
          hours: formatHours(terms.minutes_per_day),
          rate: formatMoney(terms.hourly_overtime_rate, terms.currency),
        })}
        value={formatMoney(terms.monthly_salary, terms.currency)}
        onPress={() => editor.open(terms)}
      />
    );
  }

  return (
    <Section title={t('payroll.terms.title')}>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {(allTerms) => (
          <RowGroup>
            {allTerms.map(renderTerms)}
            <ListRow
              icon="add"
              titleColor="primary"
              title={t(allTerms.length > 0 ? 'payroll.terms.change' : 'payroll.terms.add')}
              hasChevron={false}
              onPress={editor.open}
            />
          </RowGroup>
        )}
      </QueryView>
      {editor.isOpen && (
        <PayTermsSheet
          employeeId={employeeId}
          terms={editor.item ?? buildNewTerms(query.data?.[0], currentMonth)}
          isStored={editor.item !== undefined}
          onClose={editor.close}
        />
      )}
    </Section>
  );
}
