import type { StaticScreenProps } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { LeaveReassignmentPreview } from '../../api/generated';
import { listBookableStaffOptions } from '../../api/generated/@tanstack/react-query.gen';
import { StaffBookingLists } from '../../components/appointments/StaffBookingLists';
import {
  LeavePeriodFields,
  LeaveTypeField,
} from '../../components/attendance/requests/LeaveFields';
import { RequestRow } from '../../components/attendance/requests/RequestRow';
import { SelectField, SubmitButton, TextField } from '../../components/form';
import { buildEmployeeOption } from '../../components/identity/employeeOption';
import {
  Banner,
  BlockSkeleton,
  EmptyState,
  ListSkeleton,
  PendingScreen,
  QueryView,
  RowGroup,
  Screen,
  ScreenHeader,
  Section,
} from '../../components/ui';
import { useBranch } from '../../contexts/BranchContext';
import {
  type LeaveReassignmentParams,
  useLeaveReassignmentForm,
} from '../../hooks/attendance/useLeaveReassignmentForm';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';

export function LeaveReassignmentScreen({ route }: StaticScreenProps<LeaveReassignmentParams>) {
  const { t } = useTranslation();
  const { path, branch, hasPermission } = useBranch();
  const staffQuery = useQuery(listBookableStaffOptions({ path }));
  const { form, submission, submitLabel, staffId, previewQuery, choices } =
    useLeaveReassignmentForm(route.params);
  useDiscardGuard(submission.hasUnsavedChanges);
  const title = t('reassignment.leave.title');

  function renderPreview(preview: LeaveReassignmentPreview) {
    const isAutomatic = preview.has_automatic_messages;
    return (
      <>
        <LeaveSection preview={preview} />
        <StaffBookingLists preview={preview} choices={choices} />
        {preview.branches.length > 0 && (
          <Section title={t('reassignment.leave.customers')}>
            <Banner
              tone={isAutomatic ? 'neutral' : 'warning'}
              icon="chatbubble-outline"
              title={t(
                `reassignment.leave.${isAutomatic ? 'automaticMessages' : 'noAutomaticMessages'}`,
              )}
            />
            {preview.has_message_channel && hasPermission('messages_send') && (
              <TextField
                control={form.control}
                name="customer_message"
                kind="multiline"
                label={t('reassignment.leave.message')}
                placeholder={t('common.optional')}
                hint={t('reassignment.leave.messageHint', { branch: branch.name })}
              />
            )}
          </Section>
        )}
      </>
    );
  }

  if (!staffQuery.data) {
    return (
      <PendingScreen
        title={title}
        query={staffQuery}
        skeleton={<BlockSkeleton heights={[76, 52, 76]} />}
      />
    );
  }
  return (
    <Screen
      header={<ScreenHeader title={title} />}
      footer={submitLabel && <SubmitButton submission={submission} submitLabel={submitLabel} />}
    >
      <FormProvider {...form}>
        <SelectField
          control={form.control}
          name="staff_id"
          label={t('reassignment.leave.staff')}
          options={staffQuery.data.map(buildEmployeeOption)}
        />
        <LeavePeriodFields />
        {staffId ? (
          <QueryView query={previewQuery} skeleton={<ListSkeleton rowCount={4} />}>
            {renderPreview}
          </QueryView>
        ) : (
          <EmptyState
            illustration="medkit"
            title={t('reassignment.leave.introTitle')}
            message={t('reassignment.leave.introMessage')}
          />
        )}
      </FormProvider>
    </Screen>
  );
}

/** The choice of a leave type, or the reason why no leave will be recorded. */
function LeaveSection({ preview }: { preview: LeaveReassignmentPreview }) {
  const { t } = useTranslation();
  if (preview.overlapping_leave.length > 0) {
    return (
      <>
        <Banner
          tone="neutral"
          title={t('reassignment.leave.alreadyRecorded')}
          message={t('reassignment.leave.alreadyRecordedHint')}
        />
        <RowGroup>
          {preview.overlapping_leave.map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
        </RowGroup>
      </>
    );
  }
  if (preview.leave_types.length === 0) {
    return (
      <Banner
        tone="warning"
        title={t('reassignment.leave.notRecorded')}
        message={t('reassignment.leave.notRecordedHint')}
      />
    );
  }
  return <LeaveTypeField types={preview.leave_types} />;
}
