import { useTranslation } from 'react-i18next';

import type { SettlementStatus } from '../../api/generated';
import type { Tone } from '../../theme';
import { StatusPill } from '../ui';

const statusTones: Record<SettlementStatus, Tone> = {
  estimate: 'neutral',
  unconfirmed: 'warning',
  confirmed: 'success',
};

export function SettlementStatusPill({
  status,
  isOwn,
}: {
  status: SettlementStatus;
  isOwn: boolean;
}) {
  const { t } = useTranslation();
  const label =
    isOwn && status === 'unconfirmed'
      ? t('payroll.payslip.pleaseConfirm')
      : t(`payroll.status.${status}`);
  return <StatusPill tone={statusTones[status]} label={label} />;
}
