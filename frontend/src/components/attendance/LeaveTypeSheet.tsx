import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { LeaveTypeResponse } from '../../api/generated';
import {
  createLeaveTypeMutation,
  removeLeaveTypeMutation,
  updateLeaveTypeMutation,
} from '../../api/generated/@tanstack/react-query.gen';
import { zLeaveTypeRequest } from '../../api/generated/zod.gen';
import { useBranch } from '../../contexts/BranchContext';
import { useAppForm } from '../../hooks/useAppForm';
import { useUndoableRemoval } from '../../hooks/useUndoableRemoval';
import { FormSheet, StepperField, TextField } from '../form';
import { AppText, RowGroup } from '../ui';

interface LeaveTypeSheetProps {
  /** Undefined to add a leave type. */
  leaveType?: LeaveTypeResponse;
  onClose(): void;
}

export function LeaveTypeSheet({ leaveType, onClose }: LeaveTypeSheetProps) {
  const { t } = useTranslation();
  const { path } = useBranch();
  const creation = useMutation(createLeaveTypeMutation());
  const update = useMutation(updateLeaveTypeMutation());
  const removal = useMutation(removeLeaveTypeMutation());
  const removeWithUndo = useUndoableRemoval(onClose);
  const { control, submission } = useAppForm({
    schema: zLeaveTypeRequest,
    defaultValues: leaveType ?? { name: '', paid_percent: 100 },
    async onSubmit(body) {
      await (leaveType
        ? update.mutateAsync({ path: { ...path, leave_type_id: leaveType.id }, body })
        : creation.mutateAsync({ path, body }));
      onClose();
    },
  });

  const removeLeaveType = ({ id, ...body }: LeaveTypeResponse) =>
    removeWithUndo({
      toastTitle: t('attendance.leaveTypes.removed', { name: body.name }),
      sendRemoval: () => removal.mutateAsync({ path: { ...path, leave_type_id: id } }),
      sendUndo: () => creation.mutateAsync({ path, body }),
    });

  return (
    <FormSheet
      title={t(leaveType ? 'attendance.leaveTypes.editTitle' : 'attendance.leaveTypes.add')}
      submitLabel={t('attendance.leaveTypes.submit')}
      submission={submission}
      destructiveAction={
        leaveType && {
          label: t('attendance.leaveTypes.remove'),
          onPress: () => removeLeaveType(leaveType),
        }
      }
      onClose={onClose}
    >
      <TextField control={control} name="name" label={t('attendance.leaveTypes.name')} />
      <RowGroup>
        <StepperField
          control={control}
          name="paid_percent"
          title={t('attendance.leaveTypes.paidShare')}
          min={0}
          max={100}
          step={5}
          formatValue={(percent) => t('attendance.leaveTypes.percent', { percent })}
        />
      </RowGroup>
      <AppText variant="small" color="onSurfaceVariant">
        {t('attendance.leaveTypes.hint')}
      </AppText>
    </FormSheet>
  );
}
