import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { updateOwnNameMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zEmployeeNameRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useAppForm } from '../../hooks/useAppForm';
import { FormSheet, TextField } from '../form';

export function OwnNameSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { path, employee } = useBranch();
  const update = useMutation({ ...updateOwnNameMutation(), onSuccess: onClose });
  const { control, submission } = useAppForm({
    schema: zEmployeeNameRequest,
    defaultValues: { name: employee.name },
    onSubmit: (body) => update.mutateAsync({ path, body }),
  });

  return (
    <FormSheet
      title={t('organization.setup.ownerName')}
      submission={submission}
      submitLabel={t('common.actions.save')}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="name"
        kind="name"
        autoComplete="name"
        label={t('organization.employees.name')}
        hint={t('account.nameHint')}
        onSubmitEditing={submission.submit}
      />
    </FormSheet>
  );
}
