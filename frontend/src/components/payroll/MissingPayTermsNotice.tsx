import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PayTermsSheet } from './PayTermsSheet';
import type { PayslipResponse } from '../../api/generated';
import { useBranch } from '../../contexts/BranchContext';
import { buildNewTerms } from '../../utils/payroll/payTerms';
import { Banner, Button } from '../ui';

/** Lets a user who manages salaries set terms that start in the payslip's month. */
export function MissingPayTermsNotice({ payslip }: { payslip: PayslipResponse }) {
  const { t } = useTranslation();
  const { hasPermission } = useBranch();
  const [isEditing, setIsEditing] = useState(false);
  const canManagePay = hasPermission('salaries_manage');
  return (
    <>
      <Banner
        tone="warning"
        title={t('payroll.payslip.noTerms')}
        message={canManagePay ? undefined : t('payroll.payslip.noTermsHint')}
      />
      {canManagePay && !payslip.is_locked && (
        <Button
          variant="secondary"
          label={t('payroll.terms.add')}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <PayTermsSheet
          employeeId={payslip.employee_id}
          terms={buildNewTerms(undefined, payslip.month)}
          isStored={false}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
