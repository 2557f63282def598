import { useTranslation } from 'react-i18next';

import type { ImportSummary } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { formatPhone } from '../../utils/phone';
import { joinDetails } from '../../utils/text';
import { formatDate } from '../../utils/time';
import { Avatar, ListRow, RowGroup, Section } from '../ui';

/** The first customers and balances, as they will be stored. */
export function ImportSamples({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { brand } = useBranch();
  const { customer_samples: customers, balance_samples: balances } = summary;

  return (
    <>
      {customers.length > 0 && (
        <Section title={t('imports.preview.customerSamples')}>
          <RowGroup>
            {customers.map(({ name, phone, email }, index) => (
              <ListRow
                key={index}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={joinDetails(phone && formatPhone(phone, brand.phone_region), email)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {balances.length > 0 && (
        <Section title={t('imports.preview.balanceSamples')}>
          <RowGroup>
            {balances.map(({ customer_name, session_count, expires_on }, index) => (
              <ListRow
                key={index}
                title={customer_name}
                subtitle={t('imports.preview.until', {
                  date: formatDate(expires_on, 'dayMonthYear'),
                })}
                value={t('imports.sessionCount', { count: session_count })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
