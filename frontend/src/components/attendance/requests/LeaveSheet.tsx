import { useQuery } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LeavePeriodFields, LeaveTypeField } from './LeaveFields';
import { listOwnLeaveTypesOptions } from '../../../api/generated/@tanstack/react-query.gen';
import { useBranch } from '../../../contexts/BranchContext';
import { useLeaveForm } from '../../../hooks/attendance/useLeaveForm';
import { FormSheet, TextField } from '../../form';
import { Banner, BlockSkeleton, QueryView } from '../../ui';

export function LeaveSheet({ onSent, onClose }: { onSent(): void; onClose(): void }) {
  const { t } = useTranslation();
  const typesQuery = useQuery(listOwnLeaveTypesOptions({ path: useBranch().path }));
  const { form, control, submission } = useLeaveForm(onSent);

  return (
    <FormSheet
      title={t('attendance.requests.leaveTitle')}
      submission={submission}
      submitLabel={t('attendance.requests.submit')}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <QueryView query={typesQuery} skeleton={<BlockSkeleton heights={[118]} />}>
          {(types) =>
            types.length === 0 ? (
              <Banner tone="warning" title={t('attendance.requests.noLeaveTypes')} />
            ) : (
              <LeaveTypeField types={types} />
            )
          }
        </QueryView>
        <LeavePeriodFields />
      </FormProvider>
      <TextField
        control={control}
        name="reason"
        label={t('attendance.reason')}
        placeholder={t('common.optional')}
      />
    </FormSheet>
  );
}
