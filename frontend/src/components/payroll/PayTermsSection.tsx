import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { PayTermsSheet } from './PayTermsSheet';
import type { PayTermsRequest, PayTermsResponse } from '../../api/generated';
import { listPayTermsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useItemEditor } from '../../hooks/useItemEditor';
import { useToday } from '../../hooks/useNow';
import { formatHours } from '../../utils/attendance/text';
import { formatMoney } from '../../utils/money';
import { formatMonth, getMonth, shiftMonth } from '../../utils/time';
import { ListRow, ListSkeleton, QueryView, RowGroup, Section } from '../ui';

const EMPTY_TERMS: PayTermsRequest = {
  monthly_salary: '',
  hourly_overtime_rate: '',
  working_weekdays: [1, 2, 3, 4, 5],
  minutes_per_day: 8 * 60,
};

/** The first terms start this month. A change starts after this month and the latest terms. */
function buildNewTerms(latestTerms: PayTermsResponse | undefined, currentMonth: string) {
  if (!latestTerms) {
    return { ...EMPTY_TERMS, first_month: currentMonth };
  }
  const latestMonth =
    latestTerms.first_month > currentMonth ? latestTerms.first_month : currentMonth;
  return { ...latestTerms, first_month: shiftMonth(latestMonth, 1) };
}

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
