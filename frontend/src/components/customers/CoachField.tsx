import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { CustomerDetail } from '../../api/generated';
import { listCoachesOptions } from '../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../contexts/BranchContext';
import type { CustomerForm } from '../../hooks/customers/useCustomerForm';
import { SelectField } from '../form';
import { buildEmployeeOption } from '../identity/employeeOption';

interface CoachFieldProps extends Pick<CustomerForm, 'control'> {
  customer?: CustomerDetail;
}

export function CoachField({ control, customer }: CoachFieldProps) {
  const { t } = useTranslation();
  const { data: coaches = [] } = useQuery(listCoachesOptions({ path: useBranch().path }));
  const namesById = new Map(coaches.map(({ id, name }) => [id, name]));
  // The current coach may work at another branch.
  if (customer?.coach_id && customer.coach_name) {
    namesById.set(customer.coach_id, customer.coach_name);
  }
  const coachOptions = Array.from(namesById, ([id, name]) => buildEmployeeOption({ id, name }));

  return (
    <SelectField
      control={control}
      name="coach_id"
      label={t('customers.form.coach')}
      options={[...coachOptions, { value: null, label: t('customers.form.noCoach') }]}
    />
  );
}
