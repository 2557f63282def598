import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { BookableField } from './BookableField';
import type { EmployeeDetail } from '../../../api/generated';
import { updateEmployeeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zEmployeeUpdateRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormSheet, TextField } from '../../form';

export function ProfileSheet({ employee, onClose }: { employee: EmployeeDetail; onClose(): void }) {
  const { t } = useTranslation();
  const path = { ...useBranch().path, employee_id: employee.id };
  const update = useMutation({ ...updateEmployeeMutation(), onSuccess: onClose });
  const { control, submission } = useAppForm({
    schema: zEmployeeUpdateRequest,
    defaultValues: employee,
    onSubmit: (body) => update.mutateAsync({ path, body }),
  });

  return (
    <FormSheet
      title={t('employment.editProfile')}
      submitLabel={t('common.actions.save')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('organization.employees.name')}
      />
      <TextField
        control={control}
        name="employee_number"
        autoCapitalize="characters"
        autoCorrect={false}
        label={t('employment.number')}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        readOnly={employee.has_signed_in}
        label={t('organization.employees.email')}
        hint={t(employee.has_signed_in ? 'errors.employee_email_locked' : 'employment.emailHint')}
      />
      <BookableField control={control} name="is_bookable" />
    </FormSheet>
  );
}
