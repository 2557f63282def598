import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail } from '../../../api/generated';
import { rehireEmployeeMutation } from '../../../api/generated/@tanstack/react-query.gen';
import { zRehireRequest } from '../../../api/generated/zod.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { useToday } from '../../../hooks/useNow';
import { shiftDate } from '../../../utils/time';
import { DateField, FormSheet } from '../../form';
import { AppText } from '../../ui';
import { RolesField } from '../roles/RolesField';

export function RehireSheet({ employee, onClose }: { employee: EmployeeDetail; onClose(): void }) {
  const { t } = useTranslation();
  const { path, branch } = useBranch();
  const { showToast } = useFeedback();
  const today = useToday();
  const earliestDate = shiftDate(employee.last_day ?? today, { days: 1 });
  const rehire = useMutation(rehireEmployeeMutation());
  const { control, submission } = useAppForm({
    schema: zRehireRequest,
    defaultValues: { rehire_date: today < earliestDate ? earliestDate : today, role_ids: [] },
    async onSubmit(body) {
      await rehire.mutateAsync({ path: { ...path, employee_id: employee.id }, body });
      showToast({ title: t('organization.employees.added', { name: employee.name }) });
      onClose();
    },
  });
  const title = t('employment.rehire.title', { name: employee.name });

  return (
    <FormSheet title={title} submission={submission} submitLabel={title} onClose={onClose}>
      <AppText color="onSurfaceVariant">{t('employment.rehire.message')}</AppText>
      <DateField
        control={control}
        name="rehire_date"
        label={t('employment.rehire.date')}
        isDateDisabled={(date) => date < earliestDate}
      />
      <RolesField control={control} name="role_ids" branch={branch} />
    </FormSheet>
  );
}
