import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { EmployeeDetail, Membership } from '../../../api/generated';
import {
  assignRolesMutation,
  listReassignmentOptionsOptions,
} from '../../../api/generated/@tanstack/react-query.gen';
import { zEmployeeCreateRequest } from '../../../api/generated/zod.gen';
import { buildCurrentBranch, useBranch } from '../../../contexts/BranchContext';
import { useFeedback } from '../../../contexts/FeedbackContext';
import { useAppForm } from '../../../hooks/useAppForm';
import { FormSheet } from '../../form';
import { RolesField } from '../roles/RolesField';

const rolesSchema = zEmployeeCreateRequest.pick({ role_ids: true });

interface BranchRolesSheetProps {
  employee: EmployeeDetail;
  /** The user's own, at the branch whose roles are edited. */
  membership: Membership;
  onClose(): void;
}

export function BranchRolesSheet({ employee, membership, onClose }: BranchRolesSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError, showToast } = useFeedback();
  const { branch, canUse, path: branchPath } = buildCurrentBranch(membership);
  const isCurrentBranch = useBranch().branch.id === branch.id;
  const path = { ...branchPath, employee_id: employee.id };
  const names = { name: employee.name, branch: branch.name };
  const roleIds = employee.branches.find(({ id }) => id === branch.id)?.role_ids ?? [];
  const isRemovable = roleIds.length > 0 && branch.id !== employee.home_branch_id;

  const { data: upcoming } = useQuery({
    ...listReassignmentOptionsOptions({ path: branchPath, query: { staff_id: employee.id } }),
    enabled: isRemovable && canUse('appointments_all', 'appointments'),
  });
  const assignment = useMutation({ ...assignRolesMutation(), onSuccess: onClose });
  const removal = useMutation({
    ...assignRolesMutation(),
    onSuccess: handleRemoval,
    onError: showError,
  });
  const { form, control, submission } = useAppForm({
    schema: rolesSchema,
    defaultValues: { role_ids: roleIds },
    onSubmit: (body) => assignment.mutateAsync({ path, body }),
  });

  /** Removal from the current branch also closes the employee's screen, which it can no longer load. */
  function handleRemoval(): void {
    onClose();
    if (upcoming?.bookings.length) {
      const createAction = isCurrentBranch ? StackActions.replace : StackActions.push;
      navigation.dispatch(
        createAction('Reassignment', { branchId: branch.id, staffId: employee.id }),
      );
    } else if (isCurrentBranch) {
      navigation.goBack();
    }
    showToast({ title: t('employment.roles.removed', names) });
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('employment.roles.removeTitle', names),
      message: t('employment.roles.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      form.reset();
      removal.mutate({ path, body: { role_ids: [] } });
    }
  }

  return (
    <FormSheet
      title={employee.name}
      submission={submission}
      submitLabel={t('employment.roles.save')}
      destructiveAction={
        isRemovable && {
          label: t('employment.roles.remove', names),
          isDisabled: removal.isPending,
          onPress: confirmRemoval,
        }
      }
      onClose={onClose}
    >
      <RolesField control={control} name="role_ids" branch={branch} />
    </FormSheet>
  );
}
