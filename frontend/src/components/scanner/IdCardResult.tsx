import { useTranslation } from 'react-i18next';

import type { EmployeeStatus, IdCard } from '../../api/generated';
import type { Tone } from '../../theme';
import { describePosition } from '../../utils/documents/idCard';
import { EmployeeAvatar } from '../identity/EmployeeAvatar';
import { Banner, ListRow, RowGroup } from '../ui';

const statusTones: Record<EmployeeStatus, Tone> = {
  active: 'success',
  onboarding: 'warning',
  left: 'error',
};

export function IdCardResult({ card }: { card: IdCard }) {
  const { t } = useTranslation();
  return (
    <>
      <Banner
        tone={statusTones[card.status]}
        title={t(`identity.statuses.${card.status}`)}
        message={t('identity.card.number', { number: card.employee_number })}
      />
      <RowGroup>
        <ListRow
          leading={<EmployeeAvatar employeeId={card.employee_id} name={card.name} size={64} />}
          title={card.name}
          subtitle={describePosition(card)}
        />
      </RowGroup>
    </>
  );
}
