import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeResponse, RoleResponse } from '../../api/generated';
import {
  addEmployeeMutation,
  updateEmployeeMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zEmployeeCreateRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useFeedback } from '../../contexts/FeedbackContext';
import { useAppForm } from '../../hooks/useAppForm';
import { ChecklistField, FormSheet, SwitchField, TextField } from '../form';
import { type QueryState, QueryView, RowGroup } from '../ui';

interface EmployeeSheetProps {
  /** Undefined to add an employee. */
  employee?: EmployeeResponse;
  rolesQuery: QueryState<RoleResponse[]>;
  onClose(): void;
}

export function EmployeeSheet({ employee, rolesQuery, onClose }: EmployeeSheetProps) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const { showToast } = useFeedback();
  const creation = useMutation(addEmployeeMutation());
  const update = useMutation(updateEmployeeMutation());
  const { control, submission } = useAppForm({
    schema: zEmployeeCreateRequest,
    defaultValues: employee ?? { name: '', email: '', is_bookable: true, role_ids: [] },
    async onSubmit(body) {
      if (employee) {
        await update.mutateAsync({ path: { ...path, employee_id: employee.id }, body });
      } else {
        const { name } = await creation.mutateAsync({ path, body });
        showToast({ title: t('organization.employees.added', { name }) });
      }
      onClose();
    },
  });

  return (
    <FormSheet
      title={t(employee ? 'organization.employees.editTitle' : 'organization.employees.newTitle')}
      submitLabel={t(employee ? 'common.actions.save' : 'organization.employees.submit')}
      submission={submission}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        label={t('organization.employees.name')}
      />
      {!employee && (
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('organization.employees.email')}
          hint={t('organization.employees.emailHint')}
        />
      )}
      <QueryView query={rolesQuery}>
        {(roles) => (
          <ChecklistField
            control={control}
            name="role_ids"
            label={t('organization.employees.roles', { branch: branch.name })}
            options={roles.map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </QueryView>
      <RowGroup>
        <SwitchField
          control={control}
          name="is_bookable"
          title={t('organization.employees.bookable')}
          subtitle={t('organization.employees.bookableHint')}
        />
      </RowGroup>
    </FormSheet>
  );
}
